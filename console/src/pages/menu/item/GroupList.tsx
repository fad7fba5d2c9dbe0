import { useState } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { IoAdd, IoCopyOutline } from 'react-icons/io5';
import { MAX_MODIFIER_GROUPS } from '../../../../../core/api/menuEditor';
import type { MenuItem } from '../../../../../core/api/menus';
import Button from '../../../components/Button';
import FieldGroup from '../../../components/FieldGroup';
import Row from '../../../components/Row';
import Stack from '../../../components/Stack';
import CopyGroupDialog from './CopyGroupDialog';
import GroupFields from './GroupFields';
import styles from './ItemDialog.module.css';
import { BLANK_GROUP, buildGroupInputs, type ItemFormInputs } from './itemForm';

export default function GroupList({ menuItems }: { menuItems: MenuItem[] }) {
  const { control, formState } = useFormContext<ItemFormInputs>();
  const groups = useFieldArray({ control, name: 'modifierGroups' });
  const [isCopying, setIsCopying] = useState(false);
  const errors = formState.errors.modifierGroups;

  return (
    <FieldGroup
      legend="Options"
      error={errors?.root?.message ?? errors?.message}
    >
      <Stack gap={12}>
        {groups.fields.length === 0 && (
          <p className={styles.hint}>
            Let travelers choose a size, a side or extras.
          </p>
        )}
        {groups.fields.map((field, index) => (
          <GroupFields
            key={field.id}
            groupIndex={index}
            groupCount={groups.fields.length}
            onMove={targetIndex => groups.move(index, targetIndex)}
            onRemove={() => groups.remove(index)}
          />
        ))}
        {groups.fields.length < MAX_MODIFIER_GROUPS && (
          <Row>
            <Button
              variant="tinted"
              icon={IoAdd}
              onClick={() => groups.append(BLANK_GROUP)}
            >
              Add option group
            </Button>
            {menuItems.some(item => item.modifierGroups.length > 0) && (
              <Button icon={IoCopyOutline} onClick={() => setIsCopying(true)}>
                Copy from another item
              </Button>
            )}
          </Row>
        )}
      </Stack>
      {isCopying && (
        <CopyGroupDialog
          menuItems={menuItems}
          onSelect={group => {
            setIsCopying(false);
            groups.append(buildGroupInputs(group, { isCopy: true }));
          }}
          onClose={() => setIsCopying(false)}
        />
      )}
    </FieldGroup>
  );
}
