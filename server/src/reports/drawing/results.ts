import { colours, FOOT, MARGIN, rule, type Pdf } from '../../documents/pdf';
import { measureText, writeText, type TextStyle } from '../../documents/text';
import type { SheetRow, SheetSection } from './sheet';

type Cell = [text: string, column: TextStyle & { x: number }];

const columns = {
  name: { x: MARGIN + 8, width: 172 },
  value: { x: MARGIN + 184, width: 78, align: 'right' },
  flag: { x: MARGIN + 272, width: 74 },
  unit: { x: MARGIN + 346, width: 74, colour: colours.soft },
  range: { x: MARGIN + 425, width: 94, colour: colours.soft },
  prose: { x: MARGIN + 236, width: 279 },
  title: { x: MARGIN + 8, width: 370, size: 9.5, bold: true },
  specimen: { x: MARGIN + 385, width: 130, size: 8, align: 'right', colour: colours.soft },
} as const;

const PAD = 3;
const SECTION_GAP = 7;

function heightOf(pdf: Pdf, cells: Cell[]): number {
  return Math.max(...cells.map(([text, style]) => measureText(pdf, text, style).height)) + 2 * PAD;
}

function write(pdf: Pdf, cells: Cell[], y: number): void {
  for (const [text, style] of cells) writeText(pdf, text, style.x, y + PAD, style);
}

function cellsOf(row: SheetRow): Cell[] {
  const name: Cell = [row.name, { ...columns.name, bold: row.flag?.critical }];
  if (row.prose) return [name, [row.value, columns.prose]];
  return [
    name,
    [row.value, { ...columns.value, bold: row.flag !== null }],
    [row.unit, columns.unit],
    [row.range, columns.range],
  ];
}

/** A word and a shape, and for a critical value a solid block, so that a photocopy loses nothing. */
function drawFlag(pdf: Pdf, flag: NonNullable<SheetRow['flag']>, top: number): void {
  const { x, width } = columns.flag;
  const colour = flag.critical ? colours.white : colours.ink;
  const style = { width, size: 7.5, bold: true, colour };
  const indent = flag.direction ? 13 : 4;
  const y = top + PAD;
  if (flag.critical) {
    const block = indent + measureText(pdf, flag.label, style).width + 4;
    pdf.roundedRect(x, y + 0.3, block, 12.4, 2).fill(colours.panic);
  }
  if (flag.direction) {
    const [tip, base] = flag.direction === 'high' ? [y + 4, y + 9.4] : [y + 9.4, y + 4];
    pdf.polygon([x + 4, base], [x + 10, base], [x + 7, tip]).fill(colour);
  }
  writeText(pdf, flag.label, x + indent, y + 1.55, style);
}

function drawColumnHeads(pdf: Pdf, y: number): number {
  const head = { size: 8, bold: true, colour: colours.ink };
  const cells: Cell[] = [
    ['Investigation', { ...columns.name, ...head }],
    ['Result', { ...columns.value, ...head }],
    ['Flag', { ...columns.flag, ...head, x: columns.flag.x + 4 }],
    ['Unit', { ...columns.unit, ...head }],
    ['Reference interval', { ...columns.range, ...head }],
  ];
  write(pdf, cells, y);
  const bottom = y + heightOf(pdf, cells);
  rule(pdf, MARGIN, bottom, pdf.page.width - 2 * MARGIN, { weight: 0.8, colour: colours.ink });
  return bottom;
}

function drawBand(pdf: Pdf, title: string, specimen: string, y: number): number {
  const height = heightOf(pdf, [[title, columns.title]]);
  pdf.rect(MARGIN, y, pdf.page.width - 2 * MARGIN, height).fill(colours.band);
  write(pdf, [[title, columns.title]], y);
  write(pdf, [[specimen, { ...columns.specimen, maxLines: 1 }]], y + 1.5);
  return y + height;
}

/** Each paragraph of a long finding is a row, so that a page can end between them. */
function paragraphsOf(row: SheetRow): SheetRow[] {
  if (!row.prose) return [row];
  const paragraphs = row.value.split(/\s*\n\s*/);
  return paragraphs.map((value, index) => ({ ...row, value, name: index === 0 ? row.name : '' }));
}

interface Flow {
  top: number;
  /** Starts a page and returns the y below its heading. */
  turnPage(): number;
  /** The height of what must share a page with the last result. */
  closing: number;
}

/** Returns the y below the last row. A test's title never stands alone at the foot of a page. */
export function drawResults(pdf: Pdf, sections: SheetSection[], flow: Flow): number {
  let y = drawColumnHeads(pdf, flow.top);
  for (const section of sections) {
    const rows = section.rows.flatMap(paragraphsOf);
    const band = SECTION_GAP + heightOf(pdf, [[section.title, columns.title]]);
    rows.forEach((row, index) => {
      const cells = cellsOf(row);
      const height = heightOf(pdf, cells);
      const isLast = section === sections.at(-1) && index === rows.length - 1;
      const needed = (index === 0 ? band : 0) + height + (isLast ? flow.closing : 0);
      const turning = y + needed > pdf.page.height - FOOT;
      if (turning) y = drawColumnHeads(pdf, flow.turnPage());
      if (index === 0 || turning) {
        const title = index === 0 ? section.title : `${section.title} (continued)`;
        y = drawBand(pdf, title, section.specimen, y + SECTION_GAP);
      }
      write(pdf, cells, y);
      if (row.flag) drawFlag(pdf, row.flag, y);
      y += height;
      if (rows[index + 1]?.name !== '') {
        rule(pdf, MARGIN, y, pdf.page.width - 2 * MARGIN, { weight: 0.3 });
      }
    });
  }
  return y;
}
