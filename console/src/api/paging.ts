import { infiniteQueryOptions, keepPreviousData } from '@tanstack/react-query';
import { client } from './client';

interface PagedRequest<Page, Item> {
  resourceKey: string;
  path: string;
  params: object;
  getItems: (page: Page) => Item[];
}

/** Options for a route that pages by `cursor`. The query's data is the items of all loaded pages. */
export function createPagedQuery<
  Page extends { nextCursor: string | null },
  Item,
>({ resourceKey, path, params, getItems }: PagedRequest<Page, Item>) {
  return infiniteQueryOptions({
    queryKey: [resourceKey, path, params],
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await client.get<Page>(path, { params: { ...params, cursor }, signal }))
        .data,
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    select: data => data.pages.flatMap(getItems),
    placeholderData: keepPreviousData,
  });
}
