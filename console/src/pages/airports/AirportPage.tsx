import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { IoCreateOutline } from 'react-icons/io5';
import { useParams } from 'react-router';
import type { Airport } from '../../../../core/api/airports';
import { airportsQuery, useUpdateAirport } from '../../api/airports';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DetailList from '../../components/DetailList';
import Page from '../../components/Page';
import PendingPage from '../../components/PendingPage';
import Row from '../../components/Row';
import Switch from '../../components/Switch';
import { showErrorToast } from '../../components/toasts';
import PlanUpload from '../../plans/PlanUpload';
import { NotFoundPage } from '../../shell/MessagePages';
import AddRestaurantButton from '../restaurants/AddRestaurantButton';
import RestaurantList from '../restaurants/RestaurantList';
import AirportDialog from './AirportDialog';

function IndoorMapCard({ airport }: { airport: Airport }) {
  const update = useUpdateAirport(airport.id);
  const { indoorMapAvailable } = update.isPending
    ? { ...airport, ...update.variables }
    : airport;
  return (
    <Card
      title="Indoor map"
      description="When it is off, or there is no plan, the app lists restaurants by terminal."
      actions={
        <Switch
          label="Show in the app"
          isChecked={indoorMapAvailable}
          onChange={isOn =>
            update.mutate(
              { indoorMapAvailable: isOn },
              { onError: showErrorToast },
            )
          }
        />
      }
    >
      <PlanUpload airport={airport} />
    </Card>
  );
}

function AirportDetails({ airport }: { airport: Airport }) {
  const update = useUpdateAirport(airport.id);
  const [isEditing, setIsEditing] = useState(false);

  function closeDialog() {
    setIsEditing(false);
    update.reset();
  }

  return (
    <Page
      title={`${airport.code} · ${airport.city}`}
      description={airport.name}
      actions={
        <>
          <Button icon={IoCreateOutline} onClick={() => setIsEditing(true)}>
            Edit airport
          </Button>
          <AddRestaurantButton airports={[airport]} />
        </>
      }
    >
      <Card>
        <DetailList
          details={{
            Terminals: (
              <Row gap={4}>
                {airport.terminals.map(terminal => (
                  <Badge key={terminal}>{terminal}</Badge>
                ))}
              </Row>
            ),
            'Time zone': airport.timezone,
            Coordinates: `${airport.lat}, ${airport.lng}`,
          }}
        />
      </Card>
      <IndoorMapCard airport={airport} />
      <RestaurantList query="" airportId={airport.id} />
      {isEditing && (
        <AirportDialog
          airport={airport}
          saving={update}
          onSave={changes => update.mutate(changes, { onSuccess: closeDialog })}
          onClose={closeDialog}
        />
      )}
    </Page>
  );
}

export default function AirportPage() {
  const { airportId } = useParams();
  const query = useQuery(airportsQuery);
  if (!query.data) {
    return <PendingPage title="Airport" query={query} />;
  }
  const airport = query.data.find(({ id }) => id === airportId);
  return airport ? <AirportDetails airport={airport} /> : <NotFoundPage />;
}
