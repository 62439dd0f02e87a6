import type { Parsed } from '@shoal/core/contract/route';
import type { searchRoutes } from '@shoal/core/contract/search';
import { dateIn } from '@shoal/core/rules/dates';
import { assessFit, type Requirements } from '@shoal/core/rules/fit';
import type { Stage } from '@shoal/core/rules/stages';
import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Staff } from '../accounts/caller';
import { nameMatches } from '../accounts/queries';
import { users } from '../accounts/schema';
import { findOwnJob } from '../jobs/queries';
import type { Handler } from '../platform/area';
import type { Db } from '../platform/db/connect';
import { decodeCursor, toPage } from '../platform/db/keyset';
import { isAnyOf, only, subquery } from '../platform/db/sql';
import { checkOwnPools, findOwnPool } from '../pools/access';
import { candidateColumns } from '../profiles/queries';
import { profiles } from '../profiles/schema';
import { workedWithUs } from '../profiles/work-record';
import { sizeOf } from './bitmaps';
import { readBlocks } from './postings';
import { rank, takeWhile } from './ranking';
import { hasSkill } from './terms';

type Search = Parsed<typeof searchRoutes.search>;

const cursorRank = z.object({ score: z.number(), seq: z.number() });

/** A search without a job is scored like a job made of its fields. */
async function requirementsOf(db: Db, caller: Staff, search: Search, today: string): Promise<Requirements> {
  if (search.job_id) return findOwnJob(db, caller, search.job_id);
  return {
    skills: search.skills,
    start_date: search.available_by ?? today,
    city: search.city || null,
    remote: search.remote,
  };
}

/** Who passes the filters that the index does not hold. Undefined when there are none. */
async function passingFilters(
  db: Db,
  caller: Staff,
  { name, worked_with_us }: Search,
): Promise<number[] | undefined> {
  const filters = and(
    name ? nameMatches(name) : undefined,
    worked_with_us ? workedWithUs(caller.company_id, users.id) : undefined,
  );
  if (!filters) return undefined;
  const people = sql<number[]>`coalesce(json_agg(${users.seq}), '[]')`;
  return only(await db.select({ people }).from(users).where(filters)).people;
}

export const searchTalent: Handler<typeof searchRoutes.search> = async ({ db, caller, now }, search) => {
  const pool = search.pool_id ? await findOwnPool(db, caller, search.pool_id) : undefined;
  const today = dateIn(caller.company_zone, now);
  const needs = await requirementsOf(db, caller, search, today);
  const ranks = await rank(
    db,
    { company_id: caller.company_id, pool_ids: pool ? [pool.id] : [] },
    needs,
    today,
    {
      among: await passingFilters(db, caller, search),
      after: search.cursor ? decodeCursor(search.cursor, cursorRank) : undefined,
    },
  );
  const leading = takeWhile(ranks, (_, index) => index <= search.limit);
  const page = toPage(
    leading.map((position) => ({ position })),
    search.limit,
  );

  const order = page.items.map(({ position }) => position.seq);
  const people = await db
    .select({
      ...candidateColumns,
      seq: users.seq,
      talent_id: users.id,
      display_name: users.display_name,
      headline: profiles.headline,
      invited: sql<boolean>`${users.email} is null`,
      worked_with_us: workedWithUs(caller.company_id, users.id),
      stage: subquery<Stage | null>(
        sql`select stage from pipeline_entries where talent_id = ${users.id} and job_id = ${search.job_id ?? null}`,
      ),
    })
    .from(users)
    .innerJoin(profiles, eq(profiles.user_id, users.id))
    .where(isAnyOf(users.seq, order));
  people.sort((a, b) => order.indexOf(a.seq) - order.indexOf(b.seq));
  return { ...page, items: people.map((person) => ({ ...person, fit: assessFit(needs, person, today) })) };
};

export const countQualified: Handler<typeof searchRoutes.count> = async (
  { db, caller, now },
  { skills, pool_ids },
) => {
  await checkOwnPools(db, caller, 'pool_ids', pool_ids);
  const today = dateIn(caller.company_zone, now);
  const criteria = skills.map((skill) => hasSkill(skill, today));
  const counts = { qualified: 0, members: 0 };
  for (const { members, meeting } of await readBlocks(
    db,
    { company_id: caller.company_id, pool_ids },
    criteria,
  )) {
    counts.members += sizeOf(members);
    counts.qualified += sizeOf(meeting.reduce((all, skilled) => all & skilled, members));
  }
  return counts;
};
