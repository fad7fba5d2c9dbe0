import type { UseFormRegisterReturn } from 'react-hook-form';
import { PICKUP_ZONE_LABELS } from '../../../core/pickupZone';
import SelectField from '../components/SelectField';

export default function PickupZoneField(props: UseFormRegisterReturn) {
  return (
    <SelectField label="Pickup zone" {...props}>
      {Object.entries(PICKUP_ZONE_LABELS).map(([zone, label]) => (
        <option key={zone} value={zone}>
          {label}
        </option>
      ))}
    </SelectField>
  );
}
