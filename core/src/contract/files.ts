import { z } from 'zod';
import { LIMITS } from '../limits';
import { byId, nothing } from './fields';
import { API_PREFIX, type Routes } from './route';

export const FILE_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'application/pdf'] as const;

/** A file's address has no host, so that records outlive a move of the server. */
export const FILE_URL_PREFIX = `${API_PREFIX}/files/`;

export const fileUrl = z
  .string()
  .regex(new RegExp(`^${FILE_URL_PREFIX}[0-9a-f-]{36}$`), 'Attach a file that you have uploaded.');

export function fileIdOf(url: string): string {
  return url.slice(FILE_URL_PREFIX.length);
}

export const fileRoutes = {
  upload: {
    method: 'POST',
    path: '/files',
    summary: 'Upload a JPEG, PNG, WebP or PDF, to attach to a record',
    access: 'signed-in',
    uploadLimit: LIMITS.uploadBytes,
    input: nothing,
    output: z.object({ url: z.string(), content_type: z.enum(FILE_TYPES) }),
  },
  download: {
    method: 'GET',
    path: '/files/:id',
    summary: 'Fetch a file whose record you may see, or an upload of yours that is not attached yet',
    access: 'signed-in',
    input: byId,
    output: { contentType: 'application/octet-stream' },
  },
} satisfies Routes;
