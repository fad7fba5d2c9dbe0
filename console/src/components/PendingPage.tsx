import type { UseQueryResult } from '@tanstack/react-query';
import Page from './Page';
import QueryState from './QueryState';

interface PendingPageProps {
  title: string;
  query: UseQueryResult;
}

/** The loading or error state of a page that cannot render even its header without `query`'s data. */
export default function PendingPage({ title, query }: PendingPageProps) {
  return (
    <Page title={title}>
      <QueryState query={query}>{() => null}</QueryState>
    </Page>
  );
}
