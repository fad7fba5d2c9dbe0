import type {
  MenuItem,
  ModifierGroup,
  ModifierOption,
} from '../../core/api/menus';
import { ALLERGEN_LABELS, DIETARY_TAG_LABELS } from '../../core/dietary';
import { describeSelectionRule } from '../../core/modifiers';
import { formatCents } from '../../core/money';
import { type AuditedFields, describeChanges } from '../audit/describeChanges';

export const AUDITED_PHOTO = {
  label: 'photo',
  format: (imageUrl: string | null) =>
    imageUrl ? `#${imageUrl.slice(-12)}` : 'none',
};

function formatList(labels: string[]): string {
  return labels.join(', ') || 'none';
}

function quoteText(text: string): string {
  return text ? `“${text}”` : 'none';
}

function formatOption({ name, priceCents, soldOut }: ModifierOption): string {
  return [
    name,
    priceCents > 0 && `+${formatCents(priceCents)}`,
    soldOut && 'sold out',
  ]
    .filter(Boolean)
    .join(' ');
}

function formatGroup(group: ModifierGroup): string {
  const necessity = group.required ? 'required' : 'optional';
  const rule = describeSelectionRule(group).toLowerCase();
  const options = formatList(group.options.map(formatOption));
  return `${group.name} (${necessity}, ${rule}: ${options})`;
}

const AUDITED_FIELDS: AuditedFields<MenuItem> = {
  name: { label: 'name', format: quoteText },
  priceCents: { label: 'price', format: formatCents },
  category: { label: 'category', format: quoteText },
  description: { label: 'description', format: quoteText },
  imageUrl: AUDITED_PHOTO,
  soldOut: {
    label: 'status',
    format: soldOut => (soldOut ? 'sold out' : 'available'),
  },
  dietaryTags: {
    label: 'dietary tags',
    format: tags => formatList(tags.map(tag => DIETARY_TAG_LABELS[tag])),
  },
  allergens: {
    label: 'allergens',
    format: allergens =>
      allergens
        ? formatList(allergens.map(allergen => ALLERGEN_LABELS[allergen]))
        : 'not stated',
  },
  modifierGroups: {
    label: 'options',
    format: groups => formatList(groups.map(formatGroup)),
  },
};

/** For the audit record and the import preview. Empty when the two are equal. */
export function describeItemChanges(before: MenuItem, after: MenuItem): string {
  return describeChanges(before, after, AUDITED_FIELDS);
}
