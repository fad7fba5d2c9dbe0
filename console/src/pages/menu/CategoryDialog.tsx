import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { categoryNameSchema } from '../../../../core/api/menuEditor';
import { formatCount } from '../../../../core/text';
import { useDeleteCategory, useUpdateCategory } from '../../api/menu';
import FormDialog from '../../components/FormDialog';
import TextField from '../../components/TextField';
import { useCurrentRestaurant } from '../../shell/useCurrentRestaurant';
import DeleteButton from './DeleteButton';

const categoryFormSchema = z.object({ name: categoryNameSchema });

interface CategoryDialogProps {
  name: string;
  itemCount: number;
  onClose: () => void;
}

export default function CategoryDialog({
  name,
  itemCount,
  onClose,
}: CategoryDialogProps) {
  const { restaurant } = useCurrentRestaurant();
  const update = useUpdateCategory(restaurant.id);
  const deletion = useDeleteCategory(restaurant.id);
  const { register, handleSubmit, formState } = useForm({
    resolver: zodResolver(categoryFormSchema),
    defaultValues: { name },
  });

  return (
    <FormDialog
      title="Edit category"
      size="small"
      submitLabel="Save"
      isDirty={formState.isDirty}
      isPending={update.isPending}
      error={update.error}
      extraActions={
        <DeleteButton
          label="Delete category"
          name={name}
          warning={`This also deletes its ${formatCount(
            itemCount,
            'item',
          )} and cannot be undone.`}
          deleteRecord={() => deletion.mutateAsync(name)}
          onDeleted={onClose}
        />
      }
      onSubmit={handleSubmit(changes =>
        update.mutate({ name, changes }, { onSuccess: onClose }),
      )}
      onClose={onClose}
    >
      <TextField
        label="Category name"
        hint="Use another category's name to merge the two."
        error={formState.errors.name?.message}
        {...register('name')}
      />
    </FormDialog>
  );
}
