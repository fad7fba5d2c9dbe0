import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import type { Restaurant } from '../../../core/api/restaurants';
import type { Route } from '../../../core/wayfinding/route';
import {
  findWalkToGate,
  type Destination,
} from '../../../core/wayfinding/walkToGate';
import Button from '../../components/Button';
import RestaurantCard from '../../components/RestaurantCard';
import Sheet from '../../components/Sheet';

interface PinSheetProps {
  /** Empty while the sheet is closed; several for counters that share a spot. */
  restaurants: Restaurant[];
  destination: Destination | undefined;
  onShowRoute(restaurantId: string, route: Route): void;
  onClose(): void;
}

export default function PinSheet({
  restaurants,
  destination,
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
      title={`${firstRestaurant.terminal}, level ${firstRestaurant.floor}`}
      footer={footer}
      onClose={onClose}
    >
      {restaurants.map(restaurant => {
        const route =
          destination && findWalkToGate(restaurant, destination).route;
        return (
          <Fragment key={restaurant.id}>
            <RestaurantCard
              restaurant={restaurant}
              onPress={() => openMenu(restaurant.id)}
            />
            {route && (
              <Button
                label="Show the way to my gate"
                icon="walk"
                variant="secondary"
                onPress={() => onShowRoute(restaurant.id, route)}
              />
            )}
          </Fragment>
        );
      })}
    </Sheet>
  );
}
