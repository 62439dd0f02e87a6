import { createStore, del, get, set } from 'idb-keyval';
import type { LocalFile } from '@/services/api-client';
import { keepBytes, releaseBytes } from '@/services/local-files';
import type { ReceiptStore } from './dependencies';

const objectStore = createStore('shoal', 'receipts');

/** An object URL retains its bytes until it is revoked, so each receipt gets at most one. */
const openFiles = new Map<string, LocalFile>();

export const receiptStore: ReceiptStore = {
  async saveFile(name, { uri }) {
    const response = await fetch(uri);
    // An ArrayBuffer, because Safari cannot store a Blob in a private window.
    await set(name, await response.arrayBuffer(), objectStore);
  },
  async getFile({ name, type }) {
    const bytes = await get<ArrayBuffer>(name, objectStore);
    if (!bytes) return null;
    const file = openFiles.get(name) ?? keepBytes(bytes, name, type);
    openFiles.set(name, file);
    return file;
  },
  async deleteFile(name) {
    const file = openFiles.get(name);
    if (file) releaseBytes(file);
    openFiles.delete(name);
    await del(name, objectStore);
  },
};
