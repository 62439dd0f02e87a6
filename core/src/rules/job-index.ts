import {
  availabilityFit,
  type Candidate,
  fitScore,
  getMaxScore,
  isSkillMet,
  locationFit,
  type RequiredSkill,
  type Requirements,
  type SkillIndex,
} from './fit';
import { matchKey } from './text';
import { TopList } from './top-list';

export type IndexableJob = Requirements & { city: string };

interface ScoredJob<Job> {
  job: Job;
  score: number;
}

export interface JobWithMissingSkill<Job> {
  job: Job;
  missingSkill: RequiredSkill;
  /** The match key of `missingSkill`. */
  key: string;
}

interface Rank {
  score: number;
  jobIndex: number;
}

function compareRanks(first: Rank, second: Rank): number {
  return second.score - first.score || first.jobIndex - second.jobIndex;
}

/** One skill at one minimum level. */
interface Requirement {
  id: number;
  key: string;
  minLevel: number;
  jobCount: number;
  /** Its jobs, best first. Each has the highest rank that a person can reach who meets none of its rarer requirements. */
  bestRanks: Rank[];
}

/**
 * An inverted index from skills to jobs, for scoring one candidate against thousands of jobs. A job is reached through
 * the rarest requirement that the candidate meets, so only the start of a common skill's long list has to be read.
 */
export class JobIndex<Job extends IndexableJob> {
  private readonly requirements: Requirement[] = [];
  private readonly requirementsByKey = new Map<string, Requirement[]>();
  /** Like `Requirement.bestRanks`, for a person who meets none of a job's requirements. */
  private readonly unskilledRanks: Rank[];
  // These two are indexed like `jobs`.
  private readonly requirementIds: number[][];
  private readonly cityKeys: string[];

  /** The order of `jobs` breaks ties between equal scores. */
  constructor(readonly jobs: readonly Job[]) {
    const requirementsByJob = jobs.map(({ skills }) => skills.map((skill) => this.addRequirement(skill)));
    this.requirementIds = requirementsByJob.map((requirements) => requirements.map(({ id }) => id));
    this.cityKeys = jobs.map(({ city }) => matchKey(city));
    this.unskilledRanks = jobs
      .map(({ skills }, jobIndex) => ({ score: getMaxScore(skills.length, 0), jobIndex }))
      .sort(compareRanks);

    for (const [jobIndex, requirements] of requirementsByJob.entries()) {
      requirements.sort((first, second) => first.jobCount - second.jobCount);
      for (const [rarerCount, { bestRanks }] of requirements.entries()) {
        bestRanks.push({
          score: getMaxScore(requirements.length, requirements.length - rarerCount),
          jobIndex,
        });
      }
    }
    for (const { bestRanks } of this.requirements) bestRanks.sort(compareRanks);
  }

  /** The `limit` highest-scoring jobs that satisfy `isEligible`, best first. */
  findBestJobs(
    person: Candidate,
    skillIndex: SkillIndex,
    limit: number,
    isEligible: (job: Job, score: number) => boolean,
  ): ScoredJob<Job>[] {
    const metRequirements = this.findMetRequirements(skillIndex);
    const scoreJob = this.createScorer(person, metRequirements);
    const topRanks = new TopList<Rank>(limit, (first, second) => compareRanks(first, second) < 0);
    const isScored = new Uint8Array(this.jobs.length);
    for (const bestRanks of [...metRequirements.map(({ bestRanks }) => bestRanks), this.unskilledRanks]) {
      for (const bestRank of bestRanks) {
        if (!topRanks.accepts(bestRank)) break;
        const { jobIndex } = bestRank;
        if (isScored[jobIndex]) continue;
        isScored[jobIndex] = 1;
        const rank = { score: scoreJob(jobIndex), jobIndex };
        if (topRanks.accepts(rank) && isEligible(this.jobs[jobIndex] as Job, rank.score)) topRanks.add(rank);
      }
    }
    return topRanks.items.map(({ score, jobIndex }) => ({ job: this.jobs[jobIndex] as Job, score }));
  }

  /** The jobs with exactly one required skill that `skillIndex` does not meet. */
  findJobsMissingOneSkill(skillIndex: SkillIndex): JobWithMissingSkill<Job>[] {
    const metRequirements = this.findMetRequirements(skillIndex);
    const isMet = this.markRequirements(metRequirements);
    const metCounts = new Uint8Array(this.jobs.length);
    for (const { bestRanks } of metRequirements) {
      for (const { jobIndex } of bestRanks) metCounts[jobIndex] = (metCounts[jobIndex] ?? 0) + 1;
    }

    const results: JobWithMissingSkill<Job>[] = [];
    this.requirementIds.forEach((ids, jobIndex) => {
      if (metCounts[jobIndex] !== ids.length - 1) return;
      const job = this.jobs[jobIndex] as Job;
      const missingIndex = ids.findIndex((id) => !isMet[id]);
      const { key } = this.requirements[ids[missingIndex] as number] as Requirement;
      results.push({ job, missingSkill: job.skills[missingIndex] as RequiredSkill, key });
    });
    return results;
  }

  private addRequirement({ name, min_level: minLevel }: RequiredSkill): Requirement {
    const key = matchKey(name);
    const requirementsOfKey = this.requirementsByKey.get(key) ?? [];
    let requirement = requirementsOfKey.find((existing) => existing.minLevel === minLevel);
    if (!requirement) {
      requirement = { id: this.requirements.length, key, minLevel, jobCount: 0, bestRanks: [] };
      this.requirements.push(requirement);
      this.requirementsByKey.set(key, [...requirementsOfKey, requirement]);
    }
    requirement.jobCount += 1;
    return requirement;
  }

  private findMetRequirements(skillIndex: SkillIndex): Requirement[] {
    const metRequirements: Requirement[] = [];
    for (const key of new Set([...skillIndex.levels.keys(), ...skillIndex.certifiedKeys])) {
      for (const requirement of this.requirementsByKey.get(key) ?? []) {
        if (isSkillMet(skillIndex, key, requirement.minLevel)) metRequirements.push(requirement);
      }
    }
    return metRequirements;
  }

  /** An array with 1 at the `id` of each of `requirements`. */
  private markRequirements(requirements: Requirement[]): Uint8Array {
    const marks = new Uint8Array(this.requirements.length);
    for (const { id } of requirements) marks[id] = 1;
    return marks;
  }

  private createScorer(person: Candidate, metRequirements: Requirement[]): (jobIndex: number) => number {
    const isMet = this.markRequirements(metRequirements);
    const personCityKey = matchKey(person.city);
    return (jobIndex) => {
      const job = this.jobs[jobIndex] as Job;
      const ids = this.requirementIds[jobIndex] ?? [];
      return fitScore({
        required: ids.length,
        met: ids.reduce((count, id) => count + (isMet[id] ?? 0), 0),
        available: availabilityFit(job, person) === 'in_time',
        located: locationFit(job, person, this.cityKeys[jobIndex] === personCityKey) !== 'elsewhere',
      });
    };
  }
}
