import type { ReactNode } from 'react';
import { IoCloudOfflineOutline } from 'react-icons/io5';
import Button from './Button';
import EmptyState from './EmptyState';
import Skeleton from './Skeleton';

interface QueryStateProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch(): unknown };
  children: (data: Data) => ReactNode;
}

/** Renders `children` once the query has data; until then, placeholders or the error with a retry. */
export default function QueryState<Data>({
  query,
  children,
}: QueryStateProps<Data>) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.error) {
    return (
      <div role="alert">
        <EmptyState
          icon={IoCloudOfflineOutline}
          title="This did not load"
          hint={query.error.message}
          action={
            <Button variant="primary" onClick={() => query.refetch()}>
              Try again
            </Button>
          }
        />
      </div>
    );
  }
  return <Skeleton />;
}
