import { Navigate } from 'react-router';
import { useSessionStore } from '../session/sessionStore';
import { NoRolePage } from './MessagePages';
import { buildRestaurantPath, OPERATOR_HOME_PATH } from './paths';
import { useStaffAccess } from './useStaffAccess';

export default function HomeRedirect() {
  const { isOperator, memberships } = useStaffAccess();
  const lastRestaurantId = useSessionStore(state => state.lastRestaurantId);
  const membership =
    memberships.find(({ restaurantId }) => restaurantId === lastRestaurantId) ??
    memberships[0];

  if (membership) {
    return (
      <Navigate replace to={buildRestaurantPath(membership.restaurantId)} />
    );
  }
  return isOperator ? (
    <Navigate replace to={OPERATOR_HOME_PATH} />
  ) : (
    <NoRolePage />
  );
}
