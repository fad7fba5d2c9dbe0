import { useFormContext } from 'react-hook-form';
import Card from '../../components/Card';
import Columns from '../../components/Columns';
import TextField from '../../components/TextField';
import type { SettingsFormInputs } from './settingsForm';

export default function OrderingCard() {
  const { register, formState } = useFormContext<SettingsFormInputs>();
  const { errors } = formState;
  return (
    <Card title="Orders">
      <Columns>
        <TextField
          label="Prep time (minutes)"
          hint="From order to ready, on a usual day."
          inputMode="numeric"
          error={errors.prepMinutes?.message}
          {...register('prepMinutes')}
        />
        <TextField
          label="Orders per 15 minutes"
          hint="Full pickup times are not offered."
          placeholder="No limit"
          inputMode="numeric"
          error={errors.slotOrderLimit?.message}
          {...register('slotOrderLimit')}
        />
        <TextField
          label="Tax rate (%)"
          hint="Applied after any discount."
          inputMode="decimal"
          error={errors.taxRate?.message}
          {...register('taxRate')}
        />
      </Columns>
    </Card>
  );
}
