import { useId } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import type { MenuItem } from '../../../../../core/api/menus';
import Columns from '../../../components/Columns';
import Stack from '../../../components/Stack';
import TextAreaField from '../../../components/TextAreaField';
import TextField from '../../../components/TextField';
import PhotoField from '../../../forms/PhotoField';
import styles from './ItemDialog.module.css';
import type { ItemFormInputs } from './itemForm';

export default function BasicFields({ menuItems }: { menuItems: MenuItem[] }) {
  const { register, control, formState } = useFormContext<ItemFormInputs>();
  const { errors } = formState;
  const { field: photo } = useController({ control, name: 'imageUrl' });
  const categoryListId = useId();
  const categories = [...new Set(menuItems.map(item => item.category))];

  return (
    <div className={styles.basics}>
      <Stack>
        <TextField
          label="Name"
          autoComplete="off"
          error={errors.name?.message}
          {...register('name')}
        />
        <Columns>
          <TextField
            label="Price ($)"
            inputMode="decimal"
            autoComplete="off"
            error={errors.priceCents?.message}
            {...register('priceCents')}
          />
          <TextField
            label="Category"
            placeholder="Choose or type"
            autoComplete="off"
            list={categoryListId}
            error={errors.category?.message}
            {...register('category')}
          />
        </Columns>
        <TextAreaField
          label="Description"
          rows={2}
          error={errors.description?.message}
          {...register('description')}
        />
      </Stack>
      <PhotoField
        label="Photo"
        aspectRatio={4 / 3}
        imageUrl={photo.value}
        onChange={photo.onChange}
      />
      <datalist id={categoryListId}>
        {categories.map(category => (
          <option key={category} value={category} />
        ))}
      </datalist>
    </div>
  );
}
