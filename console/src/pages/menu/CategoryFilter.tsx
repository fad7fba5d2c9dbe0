import { memo } from 'react';
import styles from './Menu.module.css';

interface CategoryFilterProps {
  /** Undefined for the whole menu. */
  name: string | undefined;
  itemCount: number;
  isSelected: boolean;
  onSelect: (name: string | undefined) => void;
}

function CategoryFilter({
  name,
  itemCount,
  isSelected,
  onSelect,
}: CategoryFilterProps) {
  return (
    <button
      type="button"
      className={styles.filter}
      aria-pressed={isSelected}
      onClick={() => onSelect(name)}
    >
      <span>{name ?? 'All items'}</span> <small>{itemCount}</small>
    </button>
  );
}

export default memo(CategoryFilter);
