import type { Match } from '@shoal/core/contract/search';

/** The best `count` of `matches` outside the pipeline. Of equal scores, members come first: an invitee cannot be hired yet. */
export function selectBestMatches(matches: readonly Match[], count: number): Match[] {
  return matches
    .filter(({ stage }) => !stage)
    .sort((left, right) => right.fit.score - left.fit.score || Number(left.invited) - Number(right.invited))
    .slice(0, count);
}
