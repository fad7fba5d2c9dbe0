import { useQuery } from '@tanstack/react-query';
import { NavLink } from 'react-router';
import type { StaffRole } from '../../../core/api/staff';
import { attentionPaymentsQuery } from '../api/payments';
import Badge from '../components/Badge';
import { buildRestaurantPath } from './paths';
import styles from './Shell.module.css';

const CREW_PAGES = { board: 'Board', history: 'History', menu: 'Menu' };
const MANAGER_PAGES = {
  ...CREW_PAGES,
  reports: 'Reports',
  staff: 'Staff',
  settings: 'Settings',
};
const OPERATOR_PAGES = {
  airports: 'Airports',
  restaurants: 'Restaurants',
  coupons: 'Coupons',
  payments: 'Payments',
  staff: 'Operators',
  activity: 'Activity',
};

interface RestaurantNavigationProps {
  restaurantId: string;
  role: StaffRole;
}

export function RestaurantNavigation({
  restaurantId,
  role,
}: RestaurantNavigationProps) {
  const pages = role === 'crew' ? CREW_PAGES : MANAGER_PAGES;
  return (
    <nav aria-label="Restaurant" className={styles.navigation}>
      {Object.entries(pages).map(([page, label]) => (
        <NavLink
          key={page}
          to={buildRestaurantPath(restaurantId, page)}
          className={styles.link}
        >
          {label}
        </NavLink>
      ))}
    </nav>
  );
}

export function OperatorNavigation() {
  const paymentCount = useQuery(attentionPaymentsQuery).data?.length ?? 0;
  return (
    <nav aria-label="Operator" className={styles.navigation}>
      {Object.entries(OPERATOR_PAGES).map(([page, label]) => (
        <NavLink key={page} to={`/operator/${page}`} className={styles.link}>
          {label}
          {page === 'payments' && paymentCount > 0 && (
            <Badge tone="error">{paymentCount}</Badge>
          )}
        </NavLink>
      ))}
    </nav>
  );
}
