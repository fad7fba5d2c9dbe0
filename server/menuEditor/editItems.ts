import {
  type ItemChanges,
  MAX_MENU_ITEMS,
  type NewItem,
} from '../../core/api/menuEditor';
import type { MenuItem } from '../../core/api/menus';
import { groupByCategory } from '../../core/menuCategories';
import { formatCents } from '../../core/money';
import { listMenuItems } from '../catalog/menuItems';
import { createNotFoundError, HttpError } from '../http/httpError';
import { retainImage } from '../images/imageStore';
import { describeItemChanges } from './describeItemChanges';
import { applyItemChanges, createBlankItem } from './itemChanges';
import { saveItemOrder, saveItems } from './itemStore';
import {
  assertUniqueNames,
  createCategoryResolver,
  MENU_TOO_LARGE_MESSAGE,
} from './menuRules';
import type { RestaurantEdit } from './restaurantEdit';

/** Saves an item that is new, renamed or recategorized. An item that joins a category becomes its last. */
async function saveIntoCategory(
  edit: RestaurantEdit,
  draft: MenuItem,
  previousCategory: string | null,
): Promise<MenuItem> {
  const menuItems = await listMenuItems(edit.transaction, edit.restaurantId);
  const otherItems = menuItems.filter(({ id }) => id !== draft.id);
  if (otherItems.length >= MAX_MENU_ITEMS) {
    throw new HttpError(422, 'menu_too_large', MENU_TOO_LARGE_MESSAGE);
  }
  const resolveCategory = createCategoryResolver(otherItems);
  const item = { ...draft, category: resolveCategory(draft.category) };
  assertUniqueNames([item], otherItems);
  await saveItems(edit.transaction, [item]);
  if (item.category !== previousCategory) {
    await saveItemOrder(edit.transaction, [...otherItems, item]);
  }
  return item;
}

export async function createItem(
  edit: RestaurantEdit,
  newItem: NewItem,
): Promise<MenuItem> {
  if (newItem.imageUrl) {
    await retainImage(edit.transaction, newItem.imageUrl, 'item');
  }
  const draft = applyItemChanges(createBlankItem(edit.restaurantId), newItem);
  const item = await saveIntoCategory(edit, draft, null);
  const price = formatCents(item.priceCents);
  await edit.recordChange(
    'item.create',
    `${item.name}: added to ${item.category} at ${price}`,
  );
  return item;
}

export async function updateItem(
  edit: RestaurantEdit,
  before: MenuItem,
  changes: ItemChanges,
): Promise<MenuItem> {
  if (changes.imageUrl) {
    await retainImage(edit.transaction, changes.imageUrl, 'item');
  }
  let after = applyItemChanges(before, changes);
  if (after.name === before.name && after.category === before.category) {
    await saveItems(edit.transaction, [after]);
  } else {
    after = await saveIntoCategory(edit, after, before.category);
  }
  const description = describeItemChanges(before, after);
  if (description) {
    await edit.recordChange('item.update', `${before.name}: ${description}`);
  }
  return after;
}

export async function setOptionSoldOut(
  edit: RestaurantEdit,
  item: MenuItem,
  optionId: string,
  soldOut: boolean,
): Promise<MenuItem> {
  const changedItem = structuredClone(item);
  const option = changedItem.modifierGroups
    .flatMap(group => group.options)
    .find(({ id }) => id === optionId);
  if (!option) {
    throw createNotFoundError('option');
  }
  if (option.soldOut !== soldOut) {
    option.soldOut = soldOut;
    await saveItems(edit.transaction, [changedItem]);
    const status = soldOut ? 'sold out' : 'available';
    await edit.recordChange(
      'item.update',
      `${item.name}: option ${option.name} marked ${status}`,
    );
  }
  return changedItem;
}

export async function moveItem(
  edit: RestaurantEdit,
  item: MenuItem,
  index: number,
): Promise<void> {
  const menuItems = await listMenuItems(edit.transaction, edit.restaurantId);
  const orderedItems = groupByCategory(menuItems).flatMap(({ name, items }) =>
    name === item.category
      ? items.filter(({ id }) => id !== item.id).toSpliced(index, 0, item)
      : items,
  );
  await saveItemOrder(edit.transaction, orderedItems);
  await edit.recordChange(
    'item.move',
    `${item.name}: moved to position ${index + 1} in ${item.category}`,
  );
}

/** Orders keep their own copy of each line, so this changes none. */
export async function deleteItem(
  edit: RestaurantEdit,
  item: MenuItem,
): Promise<void> {
  await edit.transaction
    .deleteFrom('menuItems')
    .where('id', '=', item.id)
    .execute();
  await edit.recordChange(
    'item.delete',
    `${item.name}: deleted from ${item.category}`,
  );
}
