import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { IoClose, IoFunnelOutline, IoTimeOutline } from 'react-icons/io5';
import type { AuditEvent } from '../../../../core/api/operator';
import type { RestaurantSummary } from '../../../../core/api/staff';
import { formatDateTime } from '../../../../core/time';
import { getAuditEventsQuery } from '../../api/audit';
import Button from '../../components/Button';
import CheckboxField from '../../components/CheckboxField';
import DataTable, { type TableColumn } from '../../components/DataTable';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import PagedList from '../../components/PagedList';
import RestaurantPickerDialog from '../../components/RestaurantPickerDialog';
import Row from '../../components/Row';
import { getLocalTimezone } from '../../shell/localTimezone';

const COLUMNS: TableColumn<AuditEvent>[] = [
  {
    header: 'Who and when',
    width: '28%',
    renderCell: ({ isAutomatic, actorEmail, createdAt, timezone }) => (
      <>
        <strong>
          {isAutomatic ? 'Preboard' : actorEmail ?? 'Deleted account'}
        </strong>
        <small>
          <time>
            {formatDateTime(createdAt, timezone ?? getLocalTimezone())}
          </time>
        </small>
      </>
    ),
  },
  {
    header: 'Change',
    renderCell: ({ subjectEmail, summary }) =>
      subjectEmail ? `${subjectEmail}: ${summary}` : summary,
  },
  {
    header: 'Restaurant',
    width: '22%',
    renderCell: ({ restaurantName, airportCode }) => (
      <>
        {restaurantName ?? '–'}
        <small>{airportCode}</small>
      </>
    ),
  },
];

export default function ActivityPage() {
  const [restaurant, setRestaurant] = useState<RestaurantSummary | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [includeOrders, setIncludeOrders] = useState(false);
  const eventsQuery = useInfiniteQuery(
    getAuditEventsQuery({ restaurantId: restaurant?.id, includeOrders }),
  );

  return (
    <Page
      title="Activity"
      description="Who changed what, newest first."
      actions={
        <Row gap={20}>
          <CheckboxField
            label="Include orders"
            checked={includeOrders}
            onChange={event => setIncludeOrders(event.target.checked)}
          />
          {restaurant ? (
            <Button
              variant="tinted"
              icon={IoClose}
              aria-label={`Clear filter: ${restaurant.name}`}
              onClick={() => setRestaurant(null)}
            >
              {restaurant.name}
            </Button>
          ) : (
            <Button
              icon={IoFunnelOutline}
              onClick={() => setIsPickerOpen(true)}
            >
              Filter by restaurant
            </Button>
          )}
        </Row>
      }
    >
      <PagedList
        query={eventsQuery}
        emptyState={
          <EmptyState
            icon={IoTimeOutline}
            title="No changes yet"
            hint="Changes to menus, settings, staff, coupons and payments are recorded here."
          />
        }
      >
        {events => (
          <DataTable
            label="Activity"
            columns={COLUMNS}
            items={events}
            getKey={event => event.id}
          />
        )}
      </PagedList>
      {isPickerOpen && (
        <RestaurantPickerDialog
          title="Filter by restaurant"
          onSelect={setRestaurant}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Page>
  );
}
