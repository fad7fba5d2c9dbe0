import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Eat: undefined;
  Orders: undefined;
  Offers: undefined;
  Account: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** `airportCode` comes from a link and selects that airport at once. */
  AirportPicker: { airportCode?: string; setsDefault?: boolean } | undefined;
  Search: undefined;
  Map: { restaurantId?: string } | undefined;
  Flight: undefined;
  /** `itemId` opens that item's sheet. */
  Menu: { restaurantId: string; itemId?: string };
  Cart: undefined;
  /** With `orderId` the picker reschedules that order; without it, it sets the cart's pickup. */
  PickupTime: { restaurantId: string; orderId?: string };
  Checkout: undefined;
  /** On success it leads to `next`, or returns to the screen below it. */
  SignIn: { next?: 'Checkout' | 'Home' } | undefined;
  OrderTracking: { orderId: string };
  Receipt: { orderId: string };
  ReceiptPdf: { orderId: string };
  Profile: undefined;
  Favorites: undefined;
  PaymentMethods: undefined;
  Passkeys: undefined;
  DeleteAccount: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
