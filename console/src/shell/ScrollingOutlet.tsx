import { Outlet, useLocation } from 'react-router';
import styles from './Shell.module.css';

/** The scroll container of a page. Its key resets the scroll position on navigation. */
export default function ScrollingOutlet() {
  return (
    <div key={useLocation().pathname} className={styles.content}>
      <Outlet />
    </div>
  );
}
