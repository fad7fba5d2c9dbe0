import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import SessionExpiryRedirect from '../auth/SessionExpiryRedirect';
import SheetHost from '../components/SheetHost';
import { useServices } from '../context/ServicesContext';
import OrderNotifications from '../notification/OrderNotifications';
import CheckoutRecovery from '../screens/checkout/CheckoutRecovery';
import { colors } from '../theme';
import { createLinking } from './linking';
import { navigationRef } from './navigationRef';
import RootNavigator from './RootNavigator';
import ScreenPreloader from './ScreenPreloader';

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page },
};

const DOCUMENT_TITLE = {
  formatter: (options?: { title?: string }) =>
    options?.title ? `${options.title} · Preboard` : 'Preboard',
};

export default function AppNavigation() {
  const { appUrl, crashReporter } = useServices();
  const linking = useMemo(() => createLinking(appUrl), [appUrl]);

  function recordCurrentScreen() {
    const route = navigationRef.getCurrentRoute();
    if (route) {
      crashReporter.recordScreen(route.name);
    }
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEME}
      linking={linking}
      documentTitle={DOCUMENT_TITLE}
      onReady={recordCurrentScreen}
      onStateChange={recordCurrentScreen}
    >
      <SheetHost>
        <RootNavigator />
      </SheetHost>
      <CheckoutRecovery />
      <OrderNotifications />
      <ScreenPreloader />
      <SessionExpiryRedirect />
    </NavigationContainer>
  );
}
