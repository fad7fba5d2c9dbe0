import { useAirportStore } from '../../store/airportStore';
import type { RootScreenProps } from '../../types/navigation';
import AirportRequired from '../../wayfinding/AirportRequired';
import AirportMapScreen from './AirportMapScreen';
import CounterMapScreen from './CounterMapScreen';

export default function MapScreen({ route }: RootScreenProps<'Map'>) {
  const airport = useAirportStore(state => state.airport);
  const restaurantId = route.params?.restaurantId;
  if (restaurantId) {
    return <CounterMapScreen key={restaurantId} restaurantId={restaurantId} />;
  }
  return airport ? (
    <AirportMapScreen key={airport.id} airport={airport} />
  ) : (
    <AirportRequired title="Map" />
  );
}
