import type { ListedJob } from '@shoal/core/contract/jobs';
import type { JobStatus } from '@shoal/core/rules/stages';
import Plus from 'lucide-react-native/icons/plus';
import type { Action } from '@/components/ui/Button';
import { formatCount, plural } from '@/lib/format';
import type { Tone } from '@/lib/theme';

export const NEW_JOB_ACTION: Action = { label: 'New job', icon: Plus, href: '/edit-job' };

export const JOB_STATUS_PILLS: Record<JobStatus, { label: string; tone: Tone }> = {
  draft: { label: 'Draft', tone: 'warn' },
  open: { label: 'Open', tone: 'good' },
  filled: { label: 'Filled', tone: 'info' },
  closed: { label: 'Closed', tone: 'neutral' },
};

export function describePlace({ city, remote }: Pick<ListedJob, 'city' | 'remote'>): string {
  return remote ? `${city} or remote` : city;
}

export function formatFilledOpenings({ filled, openings }: Pick<ListedJob, 'filled' | 'openings'>): string {
  return `${formatCount(filled)} of ${plural(openings, 'opening')} filled`;
}
