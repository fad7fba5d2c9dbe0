import type { ComponentProps, MouseEvent } from 'react';
import type { IconType } from 'react-icons';
import styles from './Button.module.css';
import Icon from './Icon';
import { joinClassNames } from './joinClassNames';

export interface ButtonProps extends ComponentProps<'button'> {
  variant?: 'primary' | 'secondary' | 'tinted' | 'ghost' | 'danger';
  icon?: IconType;
  /** Shows a spinner and ignores clicks. Unlike `disabled`, it keeps keyboard focus. */
  isLoading?: boolean;
}

function ignoreClick(event: MouseEvent): void {
  event.preventDefault();
}

export default function Button({
  variant = 'secondary',
  icon,
  isLoading = false,
  className,
  onClick,
  children,
  ...buttonProps
}: ButtonProps) {
  return (
    <button
      type="button"
      className={joinClassNames(styles.button, styles[variant], className)}
      aria-disabled={isLoading || undefined}
      onClick={isLoading ? ignoreClick : onClick}
      {...buttonProps}
    >
      {isLoading && <span className={styles.spinner} />}
      {!isLoading && icon && <Icon icon={icon} />}
      {children}
    </button>
  );
}
