import { setImmediate } from 'node:timers/promises';
import sharp from 'sharp';
import { test } from 'vitest';
import { photo } from '../support/cast';
import { SPRING } from '../support/pay';
import { FakeServer } from '../support/queue/fake-server';
import { QueueSimulation } from '../support/queue/simulation';
import { startShoal } from '../support/server';

const shoal = await startShoal();

const FIRST_SEED = Number(process.env.SEED ?? 1);

/** A talent on the real server, behind the interface of `FakeServer`. A receipt's content is its width in pixels. */
async function createRealServerAccount() {
  const { worker, assignment } = await shoal.working(SPRING);

  async function getReceiptContent({ receipt_url }) {
    if (!receipt_url) return null;
    const response = await worker.fetch('GET', receipt_url);
    return (await sharp(await response.arrayBuffer()).metadata()).width;
  }

  return {
    userId: worker.id,
    assignmentId: assignment.id,
    async call(route, input, options) {
      if (!options?.file) return worker.call(route, input);
      return worker.upload('/files', await photo(options.file.content, 1).toBuffer());
    },
    async listEntries() {
      const entries = [...(await worker.all('/time-entries')), ...(await worker.all('/expenses'))];
      return Promise.all(
        entries.map(async (entry) => ({ ...entry, receiptContent: await getReceiptContent(entry) })),
      );
    },
  };
}

test('1,000 random histories lose, duplicate and alter nothing', async () => {
  for (let seed = FIRST_SEED; seed < FIRST_SEED + 1000; seed++) {
    await new QueueSimulation(seed, [new FakeServer(), new FakeServer()]).runHistory();
    // A history runs only microtasks, which would starve the test runner's own I/O.
    await setImmediate();
  }
});

test('10 random histories on the real server lose, duplicate and alter nothing', async () => {
  for (let seed = FIRST_SEED; seed < FIRST_SEED + 10; seed++) {
    const accounts = await Promise.all([createRealServerAccount(), createRealServerAccount()]);
    await new QueueSimulation(seed, accounts, setImmediate).runHistory();
  }
});
