import { entryRoutes } from '@shoal/core/contract/entries';
import { fileRoutes } from '@shoal/core/contract/files';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import formatVersion1Record from '../fixtures/queue-format-1.json';
import {
  CAPTIVE_PORTAL,
  createErrorTransport,
  FakeDevice,
  OFFLINE,
  ONLINE,
  RESPONSE_LOST,
} from '../support/queue/fake-device';
import { FakeServer } from '../support/queue/fake-server';

const MONDAY = '2026-03-09';
const TIME_VALUES = { work_date: MONDAY, hours: '8.00', note: '' };
const EXPENSE_VALUES = { spent_on: MONDAY, amount: '40.00', currency: 'EUR', category: 'travel', note: '' };

let server, device, queue;

beforeEach(() => {
  vi.useFakeTimers();
  server = new FakeServer();
  device = new FakeDevice();
  device.transport = OFFLINE;
  queue = device.openQueue(server);
});
afterEach(() => void vi.useRealTimers());

const addHours = (hours = '8.00') => queue.addEntry(server.assignmentId, { ...TIME_VALUES, hours });
const addExpense = () => queue.addEntry(server.assignmentId, EXPENSE_VALUES, device.pickFile('taxi receipt'));
const getRecords = () => queue.state.getState().records;

function syncWith(transport) {
  device.transport = transport;
  return queue.syncRecords();
}

async function restartApp() {
  await device.killProcess();
  queue = device.openQueue(server);
}

describe('persistence', () => {
  test('saving does not wait for a request that hangs', async () => {
    device.transport = () => new Promise(() => {});
    await addHours();
    await addHours();
    expect(device.storedValues.size).toBe(2);
  });

  test('two entries survive a restart while offline and sync later', async () => {
    await addHours('7.50');
    await addHours('4.00');
    await restartApp();
    await syncWith(OFFLINE);
    expect(getRecords()).toHaveLength(2);

    await syncWith(ONLINE);
    expect(await server.listEntries()).toMatchObject([{ hours: '7.50' }, { hours: '4.00' }]);
  });

  test('saving rejects when storage is full', async () => {
    device.isStorageFull = true;
    await expect(addHours()).rejects.toThrow('could not be saved on your device');
  });

  test('a record of format version 1 syncs with all its values', async () => {
    const { entry, receipt } = formatVersion1Record;
    device.storedValues.set(
      `shoal.queue.${server.userId}.${entry.client_id}`,
      JSON.stringify(formatVersion1Record),
    );
    device.receiptContents.set(receipt.name, 'taxi receipt');
    await syncWith(ONLINE);
    expect(await server.listEntries()).toMatchObject([
      { ...EXPENSE_VALUES, note: 'Taxi to the quay', status: 'submitted', receiptContent: 'taxi receipt' },
    ]);
  });

  test('a record of a newer format version is not overwritten', async () => {
    const { entry } = formatVersion1Record;
    device.storedValues.set(`shoal.queue.${server.userId}.${entry.client_id}`, '{"formatVersion":999}');
    await expect(queue.deleteEntry(entry)).rejects.toThrow('A newer version');
    expect([...device.storedValues.values()]).toEqual(['{"formatVersion":999}']);
  });
});

describe('accounts', () => {
  test('entries sync after signing out and in again', async () => {
    await addHours();
    queue.stop();
    queue = device.openQueue(server);
    await syncWith(ONLINE);
    expect(await server.listEntries()).toHaveLength(1);
  });

  test('entries are neither listed nor sent under another account', async () => {
    const otherServer = new FakeServer();
    await addHours();
    queue.stop();
    queue = device.openQueue(otherServer);
    await syncWith(ONLINE);
    expect(getRecords()).toEqual([]);
    expect(await otherServer.listEntries()).toEqual([]);
  });
});

describe('receipts', () => {
  test("a receipt uploads after the picker's cache is cleared", async () => {
    await addExpense();
    device.pickerCache.clear();
    await syncWith(ONLINE);
    expect(await server.listEntries()).toMatchObject([{ receiptContent: 'taxi receipt' }]);
  });

  test('a synced receipt is deleted from the device', async () => {
    await addExpense();
    await syncWith(ONLINE);
    expect(device.receiptContents.size).toBe(0);
  });

  test('a failing upload does not block other entries', async () => {
    await addExpense();
    await addHours();
    await syncWith((deliverRequest, route) => (route === fileRoutes.upload ? OFFLINE() : deliverRequest()));
    expect(await server.listEntries()).toMatchObject([TIME_VALUES]);
  });
});

describe('lost responses', () => {
  test('a retried create stores one entry', async () => {
    await addHours();
    await syncWith(RESPONSE_LOST);
    await syncWith(ONLINE);
    expect(await server.listEntries()).toHaveLength(1);
  });

  test('an edit after a lost create response is applied', async () => {
    const entry = await addHours();
    await syncWith(RESPONSE_LOST);
    await queue.updateEntry(entry, { ...TIME_VALUES, hours: '6.00' });
    await syncWith(ONLINE);
    expect(await server.listEntries()).toMatchObject([{ hours: '6.00' }]);
  });

  test('a deletion after a lost create response is applied', async () => {
    const entry = await addHours();
    await syncWith(RESPONSE_LOST);
    await queue.deleteEntry(entry);
    await syncWith(ONLINE);
    expect(await server.listEntries()).toEqual([]);
  });

  test('a submit that may have reached the server cannot be cancelled', async () => {
    const entry = await addHours();
    await syncWith(ONLINE);
    device.transport = (deliverRequest, route) =>
      route === entryRoutes.submitWeek ? RESPONSE_LOST(deliverRequest) : deliverRequest();
    await queue.submitEntries([entry], MONDAY);
    await queue.syncRecords();
    expect(await queue.cancelSubmits([entry])).toBe(false);
  });
});

test('requests are sent in the order file, entry, edit, submit', async () => {
  const expense = await addExpense();
  await queue.updateEntry(expense, { ...EXPENSE_VALUES, amount: '41.00' });
  await queue.submitEntries([expense], MONDAY);
  const transport = vi.fn(ONLINE);
  await syncWith(transport);
  expect(transport.mock.calls.map(([, route]) => `${route.method} ${route.path}`)).toEqual([
    'POST /files',
    'POST /expenses',
    'PATCH /expenses/:id',
    'POST /assignments/:id/submit',
  ]);
});

describe('errors', () => {
  test.each([
    ['a network error', OFFLINE],
    ['a captive portal', CAPTIVE_PORTAL],
    ['status 429', createErrorTransport(429)],
    ['status 500', createErrorTransport(500)],
    ['status 503', createErrorTransport(503)],
  ])('%s is retried automatically, even after an hour', async (_, transport) => {
    device.transport = transport;
    await addHours();
    await vi.advanceTimersByTimeAsync(3_600_000);
    device.transport = ONLINE;
    await vi.advanceTimersByTimeAsync(60_000);
    expect(await server.listEntries()).toHaveLength(1);
  });

  test('the retry delay doubles up to 60 seconds', async () => {
    await queue.syncRecords();
    const startTime = Date.now();
    const attemptSeconds = [];
    device.transport = () => {
      attemptSeconds.push((Date.now() - startTime) / 1000);
      return OFFLINE();
    };
    await addHours();
    await vi.advanceTimersByTimeAsync(200_000);
    expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
  });

  test('status 401 pauses the queue and keeps the record', async () => {
    await addHours();
    await syncWith(createErrorTransport(401));
    device.transport = ONLINE;
    await vi.advanceTimersByTimeAsync(3_600_000);
    expect(getRecords()).toMatchObject([{ error: null }]);
  });

  test("status 422 fails one record with the server's message, and the rest of the week is submitted", async () => {
    const drafts = [await addHours('20.00'), await addHours('5.00'), await addHours('1.00')];
    await queue.submitEntries(drafts, MONDAY);
    await syncWith(ONLINE);
    expect(getRecords()).toMatchObject([{ error: { message: 'That takes the day over 24 hours, to 25.' } }]);
    expect(await server.listEntries()).toMatchObject([
      { hours: '20.00', status: 'submitted' },
      { hours: '1.00', status: 'submitted' },
    ]);
  });

  test('a record over the 24-hour limit is resent after another entry is deleted', async () => {
    const longShift = await addHours('20.00');
    await addHours('5.00');
    await syncWith(ONLINE);
    await queue.deleteEntry(longShift);
    await queue.syncRecords();
    expect(await server.listEntries()).toMatchObject([{ hours: '5.00' }]);
  });
});
