import { eventRoutes } from '@shoal/core/contract/events';
import { isStaff } from '@shoal/core/rules/access';
import Calendar from 'lucide-react-native/icons/calendar';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { Loadable } from '@/components/ui/Loadable';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { usePages } from '@/hooks/reads';
import { useUser } from '@/stores/session';
import { AgendaCard } from './AgendaCard';

/** The next three events on the user's calendar or, with `poolId`, of that pool at any distance. */
export function UpcomingEvents({ poolId }: { poolId?: string }): ReactElement {
  const isStaffUser = isStaff(useUser().role);
  const upcoming = usePages(eventRoutes.list, { pool_id: poolId, everywhere: !!poolId, limit: 3 });
  return (
    <Section title="Upcoming events" action={{ label: 'Calendar', href: '/events' }}>
      <Loadable query={upcoming} skeleton={<Skeleton rows={1} />}>
        {(events) => events.map((event) => <AgendaCard key={event.id} event={event} />)}
      </Loadable>
      {upcoming.data?.length === 0 && (
        <Card>
          <Fact icon={Calendar}>
            {isStaffUser || poolId ? 'Nothing is planned yet.' : 'Nothing is planned near you yet.'}
          </Fact>
        </Card>
      )}
      {isStaffUser && !!poolId && (
        <Button
          variant="secondary"
          small
          label="New event"
          icon={Plus}
          href={`/edit-event?pool=${poolId}`}
          className="self-start"
        />
      )}
    </Section>
  );
}
