import { fitScore } from '@shoal/core/rules/fit';
import { TopList } from '@shoal/core/rules/top-list';
import { scanByCount, type Threshold } from './counting';
import type { FitBlock } from './fit-blocks';
import { type Bitmap, FULL_SET, hasOffset, withBitmaps } from './person-sets';
import { BLOCK_SIZE } from './schema';

/** The sort key of a ranking: `score` descending, then `seq` ascending. */
interface Rank {
  score: number;
  seq: number;
}

function isRankedBefore(first: Rank, second: Rank): boolean {
  return first.score === second.score ? first.seq < second.seq : first.score > second.score;
}

/** For each combination of availability and location, the fewest of `required` skills that give `minScore`. */
function buildThresholds(
  required: number,
  minScore: number,
  availablePeople: Bitmap,
  locatedPeople: Bitmap,
): Threshold[] {
  const thresholds: Threshold[] = [];
  for (const available of [true, false]) {
    for (const located of [true, false]) {
      let met = 0;
      while (met <= required && fitScore({ required, met, available, located }) < minScore) met++;
      const included = [available ? availablePeople : FULL_SET, located ? locatedPeople : FULL_SET];
      thresholds.push({ included, minCount: met });
    }
  }
  return thresholds;
}

/**
 * Calls `visit` for each candidate with at least `minScore`, in the order of `seq`. `visit` returns the new
 * `minScore`. The others are ruled out a word at a time, without being scored.
 */
export function scanByScore(
  { block, candidates, skilled, available, located }: FitBlock,
  minScore: number,
  visit: (rank: Rank) => number,
): void {
  const required = skilled.length;
  withBitmaps((toBitmap) => {
    const availablePeople = toBitmap(available);
    const locatedPeople = toBitmap(located);
    let thresholds = buildThresholds(required, minScore, availablePeople, locatedPeople);
    scanByCount(candidates, skilled, thresholds, (offset, met) => {
      const score = fitScore({
        required,
        met,
        available: hasOffset(availablePeople, offset),
        located: hasOffset(locatedPeople, offset),
      });
      const newMinScore = score < minScore ? minScore : visit({ score, seq: block * BLOCK_SIZE + offset });
      if (newMinScore !== minScore) {
        minScore = newMinScore;
        thresholds = buildThresholds(required, minScore, availablePeople, locatedPeople);
      }
      return thresholds;
    });
  });
}

/** The first `limit` ranks after `lastRank`. */
export function selectTopRanks(blocks: FitBlock[], limit: number, lastRank?: Rank): Rank[] {
  const topRanks = new TopList(limit, isRankedBefore);
  // People come in the order of `seq`, so an equal score cannot displace the cutoff. Scores are integers.
  const getMinScore = (): number => (topRanks.cutoff?.score ?? -1) + 1;
  for (const block of blocks) {
    scanByScore(block, getMinScore(), (rank) => {
      if (!lastRank || isRankedBefore(lastRank, rank)) topRanks.add(rank);
      return getMinScore();
    });
  }
  return topRanks.items;
}
