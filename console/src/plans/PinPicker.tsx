import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import type { Airport } from '../../../core/api/airports';
import type { Restaurant } from '../../../core/api/restaurants';
import type { Plan } from '../../../core/plans/plan';
import { isWithinBounds, unprojectPoint } from '../../../core/plans/projection';
import { locateCounter } from '../../../core/wayfinding/walkToGate';
import { airportsQuery } from '../api/airports';
import Notice from '../components/Notice';
import QueryState from '../components/QueryState';
import Stack from '../components/Stack';
import { getPlanQuery } from './planQueries';
import styles from './Plans.module.css';
import PlanView from './PlanView';

type Pin = Pick<Restaurant, 'floor' | 'lat' | 'lng'>;

interface PinFieldProps {
  terminal: string;
  name: string;
  value: Pin | null;
  onChange: (value: Pin) => void;
}

function PinField({
  plan,
  terminal,
  name,
  value,
  onChange,
}: PinFieldProps & { plan: Plan }) {
  const position = useMemo(
    () => value && locateCounter(plan, { ...value, pinPlaced: true }),
    [plan, value],
  );
  const [level, setLevel] = useState(position?.level ?? plan.defaultLevel);
  const scene = useMemo(
    () => ({
      plan,
      level,
      pins: position
        ? [{ ...position, id: 'counter', name, isOpen: true, isSelected: true }]
        : [],
    }),
    [plan, level, position, name],
  );
  return (
    <Stack gap={8}>
      <PlanView
        label="Pickup counter position"
        scene={scene}
        terminal={terminal}
        onLevelChange={setLevel}
        onPointSelect={point => {
          const pin = { floor: level, ...unprojectPoint(plan.bounds, point) };
          if (isWithinBounds(plan.bounds, pin)) {
            onChange(pin);
          }
        }}
      />
      <p role="status" className={styles.caption}>
        {position
          ? `The pin is on level ${position.level}.`
          : 'There is no pin on this plan yet.'}{' '}
        Choose the level, then click the counter. With a keyboard, move the plan
        with the arrow keys and press Enter.
      </p>
    </Stack>
  );
}

function AirportPinField({
  airport,
  ...fieldProps
}: PinFieldProps & { airport: Airport }) {
  const query = useQuery(getPlanQuery(airport));
  return (
    <QueryState query={query}>
      {plan =>
        plan ? (
          <PinField plan={plan} {...fieldProps} />
        ) : (
          <Notice tone="info">
            {airport.code} has no indoor plan yet, so travelers find you by
            terminal, gate and pickup point. The operator can upload one.
          </Notice>
        )
      }
    </QueryState>
  );
}

export default function PinPicker({
  airportId,
  ...fieldProps
}: PinFieldProps & { airportId: string }) {
  const query = useQuery(airportsQuery);
  return (
    <QueryState query={query}>
      {airports => {
        const airport = airports.find(({ id }) => id === airportId);
        return airport && <AirportPinField airport={airport} {...fieldProps} />;
      }}
    </QueryState>
  );
}
