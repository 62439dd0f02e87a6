import {
  availabilityFit,
  type Candidate,
  fitScore,
  getMaxScore,
  isSkillMet,
  locationFit,
  type SkillIndex,
} from './fit';
import {
  type BestRank,
  compareRanks,
  type JobEntry,
  type IndexableJob,
  JobPostings,
  type KeyedSkill,
  type Rank,
  type SkillRequirement,
} from './job-postings';
import { matchKey } from './text';
import { TopList } from './top-list';

export type JobWithMissingSkill<Job> = { job: Job; skill: KeyedSkill };

const isRankedBefore = <Job>(first: Rank<Job>, second: Rank<Job>): boolean => compareRanks(first, second) < 0;

/**
 * Scores one candidate against thousands of jobs. A job is reached through the rarest requirement that the candidate
 * meets, so only the start of a common skill's long list has to be read.
 */
export class JobIndex<Job extends IndexableJob> extends JobPostings<Job> {
  /** A query marks requirements and entries with its number, which is several times faster than keeping them in sets. */
  private queryNumber = 0;

  /** The `limit` highest-scoring jobs that satisfy `isEligible`, best first. */
  findBestJobs(
    person: Candidate,
    skillIndex: SkillIndex,
    limit: number,
    isEligible: (job: Job, score: number) => boolean,
  ): { job: Job; score: number }[] {
    const personCityKey = matchKey(person.city);
    const topRanks = new TopList<Rank<Job>>(limit, isRankedBefore);
    for (const bestRanks of [...this.startQuery(skillIndex), this.unskilledRanks]) {
      for (const bestRank of bestRanks) {
        if (!topRanks.accepts(bestRank)) break;
        const { entry } = bestRank;
        const required = entry.requiredCount;
        const available = availabilityFit(entry, person) === 'in_time';
        const located = locationFit(entry, person, entry.city === personCityKey) !== 'elsewhere';
        const maxScore = fitScore({ required, met: bestRank.met, available, located });
        if (!topRanks.accepts({ score: maxScore, entry }) || !this.visitOnce(entry)) continue;
        // `unskilledRanks` comes last, so a job with a met skill that can still enter has been visited.
        const met = bestRank.met === 0 ? 0 : this.countMetRequirements(entry);
        const score = fitScore({ required, met, available, located });
        const rank = { score, entry };
        if (topRanks.accepts(rank) && isEligible(entry.job, score)) topRanks.add(rank);
      }
    }
    return topRanks.items.map(({ score, entry }) => ({ job: entry.job, score }));
  }

  /** The jobs with exactly one required skill that `skillIndex` does not meet, in no order. */
  findJobsMissingOneSkill(skillIndex: SkillIndex): JobWithMissingSkill<Job>[] {
    const rankLists = this.startQuery(skillIndex);
    const results = this.singleSkillJobs.filter(({ skill }) => !this.isMet(skill));
    // With two or more skills, such a job allows at least the score for one of two.
    const minScore = getMaxScore(2, 1);
    for (const bestRanks of rankLists) {
      for (const { score, entry, met } of bestRanks) {
        if (score < minScore) break;
        const expectedCount = entry.requiredCount - 1;
        if (expectedCount === 0 || met < expectedCount || !this.visitOnce(entry)) continue;
        if (this.countMetRequirements(entry) !== expectedCount) continue;
        const skill = entry.requirements.find((requirement) => !this.isMet(requirement));
        if (skill) results.push({ job: entry.job, skill });
      }
    }
    return results;
  }

  /** Marks the requirements that `skillIndex` meets, and returns the `bestRanks` of each. */
  private startQuery(skillIndex: SkillIndex): BestRank<Job>[][] {
    this.queryNumber += 1;
    const rankLists: BestRank<Job>[][] = [];
    for (const key of [...skillIndex.levels.keys(), ...skillIndex.certifiedKeys]) {
      for (const requirement of this.requirementsByKey.get(key) ?? []) {
        if (!isSkillMet(skillIndex, key, requirement.minLevel)) continue;
        requirement.lastMetInQuery = this.queryNumber;
        rankLists.push(requirement.bestRanks);
      }
    }
    return rankLists;
  }

  /** False if the current query has already visited `entry`. */
  private visitOnce(entry: JobEntry<Job>): boolean {
    const isFirstVisit = entry.lastVisitedInQuery !== this.queryNumber;
    entry.lastVisitedInQuery = this.queryNumber;
    return isFirstVisit;
  }

  private isMet(requirement: SkillRequirement<Job>): boolean {
    return requirement.lastMetInQuery === this.queryNumber;
  }

  private countMetRequirements({ requirements }: JobEntry<Job>): number {
    let metCount = 0;
    for (const requirement of requirements) if (this.isMet(requirement)) metCount++;
    return metCount;
  }
}
