import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import type { OwnEntries } from '@/hooks/entries/timesheet';
import { plural } from '@/lib/format';
import type { Week } from '@/lib/week';
import { AddButtons } from './AddButtons';
import { NotWorkedToggle } from './NotWorkedToggle';
import type { SheetTarget } from './OwnEntrySheet';
import { UnresolvedWeekBanner } from './UnresolvedWeekBanner';
import { WeekDays } from './WeekDays';
import { WeekTotals } from './WeekTotals';

interface Props {
  week: Week;
  ownEntries: OwnEntries;
  onOpen: (target: SheetTarget) => void;
}

export function WeekView({ week, ownEntries, onOpen }: Props): ReactElement {
  const { items, isComplete, isError, refetch } = ownEntries;
  const [firstRejectedItem] = week.rejectedItems;
  if (!isComplete && !isError) return <Skeleton />;
  return (
    <>
      {isError && (
        <Banner
          tone={isComplete ? 'neutral' : 'warn'}
          message={
            isComplete
              ? 'This is what was last loaded. You can keep logging.'
              : 'Earlier entries of this week did not load. You can still add new ones.'
          }
          action={{ label: 'Try again', onPress: refetch }}
        />
      )}
      {week.assignment.is_frozen && (
        <Banner
          tone="neutral"
          message={`${week.assignment.company_name} has left Shoal, so these entries can no longer change.`}
        />
      )}
      {firstRejectedItem && (
        <Banner
          tone="bad"
          message={`${plural(week.rejectedItems.length, 'entry was', 'entries were')} rejected.`}
          action={{ label: 'Fix', onPress: () => onOpen(firstRejectedItem) }}
        />
      )}
      <UnresolvedWeekBanner week={week} items={items} />
      <Card aria-label="Totals">
        <WeekTotals week={week} />
        <NotWorkedToggle week={week} />
      </Card>
      <AddButtons days={week.days} onOpen={onOpen} />
      <WeekDays days={week.days} onOpen={onOpen} />
    </>
  );
}
