import { formatDayAndTime } from '@vialdesk/domain/calendar';
import { drawQrCode } from '../../documents/barcodes';
import { colours, MARGIN, rule, type Pdf } from '../../documents/pdf';
import { writeText } from '../../documents/text';
import type { ReportSheet } from './sheet';

export const CLOSING_HEIGHT = 124;

const QR_SIDE = 66;
const SIGNATURE_WIDTH = 220;
const small = { size: 8, colour: colours.soft };

function drawStatusCode(pdf: Pdf, { statusUrl }: ReportSheet, y: number): void {
  if (statusUrl) {
    drawQrCode(pdf, statusUrl, MARGIN, y, QR_SIDE);
    // A report is often read on the only phone at hand, which cannot scan its own screen.
    pdf.link(MARGIN, y, QR_SIDE, QR_SIDE, statusUrl);
  } else {
    pdf.rect(MARGIN, y, QR_SIDE, QR_SIDE).lineWidth(0.5).dash(3, {}).stroke(colours.soft).undash();
  }
  const [title, hint] = statusUrl
    ? ['Is this the current report?', 'Scan or tap the code to check. The page shows no results.']
    : ['Preview, not released', 'The released report carries a code here that shows its status.'];
  const x = MARGIN + QR_SIDE + 12;
  writeText(pdf, title, x, y + 14, { width: 140, size: 8.5, bold: true });
  writeText(pdf, hint, x, y + 27, { ...small, width: 130 });
}

function drawSignature(
  pdf: Pdf,
  { releaser, reportedAt, statusUrl }: ReportSheet,
  top: number,
): void {
  const x = pdf.page.width - MARGIN - SIGNATURE_WIDTH;
  const line = { width: SIGNATURE_WIDTH, align: 'right', maxLines: 2, minSize: 6 } as const;
  const when = `${formatDayAndTime(reportedAt)} IST`;
  let y = top + 6;
  const write = (text: string, style: object): void => {
    y += writeText(pdf, text, x, y, { ...line, ...style });
  };

  if (statusUrl && releaser.credentials) {
    write(releaser.name, { size: 10.5, bold: true });
    write(releaser.credentials, { size: 8.5 });
    write('Authorised signatory', { size: 8.5 });
    write(`Released electronically on ${when}`, small);
    return;
  }
  // Under the line, the releaser's name would read as that of the person who signs on it.
  if (statusUrl) {
    y = top - 4;
    write(`Released by ${releaser.name}, ${releaser.role}`, small);
    write(when, small);
  }
  y = top + QR_SIDE - 8;
  rule(pdf, x + 40, y - 3, SIGNATURE_WIDTH - 40, { colour: colours.ink });
  write(releaser.credentials ? 'Signed on release' : 'Countersigned by', { size: 8.5, bold: true });
}

export function drawClosing(pdf: Pdf, sheet: ReportSheet, top: number): void {
  const centred = { width: pdf.page.width - 2 * MARGIN, align: 'center' } as const;
  const caution = 'Results relate only to the specimen received. Please correlate clinically.';
  writeText(pdf, 'End of report', MARGIN, top + 10, { ...centred, size: 8.5, bold: true });
  writeText(pdf, caution, MARGIN, top + 22, { ...centred, ...small });
  drawStatusCode(pdf, sheet, top + 48);
  drawSignature(pdf, sheet, top + 48);
}
