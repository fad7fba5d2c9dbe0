import { StyleSheet, View } from 'react-native';
import type { Restaurant } from '../../../core/api/restaurants';
import { PICKUP_ZONE_LABELS } from '../../../core/pickupZone';
import { planColors } from '../../../core/plans/planColors';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon, { type IconName } from '../../components/Icon';
import List from '../../components/List';
import OpenStatus from '../../components/OpenStatus';
import { colors, radii, spacing } from '../../theme';
import { buildDiagramRows, type DiagramRow } from './diagramRows';
import DiagramStop from './DiagramStop';
import RestaurantRow from './RestaurantRow';

function Sign({ icon }: { icon: IconName }) {
  return (
    <View style={styles.sign}>
      <Icon name={icon} size={18} color="onFill" />
    </View>
  );
}

function renderRow({ item: row }: { item: DiagramRow }) {
  if (row.type === 'terminal') {
    return (
      <DiagramStop
        zoneAbove={null}
        zoneBelow="before_security"
        marker={<Sign icon="airplane" />}
      >
        <AppText role="heading" aria-level={2} variant="heading">
          {row.name}
        </AppText>
      </DiagramStop>
    );
  }
  if (row.type === 'security') {
    return (
      <DiagramStop
        zoneAbove="before_security"
        zoneBelow={row.isLast ? null : 'after_security'}
        marker={<Sign icon="shield-checkmark" />}
      >
        <AppText variant="label" color="secondary">
          {PICKUP_ZONE_LABELS.after_security}
        </AppText>
      </DiagramStop>
    );
  }
  const { restaurant } = row;
  const { pickupZone, gateNear, floor } = restaurant;
  return (
    <DiagramStop
      zoneAbove={pickupZone}
      zoneBelow={row.isLast ? null : pickupZone}
      marker={<View style={styles.dot} />}
    >
      <Card style={styles.card}>
        <RestaurantRow
          restaurant={restaurant}
          subtitle={
            gateNear
              ? `Near gate ${gateNear} · Level ${floor}`
              : `Level ${floor}`
          }
        >
          <OpenStatus restaurant={restaurant} />
        </RestaurantRow>
      </Card>
    </DiagramStop>
  );
}

interface TerminalDiagramListProps {
  terminals: string[];
  restaurants: Restaurant[];
}

/** Takes the map's place where there is no plan. */
export default function TerminalDiagramList({
  terminals,
  restaurants,
}: TerminalDiagramListProps) {
  return (
    <List
      data={buildDiagramRows(terminals, restaurants)}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      renderItem={renderRow}
    />
  );
}

const styles = StyleSheet.create({
  sign: {
    padding: 7,
    borderRadius: radii.thumbnail,
    backgroundColor: planColors.sign,
  },
  dot: {
    width: 18,
    height: 18,
    borderWidth: 4,
    borderRadius: radii.round,
    borderColor: colors.brand,
    backgroundColor: colors.surface,
  },
  card: { padding: spacing.md },
});
