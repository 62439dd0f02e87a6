import type { LocalFile } from './api-client';

export async function formPart({ uri, name, type }: LocalFile): Promise<Blob> {
  const response = await fetch(uri);
  return new File([await response.blob()], name, { type });
}

export function keepBytes(bytes: ArrayBuffer, name: string, type: string): LocalFile {
  return { uri: URL.createObjectURL(new Blob([bytes], { type })), name, type };
}

/** Gives a file to the user: a download on the web, the share sheet on a phone. */
export function handOver(file: LocalFile): Promise<void> {
  Object.assign(document.createElement('a'), { href: file.uri, download: file.name }).click();
  return Promise.resolve();
}

/** Frees what `keepBytes` holds. */
export function releaseBytes(file: LocalFile): void {
  URL.revokeObjectURL(file.uri);
}
