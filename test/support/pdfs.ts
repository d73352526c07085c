import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

/** A PDF with a page for each text. `options` are pdfkit's, such as `userPassword`. */
export function pdfSaying(texts, options = {}) {
  const pdf = new PDFDocument({
    autoFirstPage: false,
    info: { Subject: crypto.randomUUID() },
    ...options,
  });
  for (const text of [texts].flat()) pdf.addPage().text(text);
  pdf.end();
  return buffer(pdf);
}

/** A valid PDF of exactly this many bytes: a comment before its last lines makes up the size. */
export async function pdfOfSize(bytes, text) {
  const pdf = await pdfSaying(text);
  const end = pdf.lastIndexOf('startxref');
  const comment = Buffer.from(`%${'x'.repeat(bytes - pdf.length - 2)}\n`);
  return Buffer.concat([pdf.subarray(0, end), comment, pdf.subarray(end)]);
}
