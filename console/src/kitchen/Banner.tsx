import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';
import Icon from '../components/Icon';
import { joinClassNames } from '../components/joinClassNames';
import styles from './Banner.module.css';

interface BannerProps {
  variant: 'disconnected' | 'muted' | 'newOrder' | 'paused' | 'error' | 'info';
  icon: IconType;
  title: string;
  detail: string;
  action?: ReactNode;
}

export default function Banner({
  variant,
  icon,
  title,
  detail,
  action,
}: BannerProps) {
  return (
    <div
      role="alert"
      className={joinClassNames(styles.banner, styles[variant])}
    >
      <Icon icon={icon} size={24} />
      <p className={styles.text}>
        <strong>{title}</strong> {detail}
      </p>
      {action}
    </div>
  );
}
