import { invalid, tooLarge } from '@shoal/core/errors';
import { LIMITS } from '@shoal/core/limits';
import pLimit from 'p-limit';
import sharp, { type Metadata } from 'sharp';

const MAX_STORED_SIDE_PIXELS = 3000;
const MAX_CONCURRENT_DECODES = 2;

const limitConcurrency = pLimit(MAX_CONCURRENT_DECODES);

// Each image is decoded once, so a cache would only retain memory.
sharp.cache(false);

function throwMalformedImageError(): never {
  throw invalid('This image is damaged. Take or save it again.', 'file');
}

/** Bounds the decoder's memory. It buffers many whole rows of any image, and all of a progressive one. */
function validateDimensions({ width, height, isProgressive }: Metadata): void {
  const pixelCount = width * height;
  if (pixelCount > LIMITS.imagePixels)
    throw tooLarge(`An image can have at most ${LIMITS.imagePixels / 1e6} megapixels.`);
  if (isProgressive && pixelCount > LIMITS.progressiveImagePixels)
    throw tooLarge(
      `An image of this kind can have at most ${LIMITS.progressiveImagePixels / 1e6} megapixels.`,
    );
  if (Math.max(width, height) > LIMITS.imageSidePixels)
    throw tooLarge(
      `An image can be at most ${LIMITS.imageSidePixels.toLocaleString('en')} pixels wide or high.`,
    );
}

/** Rotates the image upright and downscales it. Re-encoding drops its EXIF data, which includes GPS coordinates. */
export async function normalizeImage(bytes: Buffer): Promise<Buffer> {
  validateDimensions(
    await sharp(bytes, { limitInputPixels: false }).metadata().catch(throwMalformedImageError),
  );
  return limitConcurrency(() =>
    sharp(bytes, { autoOrient: true, failOn: 'truncated' })
      .resize(MAX_STORED_SIDE_PIXELS, MAX_STORED_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
      .toBuffer()
      .catch(throwMalformedImageError),
  );
}
