import { Directory, File, Paths } from 'expo-file-system';
import type { ReceiptStore } from './dependencies';

const getDirectory = (): Directory => new Directory(Paths.document, 'receipts');

export const receiptStore: ReceiptStore = {
  async saveFile(name, { uri }) {
    getDirectory().create({ idempotent: true });
    await new File(uri).copy(new File(getDirectory(), name));
  },
  getFile({ name, type }) {
    const file = new File(getDirectory(), name);
    return Promise.resolve(file.exists ? { uri: file.uri, name, type } : null);
  },
  deleteFile(name) {
    const file = new File(getDirectory(), name);
    if (file.exists) file.delete();
    return Promise.resolve();
  },
};
