import { expect, onTestFinished, test } from 'vitest';
import { day } from '../support/cast';
import { FakeDevice, OFFLINE, ONLINE, RESPONSE_LOST } from '../support/queue/fake-device';
import { startShoal } from '../support/server';

const shoal = await startShoal();

/** An offline device on which "Same as last week" has queued 8 hours for yesterday. */
async function copyHoursOffline() {
  const { worker, assignment } = await shoal.working();
  const device = new FakeDevice();
  device.transport = OFFLINE;
  const queue = device.openQueue({ userId: worker.id, call: (route, input) => worker.call(route, input) });
  onTestFinished(() => device.killProcess());
  const copyHours = () => queue.addCopiedHours(assignment.id, [{ work_date: day(-1), hours: '8.00' }]);
  await copyHours();
  return {
    worker,
    queue,
    copyHours,
    getRecords: () => queue.state.getState().records,
    logOnOtherDevice: (hours) => shoal.logTime(worker, assignment, { hours }),
    async syncAndListEntries(transport = ONLINE) {
      device.transport = transport;
      await queue.syncRecords();
      return worker.all('/time-entries');
    },
  };
}

test('a copy is merged with equal hours from another device', async () => {
  const { logOnOtherDevice, syncAndListEntries, getRecords } = await copyHoursOffline();
  const { id } = await logOnOtherDevice('8');
  expect(await syncAndListEntries()).toMatchObject([{ id }]);
  expect(getRecords()).toEqual([]);
});

test("submitting a merged copy submits the other device's draft", async () => {
  const { queue, logOnOtherDevice, syncAndListEntries, getRecords } = await copyHoursOffline();
  const { id } = await logOnOtherDevice('8');
  await queue.submitEntries([getRecords()[0].entry], day(-1));
  expect(await syncAndListEntries()).toMatchObject([{ id, status: 'submitted' }]);
});

test('a copy needs attention if the day has different hours', async () => {
  const { logOnOtherDevice, syncAndListEntries, getRecords } = await copyHoursOffline();
  await logOnOtherDevice('6');
  expect(await syncAndListEntries()).toMatchObject([{ hours: '6.00' }]);
  expect(getRecords()[0].error.message).toContain('already has other hours');
});

test('retrying a refused copy adds it to the day', async () => {
  const { queue, logOnOtherDevice, syncAndListEntries, getRecords } = await copyHoursOffline();
  await logOnOtherDevice('6');
  await syncAndListEntries();
  await queue.retryFailedRecord(getRecords()[0]);
  expect(await syncAndListEntries()).toHaveLength(2);
});

test('a copy whose response was lost is stored once', async () => {
  const { syncAndListEntries } = await copyHoursOffline();
  await syncAndListEntries(RESPONSE_LOST);
  expect(await syncAndListEntries()).toHaveLength(1);
});

test('a day can be copied again after its copy was deleted', async () => {
  const { worker, copyHours, syncAndListEntries } = await copyHoursOffline();
  const [{ id }] = await syncAndListEntries();
  await worker.delete(`/time-entries/${id}`);
  await copyHours();
  expect(await syncAndListEntries()).toMatchObject([{ hours: '8.00' }]);
});
