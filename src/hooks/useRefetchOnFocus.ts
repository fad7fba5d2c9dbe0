import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

// Lets the screen paint before the request is built.
const REFETCH_DELAY_MS = 150;

/** Refetches when the user returns to a screen that stayed mounted, such as a tab. */
export function useRefetchOnFocus(
  refetch: (options: { cancelRefetch: boolean }) => Promise<unknown>,
): void {
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(
        () => refetch({ cancelRefetch: false }),
        REFETCH_DELAY_MS,
      );
      return () => clearTimeout(timer);
    }, [refetch]),
  );
}
