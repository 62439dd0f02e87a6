import { type Assignment, assignmentRoutes } from '@shoal/core/contract/assignments';
import { type Entry, entryRoutes } from '@shoal/core/contract/entries';
import { LIMITS } from '@shoal/core/limits';
import { addDays } from '@shoal/core/rules/dates';
import { dateOf } from '@shoal/core/rules/entries';
import { useMemo } from 'react';
import type { Read } from '@/components/ui/Loadable';
import { applyRecords, type EntryItem } from '@/lib/queue/overlay';
import { useAllPages, usePages } from '../reads';
import { useQueueState } from './queue';

// Home and every week of Work share these query keys, so opening either screen caches both for offline use.
const LIST_INPUT = { limit: LIMITS.largestPage };

/** From the last day of a week to the first day of the previous week. */
const LOOKBACK_DAYS = 13;

export function useOwnAssignments(): Read<Assignment[]> {
  return useAllPages(assignmentRoutes.list, {});
}

type EntryListRoute = typeof entryRoutes.listTime | typeof entryRoutes.listExpenses;

interface LoadState {
  /** True if the loaded or cached pages cover the requested dates. */
  isComplete: boolean;
  isError: boolean;
  refetch: () => Promise<unknown>;
}

function useEntriesSince(route: EntryListRoute, startDate: string): LoadState & { data?: Entry[] } {
  function needsNextPage(entries: Entry[]): boolean {
    const earliestEntry = entries.at(-1);
    return earliestEntry !== undefined && dateOf(earliestEntry) >= startDate;
  }
  const { data, isError, refetch, hasNextPage } = usePages(route, LIST_INPUT, { needsNextPage });
  const isComplete = data !== undefined && !(hasNextPage && needsNextPage(data));
  return { data, refetch, isError, isComplete };
}

export interface OwnEntries extends LoadState {
  items: EntryItem[];
}

/** The talent's entries with queued changes applied, oldest first, from at least the week before `date`. */
export function useOwnEntries(date: string): OwnEntries {
  const startDate = addDays(date, -LOOKBACK_DAYS);
  const timeEntries = useEntriesSince(entryRoutes.listTime, startDate);
  const expenses = useEntriesSince(entryRoutes.listExpenses, startDate);
  const { records } = useQueueState();
  const items = useMemo(() => {
    const serverEntries = [...(expenses.data ?? []), ...(timeEntries.data ?? [])].reverse();
    return records ? applyRecords(serverEntries, records) : [];
  }, [timeEntries.data, expenses.data, records]);
  return {
    items,
    isComplete: records !== null && timeEntries.isComplete && expenses.isComplete,
    isError: timeEntries.isError || expenses.isError,
    refetch: () => Promise.all([timeEntries.refetch(), expenses.refetch()]),
  };
}
