import type { ListedJob } from '@shoal/core/contract/jobs';
import type { ApplicationStatus, JobStatus } from '@shoal/core/rules/stages';
import type { Tone } from '@/lib/theme';

type Pills<Status extends string> = Record<Status, { label: string; tone: Tone }>;

export const JOB_STATUS_PILLS: Pills<JobStatus> = {
  draft: { label: 'Draft', tone: 'warn' },
  open: { label: 'Open', tone: 'good' },
  filled: { label: 'Filled', tone: 'info' },
  closed: { label: 'Closed', tone: 'neutral' },
};

export const APPLICATION_PILLS: Pills<ApplicationStatus> = {
  applied: { label: 'Applied', tone: 'info' },
  offered: { label: 'Offered', tone: 'accent' },
  hired: { label: 'Hired', tone: 'good' },
  not_selected: { label: 'Not selected', tone: 'neutral' },
};

export function describePlace({ city, remote }: Pick<ListedJob, 'city' | 'remote'>): string {
  return remote ? `${city} or remote` : city;
}
