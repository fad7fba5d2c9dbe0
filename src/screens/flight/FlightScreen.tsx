import { useAirportStore } from '../../store/airportStore';
import AirportRequired from '../../wayfinding/AirportRequired';
import FlightForm from './FlightForm';

export default function FlightScreen() {
  const airport = useAirportStore(state => state.airport);
  return airport ? (
    <FlightForm key={airport.id} airport={airport} />
  ) : (
    <AirportRequired title="Your flight" />
  );
}
