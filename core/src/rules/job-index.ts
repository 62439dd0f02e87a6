import { LIMITS } from '../limits';
import {
  availabilityFit,
  type Candidate,
  fitScore,
  isSkillMet,
  locationFit,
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

export interface KeyedSkill extends RequiredSkill {
  /** The match key of `name`. */
  key: string;
}

export interface JobWithMissingSkill<Job> {
  job: Job;
  missingSkill: KeyedSkill;
}

/** The jobs that require one skill at `minLevel`. */
interface Posting {
  minLevel: number;
  jobIndexes: number[];
}

const PERFECT_SCORE = fitScore({ required: 0, met: 0, available: true, located: true });
const SKILL_COUNT_RANGE = LIMITS.jobSkills + 1;

/** The highest score that `met` of `required` skills allows, at the index `required * SKILL_COUNT_RANGE + met`. */
const MAX_SCORES = Uint8Array.from({ length: SKILL_COUNT_RANGE ** 2 }, (_, index) => {
  const required = Math.floor(index / SKILL_COUNT_RANGE);
  const met = Math.min(required, index % SKILL_COUNT_RANGE);
  return fitScore({ required, met, available: true, located: true });
});

function buildPostingsBySkill(skillsByJob: KeyedSkill[][]): Map<string, Posting[]> {
  const requirements = skillsByJob.flatMap((skills, jobIndex) =>
    skills.map((skill) => ({ skill, jobIndex })),
  );
  const postingsBySkill = new Map<string, Posting[]>();
  for (const [key, ofSkill] of groupBy(requirements, ({ skill }) => skill.key)) {
    const postings = [...groupBy(ofSkill, ({ skill }) => skill.min_level)].map(([minLevel, ofLevel]) => ({
      minLevel,
      jobIndexes: ofLevel.map(({ jobIndex }) => jobIndex),
    }));
    postingsBySkill.set(key, postings);
  }
  return postingsBySkill;
}

/** An inverted index from skills to jobs, for scoring one candidate against thousands of jobs. */
export class JobIndex<Job extends IndexableJob> {
  // These three are indexed like `jobs`.
  private readonly skillsByJob: KeyedSkill[][];
  private readonly requiredCounts: Uint8Array;
  private readonly cityKeys: string[];
  private readonly postingsBySkill: Map<string, Posting[]>;

  /** The order of `jobs` breaks ties between equal scores. */
  constructor(readonly jobs: readonly Job[]) {
    this.skillsByJob = jobs.map(({ skills }) =>
      skills.map(({ name, min_level }) => ({ name, min_level, key: matchKey(name) })),
    );
    this.requiredCounts = Uint8Array.from(jobs, ({ skills }) => skills.length);
    this.cityKeys = jobs.map(({ city }) => matchKey(city));
    this.postingsBySkill = buildPostingsBySkill(this.skillsByJob);
  }

  /** The `limit` highest-scoring jobs that satisfy `isEligible`, best first. */
  findBestJobs(
    person: Candidate,
    skillIndex: SkillIndex,
    limit: number,
    isEligible: (job: Job, score: number) => boolean,
  ): ScoredJob<Job>[] {
    const { jobs, requiredCounts, cityKeys } = this;
    const metCounts = this.countMetSkills(skillIndex);
    const personCityKey = matchKey(person.city);
    const bestJobs: ScoredJob<Job>[] = [];
    let scoreThreshold = -1;
    for (let jobIndex = 0; jobIndex < metCounts.length; jobIndex++) {
      const required = requiredCounts[jobIndex] ?? 0;
      const met = metCounts[jobIndex] ?? 0;
      // The upper bound rules out most jobs without reading their objects.
      if ((MAX_SCORES[required * SKILL_COUNT_RANGE + met] ?? Infinity) <= scoreThreshold) continue;
      const job = jobs[jobIndex] as Job;
      const available = availabilityFit(job, person) === 'in_time';
      const located = locationFit(job, person, cityKeys[jobIndex] === personCityKey) !== 'elsewhere';
      const score = fitScore({ required, met, available, located });
      if (score <= scoreThreshold || !isEligible(job, score)) continue;

      const insertIndex = bestJobs.findIndex((other) => other.score < score);
      bestJobs.splice(insertIndex < 0 ? bestJobs.length : insertIndex, 0, { job, score });
      if (bestJobs.length > limit) bestJobs.pop();
      scoreThreshold = bestJobs[limit - 1]?.score ?? -1;
      if (scoreThreshold === PERFECT_SCORE) break;
    }
    return bestJobs;
  }

  /** The jobs with exactly one required skill that `skillIndex` does not meet. */
  findJobsMissingOneSkill(skillIndex: SkillIndex): JobWithMissingSkill<Job>[] {
    const metCounts = this.countMetSkills(skillIndex);
    const results: JobWithMissingSkill<Job>[] = [];
    for (let jobIndex = 0; jobIndex < metCounts.length; jobIndex++) {
      if ((metCounts[jobIndex] ?? 0) + 1 !== this.requiredCounts[jobIndex]) continue;
      const missingSkill = this.skillsByJob[jobIndex]?.find(
        ({ key, min_level }) => !isSkillMet(skillIndex, key, min_level),
      );
      if (missingSkill) results.push({ job: this.jobs[jobIndex] as Job, missingSkill });
    }
    return results;
  }

  private countMetSkills(skillIndex: SkillIndex): Uint8Array {
    const metCounts = new Uint8Array(this.jobs.length);
    for (const key of new Set([...skillIndex.levels.keys(), ...skillIndex.certifiedKeys])) {
      for (const { minLevel, jobIndexes } of this.postingsBySkill.get(key) ?? []) {
        if (!isSkillMet(skillIndex, key, minLevel)) continue;
        for (const jobIndex of jobIndexes) metCounts[jobIndex] = (metCounts[jobIndex] ?? 0) + 1;
      }
    }
    return metCounts;
  }
}
