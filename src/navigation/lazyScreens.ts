import { createLazyScreen } from './createLazyScreen';

// Every screen but Home and Menu, which launch and menu links need at once.
export const CartScreen = createLazyScreen(
  () => import('../screens/cart/CartScreen'),
);
export const CheckoutScreen = createLazyScreen(
  () => import('../screens/checkout/CheckoutScreen'),
);
export const PickupTimeScreen = createLazyScreen(
  () => import('../screens/pickupTime/PickupTimeScreen'),
);
export const SignInScreen = createLazyScreen(
  () => import('../auth/SignInScreen'),
);
export const OrderTrackingScreen = createLazyScreen(
  () => import('../screens/tracking/OrderTrackingScreen'),
);
export const AirportPickerScreen = createLazyScreen(
  () => import('../screens/airportPicker/AirportPickerScreen'),
);
export const SearchScreen = createLazyScreen(
  () => import('../screens/search/SearchScreen'),
);
export const MapScreen = createLazyScreen(
  () => import('../screens/map/MapScreen'),
);
export const FlightScreen = createLazyScreen(
  () => import('../screens/flight/FlightScreen'),
);
export const OrdersScreen = createLazyScreen(
  () => import('../screens/orders/OrdersScreen'),
);
export const ReceiptScreen = createLazyScreen(
  () => import('../screens/receipt/ReceiptScreen'),
);
export const ReceiptPdfScreen = createLazyScreen(
  () => import('../screens/receipt/ReceiptPdfScreen'),
);
export const OffersScreen = createLazyScreen(
  () => import('../screens/offers/OffersScreen'),
);
export const AccountScreen = createLazyScreen(
  () => import('../screens/account/AccountScreen'),
);
export const ProfileScreen = createLazyScreen(
  () => import('../screens/account/ProfileScreen'),
);
export const FavoritesScreen = createLazyScreen(
  () => import('../screens/account/FavoritesScreen'),
);
export const PaymentMethodsScreen = createLazyScreen(
  () => import('../screens/paymentMethods/PaymentMethodsScreen'),
);
export const PasskeysScreen = createLazyScreen(
  () => import('../screens/account/PasskeysScreen'),
);
export const DeleteAccountScreen = createLazyScreen(
  () => import('../screens/account/DeleteAccountScreen'),
);
