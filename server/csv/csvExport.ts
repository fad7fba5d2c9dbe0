import { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';
import Papa from 'papaparse';
import * as z from 'zod';

type CsvRow = readonly (string | number | null)[];
type CsvRowBatches = Iterable<CsvRow[]> | AsyncIterable<CsvRow[]>;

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

function formatRows(rows: CsvRow[]): string {
  const csv = Papa.unparse(rows, {
    escapeFormulae: FORMULA_PATTERN,
    // Some regional settings split on these, which would start a new cell inside a text.
    quotes: cell => typeof cell === 'string' && /[;\t]/.test(cell),
  });
  return `${csv}\r\n`;
}

async function* generateChunks(header: CsvRow, rowBatches: CsvRowBatches) {
  // Excel reads a file as UTF-8 only after a byte-order mark.
  yield Papa.BYTE_ORDER_MARK + formatRows([header]);
  for await (const rows of rowBatches) {
    if (rows.length > 0) {
      yield formatRows(rows);
    }
  }
}

/** Streams a download whose text cannot run as a spreadsheet formula. */
export function sendCsvFile(
  reply: FastifyReply,
  fileName: string,
  header: readonly string[],
  rowBatches: CsvRowBatches,
): FastifyReply {
  const asciiFileName = fileName
    .normalize('NFKD')
    .replace(/\p{Mark}/gu, '')
    .replace(/[^\w.]+/g, '-');
  return reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${asciiFileName}"`)
    .send(
      Readable.from(generateChunks(header, rowBatches), { objectMode: false }),
    );
}
