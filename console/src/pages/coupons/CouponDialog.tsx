import { zodResolver } from '@hookform/resolvers/zod';
import { get, useController, useForm } from 'react-hook-form';
import type { CouponListing } from '../../../../core/api/operator';
import { useSaveCoupon } from '../../api/coupons';
import CheckboxField from '../../components/CheckboxField';
import Columns from '../../components/Columns';
import FieldGroup from '../../components/FieldGroup';
import FormDialog from '../../components/FormDialog';
import SelectField from '../../components/SelectField';
import TextField from '../../components/TextField';
import { getLocalTimezone } from '../../shell/localTimezone';
import {
  convertCouponToForm,
  couponFormSchema,
  createEmptyCouponForm,
} from './couponForm';
import CouponScopeField from './CouponScopeField';

interface CouponDialogProps {
  /** Undefined when adding a coupon. */
  coupon?: CouponListing;
  onClose: () => void;
}

export default function CouponDialog({ coupon, onClose }: CouponDialogProps) {
  const saving = useSaveCoupon(coupon ? 'replace' : 'create');
  const { register, control, handleSubmit, watch, formState } = useForm({
    resolver: zodResolver(couponFormSchema),
    defaultValues: coupon
      ? convertCouponToForm(coupon)
      : createEmptyCouponForm(),
  });
  const { errors, isDirty } = formState;
  const scopeField = useController({ control, name: 'restaurants' }).field;

  return (
    <FormDialog
      title={coupon ? `Edit ${coupon.code}` : 'Add a coupon'}
      submitLabel={coupon ? 'Save' : 'Add coupon'}
      isDirty={isDirty}
      isPending={saving.isPending}
      error={saving.error}
      onSubmit={handleSubmit(values =>
        saving.mutate(values, { onSuccess: onClose }),
      )}
      onClose={onClose}
    >
      <Columns>
        {!coupon && (
          <TextField
            label="Code"
            autoComplete="off"
            autoCapitalize="characters"
            error={errors.code?.message}
            {...register('code')}
          />
        )}
        <TextField
          label="Description"
          error={errors.description?.message}
          {...register('description')}
        />
      </Columns>
      <Columns>
        <SelectField label="Kind" {...register('kind')}>
          <option value="percent">Percentage off</option>
          <option value="fixed">Amount off</option>
        </SelectField>
        <TextField
          label={watch('kind') === 'percent' ? 'Discount (%)' : 'Discount ($)'}
          inputMode="decimal"
          error={errors.value?.message}
          {...register('value')}
        />
      </Columns>
      <Columns>
        <TextField
          label="Minimum spend ($)"
          hint="Before tax. Leave it empty for none."
          inputMode="decimal"
          error={errors.minSubtotalCents?.message}
          {...register('minSubtotalCents')}
        />
        <TextField
          label="Expires"
          hint={`In your time zone, ${getLocalTimezone()}.`}
          type="datetime-local"
          error={errors.expiresAt?.message}
          {...register('expiresAt')}
        />
      </Columns>
      <CouponScopeField
        restaurants={scopeField.value}
        error={get(errors, 'restaurantIds.message')}
        onChange={scopeField.onChange}
      />
      <FieldGroup legend="Conditions">
        <Columns>
          <CheckboxField label="Active" {...register('active')} />
          <CheckboxField
            label="First order only"
            {...register('firstOrderOnly')}
          />
        </Columns>
      </FieldGroup>
    </FormDialog>
  );
}
