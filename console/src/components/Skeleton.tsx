import styles from './States.module.css';

export default function Skeleton() {
  return (
    <div role="status" aria-label="Loading" className={styles.skeleton}>
      <div />
      <div />
      <div />
    </div>
  );
}
