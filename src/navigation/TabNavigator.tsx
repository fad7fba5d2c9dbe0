import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useCallback, useState } from 'react';
import { FloatingBarInsetContext } from '../context/FloatingBarInsetContext';
import HomeScreen from '../screens/home/HomeScreen';
import type { TabParamList } from '../types/navigation';
import { renderScreenLayout } from './coveredScreens';
import { AccountScreen, OffersScreen, OrdersScreen } from './lazyScreens';
import TabBar from './TabBar';
import { usePreloadedTabs } from './usePreloadedTabs';

const Tab = createBottomTabNavigator<TabParamList>();

export default function TabNavigator() {
  const [floatingBarsHeight, setFloatingBarsHeight] = useState(0);
  const preloadedTabs = usePreloadedTabs();

  const renderTabBar = useCallback(
    (props: BottomTabBarProps) => (
      <TabBar {...props} onFloatingBarsLayout={setFloatingBarsHeight} />
    ),
    [],
  );

  return (
    <FloatingBarInsetContext value={floatingBarsHeight}>
      <Tab.Navigator
        tabBar={renderTabBar}
        screenLayout={renderScreenLayout}
        screenOptions={({ route }) => ({
          headerShown: false,
          lazy: !preloadedTabs.includes(route.name),
        })}
      >
        <Tab.Screen name="Eat" component={HomeScreen} />
        <Tab.Screen name="Orders" component={OrdersScreen} />
        <Tab.Screen name="Offers" component={OffersScreen} />
        <Tab.Screen name="Account" component={AccountScreen} />
      </Tab.Navigator>
    </FloatingBarInsetContext>
  );
}
