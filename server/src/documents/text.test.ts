import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readPdf } from '../../../test/support/read-pdf';
import { makePdf } from './pdf';
import { measureText, writeText } from './text';

const options = { title: 'Text', author: 'Lab', size: 'A4', at: '2027-01-07T00:00:00Z' };

test('a document’s text does not depend on the documents drawn before it', async () => {
  for (const text of ['Žofia Ǒm', 'Zoﬁa Om']) {
    const [page] = await readPdf(
      await makePdf(options, (pdf) => writeText(pdf, text, 9, 9, { width: 200 })),
    );
    expect(page.text.normalize('NFKC')).toBe(text.normalize('NFKC'));
  }
});

test('any letters in any order, however mistyped, are drawn within their width', async () => {
  const letters = (min, max) => fc.integer({ min, max }).map((code) => String.fromCodePoint(code));
  const blocks = [
    0x20, 0x600, 0x900, 0x980, 0xa00, 0xa80, 0xb00, 0xb80, 0xc00, 0xc80, 0xd00, 0x1f600,
  ];
  const texts = blocks.flatMap((start) => {
    const unit = fc.oneof(
      { arbitrary: letters(start, start + 0x5e), weight: 12 },
      fc.constantFrom(' ', '\u200c', '\u200d'),
    );
    return fc.sample(fc.string({ unit, minLength: 8, maxLength: 16 }), { seed: 7, numRuns: 15 });
  });
  await makePdf(options, (pdf) => {
    for (const text of texts) {
      writeText(pdf, text, 0, 0, { width: 70 });
      expect(measureText(pdf, text, { width: 70 }).width).toBeLessThan(70.1);
    }
  });
});
