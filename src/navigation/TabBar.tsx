import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ActiveOrderBar from '../components/ActiveOrderBar';
import AppText from '../components/AppText';
import CartBar from '../components/CartBar';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import { colors, spacing } from '../theme';
import type { TabParamList } from '../types/navigation';

const TAB_ICONS = {
  Eat: 'restaurant',
  Orders: 'receipt',
  Offers: 'pricetags',
  Account: 'person',
} as const;

interface TabBarProps extends BottomTabBarProps {
  onFloatingBarsLayout(height: number): void;
}

const FloatingBars = memo(() => (
  <>
    <ActiveOrderBar />
    <CartBar />
  </>
));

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
      <View
        onLayout={event =>
          onFloatingBarsLayout(event.nativeEvent.layout.height)
        }
        style={[styles.floatingBars, { bottom: tabsHeight }]}
      >
        <FloatingBars />
      </View>
      <View
        role="tablist"
        onLayout={event => setTabsHeight(event.nativeEvent.layout.height)}
        style={[styles.tabs, { paddingBottom: insets.bottom }]}
      >
        {state.routes.map(({ key, name }, index) => {
          const isSelected = index === state.index;
          const icon = TAB_ICONS[name as keyof TabParamList];
          return (
            <Touchable
              key={key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => {
                navigation.emit({
                  type: 'tabPress',
                  target: key,
                  canPreventDefault: true,
                });
                navigation.navigate(name);
              }}
              style={styles.tab}
            >
              <Icon
                name={isSelected ? icon : `${icon}-outline`}
                size={24}
                color={isSelected ? 'brand' : 'secondary'}
              />
              <AppText
                variant="captionStrong"
                color={isSelected ? 'brandText' : 'secondary'}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.label}
              >
                {name}
              </AppText>
            </Touchable>
          );
        })}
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
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  tabs: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  // The minimum keeps the tabs equally wide until large text needs more.
  label: { minWidth: 56, textAlign: 'center' },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
  },
});
