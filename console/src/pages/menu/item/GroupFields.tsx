import { useFormContext } from 'react-hook-form';
import { IoTrashOutline } from 'react-icons/io5';
import CheckboxField from '../../../components/CheckboxField';
import IconButton from '../../../components/IconButton';
import TextField from '../../../components/TextField';
import MoveButtons from '../MoveButtons';
import styles from './ItemDialog.module.css';
import type { ItemFormInputs } from './itemForm';
import OptionList from './OptionList';

interface GroupFieldsProps {
  groupIndex: number;
  groupCount: number;
  onMove: (targetIndex: number) => void;
  onRemove: () => void;
}

export default function GroupFields({
  groupIndex,
  groupCount,
  onMove,
  onRemove,
}: GroupFieldsProps) {
  const { register, getValues, setValue, formState } =
    useFormContext<ItemFormInputs>();
  const path = `modifierGroups.${groupIndex}` as const;
  const errors = formState.errors.modifierGroups?.[groupIndex];
  const name = `group ${groupIndex + 1}`;

  function syncMinimum() {
    const { required, min } = getValues(path);
    if (Number(min) <= 1) {
      setValue(`${path}.min`, required ? '1' : '0');
    }
  }

  return (
    <div role="group" aria-label={`Option ${name}`} className={styles.group}>
      <div className={styles.groupRule}>
        <TextField
          label="Group name"
          placeholder="Such as Size"
          autoComplete="off"
          error={errors?.name?.message}
          {...register(`${path}.name`)}
        />
        <div className={styles.unlabeledControls}>
          <CheckboxField
            label="Required"
            {...register(`${path}.required`, { onChange: syncMinimum })}
          />
        </div>
        <TextField
          label="Minimum"
          inputMode="numeric"
          error={errors?.min?.message}
          {...register(`${path}.min`)}
        />
        <TextField
          label="Maximum"
          inputMode="numeric"
          error={errors?.max?.message}
          {...register(`${path}.max`, { deps: `${path}.min` })}
        />
        <div className={styles.unlabeledControls}>
          <MoveButtons
            name={name}
            index={groupIndex}
            count={groupCount}
            onMove={onMove}
          />
          <IconButton
            icon={IoTrashOutline}
            label={`Remove ${name}`}
            onClick={onRemove}
          />
        </div>
      </div>
      <OptionList groupIndex={groupIndex} />
    </div>
  );
}
