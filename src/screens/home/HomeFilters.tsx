import { View } from 'react-native';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import DietaryChips from '../../components/DietaryChips';
import { updateFilters, useFilterStore } from '../../store/filterStore';
import TerminalChips from './TerminalChips';

interface HomeFiltersProps {
  terminals: string[];
  hasFlight: boolean;
}

export default function HomeFilters({
  terminals,
  hasFlight,
}: HomeFiltersProps) {
  const filters = useFilterStore();
  return (
    <View>
      {terminals.length > 1 && <TerminalChips terminals={terminals} />}
      <ChipRow>
        {hasFlight && (
          <Chip
            label="Best for my flight"
            icon="walk-outline"
            selected={filters.sortByWalk}
            onPress={() => updateFilters({ sortByWalk: !filters.sortByWalk })}
          />
        )}
        <Chip
          label="Open now"
          icon="time-outline"
          selected={filters.openNow}
          onPress={() => updateFilters({ openNow: !filters.openNow })}
        />
        <DietaryChips />
      </ChipRow>
    </View>
  );
}
