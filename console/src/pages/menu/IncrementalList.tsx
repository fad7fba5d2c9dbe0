import { type ReactNode, useEffect, useRef, useState } from 'react';
import Button from '../../components/Button';
import Row from '../../components/Row';

const PAGE_SIZE = 16;

interface IncrementalListProps<Item> {
  items: Item[];
  children: (visibleItems: Item[]) => ReactNode;
}

/** Renders another page of a long list whenever its end scrolls into view, as a menu may have thousands of items. */
export default function IncrementalList<Item>({
  items,
  children,
}: IncrementalListProps<Item>) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const footerRef = useRef<HTMLDivElement>(null);
  const hasMoreItems = items.length > visibleCount;

  useEffect(() => {
    if (!footerRef.current) {
      return;
    }
    const observer = new IntersectionObserver(entries => {
      if (entries.some(entry => entry.isIntersecting)) {
        setVisibleCount(visibleCount + PAGE_SIZE);
      }
    });
    observer.observe(footerRef.current);
    return () => observer.disconnect();
  }, [hasMoreItems, visibleCount]);

  return (
    <>
      {children(items.slice(0, visibleCount))}
      {hasMoreItems && (
        <div ref={footerRef}>
          {' '}
          <Row justify="center">
            <Button onClick={() => setVisibleCount(visibleCount + PAGE_SIZE)}>
              Show more ({items.length - visibleCount} left)
            </Button>
          </Row>
        </div>
      )}
    </>
  );
}
