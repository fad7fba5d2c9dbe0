import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

/** Refetches when the user returns to a screen that stayed mounted, such as a tab. */
export function useRefetchOnFocus(
  refetch: (options: { cancelRefetch: boolean }) => Promise<unknown>,
): void {
  useFocusEffect(
    useCallback(() => {
      void refetch({ cancelRefetch: false });
    }, [refetch]),
  );
}
