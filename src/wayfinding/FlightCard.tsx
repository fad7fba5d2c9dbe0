import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import type { Airport } from '../../core/api/airports';
import Card from '../components/Card';
import ListRow from '../components/ListRow';
import { useNow } from '../connection/serverClock';
import { spacing } from '../theme';
import { describeBoarding, describeDeparturePoint } from './flightText';
import { useDrawablePlan } from './useAirportPlan';
import { useFlight } from './useFlight';

export default function FlightCard({ airport }: { airport: Airport }) {
  const navigation = useNavigation();
  const flight = useFlight(airport.id);
  const now = useNow();
  // Stores an uploaded plan while there is a signal, before the map is first opened.
  const isFocused = useIsFocused();
  useDrawablePlan(
    isFocused && airport.planVersion !== null ? airport.id : undefined,
  );

  return (
    <Card style={styles.card}>
      <ListRow
        icon="airplane"
        title={
          flight ? describeDeparturePoint(flight) : 'Will I make my flight?'
        }
        subtitle={
          flight
            ? describeBoarding(flight.boardingAt, airport.timezone, now)
            : 'Add your gate and boarding time'
        }
        onPress={() => navigation.navigate('Flight')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
});
