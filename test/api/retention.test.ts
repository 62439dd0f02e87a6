import { fileIdOf } from '@shoal/core/contract/files';
import { describe, expect, test } from 'vitest';
import { newAddress, photo } from '../support/cast';
import { startShoal } from '../support/server';

const shoal = await startShoal();

async function runCleanupAfter(amount, unit) {
  shoal.advanceClock(amount, unit);
  await shoal.runDailyJob();
  await shoal.settle();
}

async function inviteRecruiter() {
  const admin = await shoal.admin();
  await admin.post('/company/invitations', { email: newAddress() });
}

test.each([
  {
    table: 'sign_in_codes',
    lifetime: 10,
    unit: 'minute',
    createRow: () => shoal.nobody.post('/auth/code', { email: newAddress() }),
  },
  { table: 'sessions', lifetime: 30, unit: 'day', createRow: () => shoal.signIn() },
  { table: 'invitations', lifetime: 14, unit: 'day', createRow: inviteRecruiter },
])('a row of $table is deleted once it expires', async ({ table, lifetime, unit, createRow }) => {
  await createRow();
  await runCleanupAfter(lifetime - 1, unit);
  expect(await shoal.query(`select from ${table}`)).not.toHaveLength(0);
  await runCleanupAfter(2, unit);
  expect(await shoal.query(`select from ${table}`)).toHaveLength(0);
});

describe('an upload', () => {
  async function uploadReceipt() {
    const { worker, assignment } = await shoal.working();
    const { url } = await worker.upload('/files', await photo().toBuffer());
    // Signs in again, because the clock may have moved past the session's expiry.
    const syncExpense = async () =>
      shoal.logExpense(await shoal.signIn(worker.user.email), assignment, { amount: '40', receipt_url: url });
    return { url, syncExpense };
  }

  const readStoredFile = async (url) => (await shoal.runtime.fileStore.read(fileIdOf(url))).toArray();

  test('can be attached by an expense that syncs twelve weeks later', async () => {
    const { url, syncExpense } = await uploadReceipt();
    await runCleanupAfter(12, 'week');
    expect(await syncExpense()).toMatchObject({ receipt_url: url });
    expect(await readStoredFile(url)).not.toHaveLength(0);
  });

  test('is deleted after 90 days if it was never attached', async () => {
    const { url, syncExpense } = await uploadReceipt();
    await runCleanupAfter(91, 'day');
    await expect(readStoredFile(url)).rejects.toMatchObject({ code: 'ENOENT' });
    await expect(syncExpense()).rejects.toHaveProperty('fields.receipt_url');
  });

  test('is retained while it is attached', async () => {
    const { url, syncExpense } = await uploadReceipt();
    await syncExpense();
    await runCleanupAfter(1, 'year');
    expect(await readStoredFile(url)).not.toHaveLength(0);
  });
});
