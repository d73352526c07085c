import { setTimeout as sleep } from 'node:timers/promises';
import type { PDFDocumentProxy } from 'pdfjs-dist';

export type PdfFault = 'empty' | 'not_pdf' | 'truncated' | 'locked' | 'damaged';

/** What is wrong with a file, or else the text of its first pages. */
type Inspection = { fault: PdfFault } | { fault: null; text: string };

const PAGES_READ = 3;
const MAX_TEXT = 60_000;
const READING_MS = 3000;

/** Readers accept a header anywhere in the first kilobyte. */
const HEADER_WITHIN = 1024;

function faultInFrame(file: Buffer): PdfFault | null {
  if (file.length === 0) return 'empty';
  if (!file.subarray(0, HEADER_WITHIN + '%PDF-'.length).includes('%PDF-')) return 'not_pdf';
  // pdf.js opens a file that lost its end. A file saved twice holds an earlier end mark too, so an
  // object after the last mark also means that it was cut. Padding after the mark is harmless.
  const end = file.lastIndexOf('%%EOF');
  return end < 0 || file.includes(' 0 obj', end) ? 'truncated' : null;
}

async function collectText(pdf: PDFDocumentProxy, pieces: string[]): Promise<void> {
  for (let number = 1; number <= Math.min(pdf.numPages, PAGES_READ); number++) {
    const { items } = await (await pdf.getPage(number)).getTextContent();
    for (const item of items) if ('str' in item) pieces.push(item.str, item.hasEOL ? '\n' : '');
    pieces.push('\n');
  }
}

/** Judges a file by its content alone. */
export async function inspectPdf(data: Uint8Array): Promise<Inspection> {
  const fault = faultInFrame(Buffer.from(data.buffer, data.byteOffset, data.length));
  if (fault) return { fault };

  const { getDocument, VerbosityLevel } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  // Its warnings quote the file, and a log must hold nothing of a patient's.
  const task = getDocument({ data, verbosity: VerbosityLevel.ERRORS, isEvalSupported: false });
  try {
    const pdf = await task.promise;
    await pdf.getPage(pdf.numPages);
    const pieces: string[] = [];
    // Pages that are slow to read are still a report: go on with the text found so far.
    await Promise.race([collectText(pdf, pieces), sleep(READING_MS, null, { ref: false })]);
    return { fault: null, text: pieces.join('').slice(0, MAX_TEXT) };
  } catch (error) {
    return { fault: (error as Error).name === 'PasswordException' ? 'locked' : 'damaged' };
  } finally {
    await task.destroy();
  }
}
