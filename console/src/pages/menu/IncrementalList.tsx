import { type ReactNode, useState } from 'react';
import Button from '../../components/Button';
import Row from '../../components/Row';

const PAGE_SIZE = 60;

interface IncrementalListProps<Item> {
  items: Item[];
  children: (visibleItems: Item[]) => ReactNode;
}

/** Renders a long list a page at a time, as a menu may have thousands of items. */
export default function IncrementalList<Item>({
  items,
  children,
}: IncrementalListProps<Item>) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <>
      {children(items.slice(0, visibleCount))}
      {items.length > visibleCount && (
        <Row justify="center">
          <Button onClick={() => setVisibleCount(visibleCount + PAGE_SIZE)}>
            Show more ({items.length - visibleCount} left)
          </Button>
        </Row>
      )}
    </>
  );
}
