import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Restaurant } from '../../core/api/restaurants';
import { describeCuisineAndGate } from '../../core/restaurantText';
import { colors, radii, shadows, spacing } from '../theme';
import AppText from './AppText';
import FavoriteButton from './FavoriteButton';
import OpenStatus from './OpenStatus';
import RemoteImage from './RemoteImage';
import RestaurantBadges from './RestaurantBadges';
import Touchable from './Touchable';

interface RestaurantCardProps {
  restaurant: Restaurant;
  /** Defaults to opening the menu. */
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

function RestaurantCard({ restaurant, onPress, style }: RestaurantCardProps) {
  const navigation = useNavigation();

  function openMenu() {
    navigation.navigate('Menu', { restaurantId: restaurant.id });
  }

  return (
    <View style={[styles.card, style]}>
      <Touchable onPress={onPress ?? openMenu}>
        <RemoteImage
          path={restaurant.imageUrl}
          width={960}
          style={styles.cover}
        />
        <View style={styles.details}>
          <AppText variant="heading">{restaurant.name}</AppText>
          <AppText color="secondary">
            {describeCuisineAndGate(restaurant)}
          </AppText>
          <OpenStatus restaurant={restaurant} />
          <RestaurantBadges restaurant={restaurant} />
        </View>
      </Touchable>
      <View style={styles.favorite}>
        <FavoriteButton restaurant={restaurant} variant="raised" />
      </View>
    </View>
  );
}

export default memo(RestaurantCard);

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  cover: {
    aspectRatio: 2.7,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  details: { gap: 2, padding: spacing.md },
  favorite: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
