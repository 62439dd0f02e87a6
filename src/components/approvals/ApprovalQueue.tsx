import { approvalRoutes, type QueuedEntry } from '@shoal/core/contract/approvals';
import { LIMITS } from '@shoal/core/limits';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import UserCheck from 'lucide-react-native/icons/user-check';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useDecisions, useQueueFilter } from '@/hooks/approvals';
import { usePages } from '@/hooks/reads';
import { groupByWeek } from '@/lib/approval-weeks';
import { ApprovalWeekCard } from './ApprovalWeekCard';
import { BulkDecisions } from './BulkDecisions';
import type { QueueActions } from './DecisionButtons';
import { QueueFilters } from './QueueFilters';
import { ReasonSheet } from './ReasonSheet';
import { SubstitutesSheet } from './SubstitutesSheet';

/** In a longer queue the cards start collapsed, so that a team fits on one screen. */
const MAX_EXPANDED_WEEKS = 2;

const EMPTY_STATES = {
  submitted: {
    title: 'Nothing is waiting',
    message: 'Hours and expenses arrive here when people submit their week.',
    action: { label: 'Go to payroll', href: '/payroll' },
  },
  approved: {
    title: 'No approvals to undo',
    message: 'Approved entries stay here until they go into a pay run.',
    action: { label: 'See reports', href: '/reports' },
  },
};

export function ApprovalQueue(): ReactElement {
  const [filter, setParams] = useQueueFilter();
  const queue = usePages(approvalRoutes.list, { ...filter, limit: LIMITS.largestPage });
  const { approveEntries } = useDecisions();
  const [reasonEntries, setReasonEntries] = useState<QueuedEntry[] | null>(null);
  const [isSubstitutesOpen, setIsSubstitutesOpen] = useState(false);

  const { status } = filter;
  const weeks = groupByWeek(queue.data ?? [], queue.hasNextPage);
  const isShortQueue = weeks.length <= MAX_EXPANDED_WEEKS && !queue.hasNextPage;
  const actions: QueueActions = { status, onApprove: approveEntries, onRequestReason: setReasonEntries };
  const noMatchState = {
    title: 'No entries match',
    message: 'Try another name or job.',
    action: { label: 'Clear filters', onPress: () => setParams({ name: null, job: null }) },
  };
  const emptyState = filter.name || filter.job_id ? noMatchState : EMPTY_STATES[status];

  return (
    <Screen
      title="Approvals"
      width="wide"
      body="list"
      actions={
        <Button
          small
          variant="secondary"
          label="Substitutes"
          icon={UserCheck}
          onPress={() => setIsSubstitutesOpen(true)}
        />
      }
      footer={status === 'submitted' && weeks.length > 0 && <BulkDecisions queue={queue} actions={actions} />}
    >
      <PagedList
        query={{ ...queue, data: queue.data && weeks }}
        keyOf={(week) => week.key}
        header={<QueueFilters />}
        renderItem={(week) => (
          <ApprovalWeekCard week={week} actions={actions} defaultExpanded={isShortQueue} />
        )}
        empty={<EmptyState icon={ClipboardCheck} {...emptyState} />}
      />
      {reasonEntries && (
        <ReasonSheet status={status} entries={reasonEntries} onClose={() => setReasonEntries(null)} />
      )}
      {isSubstitutesOpen && <SubstitutesSheet onClose={() => setIsSubstitutesOpen(false)} />}
    </Screen>
  );
}
