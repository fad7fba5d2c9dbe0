import { StyleSheet, View } from 'react-native';
import type { Restaurant } from '../../../core/api/restaurants';
import { describeWeekHours } from '../../../core/hoursText';
import { formatZoneLabel } from '../../../core/time';
import AppText from '../../components/AppText';
import Divider from '../../components/Divider';
import ListRow from '../../components/ListRow';
import Sheet from '../../components/Sheet';
import { useNow } from '../../connection/serverClock';
import { spacing } from '../../theme';

interface HoursSheetProps {
  restaurant: Restaurant;
  onClose(): void;
}

export default function HoursSheet({ restaurant, onClose }: HoursSheetProps) {
  const now = useNow();
  return (
    <Sheet title="Hours and pickup" onClose={onClose}>
      <ListRow
        icon="location-outline"
        title={restaurant.terminal}
        subtitle={restaurant.pickupPoint}
      />
      <Divider />
      {describeWeekHours(restaurant, now).map(({ day, periods }, index) => {
        const variant = index === 0 ? 'label' : 'body';
        return (
          <View key={day} accessible style={styles.day}>
            <AppText variant={variant}>{day}</AppText>
            <AppText variant={variant} align="right">
              {periods.join('\n') || 'Closed'}
            </AppText>
          </View>
        );
      })}
      <AppText variant="caption">
        {`Times are ${restaurant.airportCode} local time (${formatZoneLabel(
          now,
          restaurant.timezone,
        )}).`}
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  day: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
