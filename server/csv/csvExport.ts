import type { FastifyReply } from 'fastify';
import Papa from 'papaparse';
import * as z from 'zod';

type CsvCell = string | number | null;

// A cell that a spreadsheet would evaluate, other than a plain negative number.
// Leading apostrophes match too, so that unescapeFormula restores every text exactly.
const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)[' \n]*[=+\-@\t\r＝＋－＠]/;

/** The `schema.response` entry of a route that calls sendCsvFile. */
export const csvFileResponse = {
  description: 'A CSV file in UTF-8',
  content: { 'text/csv': { schema: z.string() } },
};

/** Removes the apostrophe that sendCsvFile puts before a formula. */
export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell.slice(1))
    ? cell.slice(1)
    : cell;
}

/** Sends a download whose text cannot run as a spreadsheet formula. */
export function sendCsvFile(
  reply: FastifyReply,
  fileName: string,
  header: readonly string[],
  rows: readonly (readonly CsvCell[])[],
): FastifyReply {
  const csv = Papa.unparse([header, ...rows], {
    escapeFormulae: FORMULA_PATTERN,
    // Some regional settings split on these, which would start a new cell inside a text.
    quotes: cell => typeof cell === 'string' && /[;\t]/.test(cell),
  });
  const asciiFileName = fileName
    .normalize('NFKD')
    .replace(/\p{Mark}/gu, '')
    .replace(/[^\w.]+/g, '-');
  return (
    reply
      .type('text/csv; charset=utf-8')
      .header('content-disposition', `attachment; filename="${asciiFileName}"`)
      // Excel reads a file as UTF-8 only after a byte-order mark.
      .send(`${Papa.BYTE_ORDER_MARK}${csv}\r\n`)
  );
}
