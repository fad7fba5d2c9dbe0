import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PickupZone } from '../../../core/api/restaurants';
import { planColors } from '../../../core/plans/planColors';
import { spacing } from '../../theme';

interface DiagramStopProps {
  /** The zones that color the line above and below the marker; null ends the line. */
  zoneAbove: PickupZone | null;
  zoneBelow: PickupZone | null;
  marker: ReactNode;
  children: ReactNode;
}

function LineSegment({ zone }: { zone: PickupZone | null }) {
  return (
    <View
      style={[
        styles.line,
        zone && { backgroundColor: planColors.zones[zone].outline },
      ]}
    />
  );
}

/** One stop on a terminal's line, drawn like a transit diagram. */
export default function DiagramStop({
  zoneAbove,
  zoneBelow,
  marker,
  children,
}: DiagramStopProps) {
  return (
    <View style={[styles.stop, zoneAbove === null && styles.firstStop]}>
      <View style={styles.track}>
        <LineSegment zone={zoneAbove} />
        {marker}
        <LineSegment zone={zoneBelow} />
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stop: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  firstStop: { paddingTop: spacing.lg },
  track: { width: 32, alignItems: 'center' },
  line: { flex: 1, width: 4 },
  content: {
    flex: 1,
    justifyContent: 'center',
    minHeight: 48,
    paddingVertical: spacing.xs,
  },
});
