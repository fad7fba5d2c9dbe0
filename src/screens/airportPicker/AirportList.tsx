import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Airport } from '../../../core/api/airports';
import AppText from '../../components/AppText';
import Chip from '../../components/Chip';
import EmptyState from '../../components/EmptyState';
import List from '../../components/List';
import QueryFallback from '../../components/QueryFallback';
import SearchField from '../../components/SearchField';
import { useAirports } from '../../queries/catalog';
import { spacing } from '../../theme';
import {
  formatDistance,
  sortAirportsByDistance,
} from '../../wayfinding/airportDistance';
import { useLocation } from '../../wayfinding/useLocation';
import AirportRow from './AirportRow';
import { searchAirports } from './searchAirports';

interface AirportListProps {
  selectedAirportId?: string | null;
  /** Shown above the search field until the user types, which leaves room for the keyboard. */
  banner?: ReactNode;
  onSelect(airport: Airport): void;
}

export default function AirportList({
  selectedAirportId,
  banner,
  onSelect,
}: AirportListProps) {
  const airportsQuery = useAirports();
  const location = useLocation();
  const [query, setQuery] = useState('');
  const [isNearMeSelected, setIsNearMeSelected] = useState(false);
  const origin = isNearMeSelected ? location.position : null;

  const allAirports = airportsQuery.data ?? [];
  const airports = searchAirports(
    origin ? sortAirportsByDistance(allAirports, origin) : allAirports,
    query,
  );

  async function toggleNearMe() {
    setIsNearMeSelected(
      !isNearMeSelected && (await location.requestPosition()) !== null,
    );
  }

  return (
    <List
      data={airports}
      keyExtractor={airport => airport.id}
      renderItem={({ item: airport }) => (
        <AirportRow
          airport={airport}
          distance={origin && formatDistance(origin, airport)}
          isSelected={airport.id === selectedAirportId}
          onPress={() => onSelect(airport)}
        />
      )}
      ListHeaderComponent={
        <>
          {query === '' && banner}
          <View style={styles.controls}>
            <View style={styles.titleRow}>
              <AppText role="heading" variant="heading">
                Choose your airport
              </AppText>
              {location.permission !== 'denied' && (
                <Chip
                  label={location.isLocating ? 'Locating…' : 'Near me'}
                  icon="navigate-outline"
                  selected={origin !== null}
                  disabled={location.isLocating}
                  onPress={toggleNearMe}
                />
              )}
            </View>
            <SearchField
              label="Name, city or code"
              value={query}
              onChangeText={setQuery}
            />
          </View>
        </>
      }
      ListEmptyComponent={
        airportsQuery.data ? (
          <EmptyState
            icon="airplane-outline"
            title="No airports match"
            message="Try the city or the 3-letter code. Preboard may not be at your airport yet."
          />
        ) : (
          <QueryFallback query={airportsQuery} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 44,
  },
});
