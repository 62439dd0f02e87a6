import { eventRoutes } from '@shoal/core/contract/events';
import { isStaff } from '@shoal/core/rules/access';
import { router, usePathname } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Toggle } from '@/components/ui/ToggleField';
import { useCalendarFilters } from '@/hooks/events';
import { usePages } from '@/hooks/reads';
import { getMonthStart, getMonthEnd } from '@/lib/events/months';
import { formatDate } from '@/lib/format';
import { useUser } from '@/stores/session';
import { AgendaCard } from './AgendaCard';
import { CalendarEmptyState } from './CalendarEmptyState';
import { MonthGrid } from './MonthGrid';

export function MonthAgenda(): ReactElement {
  const isStaffUser = isStaff(useUser().role);
  const pathname = usePathname();
  const filters = useCalendarFilters();
  const { month, day } = filters;
  const everywhere = !!filters.everywhere;
  const events = usePages(eventRoutes.list, {
    from: day ?? getMonthStart(month),
    to: day ?? getMonthEnd(month),
    everywhere,
  });
  const header = (
    <>
      <MonthGrid {...filters} />
      {!isStaffUser && (
        <Toggle
          label="Show events further away"
          value={everywhere}
          onChange={(isEnabled) => router.setParams({ everywhere: isEnabled ? 'yes' : undefined })}
        />
      )}
      {!!day && (
        <Section
          title={formatDate(day, 'weekday')}
          action={{ label: 'Whole month', onPress: () => router.setParams({ month, day: undefined }) }}
        />
      )}
    </>
  );
  return (
    <Screen
      title="Events"
      body="list"
      actions={
        isStaffUser && (
          <Button small label="New event" icon={Plus} href={{ pathname: '/edit-event', params: { day } }} />
        )
      }
    >
      <PagedList
        query={events}
        keyOf={({ id }) => id}
        header={header}
        empty={<CalendarEmptyState {...filters} />}
        renderItem={(event) => (
          <AgendaCard event={event} params={filters} selected={pathname === `/events/${event.id}`} />
        )}
      />
    </Screen>
  );
}
