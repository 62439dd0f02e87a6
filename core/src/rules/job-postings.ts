import { getMaxScore, type Requirements } from './fit';
import { matchKey } from './text';

export interface IndexableJob extends Requirements {
  id: string;
  city: string;
  /** Unique, and greater for a newer job. Of two jobs with one score, the newer comes first. */
  sortKey: string;
}

/** One skill, by its match key, at one minimum level. */
export interface KeyedSkill {
  key: string;
  minLevel: number;
}

export type SkillWithJobs<Job> = KeyedSkill & { jobs: Job[] };

/** Repeats some fields of `job`, with interned strings: a query's time is mostly the CPU's cache misses. */
export interface JobEntry<Job> extends Pick<IndexableJob, 'start_date' | 'remote'> {
  job: Job;
  /** The match key. */
  city: string;
  requiredCount: number;
  requirements: SkillRequirement<Job>[];
  newerJobCount: number;
  lastVisitedInQuery: number;
}

export interface Rank<Job> {
  score: number;
  entry: JobEntry<Job>;
}

/** The highest rank that a person who meets `met` of the job's skills can give it. */
export interface BestRank<Job> extends Rank<Job> {
  met: number;
}

export interface SkillRequirement<Job> extends KeyedSkill {
  jobCount: number;
  /** Its jobs, best first, for a person who meets none of a job's rarer requirements. */
  bestRanks: BestRank<Job>[];
  lastMetInQuery: number;
}

export function compareRanks<Job>(first: Rank<Job>, second: Rank<Job>): number {
  return second.score - first.score || first.entry.newerJobCount - second.entry.newerJobCount;
}

/** Returns a function that gives equal strings one instance. */
function createInterner(): (text: string) => string {
  const instances = new Map<string, string>();
  return (text) => {
    if (!instances.has(text)) instances.set(text, text);
    return instances.get(text) ?? text;
  };
}

/** An inverted index from skills to the jobs that require them. `JobIndex` adds the queries for a candidate. */
export class JobPostings<Job extends IndexableJob> {
  private entries: JobEntry<Job>[] = [];
  protected singleSkillJobs: { job: Job; skill: SkillRequirement<Job> }[] = [];
  /** Like `SkillRequirement.bestRanks`, for a person who meets none of a job's requirements. */
  protected unskilledRanks: BestRank<Job>[] = [];
  protected readonly requirementsByKey = new Map<string, SkillRequirement<Job>[]>();

  constructor(jobs: readonly Job[]) {
    this.replaceJobs([], jobs);
  }

  get jobCount(): number {
    return this.entries.length;
  }

  /** Removes the jobs with `removedIds`, then adds `addedJobs`. */
  replaceJobs(removedIds: readonly string[], addedJobs: readonly Job[]): void {
    const removedIdSet = new Set(removedIds);
    const removedEntries = new Set(this.entries.filter(({ job }) => removedIdSet.has(job.id)));
    const intern = createInterner();
    const addedEntries = addedJobs.map((job) => this.createEntry(job, intern));
    this.entries = [...this.entries.filter((entry) => !removedEntries.has(entry)), ...addedEntries];
    this.entries.sort((first, second) => (first.job.sortKey > second.job.sortKey ? -1 : 1));
    this.entries.forEach((entry, index) => (entry.newerJobCount = index));
    this.singleSkillJobs = this.entries
      .filter(({ requiredCount }) => requiredCount === 1)
      .flatMap(({ job, requirements }) => requirements.map((skill) => ({ job, skill })));
    for (const entry of addedEntries) this.addRanks(entry);

    const updateRanks = (ranks: BestRank<Job>[]): BestRank<Job>[] =>
      ranks.filter(({ entry }) => !removedEntries.has(entry)).sort(compareRanks);
    this.unskilledRanks = updateRanks(this.unskilledRanks);
    for (const requirement of new Set(
      [...removedEntries, ...addedEntries].flatMap((entry) => entry.requirements),
    )) {
      requirement.bestRanks = updateRanks(requirement.bestRanks);
      requirement.jobCount = requirement.bestRanks.length;
      const isKeyUnused = this.requirementsByKey
        .get(requirement.key)
        ?.every(({ jobCount }) => jobCount === 0);
      if (isKeyUnused) this.requirementsByKey.delete(requirement.key);
    }
  }

  listRequiredSkills(): SkillWithJobs<Job>[] {
    const skills: SkillWithJobs<Job>[] = [];
    for (const requirements of this.requirementsByKey.values()) {
      for (const { key, minLevel, bestRanks } of requirements) {
        if (bestRanks.length > 0)
          skills.push({ key, minLevel, jobs: bestRanks.map(({ entry }) => entry.job) });
      }
    }
    return skills;
  }

  private createEntry(job: Job, intern: (text: string) => string): JobEntry<Job> {
    const requirements = job.skills.map(({ name, min_level }) =>
      this.addRequirement(intern(matchKey(name)), min_level),
    );
    return {
      start_date: intern(job.start_date),
      city: intern(matchKey(job.city)),
      remote: job.remote,
      requiredCount: requirements.length,
      newerJobCount: 0,
      lastVisitedInQuery: 0,
      requirements,
      job,
    };
  }

  private addRequirement(key: string, minLevel: number): SkillRequirement<Job> {
    const requirementsOfKey = this.requirementsByKey.get(key) ?? [];
    let requirement = requirementsOfKey.find((existing) => existing.minLevel === minLevel);
    if (!requirement) {
      requirement = { key, minLevel, jobCount: 0, bestRanks: [], lastMetInQuery: 0 };
      this.requirementsByKey.set(key, [...requirementsOfKey, requirement]);
    }
    requirement.jobCount += 1;
    return requirement;
  }

  /** Any order of a job's requirements gives the right results, so it is not revised when the counts change. */
  private addRanks(entry: JobEntry<Job>): void {
    const required = entry.requirements.length;
    entry.requirements.sort((first, second) => first.jobCount - second.jobCount);
    for (const [rarerCount, { bestRanks }] of entry.requirements.entries()) {
      const met = required - rarerCount;
      bestRanks.push({ score: getMaxScore(required, met), entry, met });
    }
    this.unskilledRanks.push({ score: getMaxScore(required, 0), entry, met: 0 });
  }
}
