import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, spacing } from '../theme';
import Card from './Card';
import Skeleton from './Skeleton';

interface SkeletonListProps {
  rowCount?: number;
  imageSize?: number;
  style?: StyleProp<ViewStyle>;
}

/** Card-shaped placeholders for a list that is loading. */
export default function SkeletonList({
  rowCount = 4,
  imageSize = 64,
  style,
}: SkeletonListProps) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.list, style]}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <Skeleton
            width={imageSize}
            height={imageSize}
            radius={radii.section}
          />
          <View style={styles.lines}>
            <Skeleton width="65%" height={16} />
            <Skeleton width="90%" height={12} />
            <Skeleton width="40%" height={12} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    flexShrink: 1,
    gap: spacing.md,
    padding: spacing.gutter,
    overflow: 'hidden',
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  lines: { flex: 1, gap: spacing.sm },
});
