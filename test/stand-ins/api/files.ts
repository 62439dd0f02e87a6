import { FILE_TYPES, FILE_URL_PREFIX, fileRoutes } from '@shoal/core/contract/files';
import { invalid } from '@shoal/core/errors';
import { defineEndpoint } from './endpoint';

/** Only the `LocalFile` reference is stored, not the bytes. */
export const fileEndpoints = [
  defineEndpoint(fileRoutes.upload, (_input, { store, file }) => {
    const content_type = FILE_TYPES.find((type) => type === file?.type);
    if (!file || !content_type) throw invalid('Choose a JPEG, PNG, WebP or PDF.', 'file');
    return { url: FILE_URL_PREFIX + store.files.insertRow(file).id, content_type };
  }),

  defineEndpoint(fileRoutes.download, ({ id }, { store }) => store.files.getRow(id)),
];
