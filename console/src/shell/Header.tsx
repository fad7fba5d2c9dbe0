import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { IoGlobeOutline, IoLogOutOutline } from 'react-icons/io5';
import { Link, useMatch, useNavigate, useParams } from 'react-router';
import logoUrl from '../../../assets/brand/logo.svg';
import { signOut } from '../api/auth';
import ConfirmDialog from '../components/ConfirmDialog';
import Icon from '../components/Icon';
import IconButton from '../components/IconButton';
import { OperatorNavigation, RestaurantNavigation } from './Navigation';
import { OPERATOR_HOME_PATH } from './paths';
import RestaurantSwitcher from './RestaurantSwitcher';
import styles from './Shell.module.css';
import { useRestaurantRole, useStaffAccess } from './useStaffAccess';

export default function Header({ email }: { email: string }) {
  const navigate = useNavigate();
  const { restaurantId } = useParams();
  const { isOperator, memberships } = useStaffAccess();
  const role = useRestaurantRole(restaurantId);
  const isOperatorPage = useMatch('/operator/*') !== null;
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  const signOutMutation = useMutation({
    mutationFn: signOut,
    onSettled: () => navigate('/'),
  });

  return (
    <header className={styles.header}>
      <Link to="/" className={styles.brand} aria-label="Preboard start page">
        <img src={logoUrl} alt="" width={36} height={36} />
        <span className={styles.wideOnly}>Preboard</span>
      </Link>
      {(isOperator || memberships.length > 0) && (
        <RestaurantSwitcher restaurantId={role && restaurantId} />
      )}
      {restaurantId && role && (
        <RestaurantNavigation restaurantId={restaurantId} role={role} />
      )}
      {isOperator && isOperatorPage && <OperatorNavigation />}
      <div className={styles.account}>
        {isOperator && !isOperatorPage && (
          <Link to={OPERATOR_HOME_PATH} className={styles.link}>
            <Icon icon={IoGlobeOutline} />
            Operator
          </Link>
        )}
        <span className={styles.email}>{email}</span>
        <IconButton
          icon={IoLogOutOutline}
          label="Sign out"
          onClick={() => setIsConfirmingSignOut(true)}
        />
      </div>
      {isConfirmingSignOut && (
        <ConfirmDialog
          title="Sign out?"
          message={`You are signed in as ${email}. This device will stop showing new orders.`}
          confirmLabel="Sign out"
          isPending={signOutMutation.isPending}
          onConfirm={() => signOutMutation.mutate()}
          onClose={() => setIsConfirmingSignOut(false)}
        />
      )}
    </header>
  );
}
