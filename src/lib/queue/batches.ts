import { getNextOperation, type QueueRecord } from './record';

/** The records of one request: a single record, or all the records of one week's submit. */
export type Batch = [QueueRecord, ...QueueRecord[]];

function isReadyToSubmit(record: QueueRecord): boolean {
  return getNextOperation(record) === 'submit';
}

function isSameSubmit(a: QueueRecord, b: QueueRecord): boolean {
  return a.entry.assignment_id === b.entry.assignment_id && a.submit?.weekStart === b.submit?.weekStart;
}

/**
 * Returns the next request's records, skipping failed records and the client ids in `deferredIds`. A submit waits
 * for the deferred records of its week, but not for the failed ones.
 */
export function getNextBatch(records: QueueRecord[], deferredIds: ReadonlySet<string>): Batch | undefined {
  const pending = records.filter(({ error }) => !error);
  const sendable = pending.filter(({ entry }) => !deferredIds.has(entry.client_id));
  const single = sendable.find((record) => !isReadyToSubmit(record));
  if (single) return [single];

  return sendable
    .map((first): Batch => [
      first,
      ...pending.filter((other) => other !== first && isSameSubmit(first, other)),
    ])
    .find((batch) => batch.every(isReadyToSubmit));
}
