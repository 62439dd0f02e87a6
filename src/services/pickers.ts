import { createFileSizeError, invalid } from '@shoal/core/errors';
import { LIMITS } from '@shoal/core/limits';
import { getDocumentAsync } from 'expo-document-picker';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import type { LocalFile } from './api-client';
import { offerSettings } from './permissions';
import { preparePhoto } from './photos';

const PHOTO_SOURCES = {
  camera: { sourceName: 'the camera', launchPicker: launchCameraAsync },
  gallery: { sourceName: 'your photos', launchPicker: launchImageLibraryAsync },
};

type PhotoSource = keyof typeof PHOTO_SOURCES;

/** Returns a photo that is ready to upload, or null if the user cancels or denies the camera permission. */
export async function pickPhoto(source: PhotoSource): Promise<LocalFile | null> {
  const { sourceName, launchPicker } = PHOTO_SOURCES[source];
  // The gallery is the system's photo picker, which needs no permission.
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
    await offerSettings(sourceName);
    return null;
  }
  const { assets } = await launchPicker({ mediaTypes: ['images'] }).catch(() => {
    throw invalid(`No picture came from ${sourceName}. Try again.`);
  });
  const photo = assets?.[0];
  if (!photo) return null;
  return preparePhoto({
    uri: photo.uri,
    name: photo.fileName ?? 'photo',
    type: photo.mimeType ?? 'image/jpeg',
  });
}

/** Returns a file with one of `mimeTypes`, or null when the user cancels. Rejects a file larger than `maxBytes`. */
export async function pickDocument(
  mimeTypes: readonly string[],
  maxBytes: number = LIMITS.uploadBytes,
): Promise<LocalFile | null> {
  const { assets } = await getDocumentAsync({ type: [...mimeTypes], base64: false });
  const picked = assets?.[0];
  if (!picked) return null;
  const file = { uri: picked.uri, name: picked.name, type: picked.mimeType || 'application/octet-stream' };
  // An image is resized before the upload, so `maxBytes` does not apply to the original.
  if (file.type.startsWith('image/')) return preparePhoto(file);
  if ((picked.size ?? 0) > maxBytes) throw createFileSizeError(maxBytes);
  return file;
}
