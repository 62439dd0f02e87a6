import { createKeyedMutex } from './mutex';

export const runExclusive = createKeyedMutex();

/** No-op: a native app has a single instance. */
export function subscribeToOtherTabs(_onChange: (isRecordRemoved: boolean) => void): () => void {
  return () => undefined;
}
