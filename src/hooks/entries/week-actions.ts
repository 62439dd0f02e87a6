import { entryRoutes } from '@shoal/core/contract/entries';
import { sumHours } from '@shoal/core/rules/hours';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { formatHours, plural } from '@/lib/format';
import type { LocalEntry, QueueRecord } from '@/lib/queue/record';
import type { Week } from '@/lib/week';
import { createUnreachableError } from '@/services/api-error';
import { confirm } from '@/stores/confirm';
import { toast } from '@/stores/toast';
import { useApi } from '../api';
import { refreshAfterWrite } from '../writes';
import { replaceCachedEntry } from './cache';
import { useQueue } from './queue';

/** Example: "40 h and 2 expenses". */
function formatEntrySummary(entries: LocalEntry[]): string {
  const hours = entries.flatMap((entry) => ('hours' in entry ? [entry.hours] : []));
  const expenseCount = entries.length - hours.length;
  return [
    hours.length > 0 && formatHours(sumHours(hours)),
    expenseCount > 0 && plural(expenseCount, 'expense'),
  ]
    .filter(Boolean)
    .join(' and ');
}

interface WeekActions {
  /** True while `copyLastWeek` is adding entries: a submit would then miss the remaining days. */
  isCopying: boolean;
  copyLastWeek: () => Promise<void>;
  submitWeek: () => Promise<void>;
  recallWeek: () => Promise<void>;
}

export function useWeekActions({
  assignment,
  start,
  drafts,
  recallableEntries,
  copyableHours,
}: Week): WeekActions {
  const queue = useQueue();
  const api = useApi();
  const cache = useQueryClient();
  const [isCopying, setIsCopying] = useState(false);

  const hasPendingSubmit = ({ entry, submit, error }: QueueRecord): boolean =>
    entry.assignment_id === assignment.id && submit?.weekStart === start && !error;

  /** Not queued, because only the server knows whether the week has been decided. */
  async function recallOnServer(): Promise<void> {
    // A submit that is retried after the recall would undo it.
    await queue.syncRecords();
    if (queue.state.getState().records?.some(hasPendingSubmit)) throw createUnreachableError();
    try {
      const { time_entries, expenses } = await api.call(entryRoutes.recallWeek, {
        id: assignment.id,
        week_of: start,
      });
      for (const entry of [...time_entries, ...expenses]) await replaceCachedEntry(cache, entry, [entry]);
    } finally {
      refreshAfterWrite(cache);
    }
  }

  return {
    isCopying,
    async copyLastWeek() {
      setIsCopying(true);
      try {
        await queue.addCopiedHours(assignment.id, copyableHours);
      } finally {
        setIsCopying(false);
      }
    },
    async submitWeek() {
      const isConfirmed = await confirm({
        title: 'Submit this week?',
        message: `${assignment.approver_name} gets ${formatEntrySummary(drafts)} to approve. You can recall the week until then.`,
        confirmLabel: 'Submit',
      });
      if (isConfirmed) await queue.submitEntries(drafts, start);
    },
    async recallWeek() {
      const isCancelled = await queue.cancelSubmits(recallableEntries);
      if (!isCancelled) await recallOnServer();
      toast('Recalled. Submit the week again when it is right.');
    },
  };
}
