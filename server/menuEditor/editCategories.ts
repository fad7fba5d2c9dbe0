import type { CategoryChanges } from '../../core/api/menuEditor';
import { groupByCategory } from '../../core/menuCategories';
import { formatCount } from '../../core/text';
import { listMenuItems } from '../catalog/menuItems';
import { createNotFoundError } from '../http/httpError';
import { saveItemOrder, saveItems } from './itemStore';
import { assertUniqueNames, createCategoryResolver } from './menuRules';
import type { RestaurantEdit } from './restaurantEdit';

export async function updateCategory(
  edit: RestaurantEdit,
  currentName: string,
  changes: CategoryChanges,
): Promise<void> {
  const categories = groupByCategory(
    await listMenuItems(edit.transaction, edit.restaurantId),
  );
  const category = categories.find(({ name }) => name === currentName);
  if (!category) {
    throw createNotFoundError('category');
  }
  const otherCategories = categories.filter(other => other !== category);
  const otherItems = otherCategories.flatMap(other => other.items);
  const resolveCategory = createCategoryResolver(otherItems);
  const name = resolveCategory(changes.name ?? currentName);
  const items = category.items.map(item => ({ ...item, category: name }));
  if (name !== currentName) {
    assertUniqueNames(items, otherItems);
    await saveItems(edit.transaction, items);
    await edit.recordChange(
      'category.rename',
      `Category ${currentName}: renamed to ${name}`,
    );
  }

  const index = changes.index ?? categories.indexOf(category);
  await saveItemOrder(
    edit.transaction,
    otherCategories
      .toSpliced(index, 0, { name, items })
      .flatMap(ordered => ordered.items),
  );
  if (index !== categories.indexOf(category)) {
    await edit.recordChange(
      'category.move',
      `Category ${name}: moved to position ${index + 1}`,
    );
  }
}

export async function deleteCategory(
  edit: RestaurantEdit,
  name: string,
): Promise<void> {
  const { numDeletedRows } = await edit.transaction
    .deleteFrom('menuItems')
    .where('restaurantId', '=', edit.restaurantId)
    .where('category', '=', name)
    .executeTakeFirstOrThrow();
  if (numDeletedRows === 0n) {
    throw createNotFoundError('category');
  }
  await edit.recordChange(
    'category.delete',
    `Category ${name}: deleted with ${formatCount(
      Number(numDeletedRows),
      'item',
    )}`,
  );
}
