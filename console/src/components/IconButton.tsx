import type { IconType } from 'react-icons';
import Button, { type ButtonProps } from './Button';
import styles from './Button.module.css';

interface IconButtonProps extends Omit<ButtonProps, 'children' | 'className'> {
  icon: IconType;
  label: string;
}

export default function IconButton({ label, ...buttonProps }: IconButtonProps) {
  return (
    <Button
      variant="ghost"
      className={styles.iconOnly}
      aria-label={label}
      title={label}
      {...buttonProps}
    />
  );
}
