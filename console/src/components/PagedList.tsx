import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import Button from './Button';
import Notice from './Notice';
import QueryState from './QueryState';
import Row from './Row';

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  emptyState: ReactNode;
  children: (items: Item[]) => ReactNode;
}

export default function PagedList<Item>({
  query,
  emptyState,
  children,
}: PagedListProps<Item>) {
  return (
    <QueryState query={query}>
      {items => (
        <>
          {items.length > 0 ? children(items) : emptyState}
          {query.error && <Notice tone="error">{query.error.message}</Notice>}
          {query.hasNextPage && (
            <Row justify="center">
              <Button
                isLoading={query.isFetchingNextPage}
                onClick={() => query.fetchNextPage()}
              >
                Show more
              </Button>
            </Row>
          )}
        </>
      )}
    </QueryState>
  );
}
