import { StatusBar, StyleSheet, View } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import ConfirmDialog from './src/components/ConfirmDialog';
import ErrorBoundary from './src/components/ErrorBoundary';
import FlashMessageHost from './src/components/FlashMessageHost';
import DataProvider from './src/context/DataProvider';
import { ServicesContext } from './src/context/ServicesContext';
import AppNavigation from './src/navigation/AppNavigation';
import type { Services } from './src/services/services';
import { colors } from './src/theme';

export default function App({ services }: { services: Services }) {
  return (
    <View role="main" style={styles.root}>
      <ServicesContext value={services}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar barStyle="dark-content" />
          <ErrorBoundary>
            <DataProvider>
              <AppNavigation />
            </DataProvider>
            <ConfirmDialog />
            <FlashMessageHost />
          </ErrorBoundary>
        </SafeAreaProvider>
      </ServicesContext>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
});
