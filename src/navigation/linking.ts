import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import { APP_BASE_PATH, APP_URL_SCHEME } from '../../core/links';
import type { RootStackParamList } from '../types/navigation';

export function createLinking(
  appUrl: string,
): LinkingOptions<RootStackParamList> {
  return {
    prefixes: [appUrl, `${APP_URL_SCHEME}://`],
    config: {
      // A browser ignores `prefixes` and matches the whole pathname.
      path: Platform.OS === 'web' ? APP_BASE_PATH : undefined,
      // Puts the tabs below a linked screen, so that Back has a destination.
      initialRouteName: 'Tabs',
      screens: {
        Tabs: {
          screens: {
            Eat: '',
            Orders: 'orders',
            Offers: 'offers',
            Account: 'account',
          },
        },
        AirportPicker: {
          path: 'airport/:airportCode?',
          parse: { setsDefault: value => value === 'true' },
        },
        Search: 'search',
        Map: 'map',
        Flight: 'flight',
        Menu: 'menu/:restaurantId',
        Cart: 'cart',
        PickupTime: 'pickup-time/:restaurantId',
        Checkout: 'checkout',
        SignIn: 'sign-in',
        OrderTracking: 'order/:orderId',
        Receipt: 'order/:orderId/receipt',
        ReceiptPdf: 'order/:orderId/receipt/pdf',
        Profile: 'account/profile',
        Favorites: 'account/favorites',
        PaymentMethods: 'account/payment-methods',
        Passkeys: 'account/passkeys',
        DeleteAccount: 'account/delete',
      },
    },
  };
}
