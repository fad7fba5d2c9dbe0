import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Order } from '../../core/api/orders';
import { calculateBox } from '../../core/plans/geometry';
import { listRouteLines, type MapScene } from '../../core/plans/mapScene';
import { locateCounter } from '../../core/wayfinding/walkToGate';
import AppText from '../components/AppText';
import Card from '../components/Card';
import IconButton from '../components/IconButton';
import PickupZoneBadge from '../components/PickupZoneBadge';
import { useServices } from '../context/ServicesContext';
import { radii, spacing } from '../theme';
import LevelCaption from './LevelCaption';
import { useDrawablePlan } from './useAirportPlan';
import { useFlightWalk } from './useFlight';

/** Wide enough to show the nearest gates. */
const MIN_VIEW_METERS = 150;

export default function PickupMapCard({ order }: { order: Order }) {
  const { restaurant, restaurantId } = order;
  const { IndoorMap } = useServices();
  const navigation = useNavigation();
  const airportPlan = useDrawablePlan(restaurant.airportId).data;
  const trip = useFlightWalk(restaurant);

  const map = useMemo(() => {
    const position = airportPlan && locateCounter(airportPlan.plan, restaurant);
    if (!position) {
      return null;
    }
    const scene: MapScene = {
      plan: airportPlan.plan,
      level: position.level,
      pins: [
        {
          ...position,
          id: restaurantId,
          name: restaurant.name,
          isOpen: true,
          isSelected: true,
        },
      ],
      hidesPinNames: true,
      flightGate: trip?.destination.gate,
      route: trip?.walk.route,
    };
    const box = calculateBox(
      [position.point, ...listRouteLines(scene).flat()],
      MIN_VIEW_METERS,
    );
    return {
      scene,
      overlays: airportPlan.overlays,
      focus: { box, insets: { bottom: spacing.lg } },
    };
  }, [airportPlan, restaurant, restaurantId, trip]);

  return (
    <Card title="Where to pick up">
      {map && (
        <View style={styles.map}>
          <IndoorMap
            {...map}
            label={`Pickup counter on level ${restaurant.floor}`}
          />
          <LevelCaption scene={map.scene} style={styles.caption} />
          <IconButton
            icon="expand-outline"
            label="Open the map"
            variant="raised"
            onPress={() => navigation.navigate('Map', { restaurantId })}
            style={styles.expandButton}
          />
        </View>
      )}
      <View style={styles.details}>
        <AppText variant="label">{restaurant.pickupPoint}</AppText>
        {restaurant.gateNear !== '' && (
          <AppText color="secondary">{`Near gate ${restaurant.gateNear}`}</AppText>
        )}
        <PickupZoneBadge restaurant={restaurant} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 240, borderRadius: radii.section, overflow: 'hidden' },
  caption: { bottom: spacing.sm, right: spacing.sm },
  expandButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  details: { alignItems: 'flex-start', gap: spacing.xs },
});
