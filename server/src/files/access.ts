import { invalid } from '@shoal/core/errors';
import { and, eq, or, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Caller, Staff, Talent } from '../accounts/caller';
import { companies } from '../companies/schema';
import { entryVisibleTo } from '../entries/access';
import { expenses } from '../entries/schema';
import { postVisibleTo } from '../news/queries';
import { newsPosts } from '../news/schema';
import type { Db } from '../platform/db/connect';
import { isAnyOf } from '../platform/db/sql';
import { profileVisibleTo } from '../profiles/access';
import { certifications } from '../profiles/schema';
import { files } from './schema';

interface Attachment {
  column: PgColumn;
  /** Whether the caller may see the row that holds the file. */
  visibleTo: (caller: Talent | Staff) => SQL;
}

/** Every column that can hold a file. */
const ATTACHMENTS: Attachment[] = [
  {
    column: companies.logo_url,
    visibleTo: (caller) => (caller.role === 'talent' ? sql`true` : eq(companies.id, caller.company_id)),
  },
  {
    column: certifications.file_url,
    visibleTo: (caller) => profileVisibleTo(caller, certifications.user_id),
  },
  { column: expenses.receipt_url, visibleTo: (caller) => entryVisibleTo(caller, expenses) },
  { column: newsPosts.image_url, visibleTo: postVisibleTo },
];

export const isUnattached = and(
  ...ATTACHMENTS.map(
    ({ column }) => sql`not exists (select from ${column.table} where ${column} = ${files.url})`,
  ),
);

/** Matches the files of records that `caller` may see, and their own uploads that no record references yet. */
export function buildVisibleFileFilter(caller: Caller): SQL | undefined {
  const isOwnPendingUpload = and(eq(files.uploader_id, caller.id), isUnattached);
  if (!caller.role) return isOwnPendingUpload;
  const recordFilters = ATTACHMENTS.map(
    ({ column, visibleTo }) =>
      sql`exists (select from ${column.table} where ${column} = ${files.url} and ${visibleTo(caller)})`,
  );
  return or(...recordFilters, isOwnPendingUpload);
}

type Urls = (string | null | undefined)[];

/** Only its uploader can attach a file. What the record `held` before may stay, whoever uploaded it. */
export async function checkAttachable(
  tx: Db,
  caller: Caller,
  field: string,
  urls: Urls,
  held: Urls = [],
): Promise<void> {
  const added = [...new Set(urls)].filter((url) => url && !held.includes(url));
  if (added.length === 0) return;
  const own = await tx
    .select({ url: files.url })
    .from(files)
    .where(and(isAnyOf(files.url, added), eq(files.uploader_id, caller.id)))
    .for('key share');
  if (own.length < added.length) throw invalid('Attach a file that you have uploaded.', field);
}

/** `checkAttachable` for a `field` that is rendered as an image, so it also rejects a PDF. */
export async function validateImageAttachment(
  tx: Db,
  caller: Caller,
  field: string,
  url: string | null | undefined,
  previousUrl?: string | null,
): Promise<void> {
  if (!url || url === previousUrl) return;
  await checkAttachable(tx, caller, field, [url]);
  const pdfCount = await tx.$count(files, and(eq(files.url, url), eq(files.content_type, 'application/pdf')));
  if (pdfCount > 0) throw invalid('Choose a JPEG, PNG or WebP picture.', field);
}
