import { StyleSheet, View } from 'react-native';
import type { Restaurant } from '../../core/api/restaurants';
import { getPrepMinutes } from '../../core/pickup';
import WalkBadge from '../wayfinding/WalkBadge';
import Badge from './Badge';
import PickupZoneBadge from './PickupZoneBadge';

export default function RestaurantBadges({
  restaurant,
}: {
  restaurant: Restaurant;
}) {
  return (
    <View style={styles.badges}>
      <PickupZoneBadge restaurant={restaurant} />
      <Badge
        icon="time-outline"
        label={`${getPrepMinutes(restaurant)} min prep`}
      />
      <WalkBadge restaurant={restaurant} />
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6 },
});
