import { FILE_TYPES } from '@shoal/core/contract/files';
import { type AnyPgColumn, index, pgTable, text } from 'drizzle-orm/pg-core';
import { users } from '../accounts/schema';
import { instantOfInsert, reference } from '../platform/db/columns';

export const files = pgTable(
  'files',
  {
    url: text().primaryKey(),
    uploader_id: reference((): AnyPgColumn => users.id),
    content_type: text({ enum: FILE_TYPES }).notNull(),
    created_at: instantOfInsert(),
  },
  (table) => [index().on(table.uploader_id)],
);
