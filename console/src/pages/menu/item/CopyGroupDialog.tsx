import type { MenuItem, ModifierGroup } from '../../../../../core/api/menus';
import { formatCents } from '../../../../../core/money';
import Dialog from '../../../components/Dialog';
import IncrementalList from '../../../components/IncrementalList';
import Stack from '../../../components/Stack';
import styles from './ItemDialog.module.css';

interface CopyGroupDialogProps {
  menuItems: MenuItem[];
  onSelect: (group: ModifierGroup) => void;
  onClose: () => void;
}

function describeOptions({ options }: ModifierGroup): string {
  return options
    .map(({ name, priceCents }) =>
      priceCents > 0 ? `${name} +${formatCents(priceCents)}` : name,
    )
    .join(', ');
}

export default function CopyGroupDialog({
  menuItems,
  onSelect,
  onClose,
}: CopyGroupDialogProps) {
  const distinctGroups = new Map(
    menuItems
      .flatMap(item => item.modifierGroups)
      .map(group => [`${group.name}: ${describeOptions(group)}`, group]),
  );
  return (
    <Dialog title="Copy an option group" onClose={onClose}>
      <Stack gap={8}>
        <IncrementalList items={[...distinctGroups]}>
          {entries =>
            entries.map(([key, group]) => (
              <button
                key={key}
                type="button"
                className={styles.groupChoice}
                onClick={() => onSelect(group)}
              >
                <strong>{group.name}</strong> {describeOptions(group)}
              </button>
            ))
          }
        </IncrementalList>
      </Stack>
    </Dialog>
  );
}
