import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, spacing } from '../theme';
import Card from './Card';
import Skeleton from './Skeleton';

interface SkeletonListProps {
  rowCount?: number;
  imageSize?: number;
  /** Full-width pictures, as on restaurant cards, instead of thumbnails. */
  hasCovers?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Card-shaped placeholders for a list that is loading. */
export default function SkeletonList({
  rowCount = 4,
  imageSize = 64,
  hasCovers = false,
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
        <Card key={index} style={!hasCovers && styles.row}>
          <Skeleton
            width={hasCovers ? '100%' : imageSize}
            height={hasCovers ? 120 : imageSize}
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
  lines: { flexGrow: 1, gap: spacing.sm },
});
