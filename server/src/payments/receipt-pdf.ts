import { formatDayAndTime } from '@vialdesk/domain/calendar';
import type { Payment, Receipt } from '@vialdesk/domain/contracts/payments';
import { formatRupees, sumOf, ZERO } from '@vialdesk/domain/money/amount';
import { describeClearing, isUncleared } from '@vialdesk/domain/payments/cheques';
import {
  describeByMethod,
  methodLabels,
  totalOf,
  totalsByMethod,
} from '@vialdesk/domain/payments/methods';
import { reversalStamp } from '@vialdesk/domain/payments/receipts';
import { describeInstrument } from '@vialdesk/domain/payments/references';
import { ToWords } from 'to-words/en-IN';
import { drawLetterhead, numberPages, type Letterhead } from '../documents/furniture';
import { colours, FOOT, makePdf, MARGIN, rule, type Pdf } from '../documents/pdf';
import { measureText, writeText } from '../documents/text';

/** A line of the receipt: words on the left and, often, a figure on the right. */
interface Line {
  text: string;
  figure?: string;
  size?: number;
  bold?: boolean;
  colour?: string;
}

/** Lines that stay together on a page, on a coloured ground or over a hairline. */
interface Block {
  lines: Line[];
  ground?: string;
}

const PADDING = 6;
const SIZE = 9;
const small = { size: 7.5, colour: colours.soft };
const words = new ToWords({ converterOptions: { currency: true } });

function paymentLines(payment: Payment, all: Payment[]): Line[] {
  const clearing = payment.chequeStatus && describeClearing(payment.chequeStatus);
  const reversals = all.filter((entry) => entry.reverses === payment.id);
  return [
    { text: methodLabels[payment.method], figure: formatRupees(payment.amount) },
    { text: [describeInstrument(payment), clearing].filter(Boolean).join(' · '), ...small },
    ...reversals.flatMap(({ amount, recordedAt, recordedByName, reason }) => [
      { text: 'Reversed', figure: formatRupees(amount), colour: colours.panic, bold: true },
      { text: `${formatDayAndTime(recordedAt)} · ${recordedByName} · ${reason}`, ...small },
    ]),
  ];
}

function summaryBlocks({ total, change, payments }: Receipt): Block[] {
  const issued = payments.filter((payment) => !payment.reverses);
  const byMethod = totalsByMethod(issued);
  const given = formatRupees(sumOf([byMethod.cash, change]));
  const uncleared = issued.some(({ chequeStatus }) => chequeStatus && isUncleared(chequeStatus));
  const received = [
    { text: 'Total received', figure: formatRupees(total), size: 12, bold: true },
    { text: words.convert(total) },
    { text: describeByMethod(byMethod), ...small },
  ];
  const notes = [
    change === ZERO ? '' : `Cash given ${given}, change returned ${formatRupees(change)}.`,
    uncleared ? 'Cheques are subject to realisation.' : '',
    `Received by ${issued[0]!.recordedByName}.`,
  ];
  const standing = { text: 'Paid after reversals', figure: formatRupees(totalOf(payments)) };
  return [
    { lines: received, ground: colours.band },
    ...(issued.length < payments.length ? [{ lines: [{ ...standing, bold: true }] }] : []),
    { lines: notes.map((text) => ({ text, colour: colours.soft })), ground: colours.white },
  ];
}

function blocksOf(receipt: Receipt): Block[] {
  const { receiptNo, orders, payments } = receipt;
  const stamp = reversalStamp(payments)?.toUpperCase();
  const heading = [
    { text: 'Payment receipt', figure: receiptNo, size: 12, bold: true },
    { text: formatDayAndTime(payments[0]!.takenAt), colour: colours.soft },
  ];
  const stamped = { size: 11, bold: true, colour: colours.white };
  return [
    { lines: heading },
    ...(stamp ? [{ lines: [{ ...stamped, text: stamp }], ground: colours.panic }] : []),
    ...orders.map(({ orderId, patientName, balanceLeft }) => {
      const own = payments.filter((payment) => payment.orderId === orderId);
      return {
        lines: [
          { text: patientName, figure: orderId, size: 10, bold: true },
          ...own.filter(({ reverses }) => !reverses).flatMap((line) => paymentLines(line, own)),
          { text: 'Balance left', figure: formatRupees(balanceLeft), colour: colours.soft },
        ],
      };
    }),
    ...summaryBlocks(receipt),
  ];
}

/** Turns the page if that keeps something of this height whole. */
function roomFor(pdf: Pdf, y: number, height: number): number {
  const bottom = pdf.page.height - FOOT;
  if (y + height <= bottom || MARGIN + height > bottom) return y;
  pdf.addPage();
  return MARGIN;
}

function drawBlock(pdf: Pdf, { lines, ground }: Block, from: number): number {
  const full = pdf.page.width - 2 * MARGIN;
  const width = full - 2 * PADDING;
  const laidOut = lines
    .filter((line) => line.text !== '')
    .map(({ text, figure, ...look }) => {
      const style = { size: SIZE, ...look, width };
      const textWidth = width - (figure ? measureText(pdf, figure, style).width + 2 * PADDING : 0);
      const { height } = measureText(pdf, text, { ...style, width: textWidth });
      return { text, figure, style, textWidth, height: height + 2 };
    });
  const height = laidOut.reduce((sum, line) => sum + line.height, 2 * PADDING - 2);
  let y = roomFor(pdf, from, height);

  if (ground) pdf.rect(MARGIN, y + 0.25, full, height).fill(ground);
  y += PADDING;
  for (const { text, figure, style, textWidth, height } of laidOut) {
    y = roomFor(pdf, y, height);
    writeText(pdf, text, MARGIN + PADDING, y, { ...style, width: textWidth });
    if (figure) writeText(pdf, figure, MARGIN + PADDING, y, { ...style, align: 'right' });
    y += height;
  }
  if (!ground) rule(pdf, MARGIN, y + PADDING - 2, full);
  return y + PADDING - 2;
}

export function drawReceipt(input: { lab: Letterhead; receipt: Receipt }): Promise<Uint8Array> {
  const { lab, receipt } = input;
  const title = `Receipt ${receipt.receiptNo}`;
  const at = receipt.payments.at(-1)!.recordedAt;
  return makePdf({ title, author: lab.name, size: 'A5', at }, (pdf) => {
    let y = drawLetterhead(pdf, lab) - PADDING;
    for (const block of blocksOf(receipt)) y = drawBlock(pdf, block, y);
    numberPages(pdf, `${title} · ${lab.name}`);
  });
}
