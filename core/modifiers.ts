import type { ModifierGroup } from './api/menus';

type SelectionRule = Pick<ModifierGroup, 'required' | 'min' | 'max'>;

/** An optional group may be skipped, but any choice must meet its minimum. */
export function isSelectionCountValid(
  group: SelectionRule,
  selectedCount: number,
): boolean {
  if (selectedCount === 0) {
    return !group.required;
  }
  return selectedCount >= group.min && selectedCount <= group.max;
}

/** Such as "Choose 1", "Choose up to 3" or "Choose 2 to 4". */
export function describeSelectionRule(group: SelectionRule): string {
  const minCount = Math.max(group.min, 1);
  if (minCount === group.max) {
    return `Choose ${minCount}`;
  }
  if (minCount === 1 && !group.required) {
    return `Choose up to ${group.max}`;
  }
  return `Choose ${minCount} to ${group.max}`;
}
