import { fileRoutes } from '@shoal/core/contract/files';
import { type Area, implement } from '../platform/area';
import { downloadFile, uploadFile } from './transfer';

export const filesArea: Area = {
  endpoints: implement(fileRoutes, { upload: uploadFile, download: downloadFile }),
};
