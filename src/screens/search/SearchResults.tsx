import type { FlashListRef } from '@shopify/flash-list';
import { memo, useDeferredValue, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import EmptyState from '../../components/EmptyState';
import List from '../../components/List';
import Notice from '../../components/Notice';
import QueryFallback from '../../components/QueryFallback';
import SectionTitle from '../../components/SectionTitle';
import SkeletonList from '../../components/SkeletonList';
import { useRestaurants } from '../../queries/catalog';
import { spacing } from '../../theme';
import CuisineSuggestions from './CuisineSuggestions';
import SearchResultRow from './SearchResultRow';
import { useSearchResults, type SearchRow } from './useSearchResults';

interface SearchResultsProps {
  airportId: string;
  query: string;
  onSelectSuggestion(query: string): void;
}

function renderRow({ item: row }: { item: SearchRow }) {
  return row.type === 'heading' ? (
    <SectionTitle title={row.title} style={styles.heading} />
  ) : (
    <SearchResultRow restaurant={row.restaurant} dish={row.dish} />
  );
}

function SearchResults({
  airportId,
  query,
  onSelectSuggestion,
}: SearchResultsProps) {
  const listRef = useRef<FlashListRef<SearchRow>>(null);
  const restaurantsQuery = useRestaurants(airportId);
  const restaurants = restaurantsQuery.data;
  // Deferred, so that a keystroke can interrupt the rendering of new results.
  const { rows, hasCriteria, isLocal, isLoading } = useDeferredValue(
    useSearchResults(airportId, restaurants, query),
  );

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [query]);

  function renderEmptyState() {
    if (!restaurants) {
      return <QueryFallback query={restaurantsQuery} />;
    }
    if (!hasCriteria) {
      return (
        <CuisineSuggestions
          restaurants={restaurants}
          onSelect={onSelectSuggestion}
        />
      );
    }
    if (isLoading) {
      return <SkeletonList />;
    }
    return (
      <EmptyState
        icon="search-outline"
        title="No restaurants match"
        message="Try another dish or cuisine, or fewer filters."
      />
    );
  }

  return (
    <List
      ref={listRef}
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      renderItem={renderRow}
      ListEmptyComponent={renderEmptyState()}
      ListHeaderComponent={
        isLocal ? (
          <Notice
            message="We can only match restaurant names and cuisines right now, not dishes or diets."
            style={styles.notice}
          />
        ) : null
      }
    />
  );
}

export default memo(SearchResults);

const styles = StyleSheet.create({
  heading: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
  notice: { marginHorizontal: spacing.gutter, marginTop: spacing.md },
});
