import {
  assessIndexedFit,
  type Candidate,
  fitScore,
  type RequiredSkill,
  type Requirements,
  type SkillIndex,
} from './fit';
import { groupBy } from './groups';
import { matchKey } from './text';

export type IndexableJob = Requirements & { city: string };

interface ScoredJob<Job> {
  job: Job;
  score: number;
}

export interface JobWithMissingSkill<Job> {
  job: Job;
  missingSkill: RequiredSkill;
}

/** An inverted index from skills to jobs, for scoring one candidate against thousands of jobs. */
export class JobIndex<Job extends IndexableJob> {
  // Both are indexed like `jobs`.
  private readonly requiredCounts: Uint8Array;
  private readonly cityKeys: string[];
  private readonly postingsBySkill: Map<string, { jobIndex: number; min_level: number }[]>;

  /** The order of `jobs` breaks ties between equal scores. */
  constructor(readonly jobs: readonly Job[]) {
    this.requiredCounts = Uint8Array.from(jobs, ({ skills }) => skills.length);
    this.cityKeys = jobs.map(({ city }) => matchKey(city));
    const postings = jobs.flatMap(({ skills }, jobIndex) =>
      skills.map(({ name, min_level }) => ({ name, min_level, jobIndex })),
    );
    this.postingsBySkill = groupBy(postings, ({ name }) => matchKey(name));
  }

  /** The `limit` highest-scoring jobs that satisfy `isEligible`, best first. */
  findBestJobs(
    person: Candidate,
    skillIndex: SkillIndex,
    limit: number,
    isEligible: (job: Job, score: number) => boolean,
  ): ScoredJob<Job>[] {
    const metCounts = this.countMetSkills(skillIndex);
    const personCityKey = matchKey(person.city);
    const bestJobs: ScoredJob<Job>[] = [];
    let scoreThreshold = -1;
    for (let jobIndex = 0; jobIndex < metCounts.length; jobIndex++) {
      const required = this.requiredCounts[jobIndex] ?? 0;
      const met = metCounts[jobIndex] ?? 0;
      // The upper bound rules out most jobs without reading their objects.
      if (fitScore({ required, met, available: true, located: true }) <= scoreThreshold) continue;
      const job = this.jobs[jobIndex] as Job;
      const available = person.available_from !== null && person.available_from <= job.start_date;
      const located = this.cityKeys[jobIndex] === personCityKey || (job.remote && person.remote_ok);
      const score = fitScore({ required, met, available, located });
      if (score <= scoreThreshold || !isEligible(job, score)) continue;

      const insertIndex = bestJobs.findIndex((other) => other.score < score);
      bestJobs.splice(insertIndex < 0 ? bestJobs.length : insertIndex, 0, { job, score });
      if (bestJobs.length > limit) bestJobs.pop();
      scoreThreshold = bestJobs[limit - 1]?.score ?? -1;
    }
    return bestJobs;
  }

  /** The jobs with exactly one required skill that the person does not meet. */
  findJobsMissingOneSkill(person: Candidate, skillIndex: SkillIndex): JobWithMissingSkill<Job>[] {
    const metCounts = this.countMetSkills(skillIndex);
    return this.jobs
      .filter((_, jobIndex) => (metCounts[jobIndex] ?? 0) + 1 === this.requiredCounts[jobIndex])
      .map((job) => ({
        job,
        missingSkill: assessIndexedFit(job, person, skillIndex).missing[0] as RequiredSkill,
      }));
  }

  private countMetSkills({ levels, certifiedKeys }: SkillIndex): Uint8Array {
    const metCounts = new Uint8Array(this.jobs.length);
    for (const key of new Set([...levels.keys(), ...certifiedKeys])) {
      const level = certifiedKeys.has(key) ? Infinity : (levels.get(key) ?? 0);
      for (const { jobIndex, min_level } of this.postingsBySkill.get(key) ?? []) {
        if (level >= min_level) metCounts[jobIndex] = (metCounts[jobIndex] ?? 0) + 1;
      }
    }
    return metCounts;
  }
}
