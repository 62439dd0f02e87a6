import { matchKey } from './text';

export const FIT_POINTS = { skills: 70, availability: 20, location: 10 } as const;

/** From this score, a member is told of a new job. */
export const GOOD_FIT = 70;

export interface RequiredSkill {
  name: string;
  min_level: number;
}

/** What a job, or a search without one, asks for. With no city, everyone is in the right place. */
export interface Requirements {
  skills: readonly RequiredSkill[];
  start_date: string;
  city: string | null;
  remote: boolean;
}

export interface Candidate {
  skills: readonly { name: string; level: number }[];
  certifications: readonly { name: string; expires_on: string | null }[];
  available_from: string | null;
  city: string;
  remote_ok: boolean;
}

export interface SkillFit extends RequiredSkill {
  /** The level that the person listed, if any. */
  level: number | null;
  certified: boolean;
}

export const AVAILABILITY_FITS = ['in_time', 'late', 'unknown'] as const;
export const LOCATION_FITS = ['same_city', 'remote', 'anywhere', 'elsewhere'] as const;

export interface Fit {
  score: number;
  matched: SkillFit[];
  missing: SkillFit[];
  availability: (typeof AVAILABILITY_FITS)[number];
  location: (typeof LOCATION_FITS)[number];
}

/** All that a score depends on. */
interface FitFacts {
  required: number;
  met: number;
  available: boolean;
  located: boolean;
}

export type FitPoints = Record<keyof typeof FIT_POINTS, number>;

export function fitPoints({ required, met, available, located }: FitFacts): FitPoints {
  return {
    skills: required === 0 ? FIT_POINTS.skills : Math.round((FIT_POINTS.skills * met) / required),
    availability: available ? FIT_POINTS.availability : 0,
    location: located ? FIT_POINTS.location : 0,
  };
}

export function fitScore(facts: FitFacts): number {
  const { skills, availability, location } = fitPoints(facts);
  return skills + availability + location;
}

export function factsOf({ matched, missing, availability, location }: Omit<Fit, 'score'>): FitFacts {
  return {
    required: matched.length + missing.length,
    met: matched.length,
    available: availability === 'in_time',
    located: location !== 'elsewhere',
  };
}

/** The highest score of a person who meets `met` of `required` skills. */
export function getMaxScore(required: number, met: number): number {
  return fitScore({ required, met, available: true, located: true });
}

/** A certification is valid through its expiry day. */
export function isExpired(certification: { expires_on: string | null }, today: string): boolean {
  return certification.expires_on !== null && certification.expires_on < today;
}

export function availabilityFit(
  job: Pick<Requirements, 'start_date'>,
  person: Candidate,
): Fit['availability'] {
  if (person.available_from === null) return 'unknown';
  return person.available_from <= job.start_date ? 'in_time' : 'late';
}

/** `hasSameCityKey` is a parameter so that a caller that scores many jobs can compute the match keys once. */
export function locationFit(
  job: Pick<Requirements, 'city' | 'remote'>,
  person: Candidate,
  hasSameCityKey: boolean,
): Fit['location'] {
  if (job.city === null) return 'anywhere';
  if (person.city !== '' && hasSameCityKey) return 'same_city';
  return job.remote && person.remote_ok ? 'remote' : 'elsewhere';
}

/** A candidate's skill levels and valid certifications, by match key. */
export interface SkillIndex {
  levels: Map<string, number>;
  certifiedKeys: Set<string>;
}

export function indexSkills({ skills, certifications }: Candidate, today: string): SkillIndex {
  const validCertifications = certifications.filter((certification) => !isExpired(certification, today));
  return {
    levels: new Map(skills.map(({ name, level }) => [matchKey(name), level])),
    certifiedKeys: new Set(validCertifications.map(({ name }) => matchKey(name))),
  };
}

/** A valid certification meets a skill at any level. */
export function isSkillMet({ levels, certifiedKeys }: SkillIndex, key: string, minLevel: number): boolean {
  return (levels.get(key) ?? 0) >= minLevel || certifiedKeys.has(key);
}

/** `assessFit` with the result of `indexSkills`, which a caller reuses across many jobs. */
export function assessIndexedFit(job: Requirements, person: Candidate, skillIndex: SkillIndex): Fit {
  const { levels, certifiedKeys } = skillIndex;
  const matched: SkillFit[] = [];
  const missing: SkillFit[] = [];
  for (const { name, min_level } of job.skills) {
    const key = matchKey(name);
    const skill = { name, min_level, level: levels.get(key) ?? null, certified: certifiedKeys.has(key) };
    (isSkillMet(skillIndex, key, min_level) ? matched : missing).push(skill);
  }

  const availability = availabilityFit(job, person);
  const location = locationFit(job, person, matchKey(job.city ?? '') === matchKey(person.city));
  const score = fitScore(factsOf({ matched, missing, availability, location }));
  return { score, matched, missing, availability, location };
}

export function assessFit(job: Requirements, person: Candidate, today: string): Fit {
  return assessIndexedFit(job, person, indexSkills(person, today));
}
