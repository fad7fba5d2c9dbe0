import type { Order } from '../../../core/api/orders';
import { formatCents } from '../../../core/money';
import styles from './OrderLines.module.css';

interface OrderLinesProps {
  order: Order;
  hasPrices?: boolean;
}

export default function OrderLines({ order, hasPrices }: OrderLinesProps) {
  return (
    <ul className={styles.lines}>
      {order.lines.map((line, lineIndex) => (
        <li key={lineIndex} className={styles.line}>
          <span className={styles.quantity} data-multiple={line.quantity > 1}>
            {line.quantity}×
          </span>
          <div className={styles.item}>
            <p className={styles.name}>{line.name}</p>
            {line.optionNames.map((optionName, optionIndex) => (
              <p key={optionIndex} className={styles.option}>
                {optionName}
              </p>
            ))}
            {line.note && <p className={styles.note}>“{line.note}”</p>}
          </div>
          {hasPrices && (
            <span className={styles.price}>
              {formatCents(line.unitCents * line.quantity)}
            </span>
          )}
        </li>
      ))}
      {order.note && (
        <li className={styles.note}>
          <span className={styles.noteLabel}>Order note</span>
          {order.note}
        </li>
      )}
    </ul>
  );
}
