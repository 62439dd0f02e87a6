import { type Entry, entryRoutes } from '@shoal/core/contract/entries';
import type { QueryClient } from '@tanstack/react-query';
import { flushCache } from '@/lib/query-cache';
import type { QueueListener } from '@/lib/queue/dependencies';
import type { LocalEntry } from '@/lib/queue/record';
import { keys } from '../reads';
import { patchPages, refreshAfterWrite } from '../writes';

export function invalidateEntries(cache: QueryClient): void {
  for (const route of [entryRoutes.listTime, entryRoutes.listExpenses]) {
    void cache.invalidateQueries({ queryKey: keys.all(route) });
  }
}

/** Replaces `entry` in the cached lists with `replacements`, or prepends them if the first page lacks it. */
export async function replaceCachedEntry(
  cache: QueryClient,
  entry: LocalEntry,
  replacements: Entry[],
): Promise<void> {
  const route = 'hours' in entry ? entryRoutes.listTime : entryRoutes.listExpenses;
  const isSameEntry = (item: Entry): boolean => item.client_id === entry.client_id;
  // An in-flight query would overwrite the change with older data.
  await cache.cancelQueries({ queryKey: keys.all(route) });
  patchPages(cache, route, {}, (items, pageIndex) => {
    if (pageIndex > 0) return items.filter((item) => !isSameEntry(item));
    if (!items.some(isSameEntry)) return [...replacements, ...items];
    return items.flatMap((item) => (isSameEntry(item) ? replacements : [item]));
  });
}

/** Writes confirmed changes into `cache`, so that the lists are correct even if the following refetch fails. */
export function createCacheUpdater(cache: QueryClient, userId: string): QueueListener {
  let hasChanges = false;

  async function saveChange(entry: LocalEntry, replacements: Entry[]): Promise<void> {
    hasChanges = true;
    await replaceCachedEntry(cache, entry, replacements);
    // Otherwise an app that is killed now would reopen offline without the entry, and the user would add it again.
    await flushCache(cache, userId);
  }

  return {
    onEntrySaved: (entry) => saveChange(entry, [entry]),
    onEntryDeleted: (entry) => saveChange(entry, []),
    onSyncFinished() {
      if (hasChanges) refreshAfterWrite(cache);
      hasChanges = false;
    },
  };
}
