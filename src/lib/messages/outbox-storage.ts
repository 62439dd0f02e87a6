import { z } from 'zod';
import { type KeyValueStorage, readValuesByPrefix } from '../key-value-storage';

const FORMAT_VERSION = 1;

const unsentMessage = z.object({
  client_id: z.string(),
  thread_id: z.string(),
  body: z.string(),
  /** Epoch milliseconds. Strictly increasing within an outbox, even if the device clock moves back. */
  queued_at: z.number(),
  /** The server's permanent error. A message without one is pending. */
  error: z.string().optional(),
});
export type UnsentMessage = z.output<typeof unsentMessage>;

const storedRecord = z.object({ version: z.literal(FORMAT_VERSION), message: unsentMessage });

export interface OutboxStorage {
  loadMessages(): Promise<UnsentMessage[]>;
  saveMessage(message: UnsentMessage): Promise<void>;
  deleteMessage(clientId: string): Promise<void>;
}

/** The key prefix of a user's unsent messages and drafts. */
export const getMessageKeyPrefix = (userId: string): string => `shoal.messages.${userId}.`;

/** Returns undefined for a corrupt record or an unknown `version`. Such a record stays in storage, untouched. */
function parseRecord(json: string): UnsentMessage | undefined {
  try {
    return storedRecord.parse(JSON.parse(json)).message;
  } catch {
    return undefined;
  }
}

/** Stores one record per message, so that concurrent writers never overwrite each other's messages. */
export function createOutboxStorage(storage: KeyValueStorage, userId: string): OutboxStorage {
  const keyPrefix = `${getMessageKeyPrefix(userId)}unsent.`;
  return {
    async loadMessages() {
      const records = await readValuesByPrefix(storage, keyPrefix);
      return records.map(parseRecord).filter((message) => message !== undefined);
    },
    saveMessage: (message) =>
      storage.setItem(keyPrefix + message.client_id, JSON.stringify({ version: FORMAT_VERSION, message })),
    deleteMessage: (clientId) => storage.removeItem(keyPrefix + clientId),
  };
}
