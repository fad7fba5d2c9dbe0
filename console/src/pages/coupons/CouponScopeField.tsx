import { useId, useState } from 'react';
import { IoAdd, IoClose } from 'react-icons/io5';
import type { RestaurantSummary } from '../../../../core/api/staff';
import Button from '../../components/Button';
import CheckboxField from '../../components/CheckboxField';
import Columns from '../../components/Columns';
import FieldGroup from '../../components/FieldGroup';
import RestaurantPickerDialog from '../../components/RestaurantPickerDialog';
import Row from '../../components/Row';

interface CouponScopeFieldProps {
  /** Null when the coupon applies to every restaurant. */
  restaurants: RestaurantSummary[] | null;
  error?: string;
  onChange: (restaurants: RestaurantSummary[] | null) => void;
}

export default function CouponScopeField({
  restaurants,
  error,
  onChange,
}: CouponScopeFieldProps) {
  const radioName = useId();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function omitRestaurant(restaurantId: string): RestaurantSummary[] {
    return restaurants?.filter(({ id }) => id !== restaurantId) ?? [];
  }

  return (
    <FieldGroup legend="Valid at" error={error}>
      <Columns>
        <CheckboxField
          type="radio"
          name={radioName}
          label="Every restaurant"
          checked={!restaurants}
          onChange={() => onChange(null)}
        />
        <CheckboxField
          type="radio"
          name={radioName}
          label="Chosen restaurants"
          checked={restaurants !== null}
          onChange={() => onChange([])}
        />
      </Columns>
      {restaurants && (
        <Row>
          {restaurants.map(({ id, name, airportCode }) => (
            <Button
              key={id}
              variant="tinted"
              icon={IoClose}
              aria-label={`Remove ${name} · ${airportCode}`}
              onClick={() => onChange(omitRestaurant(id))}
            >
              {name} · {airportCode}
            </Button>
          ))}
          <Button icon={IoAdd} onClick={() => setIsPickerOpen(true)}>
            Choose a restaurant
          </Button>
        </Row>
      )}
      {isPickerOpen && (
        <RestaurantPickerDialog
          title="Choose a restaurant"
          onSelect={restaurant =>
            onChange([...omitRestaurant(restaurant.id), restaurant])
          }
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FieldGroup>
  );
}
