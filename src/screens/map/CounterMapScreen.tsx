import { useMemo } from 'react';
import QueryFallback from '../../components/QueryFallback';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { useMenu } from '../../queries/catalog';
import { useDrawablePlan } from '../../wayfinding/useAirportPlan';
import MapPlaceholder from './MapPlaceholder';
import PlanMap from './PlanMap';
import TerminalDiagramList from './TerminalDiagramList';

/** One restaurant's counter, whichever airport and filters Home has. */
export default function CounterMapScreen({
  restaurantId,
}: {
  restaurantId: string;
}) {
  const menuQuery = useMenu(restaurantId);
  const restaurant = menuQuery.data?.restaurant;
  const planQuery = useDrawablePlan(restaurant?.airportId);
  const restaurants = useMemo(
    () => (restaurant ? [restaurant] : []),
    [restaurant],
  );

  function renderContent() {
    if (!restaurant) {
      return (
        <QueryFallback query={menuQuery} placeholder={<MapPlaceholder />} />
      );
    }
    if (planQuery.data) {
      return (
        <PlanMap
          key={planQuery.data.id}
          airportId={restaurant.airportId}
          airportPlan={planQuery.data}
          restaurants={restaurants}
          terminal={restaurant.terminal}
          initialRestaurant={restaurant}
        />
      );
    }
    return planQuery.data === null || planQuery.error ? (
      <TerminalDiagramList
        terminals={[restaurant.terminal]}
        restaurants={restaurants}
      />
    ) : (
      <MapPlaceholder />
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title="Where to pick up"
          subtitle={restaurant?.pickupPoint}
        />
      }
    >
      {renderContent()}
    </Screen>
  );
}
