import { Outlet } from 'react-router';
import { ForbiddenPage } from './MessagePages';
import ScrollingOutlet from './ScrollingOutlet';
import { useCurrentRestaurant } from './useCurrentRestaurant';
import { useStaffAccess } from './useStaffAccess';

export function ManagerGuard() {
  return useCurrentRestaurant().role === 'crew' ? (
    <ForbiddenPage />
  ) : (
    <Outlet />
  );
}

export function OperatorGuard() {
  return useStaffAccess().isOperator ? <ScrollingOutlet /> : <ForbiddenPage />;
}
