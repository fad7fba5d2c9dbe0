import { useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import Chip from '../../components/Chip';
import ChipRow, { VISIBLE_CHIP_COUNT } from '../../components/ChipRow';
import { useDeferredTail } from '../../hooks/useDeferredTail';
import { updateFilters, useFilterStore } from '../../store/filterStore';
import { MIN_TARGET_SIZE } from '../../theme';

export default function TerminalChips({ terminals }: { terminals: string[] }) {
  const rowRef = useRef<ScrollView>(null);
  const selectedTerminal = useFilterStore(state => state.terminal);
  const choices = useDeferredTail([null, ...terminals], VISIBLE_CHIP_COUNT);

  function scrollToChip({ nativeEvent: { layout } }: LayoutChangeEvent) {
    rowRef.current?.scrollTo({
      x: Math.max(layout.x - MIN_TARGET_SIZE, 0),
      animated: false,
    });
  }

  return (
    <ChipRow ref={rowRef} role="radiogroup" aria-label="Terminal">
      {choices.map(terminal => (
        <Chip
          key={terminal}
          role="radio"
          label={terminal ?? 'All terminals'}
          selected={terminal === selectedTerminal}
          onPress={() => updateFilters({ terminal })}
          onLayout={terminal === selectedTerminal ? scrollToChip : undefined}
        />
      ))}
    </ChipRow>
  );
}
