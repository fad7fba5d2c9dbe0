import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import { spacing } from '../theme';
import type { TabParamList } from '../types/navigation';

const TAB_ICONS = {
  Eat: 'restaurant',
  Orders: 'receipt',
  Offers: 'pricetags',
  Account: 'person',
} as const;

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  routeKey: string;
  name: string;
  isSelected: boolean;
}

function TabButton({ navigation, routeKey, name, isSelected }: TabButtonProps) {
  const icon = TAB_ICONS[name as keyof TabParamList];

  function selectTab() {
    navigation.emit({
      type: 'tabPress',
      target: routeKey,
      canPreventDefault: true,
    });
    navigation.navigate(name);
  }

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={selectTab}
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
}

export default memo(TabButton);

const styles = StyleSheet.create({
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
  },
  // The minimum keeps the tabs equally wide until large text needs more.
  label: { minWidth: 56, textAlign: 'center' },
});
