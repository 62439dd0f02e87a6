import type { profileRoutes } from '@shoal/core/contract/profiles';
import { EXPIRY_WARNING_DAYS } from '@shoal/core/rules/certifications';
import { addDays, dateIn } from '@shoal/core/rules/dates';
import { isExpired } from '@shoal/core/rules/fit';
import { and, between, eq, gte, sql } from 'drizzle-orm';
import { z } from 'zod';
import { users } from '../accounts/schema';
import { assignments } from '../assignments/schema';
import type { Handler } from '../platform/area';
import type { Db } from '../platform/db/connect';
import { decodeCursor, toPageBy } from '../platform/db/keyset';
import { isAnyOf } from '../platform/db/sql';
import { readDataVersion, VersionedCache } from '../platform/db/versioned-cache';
import { isNotRenewed } from './expiry';
import { certifications } from './schema';

interface ExpiringCertification {
  id: string;
  talent_id: string;
  name: string;
  expires_on: string;
  /** Unique, and sorts by `expires_on`. */
  position: string;
}

const MAX_CACHED_ROWS = 20_000;
const cache = new VersionedCache<ExpiringCertification[]>(MAX_CACHED_ROWS, (rows) => rows.length + 1);

/** The certifications that expire around `today`, of the talent on the company's current assignments. */
async function findExpiring(
  db: Db,
  companyId: string,
  today: string,
  assignmentId?: string,
): Promise<ExpiringCertification[]> {
  const { id, user_id, name, expires_on } = certifications;
  const isCurrentAssignment = and(
    eq(assignments.talent_id, user_id),
    eq(assignments.company_id, companyId),
    gte(assignments.end_date, today),
    assignmentId ? eq(assignments.id, assignmentId) : undefined,
  );
  return db
    .select({
      id,
      talent_id: user_id,
      name,
      expires_on: sql<string>`${expires_on}`,
      position: sql<string>`concat(${expires_on}, ${id})`,
    })
    .from(certifications)
    .where(
      and(
        between(expires_on, addDays(today, -EXPIRY_WARNING_DAYS), addDays(today, EXPIRY_WARNING_DAYS)),
        sql`exists (select from assignments where ${isCurrentAssignment})`,
        isNotRenewed,
      ),
    )
    .orderBy(expires_on, id);
}

/** Cached, because certifications have no company: the query reads the expiring ones of all users. */
async function getCompanyExpiring(
  db: Db,
  companyId: string,
  today: string,
): Promise<ExpiringCertification[]> {
  const dataVersion = await readDataVersion(db, [assignments, certifications], companyId);
  return cache.getOrLoad(companyId, `${dataVersion} ${today}`, () => findExpiring(db, companyId, today));
}

export const listExpiringCertifications: Handler<typeof profileRoutes.expiringCertifications> = async (
  { db, caller, now },
  { assignment_id, cursor, limit },
) => {
  const lastPosition = cursor ? decodeCursor(cursor, z.string()) : '';
  const today = dateIn(caller.company_zone, now);
  const rows = assignment_id
    ? await findExpiring(db, caller.company_id, today, assignment_id)
    : await getCompanyExpiring(db, caller.company_id, today);
  const page = toPageBy(
    rows.filter(({ position }) => position > lastPosition),
    limit,
    ({ position }) => position,
  );

  const talentIds = page.items.map(({ talent_id }) => talent_id);
  const talent = await db
    .select({ id: users.id, name: users.display_name })
    .from(users)
    .where(isAnyOf(users.id, talentIds));
  const namesById = new Map(talent.map(({ id, name }) => [id, name]));
  const items = page.items.map((row) => ({
    talent_name: namesById.get(row.talent_id) ?? '',
    expired: isExpired(row, today),
    ...row,
  }));
  return { items, next_cursor: page.next_cursor };
};
