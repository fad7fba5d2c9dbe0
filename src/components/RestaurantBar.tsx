import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Restaurant } from '../../core/api/restaurants';
import { colors, radii, shadows, spacing, type ColorName } from '../theme';
import AppText from './AppText';
import RemoteImage from './RemoteImage';
import Touchable from './Touchable';

interface RestaurantBarProps {
  restaurant: Pick<Restaurant, 'name' | 'imageUrl'>;
  caption: string;
  captionColor?: ColorName;
  /** The accessible name. */
  label: string;
  onPress(): void;
  /** Shown at the trailing edge. */
  children: ReactNode;
}

/** The card of a floating bar. */
export default function RestaurantBar({
  restaurant,
  caption,
  captionColor,
  label,
  onPress,
  children,
}: RestaurantBarProps) {
  return (
    <Touchable aria-label={label} style={styles.bar} onPress={onPress}>
      <RemoteImage path={restaurant.imageUrl} style={styles.image} />
      <View style={styles.text}>
        <AppText variant="label" numberOfLines={1}>
          {restaurant.name}
        </AppText>
        <AppText variant="caption" color={captionColor} numberOfLines={2}>
          {caption}
        </AppText>
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  image: { width: 48, height: 48, borderRadius: radii.thumbnail },
  text: { flex: 1 },
});
