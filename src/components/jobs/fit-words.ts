import { type Fit, GOOD_FIT, type SkillFit } from '@shoal/core/rules/fit';
import type { InkTone } from '@/lib/theme';

const VERDICTS: { from: number; label: string; tone: InkTone }[] = [
  { from: 90, label: 'Strong fit', tone: 'good' },
  { from: GOOD_FIT, label: 'Good fit', tone: 'good' },
  { from: 40, label: 'Partial fit', tone: 'warn' },
];

export function verdictOn(score: number): { label: string; tone: InkTone } {
  return VERDICTS.find(({ from }) => score >= from) ?? { label: 'Low fit', tone: 'muted' };
}

interface Wording {
  availability: Record<Fit['availability'], string>;
  location: Record<Fit['location'], string>;
  has: string;
  lacks: string;
}

export const TO_TALENT: Wording = {
  availability: {
    in_time: 'You are free by the start date',
    late: 'You are free only after the start date',
    unknown: 'Your profile has no available-from date',
  },
  location: {
    same_city: 'It is in your city',
    remote: 'It is remote, and you take remote work',
    anywhere: 'Any place will do',
    elsewhere: 'It is in another city',
  },
  has: 'you have',
  lacks: 'not on your profile',
};

export const ABOUT_CANDIDATE: Wording = {
  availability: {
    in_time: 'Free in time',
    late: 'Not free in time',
    unknown: 'No available-from date',
  },
  location: {
    same_city: 'In the same city',
    remote: 'Works remotely',
    anywhere: 'Any place will do',
    elsewhere: 'In another city',
  },
  has: 'has',
  lacks: 'not on their profile',
};

export function describeSkill({ min_level, level, certified }: SkillFit, { has, lacks }: Wording): string {
  const listed = level === null ? lacks : `${has} level ${level}`;
  return `Needs level ${min_level} · ${certified ? `${has} a certificate` : listed}`;
}

export function describeSkills({ matched, missing }: Fit): string {
  const required = matched.length + missing.length;
  if (required === 0) return 'No skills required';
  return `${matched.length} of ${required} ${required === 1 ? 'skill' : 'skills'}`;
}
