import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Restaurant } from '../../../core/api/restaurants';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import RemoteImage from '../../components/RemoteImage';
import Touchable from '../../components/Touchable';
import { radii, spacing } from '../../theme';
import WalkBadge from '../../wayfinding/WalkBadge';

interface RestaurantRowProps {
  restaurant: Restaurant;
  subtitle: string;
  /** Shown at full width, below the name and picture. */
  children?: ReactNode;
}

/** A compact link to a restaurant's menu. */
export default function RestaurantRow({
  restaurant,
  subtitle,
  children,
}: RestaurantRowProps) {
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() =>
        navigation.navigate('Menu', { restaurantId: restaurant.id })
      }
      style={styles.link}
    >
      <View style={styles.row}>
        <RemoteImage
          path={restaurant.imageUrl}
          width={160}
          style={styles.image}
        />
        <View style={styles.text}>
          <AppText variant="subheading">{restaurant.name}</AppText>
          <AppText color="secondary">{subtitle}</AppText>
        </View>
        <Icon name="chevron-forward" size={18} color="secondary" />
      </View>
      {children}
      <WalkBadge restaurant={restaurant} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  image: { width: 48, height: 48, borderRadius: radii.thumbnail },
  text: { flex: 1 },
});
