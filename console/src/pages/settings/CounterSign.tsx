import logoUrl from '../../../../assets/brand/logo.svg';
import type { Restaurant } from '../../../../core/api/restaurants';
import styles from './CounterSign.module.css';

interface CounterSignProps {
  restaurant: Restaurant;
  qrImageUrl: string;
}

export default function CounterSign({
  restaurant,
  qrImageUrl,
}: CounterSignProps) {
  return (
    <div
      role="img"
      aria-label={`Counter sign with a QR code for ${restaurant.name}`}
      className={styles.frame}
    >
      <div className={styles.sign}>
        <div className={styles.banner}>
          <p className={styles.headline}>Skip the line.</p>
          <p>Scan, order and pay. We will tell you when it is ready.</p>
        </div>
        <p className={styles.name}>{restaurant.name}</p>
        <img src={qrImageUrl} alt="" className={styles.code} />
        <p className={styles.pickup}>
          <strong>No app to install</strong>
          Pickup: {restaurant.pickupPoint}
        </p>
        <p className={styles.brand}>
          <img src={logoUrl} alt="" />
          Preboard
        </p>
      </div>
    </div>
  );
}
