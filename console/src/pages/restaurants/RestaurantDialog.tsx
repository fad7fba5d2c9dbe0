import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useNavigate } from 'react-router';
import type { Airport } from '../../../../core/api/airports';
import type { Restaurant } from '../../../../core/api/restaurants';
import { useCreateRestaurant } from '../../api/restaurants';
import Columns from '../../components/Columns';
import FormDialog from '../../components/FormDialog';
import SelectField from '../../components/SelectField';
import TextField from '../../components/TextField';
import { showToast } from '../../components/toasts';
import PickupZoneField from '../../forms/PickupZoneField';
import { buildRestaurantPath } from '../../shell/paths';
import { EMPTY_RESTAURANT_FORM, restaurantFormSchema } from './restaurantForm';

interface RestaurantDialogProps {
  airports: Airport[];
  onClose: () => void;
}

export default function RestaurantDialog({
  airports,
  onClose,
}: RestaurantDialogProps) {
  const navigate = useNavigate();
  const creation = useCreateRestaurant();
  const onlyAirport = airports.length === 1 ? airports[0] : undefined;
  const { register, handleSubmit, watch, setValue, formState } = useForm({
    resolver: zodResolver(restaurantFormSchema),
    defaultValues: {
      ...EMPTY_RESTAURANT_FORM,
      airportId: onlyAirport?.id ?? '',
    },
  });
  const { errors, isDirty } = formState;
  const airportId = watch('airportId');
  const terminals =
    airports.find(({ id }) => id === airportId)?.terminals ?? [];

  function openMenu(restaurant: Restaurant) {
    showToast(`${restaurant.name} was added. Next, add its menu and staff.`);
    void navigate(buildRestaurantPath(restaurant.id, 'menu'));
  }

  return (
    <FormDialog
      title="Add a restaurant"
      description="Its manager can change all but the airport later, in Settings."
      submitLabel="Add restaurant"
      isDirty={isDirty}
      isPending={creation.isPending}
      error={creation.error}
      onSubmit={handleSubmit(values =>
        creation.mutate(values, { onSuccess: openMenu }),
      )}
      onClose={onClose}
    >
      <Columns>
        <TextField
          label="Name"
          error={errors.name?.message}
          {...register('name')}
        />
        <TextField
          label="Cuisine"
          error={errors.cuisine?.message}
          {...register('cuisine')}
        />
      </Columns>
      <Columns>
        <SelectField
          label="Airport"
          error={errors.airportId?.message}
          {...register('airportId', {
            onChange: () => setValue('terminal', ''),
          })}
        >
          <option value="">Choose…</option>
          {airports.map(({ id, code, city }) => (
            <option key={id} value={id}>
              {code} · {city}
            </option>
          ))}
        </SelectField>
        <SelectField
          label="Terminal"
          error={errors.terminal?.message}
          {...register('terminal')}
        >
          <option value="">Choose…</option>
          {terminals.map(terminal => (
            <option key={terminal} value={terminal}>
              {terminal}
            </option>
          ))}
        </SelectField>
        <TextField
          label="Nearest gate (optional)"
          error={errors.gateNear?.message}
          {...register('gateNear')}
        />
      </Columns>
      <Columns>
        <TextField
          label="Pickup point"
          hint="Such as: Shelf to the left of the register"
          error={errors.pickupPoint?.message}
          {...register('pickupPoint')}
        />
        <PickupZoneField {...register('pickupZone')} />
      </Columns>
      <Columns>
        <TextField
          label="Opens daily"
          type="time"
          error={errors.open?.message}
          {...register('open')}
        />
        <TextField
          label="Closes daily"
          type="time"
          error={errors.close?.message}
          {...register('close')}
        />
        <TextField
          label="Tax rate (%)"
          inputMode="decimal"
          error={errors.taxRate?.message}
          {...register('taxRate')}
        />
      </Columns>
    </FormDialog>
  );
}
