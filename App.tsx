import { Dimensions, StatusBar, StyleSheet, View } from 'react-native';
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

// Without metrics, SafeAreaProvider renders nothing until it has measured. A browser has none at first.
const INITIAL_METRICS = initialWindowMetrics ?? {
  frame: { x: 0, y: 0, ...Dimensions.get('window') },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

export default function App({ services }: { services: Services }) {
  return (
    <View role="main" style={styles.root}>
      <ServicesContext value={services}>
        <SafeAreaProvider initialMetrics={INITIAL_METRICS}>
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
