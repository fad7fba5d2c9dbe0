import * as z from 'zod';
import { menuItemSchema } from './menus';

export const MAX_IMPORT_MEGABYTES = 5;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;

export const CSV_FIELDS = [
  'category',
  'name',
  'description',
  'priceCents',
  'soldOut',
  'dietaryTags',
  'allergens',
  'modifierGroups',
  'id',
  'available',
] as const;
export type CsvField = (typeof CSV_FIELDS)[number];

/** Also an export's column headers. */
export const CSV_FIELD_LABELS: Record<CsvField, string> = {
  category: 'Category',
  name: 'Name',
  description: 'Description',
  priceCents: 'Price',
  soldOut: 'Sold out',
  dietaryTags: 'Dietary tags',
  allergens: 'Allergens',
  modifierGroups: 'Options (JSON)',
  id: 'Preboard ID',
  available: 'Available',
};

const columnFieldSchema = z.enum(CSV_FIELDS).nullable();

/** The field of each column, from left to right; null ignores the column. */
export type ColumnMapping = (CsvField | null)[];

export const menuImportQuerySchema = z.object({
  preview: z.stringbool().optional(),
  columns: z
    .string()
    .describe(
      'The field of each column, such as "name,,priceCents". Detected from the header when omitted.',
    )
    .transform(text => text.split(',').map(field => field || null))
    .pipe(z.array(columnFieldSchema))
    .optional(),
});

const importProblemSchema = z.object({
  /** As a spreadsheet numbers it, from 1. Null for a problem with the whole file. */
  row: z.int().nullable(),
  message: z.string(),
});
export type ImportProblem = z.infer<typeof importProblemSchema>;

export const menuImportSchema = z.object({
  /** Each valid row's item as it is after the import. */
  items: z.array(
    menuItemSchema
      .omit({ id: true, restaurantId: true, modifierGroups: true })
      .extend({
        row: z.int(),
        action: z.enum(['create', 'update', 'none']),
        /** Such as "price $4.50 to $4.75". Empty unless `action` is "update". */
        changes: z.string(),
      }),
  ),
  problems: z.array(importProblemSchema),
  columns: z.array(
    z.object({
      header: z.string(),
      example: z.string(),
      field: columnFieldSchema,
    }),
  ),
  /** True when no row was read because the columns must be mapped first. */
  needsMapping: z.boolean(),
});
export type MenuImport = z.infer<typeof menuImportSchema>;
