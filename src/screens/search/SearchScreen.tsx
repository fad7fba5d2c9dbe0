import { useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';
import ChipRow from '../../components/ChipRow';
import DietaryChips from '../../components/DietaryChips';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SearchField from '../../components/SearchField';
import { useIsFirstPaintDone } from '../../hooks/useIsFirstPaintDone';
import { selectAirport, useAirportStore } from '../../store/airportStore';
import { spacing } from '../../theme';
import AirportList from '../airportPicker/AirportList';
import SearchResults from './SearchResults';
import { useThrottledValue } from './useThrottledValue';

const SEARCH_INTERVAL_MS = 300;

export default function SearchScreen() {
  const airport = useAirportStore(state => state.airport);
  const [text, setText] = useState('');
  // Deferred, so that rendering results never delays a keystroke.
  const query = useDeferredValue(
    useThrottledValue(text.trim(), SEARCH_INTERVAL_MS),
  );
  // The field and the keyboard open first.
  const hasResults = useIsFirstPaintDone();

  if (!airport) {
    return (
      <Screen header={<ScreenHeader title="Search" />}>
        <AirportList onSelect={selectAirport} />
      </Screen>
    );
  }
  return (
    <Screen
      background="surface"
      header={
        <ScreenHeader title={`Search ${airport.code}`}>
          <SearchField
            autoFocus
            label="Dish or restaurant"
            value={text}
            onChangeText={setText}
            style={styles.field}
          />
          <ChipRow style={styles.chips}>
            <DietaryChips />
          </ChipRow>
        </ScreenHeader>
      }
    >
      {hasResults && (
        <SearchResults
          airportId={airport.id}
          query={query}
          onSelectSuggestion={setText}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: spacing.gutter },
  chips: { marginVertical: 6 },
});
