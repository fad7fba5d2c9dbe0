import { useNavigation } from '@react-navigation/native';
import type { Restaurant } from '../../../core/api/restaurants';
import Button from '../../components/Button';
import RestaurantCard from '../../components/RestaurantCard';
import Sheet from '../../components/Sheet';

interface PinSheetProps {
  /** Empty while the sheet is closed; several for counters that share a spot. */
  restaurants: Restaurant[];
  onShowRoute?(): void;
  onClose(): void;
}

export default function PinSheet({
  restaurants,
  onShowRoute,
  onClose,
}: PinSheetProps) {
  const navigation = useNavigation();
  const [firstRestaurant] = restaurants;
  if (!firstRestaurant) {
    return null;
  }

  function openMenu(restaurantId: string) {
    onClose();
    navigation.navigate('Menu', { restaurantId });
  }

  const footer = restaurants.length === 1 && (
    <Button label="View menu" onPress={() => openMenu(firstRestaurant.id)} />
  );
  return (
    <Sheet
      visible
      title={`${firstRestaurant.terminal}, level ${firstRestaurant.floor}`}
      footer={footer}
      onClose={onClose}
    >
      {restaurants.map(restaurant => (
        <RestaurantCard
          key={restaurant.id}
          restaurant={restaurant}
          onPress={() => openMenu(restaurant.id)}
        />
      ))}
      {onShowRoute && (
        <Button
          label="Show the way to my gate"
          icon="walk"
          variant="secondary"
          onPress={onShowRoute}
        />
      )}
    </Sheet>
  );
}
