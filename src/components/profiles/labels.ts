import type { Profile } from '@shoal/core/contract/profiles';
import { LEVEL_NAMES } from '@shoal/core/contract/skills';
import { formatDate } from '@/lib/format';
import { today } from '@/lib/today';

export const LEVELS = LEVEL_NAMES.map((_, index) => index + 1);

export function levelName(level: number): string {
  return LEVEL_NAMES[level - 1] ?? '';
}

export const STATUS_LABELS: Record<Profile['employment_status'], string> = {
  employed: 'Employed',
  unemployed: 'Between jobs',
  contracting: 'Contracting',
  student: 'Student',
};

export function availabilityLabel(from: string | null): string {
  if (from === null) return 'No available-from date';
  return from <= today() ? 'Available now' : `Available from ${formatDate(from)}`;
}
