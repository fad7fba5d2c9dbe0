import { randomUUID } from 'node:crypto';
import {
  DEFAULT_CATEGORY,
  type ItemChanges,
  type ModifierGroupInput,
} from '../../core/api/menuEditor';
import type { MenuItem, ModifierGroup } from '../../core/api/menus';
import { ALLERGENS, DIETARY_TAGS } from '../../core/dietary';

/** Names that differ only in case or spacing are the same name. */
export function normalizeName(name: string): string {
  return name.normalize('NFC').toLowerCase().replace(/\s+/g, ' ');
}

/** No two items of a menu share a key, so an import can find the item that a row means. */
export function buildItemKey(
  item: Pick<MenuItem, 'category' | 'name'>,
): string {
  return `${normalizeName(item.category)}\n${normalizeName(item.name)}`;
}

export function createBlankItem(restaurantId: string): MenuItem {
  return {
    id: randomUUID(),
    restaurantId,
    category: DEFAULT_CATEGORY,
    name: '',
    description: '',
    priceCents: 0,
    imageUrl: null,
    soldOut: false,
    modifierGroups: [],
    dietaryTags: [],
    allergens: null,
  };
}

/** Pairs each input with its stored record, by id or else by name. Carts and reorders rely on the ids staying the same. */
function pairWithStored<
  Input extends { id?: string; name: string },
  Stored extends { id: string; name: string },
>(
  inputs: Input[],
  storedRecords: Stored[],
  explicitIds: ReadonlySet<string | undefined>,
) {
  const unpaired = new Set(storedRecords);
  return inputs.map(input => {
    const stored = [...unpaired].find(record =>
      input.id
        ? record.id === input.id
        : !explicitIds.has(record.id) &&
          normalizeName(record.name) === normalizeName(input.name),
    );
    if (stored) {
      unpaired.delete(stored);
    }
    return { input, stored, id: input.id ?? stored?.id ?? randomUUID() };
  });
}

function resolveModifierGroups(
  inputs: ModifierGroupInput[],
  storedGroups: ModifierGroup[],
): ModifierGroup[] {
  const explicitIds = new Set(
    inputs.flatMap(group => [group, ...group.options]).map(({ id }) => id),
  );
  return pairWithStored(inputs, storedGroups, explicitIds).map(group => ({
    ...group.input,
    id: group.id,
    options: pairWithStored(
      group.input.options,
      group.stored?.options ?? [],
      explicitIds,
    ).map(({ input, stored, id }) => ({
      ...input,
      id,
      soldOut: input.soldOut ?? stored?.soldOut ?? false,
    })),
  }));
}

export function applyItemChanges(
  item: MenuItem,
  { modifierGroups, dietaryTags, allergens, ...scalarChanges }: ItemChanges,
): MenuItem {
  const changedItem = { ...item, ...scalarChanges };
  if (modifierGroups) {
    changedItem.modifierGroups = resolveModifierGroups(
      modifierGroups,
      item.modifierGroups,
    );
  }
  // Filtering the full lists sorts the values and removes duplicates.
  if (dietaryTags) {
    changedItem.dietaryTags = DIETARY_TAGS.filter(tag =>
      dietaryTags.includes(tag),
    );
  }
  if (allergens !== undefined) {
    changedItem.allergens =
      allergens && ALLERGENS.filter(allergen => allergens.includes(allergen));
  }
  return changedItem;
}
