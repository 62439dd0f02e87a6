import { fileURLToPath } from 'node:url';
import { expect, onTestFinished } from 'vitest';
import { Outbox } from '@/lib/messages/outbox';
import { createOutboxStorage } from '@/lib/messages/outbox-storage';
import { createSocketConnection } from '@/services/socket-connection';
import { Person } from '../support/person';
import { FakeDevice, ONLINE } from '../support/queue/fake-device';

/** Has one subdirectory for each release, named after the release's last migration. */
export const FIXTURES_DIRECTORY = fileURLToPath(new URL('../fixtures/stored-data', import.meta.url));

/** Starts the app's entry queue and chat outbox on the stored values and receipts of `phone`. The socket is closed. */
export function startPhone(serverUrl, { userId, token, storedValues, receipts }, transport) {
  const person = new Person(serverUrl, token);
  const device = Object.assign(new FakeDevice(), {
    transport,
    storedValues: new Map(Object.entries(storedValues)),
    receiptContents: new Map(Object.entries(receipts)),
  });
  const queue = device.openQueue({
    userId,
    call: (route, input, options) =>
      options?.file ? person.upload('/files', options.file.content) : person.call(route, input),
  });

  const store = {
    getAllKeys: async () => [...device.storedValues.keys()],
    getItem: async (key) => device.storedValues.get(key) ?? null,
    setItem: async (key, value) => void device.storedValues.set(key, value),
    removeItem: async (key) => void device.storedValues.delete(key),
  };
  const connection = createSocketConnection(serverUrl, token);
  const storage = createOutboxStorage(store, userId);
  const outbox = new Outbox({ userId, connection, storage, onSent() {}, onFailed() {} });
  const stopOutbox = outbox.start();

  onTestFinished(() => {
    queue.stop();
    stopOutbox();
    connection.close();
  });
  return { person, device, queue, outbox, connection };
}

/** Sends everything that `phone` has stored, and returns the user's resulting entries and messages. */
export async function syncPhone(serverUrl, phone) {
  const { person, device, connection } = startPhone(serverUrl, phone, ONLINE);
  connection.open();
  await expect.poll(() => [...device.storedValues.values()]).toEqual([]);

  // The server generates `id` and `receipt_url`, so they differ between runs.
  const toComparableEntry = async ({ id, receipt_url, ...entry }) => ({
    ...entry,
    receipt: receipt_url ? await person.request('GET', receipt_url) : null,
  });
  const entries = [...(await person.all('/time-entries')), ...(await person.all('/expenses'))];
  const [thread] = await person.all('/threads');
  return {
    entries: await Promise.all(entries.map(toComparableEntry)),
    messages: (await person.all(`/threads/${thread.id}/messages`)).map(({ body }) => body),
  };
}
