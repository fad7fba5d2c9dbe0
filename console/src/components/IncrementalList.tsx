import {
  type ReactNode,
  startTransition,
  useEffect,
  useRef,
  useState,
} from 'react';
import Button from './Button';
import styles from './IncrementalList.module.css';

const DEFAULT_PAGE_SIZE = 16;

interface IncrementalListProps<Item> {
  items: Item[];
  /** About one screenful, since the first page delays the first paint. */
  pageSize?: number;
  children: (visibleItems: Item[]) => ReactNode;
}

/** Renders another page of a long list whenever its end nears the viewport. */
export default function IncrementalList<Item>({
  items,
  pageSize = DEFAULT_PAGE_SIZE,
  children,
}: IncrementalListProps<Item>) {
  const [visibleCount, setVisibleCount] = useState(pageSize);
  const sentinelRef = useRef<HTMLDivElement>(null);
  const hasMoreItems = items.length > visibleCount;
  const nextCount = visibleCount + pageSize;

  useEffect(() => {
    if (!sentinelRef.current) {
      return;
    }
    const observer = new IntersectionObserver(entries => {
      if (entries.some(entry => entry.isIntersecting)) {
        startTransition(() => setVisibleCount(nextCount));
      }
    });
    observer.observe(sentinelRef.current);
    return () => observer.disconnect();
  }, [hasMoreItems, nextCount]);

  return (
    <>
      {children(items.slice(0, visibleCount))}
      {hasMoreItems && (
        <div className={styles.footer}>
          <div ref={sentinelRef} className={styles.sentinel} />
          <Button onClick={() => setVisibleCount(nextCount)}>
            Show more ({items.length - visibleCount} left)
          </Button>
        </div>
      )}
    </>
  );
}
