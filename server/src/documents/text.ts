import { fontOf, lettersOf, runsOf, type Run } from './fonts';
import { colours, type Pdf } from './pdf';

export interface TextStyle {
  width: number;
  size?: number;
  bold?: boolean;
  colour?: string;
  align?: 'left' | 'center' | 'right';
  /** Longer text first shrinks as far as `minSize`, and then ends in an ellipsis. */
  maxLines?: number;
  minSize?: number;
}

interface Face {
  size: number;
  bold?: boolean;
}

const LEADING = 1.4;
const BASELINE = 1.05;
const SHRINK_STEP = 0.5;
const ALIGNMENT = { left: 0, center: 0.5, right: 1 };

function select(pdf: Pdf, { family }: Run, face: Face): PDFKit.Mixins.TextOptions {
  // pdfkit takes a parsed font, which its published types do not say yet.
  pdf.font(fontOf(family, face.bold) as never, face.size);
  // Given a list of features, pdfkit shapes the run whole rather than word by word.
  const features = family === 'Arabic' ? [] : undefined;
  return { features, lineBreak: false, baseline: 'alphabetic' };
}

function runWidth(pdf: Pdf, run: Run, face: Face): number {
  return pdf.widthOfString(run.text, select(pdf, run, face));
}

function lineWidth(pdf: Pdf, line: string, face: Face): number {
  return runsOf(line).reduce((sum, run) => sum + runWidth(pdf, run, face), 0);
}

function wrap(text: string, fits: (line: string) => boolean): string[] {
  return text.split(/\s*\n\s*/).flatMap((paragraph) => {
    const words = paragraph.replace(/\s+/g, ' ').split(/(?<= )/);
    const lines = [''];
    for (const piece of words.flatMap((word) => (fits(word) ? [word] : lettersOf(word)))) {
      const line = lines.at(-1)!;
      if (!line || fits(line + piece)) lines[lines.length - 1] = line + piece;
      else lines.push(piece);
    }
    return lines.map((line) => line.trim());
  });
}

function layOut(pdf: Pdf, text: string, style: TextStyle): Face & { lines: string[] } {
  const { width, bold, size = 9, maxLines = Infinity, minSize = size } = style;
  const fits = (line: string): boolean =>
    lineWidth(pdf, line.trimEnd(), { size, bold }) <= width + 0.01;
  const lines = wrap(text.trim(), fits);
  if (lines.length <= maxLines) return { size, bold, lines };
  if (size > minSize) return layOut(pdf, text, { ...style, size: size - SHRINK_STEP });

  const last = lettersOf(lines[maxLines - 1]!);
  while (last.length > 0 && !fits(`${last.join('')}…`)) last.pop();
  return { size, bold, lines: [...lines.slice(0, maxLines - 1), `${last.join('')}…`] };
}

export function measureText(
  pdf: Pdf,
  text: string,
  style: TextStyle,
): { width: number; height: number } {
  const { lines, ...face } = layOut(pdf, text, style);
  const width = Math.max(...lines.map((line) => lineWidth(pdf, line, face)));
  return { width, height: lines.length * face.size * LEADING };
}

/** Writes wrapped text in any mix of scripts, from its top left corner. Returns its height. */
export function writeText(pdf: Pdf, text: string, x: number, y: number, style: TextStyle): number {
  const { lines, ...face } = layOut(pdf, text, style);
  pdf.fillColor(style.colour ?? colours.ink);
  lines.forEach((line, index) => {
    const baseline = y + (index * LEADING + BASELINE) * face.size;
    let left = x + (style.width - lineWidth(pdf, line, face)) * ALIGNMENT[style.align ?? 'left'];
    for (const run of runsOf(line)) {
      // Shaping reorders letters, so tell readers what to copy and search.
      const shaped = run.family !== 'Latin';
      if (shaped) pdf.markContent('Span', { actual: run.text });
      pdf.text(run.text, left, baseline, select(pdf, run, face));
      if (shaped) pdf.endMarkedContent();
      left += runWidth(pdf, run, face);
    }
  });
  return lines.length * face.size * LEADING;
}
