import type { FastifyReply } from 'fastify';
import { CSV_FIELD_LABELS, type CsvField } from '../../../core/api/menuImport';
import type { Menu, MenuItem } from '../../../core/api/menus';
import { ALLERGEN_LABELS, DIETARY_TAG_LABELS } from '../../../core/dietary';
import { formatDecimalAmount } from '../../../core/money';
import { sendCsvFile } from '../../csv/csvExport';

// Ids are omitted: an import matches groups and options by name.
const EXPORTED_OPTION_KEYS = [
  'name',
  'required',
  'min',
  'max',
  'options',
  'priceCents',
  'soldOut',
];

function formatAllergens({ allergens }: MenuItem): string {
  if (!allergens) {
    return '';
  }
  return (
    allergens.map(allergen => ALLERGEN_LABELS[allergen]).join(', ') || 'None'
  );
}

function formatOptions({ modifierGroups }: MenuItem): string {
  return modifierGroups.length > 0
    ? JSON.stringify(modifierGroups, EXPORTED_OPTION_KEYS)
    : '';
}

const COLUMNS: [field: CsvField, formatCell: (item: MenuItem) => string][] = [
  ['category', item => item.category],
  ['name', item => item.name],
  ['description', item => item.description],
  ['priceCents', item => formatDecimalAmount(item.priceCents)],
  ['soldOut', item => (item.soldOut ? 'yes' : 'no')],
  [
    'dietaryTags',
    item => item.dietaryTags.map(tag => DIETARY_TAG_LABELS[tag]).join(', '),
  ],
  ['allergens', formatAllergens],
  ['modifierGroups', formatOptions],
  ['id', item => item.id],
];

export function sendMenuCsv(reply: FastifyReply, menu: Menu): FastifyReply {
  const rows = menu.items.map(item =>
    COLUMNS.map(([, formatCell]) => formatCell(item)),
  );
  return sendCsvFile(
    reply,
    `${menu.restaurant.name} menu.csv`,
    COLUMNS.map(([field]) => CSV_FIELD_LABELS[field]),
    [rows],
  );
}
