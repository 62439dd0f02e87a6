import { randomUUID } from 'node:crypto';
import { addDays, dateIn } from '@shoal/core/rules/dates';

// Imported under both Vitest and Jest, so this module must import neither.

/** The date that many days from today, in UTC, which is the zone of the companies made here. */
export const day = (offset = 0) => addDays(dateIn('UTC', new Date()), offset);

export const newAddress = () => `${randomUUID().slice(0, 13)}@example.com`;

export const PROFILE = {
  display_name: 'Inês Araújo',
  city: 'Porto',
  employment_status: 'contracting',
  available_from: '2020-01-01',
  hours_per_week: 40,
  remote_ok: false,
  skills: [{ name: 'Welding', level: 4 }],
};

export const JOB = {
  title: 'Hull welder',
  description: 'Plate work on two ferries.',
  city: 'Porto',
  remote: false,
  start_date: day(7),
  openings: 1,
  skills: [{ name: 'Welding', min_level: 3 }],
};

export const TERMS = { start_date: day(-60), end_date: day(60), hourly_rate: '20.00', currency: 'EUR' };
