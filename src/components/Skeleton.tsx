import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { colors, radii } from '../theme';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

/** One gray block of a loading placeholder. */
export default function Skeleton({
  width = '100%',
  height = 14,
  radius = radii.badge,
  style,
}: SkeletonProps) {
  return (
    <View
      style={[styles.block, { width, height, borderRadius: radius }, style]}
    />
  );
}

const styles = StyleSheet.create({
  block: { backgroundColor: colors.divider },
});
