import type { Requirements } from '@shoal/core/rules/fit';
import type { Db } from '../platform/db/connect';
import { readMemberBlocks, type Scope } from './blocks';
import type { Selection } from './counting';
import { EMPTY_SET, FULL_SET, groupIntoSets, type PersonSet } from './person-sets';
import { readSets } from './postings';
import { ACCEPTS_REMOTE_WORK, hasSkill, hasWorkedFor, isAvailableBy, livesIn } from './terms';

/** All that the scores of one block's `candidates` depend on. */
export interface FitBlock {
  block: number;
  candidates: Selection;
  /** One for each required skill. */
  skilled: PersonSet[];
  /** A person in any of these is available in time. */
  available: PersonSet[];
  /** A person in any of these matches the job's location. */
  located: PersonSet[];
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
      located: city === null ? [FULL_SET] : [residents, remoteWorkers],
    };
  });
}
