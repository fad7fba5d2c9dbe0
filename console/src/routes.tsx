import { Navigate, type RouteObject } from 'react-router';
import AirportPage from './pages/airports/AirportPage';
import AirportsPage from './pages/airports/AirportsPage';
import ActivityPage from './pages/audit/ActivityPage';
import BoardPage from './pages/board/BoardPage';
import CouponsPage from './pages/coupons/CouponsPage';
import HistoryPage from './pages/history/HistoryPage';
import MenuPage from './pages/menu/MenuPage';
import PaymentsPage from './pages/payments/PaymentsPage';
import ReportsPage from './pages/reports/ReportsPage';
import RestaurantsPage from './pages/restaurants/RestaurantsPage';
import SettingsPage from './pages/settings/SettingsPage';
import OperatorsPage from './pages/staff/OperatorsPage';
import StaffPage from './pages/staff/StaffPage';
import ConsoleLayout from './shell/ConsoleLayout';
import HomeRedirect from './shell/HomeRedirect';
import { CrashPage, NotFoundPage } from './shell/MessagePages';
import { prefetchRestaurant } from './shell/prefetchRestaurant';
import RestaurantLayout from './shell/RestaurantLayout';
import { ManagerGuard, OperatorGuard } from './shell/RoleGuards';

const RESTAURANT_ROUTES: RouteObject[] = [
  { index: true, element: <Navigate replace to="board" /> },
  { path: 'board', Component: BoardPage },
  { path: 'history', Component: HistoryPage },
  { path: 'menu', Component: MenuPage },
  {
    Component: ManagerGuard,
    children: [
      { path: 'reports', Component: ReportsPage },
      { path: 'staff', Component: StaffPage },
      { path: 'settings', Component: SettingsPage },
    ],
  },
];

const OPERATOR_ROUTES: RouteObject[] = [
  { index: true, element: <Navigate replace to="airports" /> },
  { path: 'airports', Component: AirportsPage },
  { path: 'airports/:airportId', Component: AirportPage },
  { path: 'restaurants', Component: RestaurantsPage },
  { path: 'coupons', Component: CouponsPage },
  { path: 'payments', Component: PaymentsPage },
  { path: 'staff', Component: OperatorsPage },
  { path: 'activity', Component: ActivityPage },
];

export const ROUTES: RouteObject[] = [
  {
    Component: ConsoleLayout,
    ErrorBoundary: CrashPage,
    // No loader waits for anything.
    HydrateFallback: () => null,
    children: [
      { index: true, Component: HomeRedirect },
      {
        path: 'restaurants/:restaurantId',
        loader: prefetchRestaurant,
        Component: RestaurantLayout,
        // This boundary is inside the layout, so a crashed page does not stop the alarm.
        children: [{ ErrorBoundary: CrashPage, children: RESTAURANT_ROUTES }],
      },
      { path: 'operator', Component: OperatorGuard, children: OPERATOR_ROUTES },
      { path: '*', Component: NotFoundPage },
    ],
  },
];
