import { hash } from 'node:crypto';
import type { RequiredSkill } from '@shoal/core/rules/fit';
import { type SQL, sql } from 'drizzle-orm';
import type { Db } from '../platform/db/connect';
import { only } from '../platform/db/sql';
import { VersionedCache } from '../platform/db/versioned-cache';
import { NOBODY, peopleIn, sizeOf } from './bitmaps';
import { type MemberBlock, readMemberBlocks } from './blocks';
import { countMatches, readBitmaps } from './postings';
import { BLOCK_SIZE } from './schema';
import { hasSkill, IS_SKILL_TERM, isAvailableBy, listSkillTerms } from './terms';

/** The members of a company's pools who are available on `date`. */
export interface Workforce {
  companyId: string;
  date: string;
  blocks: MemberBlock[];
}

export async function readWorkforce(db: Db, companyId: string, date: string): Promise<Workforce> {
  const memberBlocks = await readMemberBlocks(db, { company_id: companyId, pool_ids: [] });
  const blocks = (await readBitmaps(db, memberBlocks, [isAvailableBy(date)])).map(
    ({ block, version, members, bitmaps: [available = NOBODY] }) => ({
      block,
      version,
      members: members & available,
    }),
  );
  return { companyId, date, blocks };
}

/** Returns a number of people for each of `skills`. */
type SkillCounter = (db: Db, workforce: Workforce, skills: RequiredSkill[]) => Promise<number[]>;

const MAX_CACHED_COUNTS = 500_000;

/** Sums `countInBlock` over the blocks. Each block's result is cached, so a profile edit recounts only one block. */
function createSkillCounter(
  countInBlock: (db: Db, block: MemberBlock, skills: RequiredSkill[], date: string) => Promise<number[]>,
): SkillCounter {
  const cache = new VersionedCache<number[]>(MAX_CACHED_COUNTS, (counts) => counts.length + 1);
  return async (db, { companyId, date, blocks }, skills) => {
    const skillsHash = hash(
      'sha256',
      skills.map(({ name, min_level }) => `${name}\0${min_level}`).join('\0'),
    );
    let totals = skills.map(() => 0);
    for (const block of blocks) {
      const counts = await cache.getOrLoad(
        `${companyId} ${block.block}`,
        `${block.version} ${date} ${skillsHash}`,
        () => countInBlock(db, block, skills, date),
      );
      totals = totals.map((total, index) => total + (counts[index] ?? 0));
    }
    return totals;
  };
}

/** Exact, and reads several bitmaps per skill and block. */
export const countSupply = createSkillCounter((db, { block, members }, skills, date) =>
  countMatches(
    db,
    block,
    members,
    skills.map((skill) => hasSkill(skill, date)),
  ),
);

/** Up to this many members, reading their own terms costs no more than reading the block's totals. */
const MAX_INDIVIDUALLY_READ_MEMBERS = 1000;

/** Selects `term, people`: counted if `members` are few, and otherwise their share of the block's totals. */
function selectTermCounts({ block, members }: MemberBlock): SQL {
  const memberCount = sizeOf(members);
  if (memberCount > MAX_INDIVIDUALLY_READ_MEMBERS) {
    return sql`select term, people * ${memberCount / BLOCK_SIZE}::real as people from search_postings where block = ${block}`;
  }
  return sql`
    select term collate "C", count(*) as people from users join search_people on user_id = users.id, unnest(terms) term
    where users.seq = any(${sql.param([...peopleIn(members, block)])}) group by 1`;
}

/** Approximate, and reads no bitmap. Ignores certifications. */
export const estimateSupply = createSkillCounter(async (db, block, skills) => {
  const { rows } = await db.execute<{ terms: string[] | null; counts: number[] }>(sql`
    select json_agg(term) as terms, json_agg(people) as counts from (${selectTermCounts(block)}) counted where ${IS_SKILL_TERM}`);
  const { terms, counts } = only(rows);
  const countsByTerm = new Map(terms?.map((term, index) => [term, counts[index]]));
  return skills.map((skill) =>
    listSkillTerms(skill).reduce((total, term) => total + (countsByTerm.get(term) ?? 0), 0),
  );
});
