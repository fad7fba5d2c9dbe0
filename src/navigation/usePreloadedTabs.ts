import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { schedulePreload } from './createLazyScreen';
import {
  AccountScreen,
  OffersScreen,
  OrdersScreen,
  SearchScreen,
} from './lazyScreens';

const LAZY_TABS = {
  Orders: OrdersScreen,
  Offers: OffersScreen,
  Account: AccountScreen,
};

/** The tabs to mount in the background, so that a first switch has nothing to render. */
export function usePreloadedTabs() {
  const [preloadedTabs, setPreloadedTabs] = useState<string[]>([]);

  useFocusEffect(
    useCallback(() => {
      const tabTasks = Object.entries(LAZY_TABS).map(
        ([name, screen]) =>
          async () => {
            await screen.preload();
            setPreloadedTabs(names =>
              names.includes(name) ? names : [...names, name],
            );
          },
      );
      return schedulePreload([SearchScreen.preload, ...tabTasks]);
    }, []),
  );

  return preloadedTabs;
}
