import { ANSWERS } from '@shoal/core/rules/events';

export const ANSWER_PILLS = {
  going: { label: 'Going', tone: 'good' },
  maybe: { label: 'Maybe', tone: 'warn' },
  no: { label: 'Not going', tone: 'neutral' },
} as const;

export const ANSWER_OPTIONS = ANSWERS.map((value) => ({ value, label: ANSWER_PILLS[value].label }));
