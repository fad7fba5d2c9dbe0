import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { type ChangeEvent, useId } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import type { Airport } from '../../../../core/api/airports';
import {
  airportCodeSchema,
  type AirportDetails,
  airportDetailsSchema,
  type NewAirport,
  newAirportSchema,
} from '../../../../core/api/operator';
import { lookUpAirport } from '../../api/airports';
import Columns from '../../components/Columns';
import FormDialog from '../../components/FormDialog';
import TextField from '../../components/TextField';

const TIMEZONES = Intl.supportedValuesOf('timeZone');
const DATA_CREDIT =
  'Fills in the details from OurAirports and airport-data-js (CC BY 4.0).';

const airportFormSchema = newAirportSchema.extend({
  terminals: z
    .string()
    .transform(text => text.split(/[,;]/).filter(name => name.trim()))
    .pipe(newAirportSchema.shape.terminals),
});

function getDefaultValues({
  code = '',
  name = '',
  city = '',
  timezone = '',
  lat = NaN,
  lng = NaN,
  terminals = [],
}: Partial<Airport>) {
  return {
    code,
    name,
    city,
    timezone,
    lat,
    lng,
    terminals: terminals.join(', '),
  };
}

interface AirportDialogProps {
  /** Undefined when adding an airport. */
  airport?: Airport;
  saving: { isPending: boolean; error: Error | null };
  onSave: (airport: NewAirport) => void;
  onClose: () => void;
}

export default function AirportDialog({
  airport,
  saving,
  onSave,
  onClose,
}: AirportDialogProps) {
  const timezoneListId = useId();
  const lookup = useMutation({ mutationFn: lookUpAirport });
  const { register, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(airportFormSchema),
    defaultValues: getDefaultValues(airport ?? {}),
  });
  const { errors, isDirty } = formState;

  function fillDetails(details: AirportDetails) {
    for (const field of airportDetailsSchema.keyof().options) {
      setValue(field, details[field], {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
  }

  function handleCodeChange(event: ChangeEvent<HTMLInputElement>) {
    const code = airportCodeSchema.safeParse(event.target.value).data;
    lookup.reset();
    if (code) {
      setValue('code', code);
      lookup.mutate(code, { onSuccess: fillDetails });
    }
  }

  return (
    <FormDialog
      title={airport ? `Edit ${airport.code}` : 'Add an airport'}
      submitLabel={airport ? 'Save' : 'Add airport'}
      isDirty={isDirty}
      isPending={saving.isPending}
      error={saving.error}
      onSubmit={handleSubmit(values => onSave(values))}
      onClose={onClose}
    >
      <TextField
        label="IATA code"
        autoComplete="off"
        autoCapitalize="characters"
        hint={lookup.isPending ? 'Looking it up…' : DATA_CREDIT}
        error={errors.code?.message ?? lookup.error?.message}
        {...register('code', { onChange: handleCodeChange })}
      />
      <TextField
        label="Name"
        error={errors.name?.message}
        {...register('name')}
      />
      <Columns>
        <TextField
          label="City"
          error={errors.city?.message}
          {...register('city')}
        />
        <TextField
          label="Time zone"
          list={timezoneListId}
          error={errors.timezone?.message}
          {...register('timezone')}
        />
      </Columns>
      <datalist id={timezoneListId}>
        {TIMEZONES.map(timezone => (
          <option key={timezone} value={timezone} />
        ))}
      </datalist>
      <Columns>
        <TextField
          label="Latitude"
          type="number"
          step="any"
          error={errors.lat?.message}
          {...register('lat', { valueAsNumber: true })}
        />
        <TextField
          label="Longitude"
          type="number"
          step="any"
          error={errors.lng?.message}
          {...register('lng', { valueAsNumber: true })}
        />
      </Columns>
      <TextField
        label="Terminals"
        hint="As on the airport's signs, separated by commas: Terminal 1, Terminal 2"
        error={errors.terminals?.message}
        {...register('terminals')}
      />
    </FormDialog>
  );
}
