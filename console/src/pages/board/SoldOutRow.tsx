import { memo } from 'react';
import type { MenuItem } from '../../../../core/api/menus';
import AvailabilitySwitch from '../../availability/AvailabilitySwitch';
import OptionToggles from '../../availability/OptionToggles';
import styles from './SoldOut.module.css';

function SoldOutRow({ item }: { item: MenuItem }) {
  return (
    <li className={styles.item}>
      <div className={styles.itemHeader}>
        <h3>{item.name}</h3>
        <AvailabilitySwitch item={item} />
      </div>
      <OptionToggles item={item} />
    </li>
  );
}

export default memo(SoldOutRow);
