import { type FitFacts, fitTiers, type Requirements } from '@shoal/core/rules/fit';
import type { Db } from '../platform/db/connect';
import { type Bitmap, bitmapsOf, byCount, NOBODY, peopleIn } from './bitmaps';
import { readBlocks, type Scope } from './postings';
import { BLOCK_SIZE } from './schema';
import { canWorkIn, hasSkill, isAvailableBy } from './terms';

/** A person's place in a ranking. Equal scores go by who came first. */
export interface Rank {
  score: number;
  seq: number;
}

interface SortedBlock {
  block: number;
  bySkillsMet: Bitmap[];
  available: Bitmap;
  located: Bitmap;
}

function peopleWith(block: SortedBlock, { met, available, located }: FitFacts): Bitmap {
  const skilled = block.bySkillsMet[met] ?? NOBODY;
  if (skilled === NOBODY) return NOBODY;
  return (
    skilled & (available ? block.available : ~block.available) & (located ? block.located : ~block.located)
  );
}

function* walk(blocks: SortedBlock[], skills: number, after: Rank): Generator<Rank> {
  for (const { score, ways } of fitTiers(skills).filter((tier) => tier.score <= after.score)) {
    const passed = score === after.score ? after.seq : -1;
    for (const block of blocks.filter((each) => each.block >= Math.floor(passed / BLOCK_SIZE))) {
      const people = ways.reduce((all, facts) => all | peopleWith(block, facts), NOBODY);
      for (const seq of peopleIn(people, block.block)) if (seq > passed) yield { score, seq };
    }
  }
}

interface Narrowing {
  /** Ranks only the people with these `seq`s. */
  among?: number[];
  after?: Rank;
}

/**
 * Everyone in the scope, best fit first. Nobody is scored one by one: `core` orders the few ways to earn a score,
 * and the bitmaps say who earns it that way. Lazy, so a page pays only for the tiers that it reaches.
 */
export async function rank(
  db: Db,
  scope: Scope,
  needs: Requirements,
  today: string,
  narrowing: Narrowing = {},
): Promise<Generator<Rank>> {
  const { among, after = { score: Infinity, seq: 0 } } = narrowing;
  const blocks = await readBlocks(db, scope, [
    isAvailableBy(needs.start_date),
    needs.city === null ? [] : canWorkIn(needs.city, needs.remote),
    ...needs.skills.map((skill) => hasSkill(skill, today)),
  ]);
  const allowed = among && bitmapsOf(among);
  const sorted = blocks.map(
    ({ block, members, meeting: [available = NOBODY, nearby = NOBODY, ...skilled] }) => ({
      block,
      bySkillsMet: byCount(allowed ? members & (allowed.get(block) ?? NOBODY) : members, skilled),
      available,
      located: needs.city === null ? members : nearby,
    }),
  );
  return walk(sorted, needs.skills.length, after);
}

/** The leading ranks, for as long as they are wanted. */
export function takeWhile(ranks: Iterable<Rank>, wanted: (rank: Rank, index: number) => boolean): Rank[] {
  const taken: Rank[] = [];
  for (const next of ranks) {
    if (!wanted(next, taken.length)) break;
    taken.push(next);
  }
  return taken;
}
