import { StyleSheet, View } from 'react-native';
import type { Order } from '../../core/api/orders';
import AppText from '../components/AppText';
import Card from '../components/Card';
import PickupZoneBadge from '../components/PickupZoneBadge';
import { useIsFirstPaintDone } from '../hooks/useIsFirstPaintDone';
import { spacing } from '../theme';
import PickupMap from './PickupMap';
import { useDrawablePlan } from './useAirportPlan';

export default function PickupMapCard({ order }: { order: Order }) {
  const { restaurant } = order;
  const airportPlan = useDrawablePlan(restaurant.airportId).data;
  const isFirstPaintDone = useIsFirstPaintDone();
  return (
    <Card title="Where to pick up">
      {isFirstPaintDone && airportPlan && (
        <PickupMap order={order} airportPlan={airportPlan} />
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
  details: { alignItems: 'flex-start', gap: spacing.xs },
});
