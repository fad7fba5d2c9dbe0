import {
  alertCircle,
  checkmarkCircle,
  informationCircle,
  warning,
} from 'ionicons/icons';
import type { ReactNode } from 'react';
import Icon from './Icon';
import { joinClassNames } from './joinClassNames';
import styles from './Tone.module.css';

const TONE_ICONS = {
  success: checkmarkCircle,
  warning,
  error: alertCircle,
  info: informationCircle,
};

interface NoticeProps {
  tone: keyof typeof TONE_ICONS;
  title?: string;
  action?: ReactNode;
  children: ReactNode;
}

export default function Notice({ tone, title, action, children }: NoticeProps) {
  return (
    <div
      role={tone === 'error' ? 'alert' : 'status'}
      className={joinClassNames(styles.notice, styles[tone])}
    >
      <Icon icon={TONE_ICONS[tone]} />
      <div className={styles.noticeText}>
        {title && <span className={styles.noticeTitle}>{title}</span>}
        {children}
      </div>
      {action}
    </div>
  );
}
