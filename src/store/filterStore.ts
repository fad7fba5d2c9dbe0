import { create } from 'zustand';
import type { DietaryTag } from '../../core/dietary';

interface Filters {
  /** Null means every terminal. */
  terminal: string | null;
  openNow: boolean;
  dietaryTags: DietaryTag[];
  /** Applies only while a flight is set. */
  sortByWalk: boolean;
}

const DEFAULT_FILTERS: Filters = {
  terminal: null,
  openNow: false,
  dietaryTags: [],
  sortByWalk: true,
};

export const useFilterStore = create(() => DEFAULT_FILTERS);

export function updateFilters(changes: Partial<Filters>): void {
  useFilterStore.setState(changes);
}

export function toggleDietaryTag(toggledTag: DietaryTag): void {
  const { dietaryTags } = useFilterStore.getState();
  updateFilters({
    dietaryTags: dietaryTags.includes(toggledTag)
      ? dietaryTags.filter(tag => tag !== toggledTag)
      : [...dietaryTags, toggledTag],
  });
}

export function resetFilters(): void {
  updateFilters(DEFAULT_FILTERS);
}
