import type { Parsed } from '@shoal/core/contract/route';
import type { searchRoutes } from '@shoal/core/contract/search';
import { dateIn } from '@shoal/core/rules/dates';
import { assessFit, type Requirements } from '@shoal/core/rules/fit';
import type { Stage } from '@shoal/core/rules/stages';
import { eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Staff } from '../accounts/caller';
import { nameMatches, toNameQuery } from '../accounts/queries';
import { users } from '../accounts/schema';
import { findOwnJob } from '../jobs/queries';
import type { Handler } from '../platform/area';
import type { Db } from '../platform/db/connect';
import { decodeCursor, toPageBy } from '../platform/db/keyset';
import type { Placeholders } from '../platform/db/placeholders';
import { definePreparedQuery, select } from '../platform/db/prepared';
import { hideFromPlanner, only, subquery } from '../platform/db/sql';
import { checkOwnPools, findOwnPool } from '../pools/access';
import { candidateColumns, selectFitColumns } from '../profiles/queries';
import { profiles } from '../profiles/schema';
import { workedWithUs } from '../profiles/work-record';
import { readMemberBlocks } from './blocks';
import { countPeople } from './counting';
import { readSets } from './postings';
import { readFitBlocks } from './fit-blocks';
import { selectTopRanks } from './ranking';
import { hasSkill } from './terms';

type Search = Parsed<typeof searchRoutes.search>;

const TOP_SKILL_COUNT = 3;

const cursorRank = z.object({ score: z.number(), seq: z.number() });

/** A search without a job is scored like a job made of its fields. */
async function getRequirements(db: Db, caller: Staff, search: Search, today: string): Promise<Requirements> {
  if (search.job_id) return findOwnJob(db, caller, search.job_id);
  return {
    skills: search.skills,
    start_date: search.available_by ?? today,
    city: search.city || null,
    remote: search.remote,
  };
}

/** Names are not in the bitmap index. */
async function findSeqsByName(db: Db, nameQuery: string): Promise<number[]> {
  const seqs = sql<number[]>`coalesce(json_agg(${users.seq}), '[]')`;
  return only(await db.select({ seqs }).from(users).where(nameMatches(nameQuery))).seqs;
}

interface PeopleQuery {
  seqs: number[];
  companyId: string;
  jobId?: string | null;
  /** Undefined selects all of a person's skills. */
  requiredSkills?: Requirements['skills'];
}

const queryPeople = definePreparedQuery(
  ({ seqs, companyId, jobId, requiredSkills }: Placeholders<PeopleQuery>) =>
    select({
      ...(requiredSkills ? selectFitColumns(requiredSkills) : candidateColumns),
      seq: users.seq,
      talent_id: users.id,
      display_name: users.display_name,
      headline: profiles.headline,
      invited: sql<boolean>`${users.email} is null`,
      worked_with_us: workedWithUs(companyId, users.id),
      stage: subquery<Stage | null>(
        jobId
          ? sql`select stage from pipeline_entries where talent_id = ${users.id} and job_id = ${jobId}`
          : sql`null`,
      ),
    })
      .from(users)
      .innerJoin(profiles, eq(profiles.user_id, users.id))
      .where(sql`${users.seq} = any(${hideFromPlanner(seqs, 'int[]')})`),
);

export const searchTalent: Handler<typeof searchRoutes.search> = async ({ db, caller, now }, search) => {
  const pool = search.pool_id ? await findOwnPool(db, caller, search.pool_id) : undefined;
  const scope = { company_id: caller.company_id, pool_ids: pool ? [pool.id] : [] };
  const today = dateIn(caller.company_zone, now);
  const requirements = await getRequirements(db, caller, search, today);
  const nameQuery = toNameQuery(search.name);
  const lastRank = search.cursor ? decodeCursor(search.cursor, cursorRank) : undefined;
  const blocks = await readFitBlocks(db, scope, requirements, today, {
    allowedSeqs: nameQuery ? await findSeqsByName(db, nameQuery) : undefined,
    workedWithUs: search.worked_with_us,
  });
  const page = toPageBy(selectTopRanks(blocks, search.limit + 1, lastRank), search.limit, (rank) => rank);

  const seqs = page.items.map(({ seq }) => seq);
  const people = await queryPeople(db, {
    seqs,
    companyId: caller.company_id,
    jobId: search.job_id,
    requiredSkills: requirements.skills.length > 0 ? requirements.skills : undefined,
  });
  people.sort((a, b) => seqs.indexOf(a.seq) - seqs.indexOf(b.seq));
  const items = people.map((person) => ({
    top_skills: person.skills.slice(0, TOP_SKILL_COUNT).map(({ name }) => name),
    fit: assessFit(requirements, person, today),
    ...person,
  }));
  return { ...page, items };
};

export const countQualified: Handler<typeof searchRoutes.count> = async (
  { db, caller, now },
  { skills, pool_ids },
) => {
  await checkOwnPools(db, caller, 'pool_ids', pool_ids);
  const today = dateIn(caller.company_zone, now);
  const criteria = skills.map((skill) => hasSkill(skill, today));
  const counts = { qualified: 0, members: 0 };
  const blocks = await readMemberBlocks(db, { company_id: caller.company_id, pool_ids });
  for (const { members, sets } of await readSets(db, blocks, criteria)) {
    counts.members += countPeople(members);
    counts.qualified += countPeople(members, sets);
  }
  return counts;
};
