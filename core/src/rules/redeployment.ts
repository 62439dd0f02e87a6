import { assessFit, type Candidate, type Fit, fitScore, isExpired, type Requirements } from './fit';
import { matchKey } from './text';

/** Someone is rolling off once their last assignment ends within this many days. */
export const ROLL_OFF_DAYS = 30;
/** The share who were placed again looks back this many days. */
export const PLACED_AGAIN_DAYS = 90;
export const SUGGESTED_JOBS = 3;

type OpenJob = Requirements & { id: string; city: string };

/** Gives a person's best-fitting jobs, but for those in `except`. Of equal fits, the one listed first wins. */
export type JobMatcher<Job> = (
  person: Candidate,
  today: string,
  except: readonly string[],
) => (Job & { fit: Fit })[];

function levelsOf(person: Candidate, today: string): Map<string, number> {
  const levels = new Map(person.skills.map(({ name, level }) => [matchKey(name), level]));
  for (const certification of person.certifications) {
    if (!isExpired(certification, today)) levels.set(matchKey(certification.name), Infinity);
  }
  return levels;
}

/** Indexes the jobs by skill, so that a page of people can be matched against thousands of them. */
export function jobMatcher<Job extends OpenJob>(jobs: readonly Job[]): JobMatcher<Job> {
  const needs = new Map<string, { at: number; level: number }[]>();
  const postings = jobs.map((job, at) => {
    for (const { name, min_level } of job.skills) {
      const key = matchKey(name);
      if (!needs.has(key)) needs.set(key, []);
      needs.get(key)?.push({ at, level: min_level });
    }
    const { skills, start_date, city, remote } = job;
    return { job, at, required: skills.length, start: Date.parse(start_date), city: matchKey(city), remote };
  });

  return (person, today, except) => {
    const metAt = new Uint8Array(jobs.length);
    for (const [key, held] of levelsOf(person, today)) {
      for (const { at, level } of needs.get(key) ?? []) if (held >= level) metAt[at] = (metAt[at] ?? 0) + 1;
    }

    const free = person.available_from === null ? Infinity : Date.parse(person.available_from);
    const home = matchKey(person.city);
    let best: { job: Job; score: number }[] = [];
    let toBeat = -1;
    for (const { job, at, required, start, city, remote } of postings) {
      const met = metAt[at] ?? 0;
      const available = free <= start;
      if (fitScore({ required, met, available, located: true }) <= toBeat) continue;
      const score = fitScore({
        required,
        met,
        available,
        located: city === home || (remote && person.remote_ok),
      });
      if (score <= toBeat || except.includes(job.id)) continue;
      best = [...best, { job, score }].sort((a, b) => b.score - a.score).slice(0, SUGGESTED_JOBS);
      toBeat = best[SUGGESTED_JOBS - 1]?.score ?? -1;
    }
    return best.map(({ job }) => ({ ...job, fit: assessFit(job, person, today) }));
  };
}
