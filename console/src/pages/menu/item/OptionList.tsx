import { useFieldArray, useFormContext } from 'react-hook-form';
import { IoAdd, IoCloseOutline } from 'react-icons/io5';
import { MAX_GROUP_OPTIONS } from '../../../../../core/api/menuEditor';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import Stack from '../../../components/Stack';
import TextField from '../../../components/TextField';
import MoveButtons from '../MoveButtons';
import styles from './ItemDialog.module.css';
import { BLANK_OPTION, type ItemFormInputs } from './itemForm';

export default function OptionList({ groupIndex }: { groupIndex: number }) {
  const { register, control, formState } = useFormContext<ItemFormInputs>();
  const path = `modifierGroups.${groupIndex}.options` as const;
  const options = useFieldArray({ control, name: path });
  const errors = formState.errors.modifierGroups?.[groupIndex]?.options;
  const optionCount = options.fields.length;

  return (
    <Stack gap={8}>
      <div aria-hidden className={styles.optionHeader}>
        <span>Option</span>
        <span>Extra charge ($)</span>
      </div>
      {options.fields.map((field, index) => (
        <div key={field.id} className={styles.option}>
          <TextField
            isLabelHidden
            label={`Option ${index + 1} name`}
            autoComplete="off"
            error={errors?.[index]?.name?.message}
            {...register(`${path}.${index}.name`)}
          />
          <TextField
            isLabelHidden
            label={`Option ${index + 1} extra charge ($)`}
            inputMode="decimal"
            placeholder="0.00"
            autoComplete="off"
            error={errors?.[index]?.priceCents?.message}
            {...register(`${path}.${index}.priceCents`)}
          />
          <Row gap={0}>
            <MoveButtons
              name={`option ${index + 1}`}
              index={index}
              count={optionCount}
              onMove={targetIndex => options.move(index, targetIndex)}
            />
            <IconButton
              icon={IoCloseOutline}
              label={`Remove option ${index + 1}`}
              disabled={optionCount === 1}
              onClick={() => options.remove(index)}
            />
          </Row>
        </div>
      ))}
      {optionCount < MAX_GROUP_OPTIONS && (
        <Row>
          <Button icon={IoAdd} onClick={() => options.append(BLANK_OPTION)}>
            Add option
          </Button>
        </Row>
      )}
    </Stack>
  );
}
