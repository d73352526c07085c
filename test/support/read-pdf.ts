import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

const wasm = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: readFileSync(wasm) } });

/** A label printer's resolution, which is also about what a phone's camera resolves. */
const DPI = 203;

async function scan(pdf, page) {
  const viewport = page.getViewport({ scale: DPI / 72 });
  const { canvas, context } = pdf.canvasFactory.create(viewport.width, viewport.height);
  await page.render({ canvas, viewport }).promise;
  const codes = await readBarcodes(context.getImageData(0, 0, canvas.width, canvas.height));
  return codes.map(({ text }) => text);
}

/** Each page's size in millimetres, its text, where each piece of text lies, and a scanner for it. */
export async function readPdf(bytes) {
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const items = (await page.getTextContent()).items.filter(({ str }) => str.trim());
    pages.push({
      size: page.view.slice(2).map((points) => Math.round((points / 72) * 25.4)),
      text: items.map(({ str }) => str).join(' '),
      boxes: items.map(({ str, width, height, transform: [, , , , x, y] }) => ({
        str,
        x,
        y,
        width,
        height,
      })),
      scan: () => scan(pdf, page),
    });
  }
  return pages;
}
