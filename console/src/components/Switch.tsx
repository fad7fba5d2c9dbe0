import styles from './Switch.module.css';

interface SwitchProps {
  /** The visible text. */
  label: string;
  /** A fuller name for screen readers, when several switches share one `label`. */
  'aria-label'?: string;
  isChecked: boolean;
  disabled?: boolean;
  onChange: (isChecked: boolean) => void;
}

export default function Switch({
  label,
  isChecked,
  onChange,
  ...buttonProps
}: SwitchProps) {
  return (
    <button
      type="button"
      role="switch"
      aria-checked={isChecked}
      className={styles.switch}
      onClick={() => onChange(!isChecked)}
      {...buttonProps}
    >
      <span className={styles.track} />
      {label}
    </button>
  );
}
