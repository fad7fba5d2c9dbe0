import { useInfiniteQuery } from '@tanstack/react-query';
import { IoStorefrontOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import type {
  RestaurantListing,
  RestaurantSearchQuery,
} from '../../../../core/api/staff';
import { getRestaurantSearchQuery } from '../../api/restaurants';
import Badge from '../../components/Badge';
import DataTable, { type TableColumn } from '../../components/DataTable';
import EmptyState from '../../components/EmptyState';
import PagedList from '../../components/PagedList';
import { buildRestaurantPath } from '../../shell/paths';
import ListingSwitch from './ListingSwitch';

const LINKED_PAGES = {
  board: 'Board',
  menu: 'Menu',
  staff: 'Staff',
  settings: 'Settings',
};

function renderStatus({
  hasMenu,
  hasHours,
  acceptingOrders,
}: RestaurantListing) {
  if (!hasMenu || !hasHours) {
    return (
      <Badge tone="warning">{hasMenu ? 'Needs hours' : 'Needs a menu'}</Badge>
    );
  }
  return acceptingOrders ? (
    <Badge tone="success">Taking orders</Badge>
  ) : (
    <Badge>Paused</Badge>
  );
}

function renderLinks({ id, name }: RestaurantListing) {
  return Object.entries(LINKED_PAGES).map(([page, label]) => (
    <Link
      key={page}
      to={buildRestaurantPath(id, page)}
      aria-label={`${label} of ${name}`}
    >
      {label}
    </Link>
  ));
}

const COLUMNS: TableColumn<RestaurantListing>[] = [
  {
    header: 'Restaurant',
    width: '24%',
    renderCell: ({ name, cuisine }) => (
      <>
        <strong>{name}</strong>
        <small>{cuisine}</small>
      </>
    ),
  },
  {
    header: 'Location',
    width: '18%',
    renderCell: ({ airportCode, terminal }) => `${airportCode} · ${terminal}`,
  },
  { header: 'Status', width: '14%', renderCell: renderStatus },
  {
    header: 'In the app',
    width: '13%',
    renderCell: restaurant => <ListingSwitch restaurant={restaurant} />,
  },
];

export default function RestaurantList(search: RestaurantSearchQuery) {
  const query = useInfiniteQuery(getRestaurantSearchQuery(search));
  return (
    <PagedList
      query={query}
      emptyState={
        <EmptyState
          icon={IoStorefrontOutline}
          title={search.query ? 'No restaurants match' : 'No restaurants yet'}
          hint={
            search.query
              ? 'Try part of the name, or an airport code.'
              : 'Add one to an airport, import its menu and invite its manager.'
          }
        />
      }
    >
      {restaurants => (
        <DataTable
          label="Restaurants"
          columns={COLUMNS}
          items={restaurants}
          getKey={({ id }) => id}
          renderActions={renderLinks}
        />
      )}
    </PagedList>
  );
}
