import type { profileRoutes } from '@shoal/core/contract/profiles';
import { EXPIRY_WARNING_DAYS } from '@shoal/core/rules/certifications';
import { addDays, dateIn } from '@shoal/core/rules/dates';
import { isExpired } from '@shoal/core/rules/fit';
import { and, between, eq, gte, type SQL, sql } from 'drizzle-orm';
import { nameOf } from '../accounts/queries';
import { assignments } from '../assignments/schema';
import { notifyFrom } from '../notices/notify';
import type { DailyStep, Handler } from '../platform/area';
import type { Db } from '../platform/db/connect';
import { keyset, toPage } from '../platform/db/keyset';
import { isAnyOf } from '../platform/db/sql';
import { readDataVersion, VersionedCache } from '../platform/db/versioned-cache';
import { certifications } from './schema';

const byExpiryDate = keyset('asc', certifications.expires_on, certifications.id);

/** Excludes a certification when the user has another with the same `name_key` and a later `expires_on`. */
const isNotRenewed = sql`not exists (
  select from certifications renewal
  where renewal.user_id = certifications.user_id and renewal.name_key = certifications.name_key
    and coalesce(renewal.expires_on, 'infinity') > certifications.expires_on)`;

export const sendExpiryNotices: DailyStep = async ({ db, clock }) => {
  const today = dateIn('UTC', clock());
  // Saving a profile regenerates certification ids, so the deduplication key uses `expires_on` and `name_key`.
  const notices = sql`
    select user_id, 'account'::notice_topic as topic, name || ' expires soon' as title,
      'It is valid until ' || to_char(expires_on, 'FMDD Mon YYYY')
        || '. Renew it and update your profile, so that it still counts towards jobs.' as body,
      '/profile' as link, true as needs_action, null::uuid as about_user_id,
      concat_ws(':', 'certification', expires_on, certifications.name_key) as once
    from certifications join users on users.id = user_id
    where expires_on between ${today} and ${addDays(today, EXPIRY_WARNING_DAYS)}
      and users.email is not null and ${isNotRenewed}`;
  await db.transaction((tx) => notifyFrom(tx, notices));
};

/** Matches the certifications that expire around `today`, held by the talent of the company's current assignments. */
function buildExpiryFilter(companyId: string, today: string, assignmentId?: string): SQL | undefined {
  const isCurrentAssignment = and(
    eq(assignments.talent_id, certifications.user_id),
    eq(assignments.company_id, companyId),
    gte(assignments.end_date, today),
    assignmentId ? eq(assignments.id, assignmentId) : undefined,
  );
  return and(
    between(
      certifications.expires_on,
      addDays(today, -EXPIRY_WARNING_DAYS),
      addDays(today, EXPIRY_WARNING_DAYS),
    ),
    sql`exists (select from assignments where ${isCurrentAssignment})`,
    isNotRenewed,
  );
}

const MAX_CACHED_IDS = 50_000;
const expiringIdCache = new VersionedCache<string[]>(MAX_CACHED_IDS, (ids) => ids.length + 1);

/** Cached, because certifications have no company: the query reads the expiring ones of all users. */
async function getExpiringIds(db: Db, companyId: string, today: string): Promise<string[]> {
  const dataVersion = await readDataVersion(db, [assignments, certifications], companyId);
  return expiringIdCache.getOrLoad(companyId, `${dataVersion} ${today}`, async () => {
    const rows = await db
      .select({ id: certifications.id })
      .from(certifications)
      .where(buildExpiryFilter(companyId, today));
    return rows.map(({ id }) => id);
  });
}

export const listExpiringCertifications: Handler<typeof profileRoutes.expiringCertifications> = async (
  { db, caller, now },
  { assignment_id, cursor, limit },
) => {
  const today = dateIn(caller.company_zone, now);
  const isExpiring = assignment_id
    ? buildExpiryFilter(caller.company_id, today, assignment_id)
    : isAnyOf(certifications.id, await getExpiringIds(db, caller.company_id, today));
  const rows = await db
    .select({
      id: certifications.id,
      talent_id: certifications.user_id,
      talent_name: nameOf(certifications.user_id),
      name: certifications.name,
      expires_on: sql<string>`${certifications.expires_on}`,
      position: byExpiryDate.position,
    })
    .from(certifications)
    .where(and(isExpiring, byExpiryDate.after(cursor)))
    .orderBy(...byExpiryDate.order)
    .limit(limit + 1);
  return toPage(
    rows.map((row) => ({ expired: isExpired(row, today), ...row })),
    limit,
  );
};
