import { zodResolver } from '@hookform/resolvers/zod';
import { useIsMutating } from '@tanstack/react-query';
import { useEffect } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useUpdateRestaurant } from '../../api/menu';
import { IMAGE_UPLOAD_KEY } from '../../api/menuFiles';
import Page from '../../components/Page';
import Stack from '../../components/Stack';
import { showToast } from '../../components/toasts';
import { pickChangedFields } from '../../forms/pickChangedFields';
import { useIsFirstPaint } from '../../hooks/useIsFirstPaint';
import { useCurrentRestaurant } from '../../shell/useCurrentRestaurant';
import ClosedDatesCard from './ClosedDatesCard';
import CounterSignCard from './CounterSignCard';
import HoursCard from './HoursCard';
import OrderingCard from './OrderingCard';
import PickupCard from './PickupCard';
import ProfileCard from './ProfileCard';
import SaveBar from './SaveBar';
import styles from './Settings.module.css';
import { buildSettingsInputs, settingsFormSchema } from './settingsForm';

export default function SettingsPage() {
  const { restaurant } = useCurrentRestaurant();
  const update = useUpdateRestaurant(restaurant.id);
  const isUploading = useIsMutating({ mutationKey: IMAGE_UPLOAD_KEY }) > 0;
  const isFirstPaint = useIsFirstPaint();
  const form = useForm({
    resolver: zodResolver(settingsFormSchema),
    defaultValues: buildSettingsInputs(restaurant),
  });
  const { reset } = form;
  const { isDirty, errors } = form.formState;

  // Shows a change made on another device, unless that would overwrite unsaved input.
  useEffect(() => {
    if (!isDirty) {
      reset(buildSettingsInputs(restaurant));
    }
  }, [restaurant, isDirty, reset]);

  const submitForm = form.handleSubmit(values => {
    const { pin, ...changes } = pickChangedFields(
      values,
      form.getValues(),
      form.formState.defaultValues,
    );
    update.mutate(
      { ...changes, ...pin },
      {
        onSuccess(savedRestaurant) {
          reset(buildSettingsInputs(savedRestaurant));
          showToast('Settings saved');
        },
      },
    );
  });

  return (
    <Page
      title="Settings"
      description="How travelers find you, and when they can order."
    >
      <div className={styles.layout}>
        <FormProvider {...form}>
          <form noValidate onSubmit={submitForm}>
            <fieldset disabled={update.isPending}>
              <Stack>
                <ProfileCard />
                <OrderingCard />
                {!isFirstPaint && (
                  <>
                    <HoursCard />
                    <ClosedDatesCard />
                    <PickupCard />
                  </>
                )}
              </Stack>
            </fieldset>
            {isDirty && (
              <SaveBar
                isPending={update.isPending || isUploading}
                errorMessage={
                  Object.keys(errors).length > 0
                    ? 'Not saved. Check the fields marked in red.'
                    : update.error?.message
                }
                onDiscard={() => {
                  reset();
                  update.reset();
                }}
              />
            )}
          </form>
        </FormProvider>
        <CounterSignCard />
      </div>
    </Page>
  );
}
