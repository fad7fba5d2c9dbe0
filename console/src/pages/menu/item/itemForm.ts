import * as z from 'zod';
import { itemFieldsSchema } from '../../../../../core/api/menuEditor';
import type { MenuItem, ModifierGroup } from '../../../../../core/api/menus';
import { formatDecimalAmount } from '../../../../../core/money';
import { dollarsTextSchema } from '../../../forms/amountSchemas';
import { integerTextSchema } from '../../../forms/integerTextSchema';

const { priceCents, modifierGroups } = itemFieldsSchema.shape;
const groupFields = modifierGroups.element.shape;

const groupFormSchema = z.object({
  ...groupFields,
  min: integerTextSchema,
  max: integerTextSchema,
  options: z.array(
    groupFields.options.element.extend({
      priceCents: z
        .string()
        .transform(text => text.trim() || '0')
        .pipe(dollarsTextSchema),
    }),
  ),
});

/** Converts the typed numbers, then applies the API's own rules. */
export const itemFormSchema = itemFieldsSchema.omit({ soldOut: true }).extend({
  priceCents: dollarsTextSchema.pipe(priceCents),
  modifierGroups: z.array(groupFormSchema).pipe(modifierGroups),
});

export type ItemFormInputs = z.input<typeof itemFormSchema>;
type GroupInputs = z.input<typeof groupFormSchema>;

export const BLANK_OPTION = { name: '', priceCents: '' };

export const BLANK_GROUP: GroupInputs = {
  name: '',
  required: false,
  min: '0',
  max: '1',
  options: [BLANK_OPTION],
};

/** Omits `soldOut`, so saving the form keeps what the crew set meanwhile. A copy for another item omits the ids too. */
export function buildGroupInputs(
  group: ModifierGroup,
  { isCopy } = { isCopy: false },
): GroupInputs {
  return {
    id: isCopy ? undefined : group.id,
    name: group.name,
    required: group.required,
    min: String(group.min),
    max: String(group.max),
    options: group.options.map(option => ({
      id: isCopy ? undefined : option.id,
      name: option.name,
      priceCents: formatDecimalAmount(option.priceCents),
    })),
  };
}

export function buildItemInputs(
  category: string,
  item: MenuItem | undefined,
): ItemFormInputs {
  return {
    category,
    name: item?.name ?? '',
    description: item?.description ?? '',
    priceCents: item ? formatDecimalAmount(item.priceCents) : '',
    imageUrl: item?.imageUrl ?? null,
    dietaryTags: item?.dietaryTags ?? [],
    allergens: item?.allergens ?? null,
    modifierGroups:
      item?.modifierGroups.map(group => buildGroupInputs(group)) ?? [],
  };
}
