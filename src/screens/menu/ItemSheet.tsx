import { useCallback, useMemo, useRef, useState } from 'react';
import type { MenuItem, ModifierGroup } from '../../../core/api/menus';
import type { OrderLine } from '../../../core/api/orders';
import { MAX_ITEM_NOTE_LENGTH } from '../../../core/limits';
import { isSelectionCountValid } from '../../../core/modifiers';
import { formatCents } from '../../../core/money';
import { buildOrderLine } from '../../../core/orderLines';
import { calculateUnitCents } from '../../../core/pricing';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import RemoteImage from '../../components/RemoteImage';
import SheetContent from '../../components/SheetContent';
import SheetModal from '../../components/SheetModal';
import SheetTextField from '../../components/SheetTextField';
import { useIsFirstPaintDone } from '../../hooks/useIsFirstPaintDone';
import ItemFacts from './ItemFacts';
import ModifierGroupField from './ModifierGroupField';
import {
  countSelectedOptions,
  listAvailableOptions,
  toggleOption,
} from './optionSelection';
import { useCoverHeight } from './useCoverHeight';

interface ItemSheetProps {
  item: MenuItem;
  /** The cart line to edit. Omit it to add a new one. */
  editedLine?: OrderLine;
  /** Returns whether it saved the line. */
  onSubmit(line: OrderLine): boolean | Promise<boolean>;
  onClose(): void;
}

function ItemForm({ item, editedLine, onSubmit, onClose }: ItemSheetProps) {
  const [selectedIds, setSelectedIds] = useState(editedLine?.optionIds ?? []);
  const [quantity, setQuantity] = useState(editedLine?.quantity ?? 1);
  const [note, setNote] = useState(editedLine?.note ?? '');
  // The form stays on screen while the sheet closes, where a second tap would add the item twice.
  const isSubmitted = useRef(false);
  const height = useCoverHeight();
  const coverStyle = useMemo(() => ({ height }), [height]);
  // The slide's first frames show only the top of the sheet, so the rest renders afterwards.
  const hasDetails = useIsFirstPaintDone();

  const groups = item.modifierGroups;
  const options = listAvailableOptions(selectedIds, groups);
  const optionIds = options.map(({ id }) => id);
  const line = buildOrderLine(item, { optionIds, quantity, note: note.trim() });
  const incompleteGroupNames = groups
    .filter(
      group =>
        !isSelectionCountValid(group, countSelectedOptions(group, optionIds)),
    )
    .map(group => group.name);

  const handleToggle = useCallback(
    (group: ModifierGroup, optionId: string) =>
      setSelectedIds(ids => {
        const availableIds = listAvailableOptions(ids, groups).map(
          ({ id }) => id,
        );
        return toggleOption(availableIds, group, optionId);
      }),
    [groups],
  );

  async function submitLine() {
    if (line.ok && !isSubmitted.current) {
      isSubmitted.current = true;
      isSubmitted.current = await onSubmit(line.value);
    }
  }

  const footer = item.soldOut ? (
    <Button disabled label="Sold out" />
  ) : (
    <>
      {incompleteGroupNames.length > 0 && (
        <AppText
          role="status"
          variant="caption"
          color="warningText"
          align="center"
        >
          {`Still to choose: ${incompleteGroupNames.join(', ')}`}
        </AppText>
      )}

      <Button
        label={editedLine ? 'Update item' : 'Add to cart'}
        detail={formatCents(calculateUnitCents(item, options) * quantity)}
        disabled={!line.ok}
        onPress={submitLine}
      />
    </>
  );

  return (
    <SheetContent
      title={item.name}
      cover={
        item.imageUrl !== null && (
          <RemoteImage path={item.imageUrl} width={960} style={coverStyle} />
        )
      }
      footer={hasDetails && footer}
      onClose={onClose}
    >
      {hasDetails && (
        <ItemFacts
          item={item}
          quantity={quantity}
          onQuantityChange={setQuantity}
        />
      )}
      {hasDetails && !item.soldOut && (
        <>
          {groups.map(group => (
            <ModifierGroupField
              key={group.id}
              group={group}
              optionIds={optionIds}
              onToggle={handleToggle}
            />
          ))}
          <SheetTextField
            multiline
            label="Item note"
            placeholder="Sauce on the side, no ice…"
            maxLength={MAX_ITEM_NOTE_LENGTH}
            value={note}
            onChangeText={setNote}
          />
        </>
      )}
    </SheetContent>
  );
}

/** Open while mounted. */
export default function ItemSheet(props: ItemSheetProps) {
  return (
    <SheetModal isTall onClose={props.onClose}>
      <ItemForm {...props} />
    </SheetModal>
  );
}
