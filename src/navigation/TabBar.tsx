import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ActiveOrderBar from '../components/ActiveOrderBar';
import CartBar from '../components/CartBar';
import { colors, spacing } from '../theme';
import TabButton from './TabButton';

interface FloatingBarsProps {
  tabsHeight: number;
  onHeightChange(height: number): void;
}

const FloatingBars = memo(
  ({ tabsHeight, onHeightChange }: FloatingBarsProps) => (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        onHeightChange(layout.height > 0 ? layout.height + spacing.sm : 0)
      }
      style={[styles.floatingBars, { bottom: tabsHeight + spacing.sm }]}
    >
      <ActiveOrderBar />
      <CartBar />
    </View>
  ),
);

interface TabBarProps extends BottomTabBarProps {
  onFloatingBarsLayout(height: number): void;
}

/** The tabs, with the active-order bar and the cart bar floating above them. */
export default function TabBar({
  state,
  navigation,
  insets,
  onFloatingBarsLayout,
}: TabBarProps) {
  const [tabsHeight, setTabsHeight] = useState(0);
  return (
    <>
      <FloatingBars
        tabsHeight={tabsHeight}
        onHeightChange={onFloatingBarsLayout}
      />
      <View
        role="tablist"
        onLayout={event => setTabsHeight(event.nativeEvent.layout.height)}
        style={[styles.tabs, { paddingBottom: insets.bottom }]}
      >
        {state.routes.map(({ key, name }, index) => (
          <TabButton
            key={key}
            navigation={navigation}
            routeKey={key}
            name={name}
            isSelected={index === state.index}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  floatingBars: {
    position: 'absolute',
    right: spacing.gutter,
    left: spacing.gutter,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  tabs: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
});
