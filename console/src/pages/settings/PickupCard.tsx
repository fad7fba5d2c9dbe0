import { useQuery } from '@tanstack/react-query';
import { useController, useFormContext } from 'react-hook-form';
import { airportsQuery } from '../../api/airports';
import Card from '../../components/Card';
import Columns from '../../components/Columns';
import SelectField from '../../components/SelectField';
import TextField from '../../components/TextField';
import PickupZoneField from '../../forms/PickupZoneField';
import PinPicker from '../../plans/PinPicker';
import { useCurrentRestaurant } from '../../shell/useCurrentRestaurant';
import type { SettingsFormInputs } from './settingsForm';

export default function PickupCard() {
  const { restaurant } = useCurrentRestaurant();
  const { register, control, formState } = useFormContext<SettingsFormInputs>();
  const { errors } = formState;
  const { field: terminal } = useController({ control, name: 'terminal' });
  const { field: floor } = useController({ control, name: 'floor' });
  const { field: pin } = useController({ control, name: 'pin' });
  const airport = useQuery(airportsQuery).data?.find(
    ({ id }) => id === restaurant.airportId,
  );

  return (
    <Card
      title="Pickup"
      description="Travelers see this before they pay, and on the way to you."
    >
      <Columns>
        <SelectField label="Terminal" {...terminal}>
          {(airport?.terminals ?? [restaurant.terminal]).map(name => (
            <option key={name} value={name}>
              {name}
            </option>
          ))}
        </SelectField>
        <PickupZoneField {...register('pickupZone')} />
      </Columns>
      <Columns>
        <TextField
          label="Nearest gate"
          hint="Such as B22. Leave it empty if no gate is near."
          error={errors.gateNear?.message}
          {...register('gateNear')}
        />
        <TextField
          label="Floor"
          type="number"
          error={errors.floor?.message}
          {...floor}
        />
      </Columns>
      <TextField
        label="Pickup point"
        hint="Where exactly to collect an order."
        error={errors.pickupPoint?.message}
        {...register('pickupPoint')}
      />
      <PinPicker
        airportId={restaurant.airportId}
        terminal={terminal.value}
        name={restaurant.name}
        value={pin.value && { ...pin.value, floor: Number(floor.value) }}
        onChange={position => {
          pin.onChange({ lat: position.lat, lng: position.lng });
          floor.onChange(String(position.floor));
        }}
      />
    </Card>
  );
}
