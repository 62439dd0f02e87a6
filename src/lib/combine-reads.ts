import type { Read } from '@/components/ui/Loadable';
import type { PagedRead } from '@/components/ui/PagedList';

/** Merges the query for a list's `summary` into the `list` query, so that they share one skeleton, error and retry. */
export function combineReads<Item>(summary: Read<unknown>, list: PagedRead<Item>): PagedRead<Item> {
  return {
    ...list,
    data: summary.data === undefined ? undefined : list.data,
    error: list.error ?? summary.error,
    refetch: () => Promise.all([summary.refetch(), list.refetch()]),
  };
}
