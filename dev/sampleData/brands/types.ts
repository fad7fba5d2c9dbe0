import type { MenuItem, ModifierGroup } from '../../../core/api/menus';

export interface SampleModifierGroup
  extends Omit<ModifierGroup, 'id' | 'options'> {
  centsByOption: Record<string, number>;
}

export interface SampleDish
  extends Pick<MenuItem, 'name' | 'description' | 'priceCents' | 'allergens'>,
    Partial<Pick<MenuItem, 'dietaryTags' | 'soldOut'>> {
  /** The picture's subject, then an optional garnish. */
  emoji: string[];
  modifierGroups?: SampleModifierGroup[];
}

export interface SampleCover {
  /** Five dishes, the most prominent first. */
  emoji: string[];
  colors: [center: string, edge: string];
}

/** An invented chain. Each of its locations serves the same menu. */
export interface SampleBrand {
  name: string;
  cuisine: string;
  prepMinutes: number;
  cover: SampleCover;
  dishesByCategory: Record<string, SampleDish[]>;
}
