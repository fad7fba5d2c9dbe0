import { readFileSync } from 'node:fs';
import path from 'node:path';
import PDFDocument from 'pdfkit';
import { palette } from '../../core/palette';
import { FONTS_DIRECTORY } from '../resourcePaths';

// In points, on US Letter.
export const PAGE_MARGIN = 56;
export const CONTENT_WIDTH = 612 - 2 * PAGE_MARGIN;

// These copies of Inter have no OpenType layout tables, which would cost ten times the rest of a receipt to parse.
const FONTS = {
  regular: readFileSync(path.join(FONTS_DIRECTORY, 'Inter-Regular.ttf')),
  bold: readFileSync(path.join(FONTS_DIRECTORY, 'Inter-Bold.ttf')),
};

const TEXT_STYLES = {
  title: { font: 'bold', size: 20, color: palette.heading },
  heading: { font: 'bold', size: 14, color: palette.heading },
  strong: { font: 'bold', size: 10, color: palette.heading },
  body: { font: 'regular', size: 10, color: palette.body },
  caption: { font: 'regular', size: 9, color: palette.secondary },
} as const;

export type Pdf = PDFKit.PDFDocument;
export type TextStyle = keyof typeof TEXT_STYLES;

interface Cell {
  text: string;
  style: TextStyle;
  /** From the left margin. */
  left?: number;
  width?: number;
  align?: 'left' | 'right';
}

export function createPdf(title: string): Pdf {
  const pdf = new PDFDocument({
    size: 'LETTER',
    margin: PAGE_MARGIN,
    lang: 'en-US',
    displayTitle: true,
    info: { Title: title, Author: 'Preboard' },
  });
  pdf.registerFont('regular', FONTS.regular).registerFont('bold', FONTS.bold);
  return pdf;
}

function applyCellStyle(pdf: Pdf, cell: Cell): PDFKit.Mixins.TextOptions {
  const { font, size, color } = TEXT_STYLES[cell.style];
  pdf.font(font).fontSize(size).fillColor(color);
  const width = cell.width ?? CONTENT_WIDTH - (cell.left ?? 0);
  return { width, align: cell.align, lineGap: 2 };
}

/** Starts a new page unless `height` points are left on this one. */
export function reserveHeight(pdf: Pdf, height: number): void {
  if (pdf.y + height > pdf.page.maxY()) {
    pdf.addPage();
  }
}

/** Composes accents, drops emoji (Inter has none), and folds line breaks so that no text can outgrow a page. */
function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\p{Emoji_Presentation}|\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/[\s\p{Control}]+/gu, ' ');
}

/** Draws `rawCells` side by side, on one page, and moves below the tallest. */
export function drawRow(pdf: Pdf, rawCells: Cell[], marginBottom = 0): void {
  const cells = rawCells.map(cell => ({
    ...cell,
    text: normalizeText(cell.text),
  }));
  const height = Math.max(
    ...cells.map(cell =>
      pdf.heightOfString(cell.text, applyCellStyle(pdf, cell)),
    ),
  );
  reserveHeight(pdf, height);
  const top = pdf.y;
  for (const cell of cells) {
    const left = PAGE_MARGIN + (cell.left ?? 0);
    pdf.text(cell.text, left, top, applyCellStyle(pdf, cell));
  }
  pdf.y = top + height + marginBottom;
}

export function drawDivider(pdf: Pdf, margin: number, left = 0): void {
  const y = pdf.y + margin;
  pdf
    .moveTo(PAGE_MARGIN + left, y)
    .lineTo(PAGE_MARGIN + CONTENT_WIDTH, y)
    .lineWidth(0.75)
    .stroke(palette.border);
  pdf.y = y + margin;
}
