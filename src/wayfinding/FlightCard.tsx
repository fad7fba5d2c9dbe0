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

/** Stores an uploaded plan while there is a signal, before the map is first opened. */
function PlanPrefetcher({ airportId }: { airportId: string }) {
  useDrawablePlan(useIsFocused() ? airportId : undefined);
  return null;
}

export default function FlightCard({ airport }: { airport: Airport }) {
  const navigation = useNavigation();
  const flight = useFlight(airport.id);
  const now = useNow();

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
      {airport.planVersion !== null && (
        <PlanPrefetcher airportId={airport.id} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
});
