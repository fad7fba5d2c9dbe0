import { useController, useFormContext } from 'react-hook-form';
import {
  ALLERGEN_LABELS,
  ALLERGENS,
  DIETARY_TAG_LABELS,
  DIETARY_TAGS,
} from '../../../../../core/dietary';
import CheckboxField from '../../../components/CheckboxField';
import FieldGroup from '../../../components/FieldGroup';
import styles from './ItemDialog.module.css';
import type { ItemFormInputs } from './itemForm';

interface CheckboxListProps<Value extends string> {
  values: readonly Value[];
  labels: Record<Value, string>;
  selectedValues: Value[];
  onChange: (selectedValues: Value[]) => void;
}

function CheckboxList<Value extends string>({
  values,
  labels,
  selectedValues,
  onChange,
}: CheckboxListProps<Value>) {
  return values.map(value => (
    <CheckboxField
      key={value}
      label={labels[value]}
      checked={selectedValues.includes(value)}
      onChange={({ target }) =>
        onChange(
          target.checked
            ? [...selectedValues, value]
            : selectedValues.filter(other => other !== value),
        )
      }
    />
  ));
}

export default function DietaryFields() {
  const { control } = useFormContext<ItemFormInputs>();
  const { field: tags } = useController({ control, name: 'dietaryTags' });
  const { field: allergens } = useController({ control, name: 'allergens' });

  return (
    <>
      <FieldGroup legend="Dietary tags">
        <div className={styles.checkboxes}>
          <CheckboxList
            values={DIETARY_TAGS}
            labels={DIETARY_TAG_LABELS}
            selectedValues={tags.value}
            onChange={tags.onChange}
          />
        </div>
      </FieldGroup>
      <FieldGroup legend="Contains allergens">
        <div className={styles.checkboxes}>
          <CheckboxList
            values={ALLERGENS}
            labels={ALLERGEN_LABELS}
            selectedValues={allergens.value ?? []}
            // Unchecking the last allergen must not claim that there are none.
            onChange={values =>
              allergens.onChange(values.length > 0 ? values : null)
            }
          />
          <CheckboxField
            label="None of these"
            checked={allergens.value?.length === 0}
            onChange={({ target }) =>
              allergens.onChange(target.checked ? [] : null)
            }
          />
        </div>
        <p className={styles.hint}>
          Include the allergens of every option. With nothing checked, travelers
          see that allergens are not stated.
        </p>
      </FieldGroup>
    </>
  );
}
