import { forbidden, signedOut, tooOften } from '@shoal/core/errors';
import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { Outbox } from '@/lib/messages/outbox';
import { createOutboxStorage } from '@/lib/messages/outbox-storage';
import { createInMemoryChatServer } from '../stand-ins/chat-server';

const THREAD = { id: '7c9e6679-7425-40de-944b-e07fc1f90ae7', member_ids: ['ana', 'rui'] };

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const advanceTime = (ms = 0) => vi.advanceTimersByTimeAsync(ms);
const getBodies = (messages) => messages.map(({ body }) => body);

/** A server and one device. The device's storage persists across `startApp` calls. */
function createFixture(validateMessage?) {
  const server = createInMemoryChatServer({ listThreads: () => [THREAD], validateMessage });
  const records = new Map();
  const store = {
    // Reversed, because AsyncStorage guarantees no key order.
    getAllKeys: async () => [...records.keys()].reverse(),
    getItem: async (key) => records.get(key) ?? null,
    setItem: async (key, value) => void records.set(key, value),
    removeItem: async (key) => void records.delete(key),
  };

  function startApp({ userId = 'ana', isOnline = true } = {}) {
    const connection = server.createConnection(userId);
    const onSent = vi.fn();
    const outbox = new Outbox({
      userId,
      connection,
      storage: createOutboxStorage(store, userId),
      onSent,
      onFailed: vi.fn(),
    });
    const stopOutbox = outbox.start();
    if (isOnline) connection.open();
    return {
      userId,
      connection,
      onSent,
      enqueueMessage: (body) =>
        outbox.enqueueMessage({ client_id: `id-${body}`, thread_id: THREAD.id, body }),
      listUnsent: () => outbox.unsentMessages.getState(),
      stop() {
        stopOutbox();
        connection.close();
      },
    };
  }

  return { records, store, startApp, listDelivered: () => server.listMessages(THREAD.id) };
}

function rejectFirstMessageWith(error) {
  return vi.fn().mockImplementationOnce(() => {
    throw error;
  });
}

test('a message is pending as soon as it is enqueued', () => {
  const app = createFixture().startApp({ isOnline: false });

  app.enqueueMessage('hello');

  expect(getBodies(app.listUnsent())).toEqual(['hello']);
});

test('three messages enqueued offline are delivered in order on reconnection', async () => {
  const { startApp, listDelivered } = createFixture();
  const app = startApp({ isOnline: false });
  ['one', 'two', 'three'].forEach(app.enqueueMessage);
  await advanceTime();

  app.connection.open();
  await advanceTime();

  expect(getBodies(listDelivered())).toEqual(['one', 'two', 'three']);
});

test('a message is confirmed once when message:new precedes the acknowledgement', async () => {
  const app = createFixture().startApp();

  app.enqueueMessage('hello');
  await advanceTime();

  expect(app.onSent.mock.calls).toMatchObject([[{ body: 'hello', seq: 1 }]]);
  expect(app.listUnsent()).toEqual([]);
});

describe('errors', () => {
  test('a 403 fails only the rejected message', async () => {
    const { startApp, listDelivered } = createFixture(rejectFirstMessageWith(forbidden('Not allowed.')));
    const app = startApp();

    ['rejected', 'next'].forEach(app.enqueueMessage);
    await advanceTime(60_000);

    expect(app.listUnsent()).toMatchObject([{ body: 'rejected', error: 'Not allowed.' }]);
    expect(getBodies(listDelivered())).toEqual(['next']);
  });

  test('enqueuing a failed message retries it', async () => {
    const { startApp, listDelivered } = createFixture(rejectFirstMessageWith(forbidden('Not allowed.')));
    const app = startApp();
    app.enqueueMessage('hello');
    await advanceTime();

    app.enqueueMessage('hello');
    await advanceTime();

    expect(getBodies(listDelivered())).toEqual(['hello']);
  });

  test.each([tooOften('Wait.'), signedOut()])('a $status is retried before later messages', async (error) => {
    const { startApp, listDelivered } = createFixture(rejectFirstMessageWith(error));

    ['one', 'two'].forEach(startApp().enqueueMessage);
    await advanceTime(1000);

    expect(getBodies(listDelivered())).toEqual(['one', 'two']);
  });

  test('the retry delay doubles from 1 second up to 30 seconds', async () => {
    const startTime = Date.now();
    const attemptSeconds = [];
    const { startApp } = createFixture(() => {
      attemptSeconds.push((Date.now() - startTime) / 1000);
      throw tooOften('Wait.');
    });

    startApp().enqueueMessage('hello');
    await advanceTime(100_000);

    expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
  });
});

describe('storage', () => {
  const STORED_KEY = 'shoal.messages.ana.unsent.stored';
  const STORED_MESSAGE = { client_id: 'stored', thread_id: THREAD.id, body: 'stored', queued_at: 1 };

  test('messages from before a restart are delivered before new ones', async () => {
    const { startApp, listDelivered } = createFixture();
    const firstApp = startApp({ isOnline: false });
    ['one', 'two'].forEach(firstApp.enqueueMessage);
    await advanceTime(10);
    firstApp.stop();

    startApp().enqueueMessage('three');
    await advanceTime();

    expect(getBodies(listDelivered())).toEqual(['one', 'two', 'three']);
  });

  test('a version 1 record is restored', async () => {
    const { records, startApp, listDelivered } = createFixture();
    records.set(STORED_KEY, JSON.stringify({ version: 1, message: STORED_MESSAGE }));

    startApp();
    await advanceTime();

    expect(getBodies(listDelivered())).toEqual(['stored']);
  });

  test.each([
    ['an unknown version', JSON.stringify({ version: 2, message: STORED_MESSAGE })],
    ['invalid JSON', '{"version":'],
  ])('a record with %s is skipped and kept', async (_, record) => {
    const { records, startApp, listDelivered } = createFixture();
    records.set(STORED_KEY, record);

    startApp().enqueueMessage('hello');
    await advanceTime();

    expect(getBodies(listDelivered())).toEqual(['hello']);
    expect(records.get(STORED_KEY)).toBe(record);
  });

  test('a message is sent when storage is full', async () => {
    const { store, startApp, listDelivered } = createFixture();
    store.setItem = () => Promise.reject(new Error('Quota exceeded.'));

    startApp().enqueueMessage('hello');
    await advanceTime();

    expect(getBodies(listDelivered())).toEqual(['hello']);
  });
});

test('each message is delivered once and in order across disconnects, lost responses, restarts and account switches', async () => {
  const action = fc.constantFrom(
    'enqueue',
    'enqueue',
    'open',
    'close',
    'dropResponse',
    'wait',
    'restartAsAna',
    'restartAsRui',
  );
  const DRAIN_ACTIONS = ['restartAsAna', 'open', 'restartAsRui', 'open'];

  async function checkActions(actions) {
    const { records, startApp, listDelivered } = createFixture();
    const expectedBodies = { ana: [], rui: [] };
    let app = startApp({ isOnline: false });
    function restartAs(userId) {
      app.stop();
      app = startApp({ userId, isOnline: false });
    }
    const handlers = {
      enqueue(index) {
        expectedBodies[app.userId].push(`message ${index}`);
        app.enqueueMessage(`message ${index}`);
      },
      open: () => app.connection.open(),
      close: () => app.connection.close(),
      dropResponse: () => app.connection.dropNextResponse(),
      wait: () => advanceTime(5000),
      restartAsAna: () => restartAs('ana'),
      restartAsRui: () => restartAs('rui'),
    };

    for (const [index, name] of [...actions, ...DRAIN_ACTIONS].entries()) {
      await handlers[name](index);
      await advanceTime();
    }
    app.stop();

    const getBodiesFrom = (userId) =>
      getBodies(listDelivered().filter(({ sender_id }) => sender_id === userId));
    expect({ ana: getBodiesFrom('ana'), rui: getBodiesFrom('rui') }).toEqual(expectedBodies);
    expect(records.size).toBe(0);
  }

  await fc.assert(fc.asyncProperty(fc.array(action, { maxLength: 40, size: 'max' }), checkActions), {
    numRuns: 300,
  });
});
