import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSession } from '../context/SessionContext';
import { useAirportSync } from '../hooks/useAirportSync';
import MenuScreen from '../screens/menu/MenuScreen';
import type { RootStackParamList } from '../types/navigation';
import { renderScreenLayout, STACK_PRESENTATION } from './coveredScreens';
import * as lazy from './lazyScreens';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export default function RootNavigator() {
  useAirportSync(useSession().user?.defaultAirportId);

  return (
    <Stack.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false, presentation: STACK_PRESENTATION }}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Menu" component={MenuScreen} />
      <Stack.Screen name="AirportPicker" component={lazy.AirportPickerScreen} />
      <Stack.Screen name="Search" component={lazy.SearchScreen} />
      <Stack.Screen name="Map" component={lazy.MapScreen} />
      <Stack.Screen name="Flight" component={lazy.FlightScreen} />
      <Stack.Screen name="Cart" component={lazy.CartScreen} />
      <Stack.Screen name="PickupTime" component={lazy.PickupTimeScreen} />
      <Stack.Screen name="Checkout" component={lazy.CheckoutScreen} />
      <Stack.Screen name="SignIn" component={lazy.SignInScreen} />
      <Stack.Screen name="OrderTracking" component={lazy.OrderTrackingScreen} />
      <Stack.Screen name="Receipt" component={lazy.ReceiptScreen} />
      <Stack.Screen name="ReceiptPdf" component={lazy.ReceiptPdfScreen} />
      <Stack.Screen name="Profile" component={lazy.ProfileScreen} />
      <Stack.Screen name="Favorites" component={lazy.FavoritesScreen} />
      <Stack.Screen
        name="PaymentMethods"
        component={lazy.PaymentMethodsScreen}
      />
      <Stack.Screen name="Passkeys" component={lazy.PasskeysScreen} />
      <Stack.Screen name="DeleteAccount" component={lazy.DeleteAccountScreen} />
    </Stack.Navigator>
  );
}
