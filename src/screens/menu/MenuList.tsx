import { memo, useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Menu } from '../../../core/api/menus';
import { DIETARY_TAGS } from '../../../core/dietary';
import ChipRow from '../../components/ChipRow';
import DietaryChips from '../../components/DietaryChips';
import EmptyState from '../../components/EmptyState';
import List from '../../components/List';
import SectionTitle from '../../components/SectionTitle';
import { updateFilters, useFilterStore } from '../../store/filterStore';
import { spacing } from '../../theme';
import CategoryBar from './CategoryBar';
import MenuItemRow from './MenuItemRow';
import { buildMenuRows, type MenuRow } from './menuRows';
import MenuTitleBar from './MenuTitleBar';
import RestaurantHeader from './RestaurantHeader';
import { useMenuScroll } from './useMenuScroll';

interface MenuListProps {
  menu: Menu;
  /** How far the cover picture extends under the status bar. */
  topInset: number;
  onOpenItem(itemId: string): void;
}

function EmptyMenu({ isFiltered }: { isFiltered: boolean }) {
  return isFiltered ? (
    <EmptyState
      icon="leaf-outline"
      title="No dishes match"
      message="Nothing on this menu fits all of your dietary filters."
      action={{
        label: 'Show the full menu',
        onPress: () => updateFilters({ dietaryTags: [] }),
      }}
    />
  ) : (
    <EmptyState
      icon="restaurant-outline"
      title="No menu yet"
      message="This restaurant is still adding its dishes."
    />
  );
}

function MenuList({
  menu: { restaurant, items },
  topInset,
  onOpenItem,
}: MenuListProps) {
  const selectedTags = useFilterStore(state => state.dietaryTags);
  const { rows, categories } = useMemo(
    () => buildMenuRows(items, selectedTags),
    [items, selectedTags],
  );
  const availableTags = useMemo(
    () =>
      DIETARY_TAGS.filter(
        tag =>
          selectedTags.includes(tag) ||
          items.some(item => item.dietaryTags.includes(tag)),
      ),
    [items, selectedTags],
  );
  const [titleBarHeight, setTitleBarHeight] = useState(0);
  const [categoryBarHeight, setCategoryBarHeight] = useState(0);
  const {
    listRef,
    scrollOffset,
    categoryIndex,
    handleScroll,
    scrollToCategory,
  } = useMenuScroll(categories, titleBarHeight + categoryBarHeight);
  const hasCategoryBar = categories.length > 1;

  const renderRow = useCallback(
    ({ item: row }: { item: MenuRow }) =>
      row.type === 'category' ? (
        <SectionTitle title={row.name} style={styles.categoryTitle} />
      ) : (
        <MenuItemRow
          restaurant={restaurant}
          item={row.item}
          onOpen={onOpenItem}
        />
      ),
    [restaurant, onOpenItem],
  );

  return (
    <View style={styles.container}>
      <View style={styles.pinnedBars}>
        <MenuTitleBar
          restaurant={restaurant}
          topInset={topInset}
          scrollOffset={scrollOffset}
          onLayout={event => setTitleBarHeight(event.nativeEvent.layout.height)}
        />
        {hasCategoryBar && categoryIndex >= 0 && (
          <CategoryBar
            categories={categories}
            selectedIndex={categoryIndex}
            onSelect={scrollToCategory}
          />
        )}
      </View>
      <List
        ref={listRef}
        data={rows}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        renderItem={renderRow}
        onScroll={handleScroll}
        ListEmptyComponent={<EmptyMenu isFiltered={items.length > 0} />}
        ListHeaderComponent={
          <>
            <RestaurantHeader restaurant={restaurant} topInset={topInset} />
            <ChipRow>
              <DietaryChips tags={availableTags} />
            </ChipRow>
            {hasCategoryBar && (
              <CategoryBar
                categories={categories}
                selectedIndex={0}
                onSelect={scrollToCategory}
                onLayout={event =>
                  setCategoryBarHeight(event.nativeEvent.layout.height)
                }
              />
            )}
          </>
        }
      />
    </View>
  );
}

export default memo(MenuList);

const styles = StyleSheet.create({
  container: { flex: 1 },
  pinnedBars: { position: 'absolute', top: 0, right: 0, left: 0, zIndex: 1 },
  categoryTitle: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xl,
    paddingBottom: spacing.xs,
  },
});
