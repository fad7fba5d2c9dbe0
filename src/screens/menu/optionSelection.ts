import type { ModifierGroup, ModifierOption } from '../../../core/api/menus';

export function countSelectedOptions(
  group: ModifierGroup,
  optionIds: string[],
): number {
  return group.options.filter(({ id }) => optionIds.includes(id)).length;
}

/** Such a group acts as radio buttons: its selection can change but not be cleared. */
export function isRadioGroup(group: ModifierGroup): boolean {
  return group.required && group.max === 1;
}

/** In a group that allows one option, `optionId` replaces the previous selection. */
export function toggleOption(
  optionIds: string[],
  group: ModifierGroup,
  optionId: string,
): string[] {
  if (optionIds.includes(optionId)) {
    return isRadioGroup(group)
      ? optionIds
      : optionIds.filter(id => id !== optionId);
  }
  const replacedIds = group.max === 1 ? group.options.map(({ id }) => id) : [];
  return [...optionIds.filter(id => !replacedIds.includes(id)), optionId];
}

/** The options in `optionIds`, except those that are sold out or no longer in `groups`. */
export function listAvailableOptions(
  optionIds: string[],
  groups: ModifierGroup[],
): ModifierOption[] {
  return groups
    .flatMap(group => group.options)
    .filter(option => !option.soldOut && optionIds.includes(option.id));
}
