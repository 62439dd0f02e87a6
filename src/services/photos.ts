import { invalid } from '@shoal/core/errors';
import type { LocalFile } from './api-client';

/** Enough to read a receipt's small print. */
const LONGEST_SIDE = 2000;
const JPEG_QUALITY = 0.8;

/** The library is a separate chunk on the web, which must be loaded before a receipt can be attached offline. */
export function preloadImageLibrary(): void {
  import('expo-image-manipulator').catch(() => undefined);
}

async function reencodeImage({ uri, name, type }: LocalFile): Promise<LocalFile> {
  const { ImageManipulator, SaveFormat } = await import('expo-image-manipulator');
  // A JPEG has no transparency, which a logo may need.
  const format = type === 'image/png' || type === 'image/webp' ? SaveFormat.PNG : SaveFormat.JPEG;
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const scale = LONGEST_SIDE / Math.max(original.width, original.height);
  const image =
    scale < 1 ? await context.resize({ width: Math.ceil(original.width * scale) }).renderAsync() : original;
  const saved = await image.saveAsync({ format, compress: JPEG_QUALITY });
  for (const bitmap of new Set([context, original, image])) bitmap.release();
  return { uri: saved.uri, name: name.replace(/(\.\w+)?$/, `.${format}`), type: `image/${format}` };
}

/** Shrinks a photo for a poor connection, and turns what the server does not take, such as HEIC, into JPEG. */
export function preparePhoto(photo: LocalFile): Promise<LocalFile> {
  return reencodeImage(photo).catch(() => {
    throw invalid('This image cannot be opened here. Choose a JPEG, PNG or WebP.');
  });
}
