import { eventRoutes } from '@shoal/core/contract/events';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { Loadable } from '@/components/ui/Loadable';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { usePages } from '@/hooks/reads';
import { EventCard } from './EventCard';

/** The next three on the user's calendar, or of one pool wherever they are. */
export function UpcomingEvents({ poolId }: { poolId?: string }): ReactElement {
  const upcoming = usePages(eventRoutes.list, { pool_id: poolId, everywhere: !!poolId, limit: 3 });
  return (
    <Section title="Upcoming events" action={{ label: 'Calendar', href: '/events' }}>
      <Loadable query={upcoming} skeleton={<Skeleton rows={1} />}>
        {(events) => events.map((event) => <EventCard key={event.id} event={event} />)}
      </Loadable>
      {upcoming.data?.length === 0 && (
        <Card>
          <Fact icon={Calendar}>{`Nothing is planned ${poolId ? 'for this pool' : 'near you'} yet.`}</Fact>
        </Card>
      )}
    </Section>
  );
}
