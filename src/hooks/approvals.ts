import { approvalRoutes, type QueuedEntry, type Selection } from '@shoal/core/contract/approvals';
import { buildSelection } from '@shoal/core/rules/approvals';
import type { QueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { formatEntryCount } from '@/lib/format';
import { toast } from '@/stores/toast';
import { useFilters } from './filters';
import { patchPages, useWrite } from './writes';

export type QueueStatus = 'submitted' | 'approved';

interface QueueFilter {
  status: QueueStatus;
  own: boolean;
  assignment_id?: string;
  job_id?: string;
  name?: string;
}

type QueueParams = Partial<Record<'status' | 'own' | 'assignment' | 'job' | 'name', string | null>>;

/** The queue's filter, read from the URL, and a setter for its query parameters. */
export function useQueueFilter(): [filter: QueueFilter, setParams: (params: QueueParams) => void] {
  const [params, setParams] = useFilters('status', 'own', 'assignment', 'job', 'name');
  const status = params.status === 'approved' ? 'approved' : 'submitted';
  return [
    {
      status,
      own: params.own === 'true',
      assignment_id: params.assignment,
      job_id: params.job,
      name: params.name,
    },
    setParams,
  ];
}

/** An approved card is replaced by the next one, so the second press of a double press would approve that one too. */
const DOUBLE_PRESS_INTERVAL_MS = 400;

interface Decisions {
  approveEntries: (entries: QueuedEntry[]) => Promise<void>;
  rejectEntries: (entries: QueuedEntry[], reason: string) => Promise<void>;
  undoApprovals: (entries: QueuedEntry[], reason: string) => Promise<void>;
}

function removeFromQueue(
  cache: QueryClient,
  status: QueueStatus,
  { time_entry_ids = [], expense_ids = [] }: Partial<Selection>,
): void {
  const removedIds = new Set([...time_entry_ids, ...expense_ids]);
  patchPages(cache, approvalRoutes.list, { status }, (entries) =>
    entries.filter(({ id }) => !removedIds.has(id)),
  );
}

function getLatestSince(entries: QueuedEntry[]): string | undefined {
  return entries
    .map(({ since }) => since)
    .sort()
    .at(-1);
}

/** Each decision removes its entries from the cached queue optimistically. */
export function useDecisions(): Decisions {
  const sendDecision = useWrite(approvalRoutes.decide, {
    optimistic: (cache, selection) => removeFromQueue(cache, 'submitted', selection),
  });
  const sendUndo = useWrite(approvalRoutes.undo, {
    optimistic: (cache, selection) => removeFromQueue(cache, 'approved', selection),
  });
  const lastApprovalTime = useRef(0);
  return {
    approveEntries: async (entries) => {
      if (Math.abs(Date.now() - lastApprovalTime.current) < DOUBLE_PRESS_INTERVAL_MS) return;
      lastApprovalTime.current = Date.now();
      await sendDecision({
        ...buildSelection(entries),
        latest_since: getLatestSince(entries),
        decision: 'approve',
      });
      toast(`${formatEntryCount(entries.length)} approved.`);
    },
    rejectEntries: async (entries, reason) => {
      await sendDecision({
        ...buildSelection(entries),
        latest_since: getLatestSince(entries),
        decision: 'reject',
        reason,
      });
      toast(`${formatEntryCount(entries.length)} rejected.`);
    },
    undoApprovals: async (entries, reason) => {
      await sendUndo({ ...buildSelection(entries), reason });
      toast(`${formatEntryCount(entries.length)} back in Waiting.`);
    },
  };
}
