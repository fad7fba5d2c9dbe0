import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';
import Icon from './Icon';
import { joinClassNames } from './joinClassNames';
import styles from './Tone.module.css';

export type Tone =
  | 'neutral'
  | 'brand'
  | 'success'
  | 'warning'
  | 'error'
  | 'info';

interface BadgeProps {
  tone?: Tone;
  icon?: IconType;
  children: ReactNode;
}

export default function Badge({
  tone = 'neutral',
  icon,
  children,
}: BadgeProps) {
  return (
    <span className={joinClassNames(styles.badge, styles[tone])}>
      {icon && <Icon icon={icon} size={14} />}
      {children}
    </span>
  );
}
