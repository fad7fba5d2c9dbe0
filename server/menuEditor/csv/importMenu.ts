import type {
  ColumnMapping,
  ImportProblem,
  MenuImport,
} from '../../../core/api/menuImport';
import { getMenu } from '../../catalog/menuItems';
import type { Database } from '../../database/database';
import { HttpError } from '../../http/httpError';
import { saveItemOrder, saveItems } from '../itemStore';
import type { RestaurantEdit } from '../restaurantEdit';
import { type ImportPlan, planImport, type PlannedItem } from './planImport';
import type { Table } from './readTable';

const MAX_QUOTED_PROBLEMS = 3;

function convertToResponse({ plannedItems, ...plan }: ImportPlan): MenuImport {
  return {
    ...plan,
    items: plannedItems.map(({ item, ...outcome }) => ({
      ...item,
      ...outcome,
    })),
  };
}

function createProblemsError(problems: ImportProblem[]): HttpError {
  const sentences = problems
    .slice(0, MAX_QUOTED_PROBLEMS)
    .map(({ row, message }) => (row ? `Row ${row}: ${message}` : message));
  if (problems.length > MAX_QUOTED_PROBLEMS) {
    sentences.push(`The preview lists all ${problems.length} problems.`);
  }
  return new HttpError(
    422,
    'import_problems',
    `Nothing was imported. ${sentences.join(' ')}`,
  );
}

function selectItems(plan: ImportPlan, action: PlannedItem['action']) {
  return plan.plannedItems
    .filter(planned => planned.action === action)
    .map(planned => planned.item);
}

export async function previewImport(
  db: Database,
  restaurantId: string,
  table: Table,
  mapping?: ColumnMapping,
): Promise<MenuImport> {
  const menu = await getMenu(db, restaurantId);
  return convertToResponse(planImport(menu, table, mapping));
}

/** Applies every row, or none when any has a problem. Items that the file omits stay on the menu. */
export async function importMenu(
  edit: RestaurantEdit,
  table: Table,
  mapping?: ColumnMapping,
): Promise<MenuImport> {
  const menu = await getMenu(edit.transaction, edit.restaurantId);
  const plan = planImport(menu, table, mapping);
  if (plan.problems.length > 0) {
    throw createProblemsError(plan.problems);
  }

  const createdItems = selectItems(plan, 'create');
  const updatedItems = selectItems(plan, 'update');
  if (createdItems.length > 0 || updatedItems.length > 0) {
    const updatedItemsById = new Map(updatedItems.map(item => [item.id, item]));
    await saveItems(edit.transaction, [...updatedItems, ...createdItems]);
    await saveItemOrder(edit.transaction, [
      ...menu.items.map(item => updatedItemsById.get(item.id) ?? item),
      ...createdItems,
    ]);
    await edit.recordChange(
      'menu.import',
      `Menu import: ${createdItems.length} added, ${updatedItems.length} changed`,
    );
  }
  return convertToResponse(plan);
}
