import { fileRoutes } from '@shoal/core/contract/files';
import { type Area, implement } from '../platform/area';
import { clearUnattachedFiles, removeStoredFiles } from './cleanup';
import { downloadFile, uploadFile } from './transfer';

export const filesArea: Area = {
  endpoints: implement(fileRoutes, { upload: uploadFile, download: downloadFile }),
  tasks: [removeStoredFiles],
  daily: [clearUnattachedFiles],
};
