import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Restaurant } from '../../core/api/restaurants';
import { getOpenState } from '../../core/hours';
import { describeOpenState } from '../../core/hoursText';
import { useNow } from '../connection/serverClock';
import { radii } from '../theme';
import { getBackgroundStyle } from '../theme/colorStyles';
import AppText from './AppText';

interface OpenStatusProps {
  restaurant: Restaurant;
  variant?: 'label' | 'caption';
}

function OpenStatus({ restaurant, variant = 'label' }: OpenStatusProps) {
  const now = useNow();
  const openState = getOpenState(restaurant, now);
  const color =
    openState.isOpen && restaurant.acceptingOrders
      ? 'successText'
      : 'errorText';
  return (
    <View style={styles.row}>
      <View style={[styles.dot, getBackgroundStyle(color)]} />
      <AppText variant={variant} color={color} style={styles.text}>
        {restaurant.acceptingOrders
          ? describeOpenState(openState, restaurant.timezone, now)
          : 'Not taking orders'}
      </AppText>
    </View>
  );
}

export default memo(OpenStatus);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: 6 },
  dot: { width: 8, height: 8, borderRadius: radii.round },
  text: { flexShrink: 1 },
});
