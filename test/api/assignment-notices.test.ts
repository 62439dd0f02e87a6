import { expect, test } from 'vitest';
import { day } from '../support/cast';
import { startShoal } from '../support/server';

const shoal = await startShoal();

/** What a person has been told of starts and ends, oldest first. */
async function countdowns(person) {
  const notices = await person.all('/notices');
  return notices
    .flatMap(({ title }) => title.match(/(?:starts|ends) (?:today|in \d days?)$/) ?? [])
    .reverse();
}

function runAt(days, time = '12:00') {
  shoal.setClock(`${day(days)}T${time}Z`);
  return shoal.runDailyJob();
}

test('check 11: three days before the start, the talent and the approver are each told once', async () => {
  const { employer, worker, assignment } = await shoal.working({ start_date: day(3) });
  await Promise.all([shoal.runDailyJob(), shoal.runDailyJob()]);
  await shoal.runDailyJob();

  expect(await countdowns(worker)).toEqual(['starts in 3 days']);
  expect(await countdowns(employer)).toEqual(['starts in 3 days']);
  expect(await employer.all('/notices')).toContainEqual(
    expect.objectContaining({
      title: 'Inês Araújo’s assignment starts in 3 days',
      link: `/assignments/${assignment.id}`,
    }),
  );
});

test('run every day, it sends four notices in the life of an assignment', async () => {
  const { worker } = await shoal.working({ start_date: day(4), end_date: day(6) });
  const counts = [];
  for (let days = 0; days <= 7; days++) {
    await runAt(days);
    counts.push((await countdowns(worker)).length);
  }
  expect(counts).toEqual([0, 1, 1, 2, 3, 3, 4, 4]);
  expect(await countdowns(worker)).toEqual([
    'starts in 3 days',
    'ends in 3 days',
    'starts today',
    'ends today',
  ]);
});

test('a missed notice gives the true days left, and is dropped once its date is past', async () => {
  const late = await shoal.working({ start_date: day(-1), end_date: day(1) });
  const onTheDay = await shoal.working({ start_date: day(0) });
  await shoal.runDailyJob();
  expect(await countdowns(late.worker)).toEqual(['ends in 1 day']);
  expect(await countdowns(onTheDay.worker)).toEqual(['starts today']);
});

test("days are counted in the assignment's own zone", async () => {
  const east = await shoal.working({ start_date: day(5), time_zone: 'Pacific/Kiritimati' });
  const west = await shoal.working({ start_date: day(5), time_zone: 'Pacific/Honolulu' });
  await runAt(1, '11:00');
  expect(await countdowns(east.worker)).toEqual(['starts in 3 days']);
  await runAt(2, '09:00');
  expect(await countdowns(west.worker)).toEqual([]);
  await runAt(2, '11:00');
  expect(await countdowns(west.worker)).toEqual(['starts in 3 days']);
});

test('notices follow new dates and a new approver', async () => {
  const { employer, worker, assignment } = await shoal.working({ end_date: day(2) });
  const successor = await shoal.recruiter(employer);
  await shoal.runDailyJob();
  await employer.patch(`/assignments/${assignment.id}`, { end_date: day(9), approver_id: successor.id });
  await runAt(2);
  await runAt(6);

  expect(await countdowns(worker)).toEqual(['ends in 2 days', 'ends in 3 days']);
  expect(await countdowns(employer)).toEqual(['ends in 2 days']);
  expect(await countdowns(successor)).toEqual(['ends in 3 days']);
});
