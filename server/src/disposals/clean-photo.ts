import { invalid } from '@vialdesk/domain/refusal';
import sharp from 'sharp';

const FORMATS = ['jpeg', 'png', 'webp'];
const MAX_MEGAPIXELS = 65;
const LONGEST_SIDE = 2560;

// No photo is drawn twice, so the cache would only hold on to memory.
sharp.cache(false);

/** Redraws a photo as an upright JPEG that keeps only its pixels: no location, time or camera. */
export async function cleanPhoto(bytes: Buffer): Promise<Buffer> {
  if (bytes.length === 0) throw invalid('file', 'This file is empty.');
  // Some phones' cameras write files that draw a harmless warning, so only errors refuse one.
  const image = sharp(bytes, {
    failOn: 'error',
    limitInputPixels: false,
  });
  const found = await image.metadata().catch(() => null);
  if (!found || !FORMATS.includes(found.format)) {
    throw invalid('file', 'This file is not a JPEG, PNG or WebP photo.');
  }
  if (found.width * found.height > MAX_MEGAPIXELS * 1e6) {
    throw invalid('file', `This photo has more than ${MAX_MEGAPIXELS} megapixels.`);
  }
  return image
    .autoOrient()
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer()
    .catch(() => {
      throw invalid('file', 'This photo is damaged. Choose another copy of it.');
    });
}
