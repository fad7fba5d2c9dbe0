import { useController, useFormContext } from 'react-hook-form';
import { IoAdd, IoCloseOutline } from 'react-icons/io5';
import Button from '../../components/Button';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import TextField from '../../components/TextField';
import type { SettingsFormInputs } from './settingsForm';

export default function ClosedDatesCard() {
  const { control, formState } = useFormContext<SettingsFormInputs>();
  const { field } = useController({ control, name: 'closedDates' });
  const errors = formState.errors.closedDates;

  return (
    <Card
      title="Closed dates"
      description="You do not open on these dates, whatever the hours above say."
    >
      {errors?.message && <Notice tone="error">{errors.message}</Notice>}
      <Row align="flex-start">
        {field.value.map((date, index) => (
          <Row key={index} gap={0} align="flex-start">
            <TextField
              isLabelHidden
              type="date"
              max="9999-12-31"
              label={`Closed date ${index + 1}`}
              value={date}
              error={errors?.[index] && 'Enter a date.'}
              onChange={event =>
                field.onChange(field.value.with(index, event.target.value))
              }
            />
            <IconButton
              icon={IoCloseOutline}
              label={`Remove date ${index + 1}`}
              onClick={() => field.onChange(field.value.toSpliced(index, 1))}
            />
          </Row>
        ))}
        <Button
          icon={IoAdd}
          onClick={() => field.onChange([...field.value, ''])}
        >
          Add a date
        </Button>
      </Row>
    </Card>
  );
}
