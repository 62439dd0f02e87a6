import { fitScore, getMaxScore, type Requirements } from '@shoal/core/rules/fit';
import { TopList } from '@shoal/core/rules/top-list';
import type { Db } from '../platform/db/connect';
import { readMemberBlocks, type Scope } from './blocks';
import { scanByCount, type Selection } from './counting';
import { EMPTY_SET, groupIntoSets, isInAny, type PersonSet, withBitmaps } from './person-sets';
import { readSets } from './postings';
import { BLOCK_SIZE } from './schema';
import { ACCEPTS_REMOTE_WORK, hasSkill, hasWorkedFor, isAvailableBy, livesIn } from './terms';

/** The sort key of a ranking: `score` descending, then `seq` ascending. */
interface Rank {
  score: number;
  seq: number;
}

function isRankedBefore(first: Rank, second: Rank): boolean {
  return first.score === second.score ? first.seq < second.seq : first.score > second.score;
}

/** All that the scores of one block's `candidates` depend on. */
interface FitBlock {
  block: number;
  candidates: Selection;
  /** One for each required skill. */
  skilled: PersonSet[];
  /** A person in any of these is available in time. */
  available: PersonSet[];
  /** A person in any of these is in the right place. Null if no city is required. */
  located: PersonSet[] | null;
}

interface CandidateFilter {
  /** Restricts the candidates to these values of `users.seq`. */
  allowedSeqs?: number[];
  /** Restricts the candidates to people with approved hours at the scope's company. */
  workedWithUs?: boolean;
}

export async function readFitBlocks(
  db: Db,
  scope: Scope,
  { skills, start_date, city, remote }: Requirements,
  today: string,
  { allowedSeqs, workedWithUs }: CandidateFilter = {},
): Promise<FitBlock[]> {
  const blocks = await readSets(db, await readMemberBlocks(db, scope), [
    workedWithUs ? hasWorkedFor(scope.company_id) : [],
    ...isAvailableBy(start_date),
    city === null ? [] : livesIn(city),
    remote ? ACCEPTS_REMOTE_WORK : [],
    ...skills.map((skill) => hasSkill(skill, today)),
  ]);
  const allowedByBlock = allowedSeqs && groupIntoSets(allowedSeqs);
  return blocks.map(({ block, members, sets }) => {
    const [
      formerHires = EMPTY_SET,
      availableEarlier = EMPTY_SET,
      availableInMonth = EMPTY_SET,
      residents = EMPTY_SET,
      remoteWorkers = EMPTY_SET,
      ...skilled
    ] = sets;
    const included = [...members.included];
    if (workedWithUs) included.push(formerHires);
    if (allowedByBlock) included.push(allowedByBlock.get(block) ?? EMPTY_SET);
    const candidates = { included, excluded: members.excluded };
    return {
      block,
      candidates,
      skilled,
      available: [availableEarlier, availableInMonth],
      located: city === null ? null : [residents, remoteWorkers],
    };
  });
}

/** The fewest of `required` skills with which `minScore` can be reached, or more than `required` if it cannot. */
function getMinMetCount(required: number, minScore: number): number {
  let met = 0;
  while (met <= required && getMaxScore(required, met) < minScore) met++;
  return met;
}

/**
 * Calls `visit` for each candidate with at least `minScore`, in the order of `seq`. `visit` returns the new
 * `minScore`. Only those who meet enough skills to reach it are scored.
 */
export function scanByScore(
  { block, candidates, skilled, available, located }: FitBlock,
  minScore: number,
  visit: (rank: Rank) => number,
): void {
  const required = skilled.length;
  let minMetCount = getMinMetCount(required, minScore);
  if (minMetCount > required) return;
  withBitmaps((toBitmap) => {
    const availableBitmaps = available.map(toBitmap);
    const locatedBitmaps = located?.map(toBitmap);
    scanByCount(candidates, skilled, minMetCount, (offset, met) => {
      const score = fitScore({
        required,
        met,
        available: isInAny(availableBitmaps, offset),
        located: !locatedBitmaps || isInAny(locatedBitmaps, offset),
      });
      if (score >= minScore) {
        minScore = visit({ score, seq: block * BLOCK_SIZE + offset });
        minMetCount = getMinMetCount(required, minScore);
      }
      return minMetCount;
    });
  });
}

/** The first `limit` ranks after `lastRank`. */
export function selectTopRanks(blocks: FitBlock[], limit: number, lastRank?: Rank): Rank[] {
  const topRanks = new TopList(limit, isRankedBefore);
  // People come in the order of `seq`, so an equal score cannot displace the cutoff.
  const getMinScore = (): number => (topRanks.cutoff?.score ?? -1) + 1;
  for (const block of blocks) {
    scanByScore(block, getMinScore(), (rank) => {
      if (!lastRank || isRankedBefore(lastRank, rank)) topRanks.add(rank);
      return getMinScore();
    });
  }
  return topRanks.items;
}
