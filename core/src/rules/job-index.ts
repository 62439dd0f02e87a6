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

export interface IndexableJob extends Requirements {
  id: string;
  city: string;
  /** Unique, and greater for a newer job. Of two jobs with one score, the newer comes first. */
  sortKey: string;
}

/** One skill, by its match key, at one minimum level. */
interface KeyedSkill {
  key: string;
  minLevel: number;
}

export type JobWithMissingSkill<Job> = { job: Job; skill: KeyedSkill };
export type SkillWithJobs<Job> = KeyedSkill & { jobs: Job[] };

/** Repeats some fields of `job`, with shared strings: a query's time is mostly the CPU's cache misses. */
interface Entry<Job> extends Pick<IndexableJob, 'start_date' | 'remote'> {
  job: Job;
  /** The match key. */
  city: string;
  requiredCount: number;
  requirements: Requirement<Job>[];
  /** The number of newer jobs. */
  age: number;
  lastVisitedInQuery: number;
}

interface Rank<Job> {
  score: number;
  entry: Entry<Job>;
}

/** The highest rank that a person who meets `met` of the job's skills can give it. */
interface BestRank<Job> extends Rank<Job> {
  met: number;
}

interface Requirement<Job> extends KeyedSkill {
  jobCount: number;
  /** Its jobs, best first, for a person who meets none of a job's rarer requirements. */
  bestRanks: BestRank<Job>[];
  lastMetInQuery: number;
}

function compareRanks<Job>(first: Rank<Job>, second: Rank<Job>): number {
  return second.score - first.score || first.entry.age - second.entry.age;
}

const isRankedBefore = <Job>(first: Rank<Job>, second: Rank<Job>): boolean => compareRanks(first, second) < 0;

/**
 * An inverted index from skills to jobs, for scoring one candidate against thousands of jobs. A job is reached through
 * the rarest requirement that the candidate meets, so only the start of a common skill's long list has to be read.
 */
export class JobIndex<Job extends IndexableJob> {
  private entries: Entry<Job>[] = [];
  private singleSkillJobs: { job: Job; skill: Requirement<Job> }[] = [];
  /** Like `Requirement.bestRanks`, for a person who meets none of a job's requirements. */
  private unskilledRanks: BestRank<Job>[] = [];
  private readonly sharedStrings = new Map<string, string>();
  private readonly requirementsByKey = new Map<string, Requirement<Job>[]>();
  /** A query marks requirements and entries with its number, which is several times faster than keeping them in sets. */
  private queryNumber = 0;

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
    const addedEntries = addedJobs.map((job) => this.createEntry(job));
    this.entries = [...this.entries.filter((entry) => !removedEntries.has(entry)), ...addedEntries];
    this.entries.sort((first, second) => (first.job.sortKey > second.job.sortKey ? -1 : 1));
    this.entries.forEach((entry, index) => (entry.age = index));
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

  private createEntry(job: Job): Entry<Job> {
    const requirements = job.skills.map((skill) => this.addRequirement(skill));
    return {
      start_date: this.shareString(job.start_date),
      city: this.shareString(matchKey(job.city)),
      remote: job.remote,
      requiredCount: requirements.length,
      age: 0,
      lastVisitedInQuery: 0,
      requirements,
      job,
    };
  }

  private shareString(text: string): string {
    if (!this.sharedStrings.has(text)) this.sharedStrings.set(text, text);
    return this.sharedStrings.get(text) ?? text;
  }

  private addRequirement({ name, min_level: minLevel }: RequiredSkill): Requirement<Job> {
    const key = this.shareString(matchKey(name));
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
  private addRanks(entry: Entry<Job>): void {
    const required = entry.requirements.length;
    entry.requirements.sort((first, second) => first.jobCount - second.jobCount);
    for (const [rarerCount, { bestRanks }] of entry.requirements.entries()) {
      const met = required - rarerCount;
      bestRanks.push({ score: getMaxScore(required, met), entry, met });
    }
    this.unskilledRanks.push({ score: getMaxScore(required, 0), entry, met: 0 });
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
  private visitOnce(entry: Entry<Job>): boolean {
    const isFirstVisit = entry.lastVisitedInQuery !== this.queryNumber;
    entry.lastVisitedInQuery = this.queryNumber;
    return isFirstVisit;
  }

  private isMet(requirement: Requirement<Job>): boolean {
    return requirement.lastMetInQuery === this.queryNumber;
  }

  private countMetRequirements({ requirements }: Entry<Job>): number {
    let metCount = 0;
    for (const requirement of requirements) if (this.isMet(requirement)) metCount++;
    return metCount;
  }
}
