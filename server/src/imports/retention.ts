import { LIMITS } from '@shoal/core/limits';
import dayjs from 'dayjs';
import { and, desc, eq, inArray, lte, sql } from 'drizzle-orm';
import type { DailyStep } from '../platform/area';
import type { Db } from '../platform/db/connect';
import { refreshIndex } from '../search/indexing';
import { deleteInvitees, lockInvitees } from './invitees';
import { importRows, imports, invitees } from './schema';

const REMOVED_INVITEE_DAYS = 7;

export async function deleteExcessPreviews(tx: Db, companyId: string): Promise<void> {
  const excessIds = tx
    .select({ id: imports.id })
    .from(imports)
    .where(and(eq(imports.company_id, companyId), eq(imports.status, 'preview')))
    .orderBy(desc(imports.created_at))
    .offset(LIMITS.importPreviewsPerCompany);
  await tx.delete(imports).where(inArray(imports.id, excessIds));
}

/** Deletes the uploaded rows that contain `email`, in the imports of `companyId` or, by default, of every company. */
export async function deleteRowsWithAddress(tx: Db, email: string, companyId?: string): Promise<void> {
  const importIds = tx
    .select({ id: imports.id })
    .from(imports)
    .where(companyId ? eq(imports.company_id, companyId) : undefined);
  const rowText = sql`lower(${importRows.cells}::text)`;
  // `strpos` is a cheap prefilter. The split keeps "ana@example.com" from matching "joana@example.com".
  const hasAddress = sql`strpos(${rowText}, ${email}) > 0 and ${email} = any(regexp_split_to_array(${rowText}, '[ "<>:,;]'))`;
  await tx.delete(importRows).where(and(inArray(importRows.import_id, importIds), hasAddress));
}

export const deleteExpiredImports: DailyStep = async ({ db, clock }) => {
  await db.delete(imports).where(lte(imports.expires_at, clock()));
};

/** Deletes the invitees of closed companies, and those removed from their last pool `REMOVED_INVITEE_DAYS` ago. */
export const deleteOrphanedInvitees: DailyStep = async ({ db, clock }) => {
  const cutoff = dayjs(clock()).subtract(REMOVED_INVITEE_DAYS, 'day').toDate();
  const isOrphaned = sql`not exists (
    select from pool_members where user_id = ${invitees.user_id} and (status = 'invited' or joined_at > ${cutoff}))`;
  const companies = await db.selectDistinct({ id: invitees.company_id }).from(invitees).where(isOrphaned);
  for (const company of companies) {
    await db.transaction(async (tx) => {
      await lockInvitees(tx, company.id);
      const orphans = await tx
        .select({ id: invitees.user_id })
        .from(invitees)
        .where(and(eq(invitees.company_id, company.id), isOrphaned));
      await deleteInvitees(
        tx,
        orphans.map(({ id }) => id),
        clock(),
      );
      await refreshIndex(tx);
    });
  }
};
