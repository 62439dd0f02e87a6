import { type Entry, entryRoutes } from '@shoal/core/contract/entries';
import { fileRoutes } from '@shoal/core/contract/files';
import type { JsonRoute, Reply, Sent } from '@shoal/core/contract/route';
import { ApiError } from '@shoal/core/errors';
import type { CallOptions, LocalFile } from '@/services/api-client';
import { createUnreachableError } from '@/services/api-error';
import type { QueueDependencies } from './dependencies';
import type { EntryValues } from './record';

type Api = QueueDependencies['api'];
type ReceiptField = { receipt_url?: string | null };
type SavedEntry = EntryValues & { id: string };

/** Validates the response, because a captive portal answers any request with status 200 and its own HTML. */
async function sendRequest<R extends JsonRoute>(
  api: Api,
  route: R,
  input: Sent<R>,
  options?: CallOptions,
): Promise<Reply<R>> {
  const response = await api.call(route, input, options);
  if (!route.output.safeParse(response).success) throw createUnreachableError();
  return response;
}

/** Returns the URL of the stored file. */
export async function uploadReceipt(api: Api, file: LocalFile): Promise<string> {
  const { url } = await sendRequest(api, fileRoutes.upload, {}, { file });
  return url;
}

export function createEntry(
  api: Api,
  entry: EntryValues & ReceiptField & Pick<Entry, 'assignment_id' | 'client_id'>,
  isCopy?: boolean,
): Promise<Entry & { deleted?: true }> {
  return 'hours' in entry
    ? sendRequest(api, entryRoutes.addTime, { ...entry, only_if_day_empty: isCopy })
    : sendRequest(api, entryRoutes.addExpense, entry);
}

export function updateEntry(
  api: Api,
  entry: SavedEntry,
  fields: Partial<EntryValues> & ReceiptField,
): Promise<Entry> {
  const route = 'hours' in entry ? entryRoutes.changeTime : entryRoutes.changeExpense;
  return sendRequest(api, route, { ...fields, id: entry.id });
}

/** Treats 404 as success, which makes the request idempotent. */
export async function deleteEntry(api: Api, entry: SavedEntry): Promise<void> {
  try {
    await sendRequest(api, 'hours' in entry ? entryRoutes.deleteTime : entryRoutes.deleteExpense, {
      id: entry.id,
    });
  } catch (error) {
    if (!(error instanceof ApiError && error.status === 404)) throw error;
  }
}

export async function submitEntries(api: Api, input: Sent<typeof entryRoutes.submitWeek>): Promise<Entry[]> {
  const { time_entries, expenses } = await sendRequest(api, entryRoutes.submitWeek, input);
  return [...time_entries, ...expenses];
}
