import type { ReactNode } from 'react';
import {
  IoAlertCircle,
  IoCheckmarkCircle,
  IoInformationCircle,
  IoWarning,
} from 'react-icons/io5';
import Icon from './Icon';
import { joinClassNames } from './joinClassNames';
import styles from './Tone.module.css';

const TONE_ICONS = {
  success: IoCheckmarkCircle,
  warning: IoWarning,
  error: IoAlertCircle,
  info: IoInformationCircle,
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
