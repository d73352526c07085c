import { numberPages } from '../../documents/furniture';
import { makePdf, onEveryPage, type Pdf } from '../../documents/pdf';
import { writeText } from '../../documents/text';
import { CLOSING_HEIGHT, drawClosing } from './closing';
import { drawFirstHeading, drawRunningHeading, titleOf } from './heading';
import { drawResults } from './results';
import type { ReportSheet } from './sheet';

function markAsPreview(pdf: Pdf): void {
  const { width, height } = pdf.page;
  const y = height * 0.36;
  pdf
    .save()
    .rotate(-28, { origin: [width / 2, y] })
    .fillOpacity(0.08);
  writeText(pdf, 'PREVIEW', 0, y - 70, { width, size: 100, bold: true, align: 'center' });
  pdf.restore();
}

export function drawReport(sheet: ReportSheet): Promise<Uint8Array> {
  const { lab, orderId, reportedAt, statusUrl, version } = sheet;
  const title = `${titleOf(sheet)} ${orderId}`;
  return makePdf({ title, author: lab.name, size: 'A4', at: reportedAt }, (pdf) => {
    const end = drawResults(pdf, sheet.sections, {
      top: drawFirstHeading(pdf, sheet),
      turnPage: () => drawRunningHeading(pdf.addPage(), sheet),
      closing: CLOSING_HEIGHT,
    });
    drawClosing(pdf, sheet, end);
    numberPages(pdf, `${orderId} · ${statusUrl ? `Version ${version}` : 'Preview, not released'}`);
    if (!statusUrl) onEveryPage(pdf, () => markAsPreview(pdf));
  });
}
