import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { LocalFile } from './api-client';

/** React Native's FormData reads the file itself, from an object of this shape. */
export function formPart({ uri, name, type }: LocalFile): Promise<LocalFile> {
  return Promise.resolve({ uri, name, type });
}

export function keepBytes(bytes: ArrayBuffer, name: string, type: string): LocalFile {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(new Uint8Array(bytes));
  return { uri: file.uri, name, type };
}

export function handOver(file: LocalFile): Promise<void> {
  return shareAsync(file.uri, { mimeType: file.type, dialogTitle: file.name });
}

export function releaseBytes({ uri }: LocalFile): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}
