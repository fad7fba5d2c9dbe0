import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Restaurant } from '../../../core/api/restaurants';
import { findCurrentInterval } from '../../../core/hours';
import { describeCuisineAndGate } from '../../../core/restaurantText';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Notice from '../../components/Notice';
import OpenStatus from '../../components/OpenStatus';
import RemoteImage from '../../components/RemoteImage';
import RestaurantBadges from '../../components/RestaurantBadges';
import Touchable from '../../components/Touchable';
import { useNow } from '../../connection/serverClock';
import { colors, MIN_TARGET_SIZE, radii, spacing } from '../../theme';
import { HoursSheet, SheetPreloader } from './lazySheets';
import { useCoverHeight } from './useCoverHeight';

interface RestaurantHeaderProps {
  restaurant: Restaurant;
  topInset: number;
}

function AvailabilityNotice({ restaurant }: { restaurant: Restaurant }) {
  const now = useNow();
  if (!restaurant.acceptingOrders) {
    return (
      <Notice
        tone="warning"
        message="This restaurant has paused new orders. You can fill your cart and pay once it resumes."
      />
    );
  }
  if (!findCurrentInterval(restaurant, now)) {
    return (
      <Notice
        icon="calendar-outline"
        message="You can order now and choose a pickup time for when it opens."
      />
    );
  }
  return null;
}

function RestaurantHeader({ restaurant, topInset }: RestaurantHeaderProps) {
  const [isHoursSheetOpen, setIsHoursSheetOpen] = useState(false);
  const coverHeight = useCoverHeight();
  return (
    <>
      <RemoteImage
        path={restaurant.imageUrl}
        width={960}
        style={{ height: coverHeight + topInset }}
      />
      <View style={styles.details}>
        <View style={styles.summary}>
          <AppText role="heading" variant="display">
            {restaurant.name}
          </AppText>
          <AppText color="secondary">{`${describeCuisineAndGate(
            restaurant,
          )} · ${restaurant.airportCode}`}</AppText>
          <RestaurantBadges restaurant={restaurant} />
        </View>
        <Touchable
          onPress={() => setIsHoursSheetOpen(true)}
          style={styles.hours}
        >
          <OpenStatus restaurant={restaurant} />
          <AppText variant="label" style={styles.hoursLabel}>
            Hours
          </AppText>
          <Icon name="chevron-forward" size={16} color="secondary" />
        </Touchable>
        <AvailabilityNotice restaurant={restaurant} />
      </View>
      <SheetPreloader />
      {isHoursSheetOpen && (
        <HoursSheet
          restaurant={restaurant}
          onClose={() => setIsHoursSheetOpen(false)}
        />
      )}
    </>
  );
}

export default memo(RestaurantHeader);

const styles = StyleSheet.create({
  details: {
    gap: spacing.md,
    marginTop: -radii.pill,
    paddingTop: spacing.xl,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.gutter,
    borderTopLeftRadius: radii.pill,
    borderTopRightRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  summary: { gap: spacing.xs },
  hours: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.section,
    backgroundColor: colors.page,
  },
  hoursLabel: { flexShrink: 0, marginLeft: 'auto' },
});
