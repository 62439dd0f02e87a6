import { moderationRoutes } from '@shoal/core/contract/messages';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { ReportedMessage } from '@/components/messages/ReportedMessage';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { useFilters } from '@/hooks/filters';
import { usePages } from '@/hooks/reads';

const VIEWS = [
  { value: 'open', label: 'Open' },
  { value: 'handled', label: 'Handled' },
];

export default function Moderation(): ReactElement {
  const [filters, setFilters] = useFilters('view');
  const isHandledView = filters.view === 'handled';
  const reports = usePages(moderationRoutes.list, { handled: isHandledView });
  const otherView = isHandledView ? 'open' : 'handled';
  return (
    <Screen title="Moderation" subtitle="Messages that people in your pools reported" body="list">
      <PagedList
        query={reports}
        keyOf={({ id }) => id}
        renderItem={(report) => <ReportedMessage report={report} />}
        header={
          <Segments
            label="Reports"
            options={VIEWS}
            value={isHandledView ? 'handled' : 'open'}
            onChange={(view) => setFilters({ view })}
          />
        }
        empty={
          <EmptyState
            icon={ShieldCheck}
            tone="good"
            title={isHandledView ? 'Nothing handled yet' : 'No open reports'}
            message="You get a notice when someone reports a message."
            action={{ label: `See ${otherView} reports`, onPress: () => setFilters({ view: otherView }) }}
          />
        }
      />
    </Screen>
  );
}
