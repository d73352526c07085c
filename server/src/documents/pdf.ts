import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

export type Pdf = PDFKit.PDFDocument;

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

interface PdfOptions {
  title: string;
  author: string;
  /** A paper name, or width and height in points. */
  size: string | [number, number];
  at: Date | string;
}

export const MM = 72 / 25.4;
export const MARGIN = 36;

/** The height kept clear at the foot of a page for `numberPages`. */
export const FOOT = 48;

export const colours = {
  ink: '#11224E',
  soft: '#565E6C',
  rule: '#C9CED6',
  band: '#F2F2F7',
  brand: '#F87B1B',
  panic: '#9F1239',
  black: '#000000',
  white: '#FFFFFF',
} as const;

/** Distances are in points from the top left. Nothing breaks a page but the caller. */
export function makePdf(options: PdfOptions, draw: (pdf: Pdf) => void): Promise<Uint8Array> {
  const { title, author, size, at } = options;
  const pdf = new PDFDocument({
    size,
    margin: 0,
    bufferPages: true,
    pdfVersion: '1.7',
    lang: 'en-IN',
    info: { Title: title, Author: author, Creator: 'Vialdesk', CreationDate: new Date(at) },
  });
  draw(pdf);
  pdf.end();
  return buffer(pdf);
}

export function rule(
  pdf: Pdf,
  x: number,
  y: number,
  width: number,
  { weight = 0.5, colour = colours.rule }: { weight?: number; colour?: string } = {},
): void {
  pdf.rect(x, y - weight / 2, width, weight).fill(colour);
}

export function onEveryPage(pdf: Pdf, draw: (page: number, pages: number) => void): void {
  const { count } = pdf.bufferedPageRange();
  for (let index = 0; index < count; index++) {
    pdf.switchToPage(index);
    draw(index + 1, count);
  }
}
