import { stale } from '../errors';

/** Optimistic locking: throws a 409 if `record` has changed since `editedRevision`. An omitted revision always passes. */
export function validateRevision(
  record: { revision: number },
  editedRevision: number | undefined,
  recordName: string,
): void {
  if (editedRevision !== undefined && editedRevision !== record.revision)
    throw stale(`Someone else has edited this ${recordName}. Open it again to see their changes.`);
}
