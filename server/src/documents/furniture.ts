import { colours, FOOT, MARGIN, onEveryPage, rule, type Pdf } from './pdf';
import { measureText, writeText } from './text';

export interface Letterhead {
  name: string;
  address: string | null;
  phone: string | null;
  email: string | null;
  gstin: string;
  verified: boolean;
}

const CONTACT_WIDTH = 140;

function drawVerifiedMark(pdf: Pdf, y: number): number {
  pdf.circle(MARGIN + 4, y + 5.5, 4).fill(colours.ink);
  pdf.moveTo(MARGIN + 2.1, y + 5.6);
  pdf.lineTo(MARGIN + 3.5, y + 7).lineTo(MARGIN + 6, y + 4.1);
  pdf.lineWidth(1).stroke(colours.white);
  return writeText(pdf, 'Verified lab', MARGIN + 11, y, { width: 100, size: 7.5, bold: true });
}

/** Returns the y at which the page's content can begin. */
export function drawLetterhead(pdf: Pdf, lab: Letterhead): number {
  const full = pdf.page.width - 2 * MARGIN;
  const width = full - CONTACT_WIDTH - 12;
  const small = { size: 8, colour: colours.soft };
  const large = { width, size: Math.round(full / 50) + 10, bold: true };
  const isLong = measureText(pdf, lab.name, { ...large, width: Infinity }).width > width;
  const title = isLong ? { ...large, size: large.size * 0.7 } : large;

  let left = MARGIN - 6;
  left += writeText(pdf, lab.name, MARGIN, left, title);
  if (lab.address) {
    const address = lab.address.replace(/,?\s*\n\s*/g, ', ');
    left += writeText(pdf, address, MARGIN, left, { ...small, width });
  }
  if (lab.verified) left += drawVerifiedMark(pdf, left + 2) + 2;

  const contact = [lab.phone, lab.email, `GSTIN ${lab.gstin}`].filter(Boolean).join('\n');
  const style = { ...small, width: CONTACT_WIDTH, align: 'right' } as const;
  const right = MARGIN + writeText(pdf, contact, MARGIN + full - CONTACT_WIDTH, MARGIN, style);

  const y = Math.max(left, right) + 8;
  rule(pdf, MARGIN, y, full, { weight: 2, colour: colours.brand });
  return y + 12;
}

/** Call this last, when the number of pages is known. */
export function numberPages(pdf: Pdf, note: string): void {
  onEveryPage(pdf, (page, pages) => {
    const width = pdf.page.width - 2 * MARGIN;
    const y = pdf.page.height - FOOT + 10;
    const style = { size: 7.5, colour: colours.soft };
    rule(pdf, MARGIN, y - 4, width);
    writeText(pdf, note, MARGIN, y, { ...style, width: width - 64, maxLines: 2 });
    writeText(pdf, `Page ${page} of ${pages}`, MARGIN, y, { ...style, width, align: 'right' });
  });
}
