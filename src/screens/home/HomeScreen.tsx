import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useAirportStore } from '../../store/airportStore';
import WelcomeScreen from '../airportPicker/WelcomeScreen';
import RestaurantFeed from './RestaurantFeed';

export default function HomeScreen() {
  const airport = useAirportStore(state => state.airport);
  const isFocused = useIsFocused();
  const [wasFocused, setWasFocused] = useState(isFocused);
  if (isFocused && !wasFocused) {
    setWasFocused(true);
  }

  // Below a linked screen, Home's pictures would compete with that screen's for bandwidth.
  if (!wasFocused) {
    return null;
  }
  return airport ? (
    <RestaurantFeed key={airport.id} airport={airport} />
  ) : (
    <WelcomeScreen />
  );
}
