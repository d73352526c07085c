import bwip from 'bwip-js/node';
import { colours, MM, type Box, type Pdf } from './pdf';

/** One dot of a 203 dpi label printer. Bars that are not whole dots print unevenly. */
const DOT = MM / 8;

/** A Code 128 barcode, centred in the box. Leave 2.5 mm clear on either side. */
export function drawBarcode(pdf: Pdf, text: string, box: Box): void {
  const widths = (bwip.raw('code128', text, {})[0] as { sbs: number[] }).sbs;
  const modules = widths.reduce((sum, width) => sum + width, 0);
  const widest = box.width / modules;
  const module = widest >= 2 * DOT ? Math.floor(widest / DOT) * DOT : widest;
  let x = box.x + (box.width - modules * module) / 2;
  widths.forEach((width, index) => {
    if (index % 2 === 0) pdf.rect(x, box.y, width * module, box.height);
    x += width * module;
  });
  pdf.fill(colours.black);
}

export function drawQrCode(pdf: Pdf, text: string, x: number, y: number, side: number): void {
  const { pixs, pixx } = bwip.raw('qrcode', text, {})[0] as { pixs: number[]; pixx: number };
  const cell = side / pixx;
  pixs.forEach((dark, index) => {
    if (dark) pdf.rect(x + (index % pixx) * cell, y + Math.floor(index / pixx) * cell, cell, cell);
  });
  pdf.fill(colours.black);
}
