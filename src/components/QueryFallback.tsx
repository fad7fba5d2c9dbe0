import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { getErrorMessage, isOfflineError } from '../api/ApiError';
import { useFloatingBarInset } from '../context/FloatingBarInsetContext';
import EmptyState from './EmptyState';
import SkeletonList from './SkeletonList';

interface QueryFallbackProps {
  query: { error: unknown; refetch(): unknown };
  /** Shown while loading. */
  placeholder?: ReactNode;
  /** Shown below the offline or error state. */
  errorFooter?: ReactNode;
}

/** Render it while a query has no data. It shows the loading, offline or error state. */
export default function QueryFallback({
  query,
  placeholder = <SkeletonList />,
  errorFooter,
}: QueryFallbackProps) {
  const paddingBottom = useFloatingBarInset();
  if (!query.error) {
    return placeholder;
  }
  const isOffline = isOfflineError(query.error);
  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
      <EmptyState
        icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
        title={isOffline ? 'No connection' : "That didn't load"}
        message={getErrorMessage(query.error)}
        action={{ label: 'Try again', onPress: () => query.refetch() }}
      />
      {errorFooter}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
