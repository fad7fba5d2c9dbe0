import type { ComponentProps } from 'react';
import { IoSearchOutline } from 'react-icons/io5';
import { MAX_SEARCH_QUERY_LENGTH } from '../../../core/limits';
import styles from './Field.module.css';
import Icon from './Icon';

interface SearchFieldProps extends ComponentProps<'input'> {
  label: string;
  onValueChange: (value: string) => void;
}

export default function SearchField({
  label,
  onValueChange,
  ...inputProps
}: SearchFieldProps) {
  return (
    <div className={styles.search}>
      <Icon icon={IoSearchOutline} />
      <input
        type="search"
        className={styles.control}
        aria-label={label}
        placeholder={label}
        maxLength={MAX_SEARCH_QUERY_LENGTH}
        onChange={event => onValueChange(event.target.value)}
        {...inputProps}
      />
    </div>
  );
}
