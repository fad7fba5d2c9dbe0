import { useEffect, useRef, useState } from 'react';
import { StyleSheet, type ScrollView, type ViewProps } from 'react-native';
import AppText from '../../components/AppText';
import ChipRow, { VISIBLE_CHIP_COUNT } from '../../components/ChipRow';
import Touchable from '../../components/Touchable';
import { useDeferredTail } from '../../hooks/useDeferredTail';
import { useIsMotionReduced } from '../../hooks/useIsMotionReduced';
import { colors, MIN_TARGET_SIZE, spacing } from '../../theme';
import type { MenuCategory } from './menuRows';

// Keeps the end of the previous tab visible.
const LEADING_SPACE = 56;

interface CategoryBarProps extends Pick<ViewProps, 'onLayout'> {
  categories: MenuCategory[];
  selectedIndex: number;
  onSelect(category: MenuCategory): void;
}

export default function CategoryBar({
  categories,
  selectedIndex,
  onSelect,
  onLayout,
}: CategoryBarProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const isMotionReduced = useIsMotionReduced();
  const [tabOffsets, setTabOffsets] = useState<Record<number, number>>({});
  const selectedOffset = tabOffsets[selectedIndex] ?? 0;
  const renderedCategories = useDeferredTail(categories, VISIBLE_CHIP_COUNT);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({
      x: Math.max(selectedOffset - LEADING_SPACE, 0),
      animated: !isMotionReduced,
    });
  }, [selectedOffset, isMotionReduced]);

  return (
    <ChipRow
      ref={scrollViewRef}
      role="tablist"
      aria-label="Menu categories"
      onLayout={onLayout}
      style={styles.bar}
    >
      {renderedCategories.map((category, index) => {
        const isSelected = index === selectedIndex;
        return (
          <Touchable
            key={`${category.rowIndex}/${category.name}`}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(category)}
            onLayout={({ nativeEvent: { layout } }) =>
              setTabOffsets(offsets => ({ ...offsets, [index]: layout.x }))
            }
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <AppText
              variant="label"
              color={isSelected ? 'brandText' : 'secondary'}
            >
              {category.name}
            </AppText>
          </Touchable>
        );
      })}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.sm,
    borderBottomWidth: 3,
    borderBottomColor: colors.surface,
  },
  selectedTab: { borderBottomColor: colors.brand },
});
