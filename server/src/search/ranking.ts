import { type FitFacts, fitTiers, type Requirements } from '@shoal/core/rules/fit';
import type { Db } from '../platform/db/connect';
import { type Bitmap, bitmapsOf, byCount, NOBODY, peopleIn } from './bitmaps';
import { readMemberBlocks, type Scope } from './blocks';
import { readBitmaps } from './postings';
import { BLOCK_SIZE } from './schema';
import { canWorkIn, hasSkill, hasWorkedFor, isAvailableBy } from './terms';

/** The sort key of a ranking: `score` descending, then `seq` ascending. */
interface Rank {
  score: number;
  seq: number;
}

interface GroupedBlock {
  block: number;
  bySkillsMet: Bitmap[];
  available: Bitmap;
  located: Bitmap;
}

function selectPeople(block: GroupedBlock, { met, available, located }: FitFacts): Bitmap {
  const skilled = block.bySkillsMet[met] ?? NOBODY;
  if (skilled === NOBODY) return NOBODY;
  return (
    skilled & (available ? block.available : ~block.available) & (located ? block.located : ~block.located)
  );
}

function* generateRanks(blocks: GroupedBlock[], skillCount: number, after: Rank): Generator<Rank> {
  for (const { score, ways } of fitTiers(skillCount).filter((tier) => tier.score <= after.score)) {
    const lastSeq = score === after.score ? after.seq : -1;
    for (const block of blocks.filter(({ block }) => block >= Math.floor(lastSeq / BLOCK_SIZE))) {
      const people = ways.reduce((union, facts) => union | selectPeople(block, facts), NOBODY);
      for (const seq of peopleIn(people, block.block)) if (seq > lastSeq) yield { score, seq };
    }
  }
}

interface RankingOptions {
  /** Restricts the ranking to these values of `users.seq`. */
  allowedSeqs?: number[];
  /** Restricts the ranking to people with approved hours at the scope's company. */
  workedWithUs?: boolean;
  after?: Rank;
}

/**
 * Ranks everyone in `scope` by fit without scoring individuals: `core` orders the combinations of facts by score,
 * and the bitmaps give the people with each combination. The generator is lazy, so a page evaluates only its tiers.
 */
export async function rankTalent(
  db: Db,
  scope: Scope,
  requirements: Requirements,
  today: string,
  { allowedSeqs, workedWithUs, after = { score: Infinity, seq: 0 } }: RankingOptions = {},
): Promise<Generator<Rank>> {
  const { skills, start_date, city, remote } = requirements;
  const blocks = await readBitmaps(db, await readMemberBlocks(db, scope), [
    workedWithUs ? hasWorkedFor(scope.company_id) : [],
    isAvailableBy(start_date),
    city === null ? [] : canWorkIn(city, remote),
    ...skills.map((skill) => hasSkill(skill, today)),
  ]);
  const allowedByBlock = allowedSeqs && bitmapsOf(allowedSeqs);
  const groupedBlocks = blocks.map(({ block, members, bitmaps }) => {
    const [formerHires = NOBODY, available = NOBODY, located = NOBODY, ...skilled] = bitmaps;
    let candidates = workedWithUs ? members & formerHires : members;
    if (allowedByBlock) candidates &= allowedByBlock.get(block) ?? NOBODY;
    return {
      block,
      bySkillsMet: byCount(candidates, skilled),
      available,
      located: city === null ? members : located,
    };
  });
  return generateRanks(groupedBlocks, skills.length, after);
}

export function takeWhile(ranks: Iterable<Rank>, predicate: (rank: Rank, index: number) => boolean): Rank[] {
  const prefix: Rank[] = [];
  for (const rank of ranks) {
    if (!predicate(rank, prefix.length)) break;
    prefix.push(rank);
  }
  return prefix;
}
