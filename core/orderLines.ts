import type { MenuItem, ModifierOption } from './api/menus';
import type { OrderLine } from './api/orders';
import { describeSelectionRule, isSelectionCountValid } from './modifiers';
import { calculateUnitCents } from './pricing';
import { createFailure, createSuccess, type Result } from './result';

export type LineErrorCode =
  | 'item_unavailable'
  | 'item_sold_out'
  | 'option_unavailable'
  | 'option_sold_out'
  | 'invalid_selection';

interface LineSelection {
  optionIds: readonly string[];
  quantity: number;
  note?: string | null;
}

/** Returns the selected options in menu order, if the item's groups allow them. */
function resolveOptions(
  item: MenuItem,
  optionIds: readonly string[],
): Result<ModifierOption[], LineErrorCode> {
  const selectedIds = new Set(optionIds);
  if (selectedIds.size < optionIds.length) {
    return createFailure(
      'invalid_selection',
      `An option for ${item.name} was chosen twice.`,
    );
  }

  const selections = item.modifierGroups.map(group => ({
    group,
    options: group.options.filter(option => selectedIds.has(option.id)),
  }));
  const selectedOptions = selections.flatMap(selection => selection.options);
  if (selectedOptions.length < selectedIds.size) {
    return createFailure(
      'option_unavailable',
      `An option you chose for ${item.name} is no longer on the menu.`,
    );
  }

  const soldOutOption = selectedOptions.find(option => option.soldOut);
  if (soldOutOption) {
    return createFailure(
      'option_sold_out',
      `${soldOutOption.name} for ${item.name} is sold out.`,
    );
  }

  const invalidGroup = selections.find(
    ({ group, options }) => !isSelectionCountValid(group, options.length),
  )?.group;
  if (invalidGroup) {
    return createFailure(
      'invalid_selection',
      `${describeSelectionRule(invalidGroup)} under "${
        invalidGroup.name
      }" for ${item.name}.`,
    );
  }
  return createSuccess(selectedOptions);
}

/** Prices a selection against the current menu; `item` is undefined when the menu lacks it. */
export function buildOrderLine(
  item: MenuItem | undefined,
  selection: LineSelection,
): Result<OrderLine, LineErrorCode> {
  if (!item) {
    return createFailure(
      'item_unavailable',
      "An item you chose is not on this restaurant's menu.",
    );
  }
  if (item.soldOut) {
    return createFailure('item_sold_out', `${item.name} is sold out.`);
  }
  const options = resolveOptions(item, selection.optionIds);
  if (!options.ok) {
    return options;
  }
  return createSuccess({
    itemId: item.id,
    name: item.name,
    optionIds: options.value.map(option => option.id),
    optionNames: options.value.map(option => option.name),
    quantity: selection.quantity,
    unitCents: calculateUnitCents(item, options.value),
    note: selection.note || null,
  });
}
