import { assignmentRoutes } from '@shoal/core/contract/assignments';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useRead } from '@/hooks/reads';
import { formatDateRange } from '@/lib/format';

const MAX_LISTED_OVERLAPS = 5;

interface Props {
  talentIds: string[];
  startDate: string;
  endDate: string;
}

/** Lists the company's assignments of `talentIds` that overlap `startDate` to `endDate`. It does not block the hire. */
export function OverlapWarning({ talentIds, startDate, endDate }: Props): ReactElement | null {
  const input = {
    talent_ids: talentIds,
    start_date: startDate,
    end_date: endDate,
    limit: MAX_LISTED_OVERLAPS,
  };
  const enabled = assignmentRoutes.overlaps.input.safeParse(input).success && startDate <= endDate;
  const { data } = useRead(assignmentRoutes.overlaps, input, { enabled, keepPrevious: enabled });
  if (!data?.items.length) return null;
  const lines = data.items.map(
    (other) =>
      `${other.talent_name} is already on ${other.job_title}, ${formatDateRange(other.start_date, other.end_date)}.`,
  );
  if (data.next_cursor) lines.push('More of the crew overlap too.');
  return <Banner tone="warn" message={lines.join('\n')} />;
}
