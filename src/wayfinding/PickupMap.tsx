import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Order } from '../../core/api/orders';
import { calculateFocusBox, GATE_SIGN_INSETS } from '../../core/plans/camera';
import { listRouteLines, type MapScene } from '../../core/plans/mapScene';
import { locateCounter } from '../../core/wayfinding/walkToGate';
import AppText from '../components/AppText';
import IconButton from '../components/IconButton';
import RemoteImage from '../components/RemoteImage';
import { useServices } from '../context/ServicesContext';
import { colors, radii, shadows, spacing } from '../theme';
import type { AirportPlan } from './useAirportPlan';
import { useFlightWalk } from './useFlight';

const UNCOVERED_MAP_HEIGHT = 220;

interface PickupMapProps {
  order: Order;
  airportPlan: AirportPlan;
}

/** A still map of the counter on its floor, under the restaurant's card. */
export default function PickupMap({
  order: { restaurant, restaurantId },
  airportPlan: { plan, overlays },
}: PickupMapProps) {
  const { IndoorMap } = useServices();
  const navigation = useNavigation();
  const trip = useFlightWalk(restaurant);
  const [cardHeight, setCardHeight] = useState(0);

  const map = useMemo(() => {
    const position = locateCounter(plan, restaurant);
    if (!position) {
      return null;
    }
    const scene: MapScene = {
      plan,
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
    const box = calculateFocusBox([
      position.point,
      ...listRouteLines(scene).flat(),
    ]);
    const insets = { ...GATE_SIGN_INSETS, top: cardHeight + spacing.md };
    return { scene, focus: { box, insets } };
  }, [plan, restaurant, restaurantId, trip, cardHeight]);
  if (!map) {
    return null;
  }

  return (
    <View style={styles.map}>
      <IndoorMap
        {...map}
        overlays={overlays}
        label={`Pickup counter on level ${restaurant.floor}`}
      />
      <View
        style={styles.card}
        onLayout={event => setCardHeight(event.nativeEvent.layout.height)}
      >
        <RemoteImage
          path={restaurant.imageUrl}
          width={160}
          style={styles.image}
        />
        <View style={styles.text}>
          <AppText variant="label">{restaurant.name}</AppText>
          <AppText variant="caption">
            {`Level ${restaurant.floor}`}
            {plan.isSchematic && ' · Schematic'}
          </AppText>
        </View>
        <IconButton
          icon="expand-outline"
          label="Open the map"
          onPress={() => navigation.navigate('Map', { restaurantId })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { borderRadius: radii.section, overflow: 'hidden' },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    margin: spacing.sm,
    marginBottom: UNCOVERED_MAP_HEIGHT,
    paddingVertical: spacing.xs,
    borderRadius: radii.section,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  image: {
    width: 36,
    height: 36,
    marginHorizontal: spacing.sm,
    borderRadius: radii.thumbnail,
  },
  text: { flex: 1 },
});
