import { isUtf8 } from 'node:buffer';
import Papa from 'papaparse';
import { parseDollars } from '../../../core/amountText';
import { MAX_MENU_ITEMS } from '../../../core/api/menuEditor';
import { unescapeFormula } from '../../csv/csvExport';
import { HttpError } from '../../http/httpError';
import { MENU_TOO_LARGE_MESSAGE } from '../menuRules';
import { detectColumnMapping } from './columnMapping';

// In order of precedence: a comma also occurs in prices and text.
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_LENGTH = 64 * 1024;
const SAMPLE_ROW_COUNT = 30;
// Longer than the longest exported row.
const CHUNK_LENGTH = 256 * 1024;
const MAX_COLUMNS = 200;
// Includes the empty rows.
const MAX_ROWS = 5 * MAX_MENU_ITEMS;
const TOO_MANY_ROWS_MESSAGE = `This file has too many rows. ${MENU_TOO_LARGE_MESSAGE}`;

export interface TableRow {
  /** As a spreadsheet numbers it, from 1. */
  rowNumber: number;
  cells: string[];
  hasQuoteError: boolean;
}

export interface Table {
  /** Null for a file that starts with its data. */
  headerRowNumber: number | null;
  headers: string[];
  rows: TableRow[];
}

function createTooLargeError(message: string): HttpError {
  return new HttpError(413, 'too_large', message);
}

/** Omits the empty rows. */
function convertToRows(
  { data, errors }: Papa.ParseResult<string[]>,
  firstRowNumber: number,
): TableRow[] {
  const errorIndexes = new Set(errors.map(error => error.row));
  return data
    .map((cells, index) => ({
      rowNumber: firstRowNumber + index,
      cells: cells
        .slice(0, MAX_COLUMNS + 1)
        .map(cell => unescapeFormula(cell.trim())),
      hasQuoteError: errorIndexes.has(index),
    }))
    .filter(row => row.cells.some(Boolean));
}

function parseSampleRows(text: string, delimiter: string): TableRow[] {
  const result = Papa.parse<string[]>(text.slice(0, SAMPLE_LENGTH), {
    delimiter,
    preview: SAMPLE_ROW_COUNT,
  });
  return convertToRows(result, 1);
}

/** Parses in chunks, so a file past a limit is refused before the rest of it is parsed. */
function parseAllRows(text: string, delimiter: string): TableRow[] {
  const rows: TableRow[] = [];
  let rowCount = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    chunkSize: CHUNK_LENGTH,
    chunk(result: Papa.ParseResult<string[]>) {
      if (result.data.length === 0) {
        throw createTooLargeError(
          `Row ${
            rowCount + 1
          } is too long, or has a quotation mark that is never closed.`,
        );
      }
      if (rowCount + result.data.length > MAX_ROWS) {
        throw createTooLargeError(TOO_MANY_ROWS_MESSAGE);
      }
      rows.push(...convertToRows(result, rowCount + 1));
      rowCount += result.data.length;
    },
    complete() {},
  });
  return rows;
}

function assessRow(row: TableRow, followingRows: TableRow[]) {
  const fields = new Set(detectColumnMapping(row.cells).filter(Boolean));
  const isHeader =
    (fields.has('name') && fields.has('priceCents')) ||
    row.cells.every(cell => parseDollars(cell) === null);
  return {
    row,
    isHeader,
    knownFieldCount: isHeader ? fields.size : 0,
    sameWidthRowCount: followingRows.filter(
      ({ cells }) => cells.length === row.cells.length,
    ).length,
  };
}

/**
 * Finds the delimiter and the table's first row together, since a title row
 * misleads Papa's own detection. The best row names the most known columns,
 * and among equals has the most rows of its width below it.
 */
function findTableStart(text: string) {
  const [start] = DELIMITERS.flatMap(delimiter => {
    return parseSampleRows(text, delimiter)
      .filter(row => row.cells.filter(Boolean).length > 1)
      .map((row, index, wideRows) => ({
        delimiter,
        ...assessRow(row, wideRows.slice(index + 1)),
      }));
  }).sort(
    (a, b) =>
      b.knownFieldCount - a.knownFieldCount ||
      b.sameWidthRowCount - a.sameWidthRowCount,
  );
  if (!start) {
    throw new HttpError(
      422,
      'invalid_csv',
      'We found no columns in this file. It needs at least a Name column and a Price column.',
    );
  }
  if (start.row.cells.length > MAX_COLUMNS) {
    throw createTooLargeError(
      `A file can have at most ${MAX_COLUMNS} columns.`,
    );
  }
  return start;
}

function decodeText(file: Buffer): string {
  // NUL is valid UTF-8, but occurs only in binary files and UTF-16.
  if (!isUtf8(file) || file.includes(0)) {
    throw new HttpError(
      422,
      'invalid_encoding',
      'This file is not a CSV in UTF-8. In your spreadsheet choose Save As, then “CSV UTF-8”, and import that file.',
    );
  }
  return new TextDecoder().decode(file).replace(/\r\n?/g, '\n');
}

/** Omits title rows, empty rows and repeats of the header. Throws a 4xx HttpError when the file as a whole is unusable. */
export function readTable(file: Buffer): Table {
  const text = decodeText(file);
  const { delimiter, row: firstRow, isHeader } = findTableStart(text);
  const allRows = parseAllRows(text, delimiter);
  const headerText = firstRow.cells.join();
  const rows = isHeader
    ? allRows.filter(
        row =>
          row.rowNumber >= firstRow.rowNumber &&
          (row.hasQuoteError || row.cells.join() !== headerText),
      )
    : allRows;
  if (rows.length > MAX_MENU_ITEMS) {
    throw createTooLargeError(TOO_MANY_ROWS_MESSAGE);
  }
  return {
    headerRowNumber: isHeader ? firstRow.rowNumber : null,
    headers: firstRow.cells.map(
      (cell, index) => (isHeader && cell) || `Column ${index + 1}`,
    ),
    rows,
  };
}
