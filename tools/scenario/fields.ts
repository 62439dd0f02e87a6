import { randomUUID } from 'node:crypto';
import type { eventRoutes } from '@shoal/core/contract/events';
import type { jobRoutes } from '@shoal/core/contract/jobs';
import type { profileRoutes } from '@shoal/core/contract/profiles';
import type { Sent } from '@shoal/core/contract/route';
import { addDays, dateIn } from '@shoal/core/rules/dates';

/** The date `dayOffset` days from today in UTC, which is the time zone of the scenario's company. */
export const getDate = (dayOffset: number): string => addDays(dateIn('UTC', new Date()), dayOffset);

export const createEmail = (): string => `${randomUUID()}@example.com`;

export const CITY = 'Porto';
export const COORDINATES = { lat: 41.15, lng: -8.61 };
export const ENTRY_DATE = getDate(-1);
/** Early enough that a pay run through this date claims none of an existing company's entries. */
export const PAY_RUN_DATE = getDate(-2000);

export const COMPANY_FIELDS = {
  name: 'Douro Marine',
  display_name: 'Marta Reis',
  time_zone: 'UTC',
  currency: 'EUR',
};
export const POOL_FIELDS = { name: 'Yard crew', city: CITY, is_open: true };
export const POST_FIELDS = { title: 'Dry dock reopens', body: 'Work starts again on Monday.' };
export const TIME_FIELDS = { work_date: ENTRY_DATE, hours: '0.01', note: 'Deck plates' };
export const EXPENSE_FIELDS = {
  spent_on: ENTRY_DATE,
  amount: '12',
  currency: 'EUR',
  category: 'meals',
  note: 'Lunch',
} as const;
export const ASSIGNMENT_TERMS = {
  start_date: PAY_RUN_DATE,
  end_date: getDate(10),
  hourly_rate: '20',
  currency: 'EUR',
};

export const PROFILE_FIELDS = {
  display_name: 'Inês Araújo',
  city: CITY,
  employment_status: 'contracting',
  available_from: getDate(-30),
  hours_per_week: 40,
  remote_ok: false,
  skills: [{ name: 'Welding', level: 4 }],
  certifications: [{ name: 'First aid', issuer: 'Red Cross', expires_on: getDate(10) }],
} satisfies Sent<typeof profileRoutes.save>;

export const JOB_FIELDS = {
  title: 'Hull welder',
  description: 'Plate work on two ferries.',
  city: CITY,
  remote: false,
  start_date: getDate(20),
  openings: 5,
  skills: [{ name: 'Welding', min_level: 3 }],
} satisfies Omit<Sent<typeof jobRoutes.create>, 'pool_ids'>;

export const EVENT_FIELDS = {
  ...COORDINATES,
  title: 'Open evening',
  starts_at: `${getDate(5)}T18:00:00Z`,
  ends_at: `${getDate(5)}T20:00:00Z`,
  venue: 'Dock 2',
  city: CITY,
  radius_km: 50,
} satisfies Omit<Sent<typeof eventRoutes.create>, 'pool_id'>;
