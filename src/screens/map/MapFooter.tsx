import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { PickupZone, Restaurant } from '../../../core/api/restaurants';
import { PICKUP_ZONE_LABELS } from '../../../core/pickupZone';
import type { Plan } from '../../../core/plans/plan';
import { planColors } from '../../../core/plans/planColors';
import {
  COMFORTABLE_SPARE_MINUTES,
  locateCounter,
} from '../../../core/wayfinding/walkToGate';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import ScreenFooter from '../../components/ScreenFooter';
import Sheet from '../../components/Sheet';
import { spacing } from '../../theme';
import RestaurantRow from './RestaurantRow';

function ZoneKey({ zone }: { zone: PickupZone }) {
  const { fill, outline } = planColors.zones[zone];
  return (
    <View style={styles.row}>
      <View
        style={[styles.swatch, { backgroundColor: fill, borderColor: outline }]}
      />
      <AppText variant="caption">{PICKUP_ZONE_LABELS[zone]}</AppText>
    </View>
  );
}

interface MapFooterProps {
  plan: Plan;
  restaurant: Restaurant | undefined;
}

/** The selected restaurant, the legend and the plan's credit. */
export default function MapFooter({ plan, restaurant }: MapFooterProps) {
  const [isAboutVisible, setIsAboutVisible] = useState(false);
  return (
    <ScreenFooter style={styles.footer}>
      <ScrollView alwaysBounceVertical={false}>
        {restaurant && (
          <View style={styles.selection}>
            <RestaurantRow
              restaurant={restaurant}
              subtitle={`${restaurant.terminal} · ${
                PICKUP_ZONE_LABELS[restaurant.pickupZone]
              }`}
            >
              {!locateCounter(plan, restaurant) && (
                <AppText>This counter isn't on the map yet.</AppText>
              )}
            </RestaurantRow>
          </View>
        )}
        <View style={styles.row}>
          <View style={styles.legend}>
            <ZoneKey zone="before_security" />
            <ZoneKey zone="after_security" />
          </View>
          <IconButton
            icon="information-circle-outline"
            label="About this map"
            color="secondary"
            onPress={() => setIsAboutVisible(true)}
          />
        </View>
      </ScrollView>
      {isAboutVisible && (
        <Sheet title="About this map" onClose={() => setIsAboutVisible(false)}>
          {plan.isSchematic && (
            <AppText>
              This is a schematic: its shapes, gates and distances are
              approximate. Follow the airport's signs.
            </AppText>
          )}
          <AppText>
            {plan.network.edges.length > 0
              ? `Walk times assume a steady pace and leave out any wait at security. "Comfortable" means you reach your gate at least ${COMFORTABLE_SPARE_MINUTES} minutes before boarding.`
              : "This map has no walkways, so we can't show walk times here."}
          </AppText>
          <AppText>
            The blue dot can't tell which floor you are on. Your position never
            leaves this device.
          </AppText>
          {plan.notice !== null && (
            <AppText variant="caption">{plan.notice}</AppText>
          )}
        </Sheet>
      )}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  footer: { maxHeight: '40%', paddingTop: 0 },
  selection: { paddingTop: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  legend: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
  },
  swatch: { width: 14, height: 14, borderWidth: 1, borderRadius: 4 },
});
