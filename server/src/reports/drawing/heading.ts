import { formatDayAndTime } from '@vialdesk/domain/calendar';
import { drawBarcode } from '../../documents/barcodes';
import { drawLetterhead } from '../../documents/furniture';
import { colours, MARGIN, rule, type Pdf } from '../../documents/pdf';
import { writeText } from '../../documents/text';
import type { ReportSheet } from './sheet';

const PAD = 10;
const LABEL_WIDTH = 52;

export function titleOf({ amendment }: ReportSheet): string {
  return amendment ? 'Amended laboratory report' : 'Laboratory report';
}

function drawFacts(pdf: Pdf, facts: object, x: number, top: number, width: number): number {
  let y = top;
  for (const [label, value] of Object.entries(facts)) {
    writeText(pdf, label, x, y + 0.5, { width: LABEL_WIDTH, size: 8, colour: colours.soft });
    y += writeText(pdf, value, x + LABEL_WIDTH, y, { width: width - LABEL_WIDTH, size: 8.5 }) + 2;
  }
  return y;
}

function drawPatientPanel(pdf: Pdf, sheet: ReportSheet, top: number, width: number): number {
  const [first, second, third] = [MARGIN + PAD, MARGIN + 192, MARGIN + width - 160];
  const column = { width: second - first - 2 * PAD };
  let y = top + PAD - 3;
  y += writeText(pdf, sheet.patient.name, first, y, { ...column, size: 12.5, bold: true }) + 1;
  y += writeText(pdf, sheet.patient.details, first, y, { ...column, size: 8.5 }) + 2;

  const request = { 'Referred by': sheet.referrer, Specimen: sheet.specimens };
  const times = {
    'Order ID': sheet.orderId,
    Received: `${formatDayAndTime(sheet.receivedAt)} IST`,
    Reported: sheet.statusUrl ? `${formatDayAndTime(sheet.reportedAt)} IST` : 'Not released',
  };
  const inner = Math.max(
    y,
    drawFacts(pdf, request, second, top + PAD, third - second - 2 * PAD),
    drawFacts(pdf, times, third, top + PAD, 156),
  );
  const height = inner + PAD - 2 - top;
  pdf.roundedRect(MARGIN, top, width, height, 4).lineWidth(0.5).stroke(colours.rule);
  for (const x of [second, third]) {
    pdf.rect(x - PAD, top + PAD, 0.5, height - 2 * PAD).fill(colours.rule);
  }
  return top + height;
}

function drawAmendment(pdf: Pdf, text: string, top: number, width: number): number {
  const height = writeText(pdf, text, MARGIN + PAD, top + 6, { width: width - 2 * PAD }) + 12;
  pdf.roundedRect(MARGIN, top, width, height, 4).lineWidth(1.2).stroke(colours.ink);
  return top + height;
}

/** Each returns the y at which the results can begin. */
export function drawFirstHeading(pdf: Pdf, sheet: ReportSheet): number {
  const width = pdf.page.width - 2 * MARGIN;
  const top = drawLetterhead(pdf, sheet.lab);
  writeText(pdf, titleOf(sheet), MARGIN, top, { width, size: 13, bold: true });
  drawBarcode(pdf, sheet.orderId, { x: MARGIN + width - 150, y: top, width: 150, height: 19 });
  const y = drawPatientPanel(pdf, sheet, top + 28, width);
  return (sheet.amendment ? drawAmendment(pdf, sheet.amendment, y + 8, width) : y) + 12;
}

export function drawRunningHeading(pdf: Pdf, sheet: ReportSheet): number {
  const width = pdf.page.width - 2 * MARGIN;
  const left = { width: width * 0.55 };
  const right = { width: width * 0.42, align: 'right' } as const;
  const name = { size: 11, bold: true };
  const small = { size: 8, colour: colours.soft };
  const x = MARGIN + width - right.width;
  const details = [sheet.orderId, ...sheet.patient.details.split('\n')].filter(Boolean).join(' · ');

  let patient = MARGIN - 4;
  patient += writeText(pdf, sheet.patient.name, MARGIN, patient, { ...left, ...name });
  patient += writeText(pdf, details, MARGIN, patient, { ...left, ...small });
  let lab = MARGIN - 4;
  lab += writeText(pdf, sheet.lab.name, x, lab, { ...right, ...name, maxLines: 2, minSize: 8 });
  lab += writeText(pdf, titleOf(sheet), x, lab, { ...right, ...small });

  const y = Math.max(patient, lab) + 7;
  rule(pdf, MARGIN, y, width, { weight: 2, colour: colours.brand });
  return y + 8;
}
