import type { EntryStatus } from '@shoal/core/rules/entries';
import type { ReactElement } from 'react';
import { Pill } from '@/components/ui/Pill';
import type { Tone } from '@/lib/theme';

const looks: Record<EntryStatus, { label: string; tone: Tone }> = {
  draft: { label: 'Draft', tone: 'neutral' },
  submitted: { label: 'Submitted', tone: 'info' },
  approved: { label: 'Approved', tone: 'good' },
  rejected: { label: 'Rejected', tone: 'bad' },
};

export function EntryStatusPill({ status }: { status: EntryStatus }): ReactElement {
  return <Pill {...looks[status]} />;
}
