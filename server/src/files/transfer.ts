import { randomUUID } from 'node:crypto';
import { FILE_TYPES, FILE_URL_PREFIX, type fileRoutes } from '@shoal/core/contract/files';
import { found, invalid } from '@shoal/core/errors';
import { LIMITS } from '@shoal/core/limits';
import { and, eq } from 'drizzle-orm';
import { fileTypeFromBuffer } from 'file-type';
import type { Handler } from '../platform/area';
import { only } from '../platform/db/sql';
import { DAY_SECONDS, type RateLimit, spend } from '../platform/rate-limit';
import { dequeue, enqueue } from '../platform/tasks/task';
import { buildVisibleFileFilter } from './access';
import { removeStoredFiles } from './cleanup';
import { normalizeImage } from './images';
import { files } from './schema';

/** Bounds the disk space that one account can use. */
const UPLOAD_RATE_LIMIT: RateLimit = {
  name: 'uploads',
  uses: LIMITS.uploadsDaily,
  seconds: DAY_SECONDS,
  refusal: `You can upload ${LIMITS.uploadsDaily} files a day. Try again tomorrow.`,
};

export const uploadFile: Handler<typeof fileRoutes.upload> = async (context) => {
  const { db, fileStore, caller, upload } = context;
  await spend(context, UPLOAD_RATE_LIMIT, caller.id);
  const detected = await fileTypeFromBuffer(upload.bytes);
  const content_type = FILE_TYPES.find((type) => type === detected?.mime);
  if (!content_type) throw invalid('Choose a JPEG, PNG, WebP or PDF file.', 'file');

  const bytes = content_type === 'application/pdf' ? upload.bytes : await normalizeImage(upload.bytes);
  const id = randomUUID();
  // If the process or the database fails before the row is committed, this job removes the orphaned bytes.
  await enqueue(db, removeStoredFiles, { ids: [id] }, { key: id, delaySeconds: DAY_SECONDS });
  await fileStore.put(id, bytes);
  return db.transaction(async (tx) => {
    await dequeue(tx, removeStoredFiles, id);
    return only(
      await tx
        .insert(files)
        .values({ url: FILE_URL_PREFIX + id, uploader_id: caller.id, content_type })
        .returning(),
    );
  });
};

export const downloadFile: Handler<typeof fileRoutes.download> = async (
  { db, fileStore, caller },
  { id },
) => {
  const [file] = await db
    .select()
    .from(files)
    .where(and(eq(files.url, FILE_URL_PREFIX + id), buildVisibleFileFilter(caller)));
  const contentType = found(file, 'file').content_type;
  return { name: `${id}.${contentType.split('/')[1]}`, contentType, body: await fileStore.read(id) };
};
