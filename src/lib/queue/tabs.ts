import type { RunExclusive } from './dependencies';
import { createKeyedMutex } from './mutex';
import { QUEUE_KEY_PREFIX } from './store';

// Web Locks need a secure context. Without them two tabs may send the same request, which is idempotent.
export const runExclusive: RunExclusive =
  'locks' in navigator ? async (name, task) => navigator.locks.request(name, task) : createKeyedMutex();

/** Calls `onChange` when another tab writes or removes a queue record. Returns the unsubscribe function. */
export function subscribeToOtherTabs(onChange: (isRecordRemoved: boolean) => void): () => void {
  function handleStorageEvent({ key, newValue }: StorageEvent): void {
    if (key?.startsWith(QUEUE_KEY_PREFIX)) onChange(newValue === null);
  }
  window.addEventListener('storage', handleStorageEvent);
  return () => window.removeEventListener('storage', handleStorageEvent);
}
