import { missingTimeRoutes, type MissingWeek } from '@shoal/core/contract/missing-time';
import { LIMITS } from '@shoal/core/limits';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useFilters } from '@/hooks/filters';
import { usePages } from '@/hooks/reads';
import { patchPages, useWrite } from '@/hooks/writes';
import { formatDate } from '@/lib/format';

function useSendNudges(): (weeks: MissingWeek[]) => Promise<unknown> {
  const { list, sendNudges } = missingTimeRoutes;
  const sendRequest = useWrite(sendNudges, {
    refresh: [list],
    optimistic: (cache, { assignment_ids }) =>
      patchPages(cache, list, {}, (items) =>
        items.map((week) =>
          assignment_ids.includes(week.assignment_id) ? { ...week, nudged_today: true } : week,
        ),
      ),
  });
  return (weeks) => sendRequest({ assignment_ids: weeks.map((week) => week.assignment_id) });
}

function MissingRow({ week, onNudge }: { week: MissingWeek; onNudge: () => Promise<unknown> }): ReactElement {
  return (
    <Row
      title={week.talent_name}
      subtitle={`${week.job_title} · week of ${formatDate(week.week_start, 'short')}`}
      leading={<Avatar name={week.talent_name} />}
      href={`/assignments/${week.assignment_id}`}
      className="-ml-2"
      actions={
        week.nudged_today ? (
          <Pill label="Nudged" tone="good" icon={Check} />
        ) : (
          <Button
            variant="secondary"
            small
            label="Nudge"
            aria-label={`Nudge ${week.talent_name}`}
            onPress={onNudge}
          />
        )
      }
    />
  );
}

/** Opens a sheet that lists the assignments with no submitted hours in the previous week. */
export function MissingTimeButton(): ReactElement {
  const [filters, setFilters] = useFilters('missing');
  const missing = usePages(missingTimeRoutes.list, {});
  const sendNudges = useSendNudges();
  const weeks = missing.data ?? [];
  const nudgeableWeeks = weeks.filter((week) => !week.nudged_today).slice(0, LIMITS.batch);
  const countSuffix = weeks.length > 0 ? ` (${weeks.length}${missing.hasNextPage ? '+' : ''})` : '';
  const closeSheet = (): void => setFilters({ missing: null });
  return (
    <>
      <Button
        variant="secondary"
        small
        label={`Missing time${countSuffix}`}
        icon={CalendarClock}
        onPress={() => setFilters({ missing: 'open' })}
      />
      <Sheet
        open={!!filters.missing}
        title="Missing time"
        scroll={false}
        onClose={closeSheet}
        footer={
          nudgeableWeeks.length > 1 && (
            <Button
              label={`Nudge these ${nudgeableWeeks.length}`}
              icon={BellRing}
              onPress={() => sendNudges(nudgeableWeeks)}
            />
          )
        }
      >
        <PagedList
          query={missing}
          flush
          keyOf={(week) => week.assignment_id}
          header={
            weeks.length > 0 && (
              <Text variant="small">
                No hours were submitted for last week. You can nudge each person once a day.
              </Text>
            )
          }
          renderItem={(week) => <MissingRow week={week} onNudge={() => sendNudges([week])} />}
          empty={
            <EmptyState
              icon={CircleCheck}
              tone="good"
              title="Last week is all in"
              message="Everyone has submitted hours, or marked the week as not worked."
              action={{ label: 'Done', onPress: closeSheet }}
            />
          }
        />
      </Sheet>
    </>
  );
}
