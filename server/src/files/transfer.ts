import { randomUUID } from 'node:crypto';
import { FILE_TYPES, FILE_URL_PREFIX, type fileRoutes } from '@shoal/core/contract/files';
import { found, invalid, tooLarge } from '@shoal/core/errors';
import { LIMITS } from '@shoal/core/limits';
import { and, eq } from 'drizzle-orm';
import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';
import type { Handler } from '../platform/area';
import { only } from '../platform/db/sql';
import { DAY_SECONDS, type RateLimit, spend } from '../platform/rate-limit';
import { dequeue, enqueue } from '../platform/tasks/task';
import { buildVisibleFileFilter } from './access';
import { removeStoredFiles } from './cleanup';
import { files } from './schema';

const LONGEST_SIDE = 3000;

/** Bounds the disk space that one account can use. */
const UPLOAD_RATE_LIMIT: RateLimit = {
  name: 'uploads',
  uses: LIMITS.uploadsDaily,
  seconds: DAY_SECONDS,
  refusal: `You can upload ${LIMITS.uploadsDaily} files a day. Try again tomorrow.`,
};

// Each image is seen once, so a cache would only hold memory.
sharp.cache(false);

/** Turns a photo upright. Writing it again drops its EXIF, and with it the place where it was taken. */
async function cleanPhoto(bytes: Buffer): Promise<Buffer> {
  const damaged = (): never => {
    throw invalid('This image is damaged. Take or save it again.', 'file');
  };
  const { width, height } = await sharp(bytes, { limitInputPixels: false }).metadata().catch(damaged);
  if (width * height > LIMITS.imagePixels)
    throw tooLarge(`An image can have at most ${LIMITS.imagePixels / 1e6} megapixels.`);
  return sharp(bytes, { autoOrient: true, failOn: 'truncated' })
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .toBuffer()
    .catch(damaged);
}

export const uploadFile: Handler<typeof fileRoutes.upload> = async (context) => {
  const { db, fileStore, caller, upload } = context;
  await spend(context, UPLOAD_RATE_LIMIT, caller.id);
  const detected = await fileTypeFromBuffer(upload.bytes);
  const content_type = FILE_TYPES.find((type) => type === detected?.mime);
  if (!content_type) throw invalid('Choose a JPEG, PNG, WebP or PDF file.', 'file');

  const bytes = content_type === 'application/pdf' ? upload.bytes : await cleanPhoto(upload.bytes);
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
