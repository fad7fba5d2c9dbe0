import { useController, useFormContext } from 'react-hook-form';
import Card from '../../components/Card';
import Columns from '../../components/Columns';
import Stack from '../../components/Stack';
import TextField from '../../components/TextField';
import PhotoField from '../../forms/PhotoField';
import type { SettingsFormInputs } from './settingsForm';

export default function ProfileCard() {
  const { register, control, formState } = useFormContext<SettingsFormInputs>();
  const { field: cover } = useController({ control, name: 'imageUrl' });
  return (
    <Card title="Restaurant">
      <Columns>
        <Stack>
          <TextField
            label="Name"
            autoComplete="off"
            error={formState.errors.name?.message}
            {...register('name')}
          />
          <TextField
            label="Cuisine"
            hint="Travelers can search for it."
            error={formState.errors.cuisine?.message}
            {...register('cuisine')}
          />
        </Stack>
        <PhotoField
          label="Cover photo"
          aspectRatio={2.4}
          imageUrl={cover.value}
          onChange={cover.onChange}
        />
      </Columns>
    </Card>
  );
}
