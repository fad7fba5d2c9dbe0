import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { IoAdd, IoAirplaneOutline, IoChevronForward } from 'react-icons/io5';
import { useNavigate } from 'react-router';
import type { Airport } from '../../../../core/api/airports';
import { airportsQuery, useCreateAirport } from '../../api/airports';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import DataTable, { type TableColumn } from '../../components/DataTable';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import Page from '../../components/Page';
import QueryState from '../../components/QueryState';
import { buildAirportPath } from '../../shell/paths';
import AirportDialog from './AirportDialog';

const COLUMNS: TableColumn<Airport>[] = [
  {
    header: 'Code',
    renderCell: ({ code }) => <Badge tone="brand">{code}</Badge>,
  },
  {
    header: 'Airport',
    renderCell: ({ name, city }) => (
      <>
        <strong>{name}</strong>
        <small>{city}</small>
      </>
    ),
  },
  { header: 'Time zone', renderCell: ({ timezone }) => timezone },
  { header: 'Terminals', renderCell: ({ terminals }) => terminals.length },
  {
    header: 'Indoor map',
    renderCell: ({ indoorMapAvailable }) =>
      indoorMapAvailable ? (
        <Badge tone="success">On</Badge>
      ) : (
        <Badge>Off</Badge>
      ),
  },
];

export default function AirportsPage() {
  const navigate = useNavigate();
  const query = useQuery(airportsQuery);
  const creation = useCreateAirport();
  const [isAdding, setIsAdding] = useState(false);

  function openAirport(airport: Airport) {
    void navigate(buildAirportPath(airport.id));
  }

  function closeDialog() {
    setIsAdding(false);
    creation.reset();
  }

  return (
    <Page
      title="Airports"
      description="Travelers can choose any airport listed here."
      actions={
        <Button
          variant="primary"
          icon={IoAdd}
          onClick={() => setIsAdding(true)}
        >
          Add airport
        </Button>
      }
    >
      <QueryState query={query}>
        {airports =>
          airports.length > 0 ? (
            <DataTable
              label="Airports"
              columns={COLUMNS}
              items={airports}
              getKey={airport => airport.id}
              renderActions={airport => (
                <IconButton
                  icon={IoChevronForward}
                  label={`Open ${airport.code}`}
                  data-row-action
                  onClick={() => openAirport(airport)}
                />
              )}
            />
          ) : (
            <EmptyState
              icon={IoAirplaneOutline}
              title="Add your first airport"
              hint="You need its 3-letter code and the names of its terminals. Restaurants come next."
            />
          )
        }
      </QueryState>
      {isAdding && (
        <AirportDialog
          saving={creation}
          onSave={airport =>
            creation.mutate(airport, { onSuccess: openAirport })
          }
          onClose={closeDialog}
        />
      )}
    </Page>
  );
}
