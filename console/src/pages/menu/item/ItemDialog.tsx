import { zodResolver } from '@hookform/resolvers/zod';
import { useIsMutating } from '@tanstack/react-query';
import { FormProvider, useForm } from 'react-hook-form';
import { hasAnyField } from '../../../../../core/api/fieldRules';
import type { MenuItem } from '../../../../../core/api/menus';
import { useCreateItem, useDeleteItem, useUpdateItem } from '../../../api/menu';
import { IMAGE_UPLOAD_KEY } from '../../../api/menuFiles';
import FormDialog from '../../../components/FormDialog';
import { showToast } from '../../../components/toasts';
import { pickChangedFields } from '../../../forms/pickChangedFields';
import { useCurrentRestaurant } from '../../../shell/useCurrentRestaurant';
import DeleteButton from '../DeleteButton';
import BasicFields from './BasicFields';
import DietaryFields from './DietaryFields';
import GroupList from './GroupList';
import { buildItemInputs, itemFormSchema } from './itemForm';

export interface ItemDialogTarget {
  category: string;
  /** Omitted for a new item. */
  item?: MenuItem;
}

interface ItemDialogProps extends ItemDialogTarget {
  menuItems: MenuItem[];
  onClose: () => void;
}

export default function ItemDialog({
  category,
  item,
  menuItems,
  onClose,
}: ItemDialogProps) {
  const { restaurant } = useCurrentRestaurant();
  const creation = useCreateItem(restaurant.id);
  const update = useUpdateItem(restaurant.id);
  const deletion = useDeleteItem(restaurant.id);
  const isUploading = useIsMutating({ mutationKey: IMAGE_UPLOAD_KEY }) > 0;
  const form = useForm({
    resolver: zodResolver(itemFormSchema),
    defaultValues: buildItemInputs(category, item),
  });

  const submitForm = form.handleSubmit(values => {
    function onSuccess() {
      showToast(`${values.name} saved`);
      onClose();
    }
    const changes = pickChangedFields(
      values,
      form.getValues(),
      form.formState.defaultValues,
    );
    if (!item) {
      creation.mutate(values, { onSuccess });
    } else if (hasAnyField(changes)) {
      update.mutate({ itemId: item.id, changes }, { onSuccess });
    } else {
      onClose();
    }
  });

  return (
    <FormDialog
      title={item ? 'Edit item' : 'New item'}
      size="large"
      submitLabel="Save item"
      isDirty={form.formState.isDirty || isUploading}
      isPending={creation.isPending || update.isPending || isUploading}
      error={creation.error ?? update.error}
      extraActions={
        item && (
          <DeleteButton
            label="Delete item"
            name={item.name}
            warning="Past orders keep it. If it has only run out, mark it sold out instead."
            deleteRecord={() => deletion.mutateAsync(item.id)}
            onDeleted={onClose}
          />
        )
      }
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <BasicFields menuItems={menuItems} />
        <DietaryFields />
        <GroupList menuItems={menuItems} />
      </FormProvider>
    </FormDialog>
  );
}
