import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { accountRoutes } from '@shoal/core/contract/accounts';
import { fileIdOf } from '@shoal/core/contract/files';
import { LIMITS } from '@shoal/core/limits';
import { makeZip } from 'client-zip';
import { and, eq, sql } from 'drizzle-orm';
import { buildVisibleFileFilter } from '../../files/access';
import { files } from '../../files/schema';
import type { Handler } from '../../platform/area';
import type { Db } from '../../platform/db/connect';
import { everyPage, keyset, toPage } from '../../platform/db/keyset';
import type { Runtime } from '../../platform/parts';
import { HOUR_SECONDS, type RateLimit, spend } from '../../platform/rate-limit';
import type { Caller } from '../caller';
import { buildExportSections, type ExportSection } from './sections';

const EXPORT_RATE_LIMIT: RateLimit = {
  name: 'data_exports',
  uses: LIMITS.dataExportsHourly,
  seconds: HOUR_SECONDS,
  refusal: `You can export your data ${LIMITS.dataExportsHourly} times an hour.`,
};

type ArchiveEntry = { name: string; input: AsyncIterable<string> } | { name: string; input: Buffer };

/** Reads one page at a time, so that a slow download holds neither all rows nor a database connection. */
async function* streamJsonArray(db: Db, section: ExportSection): AsyncGenerator<string> {
  const { position, after, order } = keyset(
    'asc',
    ...section.keyColumns.map((column) => sql.identifier(column)),
  );
  const pages = everyPage(async ({ cursor, limit }) => {
    const { rows } = await db.execute<{ json: string; position: string }>(sql`
      select row_to_json(item)::text as json, ${position} as position from (${section.query}) item
      where ${after(cursor) ?? sql`true`} order by ${sql.join(order, sql`, `)} limit ${limit + 1}`);
    return toPage(rows, limit);
  });
  let separator = '\n';
  yield '[';
  for await (const rows of pages) {
    yield separator + rows.map(({ json }) => json).join(',\n');
    separator = ',\n';
  }
  yield '\n]\n';
}

async function* generateArchiveEntries(
  { db, fileStore }: Runtime,
  caller: Caller,
): AsyncGenerator<ArchiveEntry> {
  for (const section of buildExportSections(caller.id))
    yield { name: `${section.name}.json`, input: streamJsonArray(db, section) };
  const isVisibleUpload = and(eq(files.uploader_id, caller.id), buildVisibleFileFilter(caller));
  for (const { url, content_type } of await db.select().from(files).where(isVisibleUpload)) {
    const id = fileIdOf(url);
    yield {
      name: `files/${id}.${content_type.split('/')[1]}`,
      input: await buffer(await fileStore.read(id)),
    };
  }
}

export const exportMe: Handler<typeof accountRoutes.exportMe> = async (context) => {
  await spend(context, EXPORT_RATE_LIMIT, context.caller.id);
  const archive = makeZip(generateArchiveEntries(context, context.caller));
  return { name: 'shoal-data.zip', body: Readable.from(archive, { objectMode: false }) };
};
