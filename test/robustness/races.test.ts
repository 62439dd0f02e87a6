import { describe, expect, onTestFinished, test } from 'vitest';
import { day, JOB, TERMS } from '../support/cast';
import { approve, reject, undo } from '../support/pay';
import { statuses } from '../support/person';
import { startShoal } from '../support/server';

const shoal = await startShoal();

async function countBlockedQueries() {
  const { rowCount } = await shoal.runtime.connections.query(
    `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return rowCount;
}

/**
 * Forces `requests` to overlap. Runs `statement` on row `id` in a transaction, starts each request once the previous
 * one is blocked, and then commits. Returns the statuses in the order of `requests`.
 */
async function runBehindLock(statement, id, requests) {
  const connection = await shoal.runtime.connections.connect();
  onTestFinished(() => connection.release(true));
  await connection.query('begin');
  await connection.query(statement, [id]);
  const pendingStatuses = [];
  for (const sendRequest of requests) {
    pendingStatuses.push(statuses([sendRequest()]));
    await expect.poll(countBlockedQueries, { interval: 10 }).toBeGreaterThanOrEqual(pendingStatuses.length);
  }
  await connection.query('commit');
  return (await Promise.all(pendingStatuses)).flat();
}

const raceOnRow = (table, { id }, ...requests) =>
  runBehindLock(`select from ${table} where id = $1 for no key update`, id, requests);

async function createCandidateFixture() {
  const { employer, pool, worker } = await shoal.sourcing();
  const job = await shoal.openJob(employer, pool);
  const addCandidate = ({ id }) => employer.post(`/jobs/${job.id}/pipeline`, { talent_id: id });
  const hireCandidate = ({ id }) =>
    employer.post(`/pipeline/${id}/hire`, { ...TERMS, approver_id: employer.id });
  return { employer, pool, worker, job, addCandidate, hireCandidate, candidate: await addCandidate(worker) };
}

async function createEntryFixture() {
  const { employer, assignment } = await shoal.working();
  const entry = await shoal.logTime(employer, assignment);
  const [{ since }] = await employer.all('/approvals');
  return {
    employer,
    entry,
    editEntry: () => employer.patch(`/time-entries/${entry.id}`, { hours: '12' }),
    approveAsListed: () =>
      employer.post('/approvals', { time_entry_ids: [entry.id], decision: 'approve', latest_since: since }),
  };
}

test('of two hires for the last opening, the second is rejected', async () => {
  const { pool, job, candidate, addCandidate, hireCandidate } = await createCandidateFixture();
  const otherCandidate = await addCandidate(await shoal.member(pool));
  expect(
    await raceOnRow(
      'jobs',
      job,
      () => hireCandidate(candidate),
      () => hireCandidate(otherCandidate),
    ),
  ).toEqual([200, 422]);
});

test('of two entries that together exceed 24 hours, the second is rejected', async () => {
  const { employer, worker, assignment } = await shoal.working();
  const logHours = (author) => shoal.logTime(author, assignment, { hours: '13' });
  expect(
    await raceOnRow(
      'assignments',
      assignment,
      () => logHours(worker),
      () => logHours(employer),
    ),
  ).toEqual([200, 422]);
});

test('of two different decisions, the second is stale', async () => {
  const { employer, entry } = await createEntryFixture();
  expect(
    await raceOnRow(
      'time_entries',
      entry,
      () => approve(employer, entry),
      () => reject(employer, 'Wrong day', entry),
    ),
  ).toEqual([200, 409]);
});

test('an approval that is undone during a change of approver waits for the new approver', async () => {
  const { employer, entry } = await createEntryFixture();
  const newApprover = await shoal.recruiter(employer);
  await approve(employer, entry);
  await runBehindLock(
    `update assignments set approver_id = '${newApprover.id}' where id = $1`,
    entry.assignment_id,
    [() => undo(employer, 'Wrong week', entry)],
  );
  expect(await newApprover.all('/approvals')).toMatchObject([{ id: entry.id }]);
});

test.each([
  [
    'a change of approver',
    ({ employer, assignment }) =>
      employer.patch(`/assignments/${assignment.id}`, { approver_id: employer.id }),
  ],
  [
    "the approver's removal",
    ({ employer, approver }) => employer.delete(`/company/staff/${approver.id}?successor_id=${employer.id}`),
  ],
])('a decision on several entries does not deadlock with %s', async (_, reassign) => {
  const { employer, assignment } = await shoal.working();
  const approver = await shoal.recruiter(employer);
  await employer.patch(`/assignments/${assignment.id}`, { approver_id: approver.id });
  const entries = await Promise.all(
    Array.from({ length: 10 }, () => shoal.logTime(employer, assignment, { hours: '1' })),
  );
  const [firstLockedEntry] = entries.toSorted((first, second) => first.id.localeCompare(second.id));
  expect(
    await raceOnRow(
      'time_entries',
      firstLockedEntry,
      () => approve(employer, ...entries),
      () => reassign({ employer, assignment, approver }),
    ),
  ).toEqual([200, 200]);
});

test('of two edits of one job revision, the second is stale', async () => {
  const { employer, job } = await createCandidateFixture();
  const saveTitle = (title) =>
    employer.put(`/jobs/${job.id}`, { ...JOB, pool_ids: job.pool_ids, revision: job.revision, title });
  expect(
    await raceOnRow(
      'jobs',
      job,
      () => saveTitle('Rigger'),
      () => saveTitle('Painter'),
    ),
  ).toEqual([200, 409]);
});

describe('an edit against an approval', () => {
  test('the edit is rejected if the approval is first', async () => {
    const { entry, editEntry, approveAsListed } = await createEntryFixture();
    expect(await raceOnRow('time_entries', entry, approveAsListed, editEntry)).toEqual([200, 422]);
  });

  test('the approval is stale if the edit is first', async () => {
    const { entry, editEntry, approveAsListed } = await createEntryFixture();
    expect(await raceOnRow('time_entries', entry, editEntry, approveAsListed)).toEqual([200, 409]);
  });

  test('the approval is stale after the talent has recalled, edited and resubmitted', async () => {
    const { employer, worker, assignment } = await shoal.working();
    const week = { week_of: day(-1) };
    const { id } = await shoal.logTime(worker, assignment);
    await worker.post(`/assignments/${assignment.id}/submit`, week);
    const [{ since }] = await employer.all('/approvals');

    await worker.post(`/assignments/${assignment.id}/recall`, week);
    await worker.patch(`/time-entries/${id}`, { hours: '16' });
    await worker.post(`/assignments/${assignment.id}/submit`, week);

    await expect(
      employer.post('/approvals', { time_entry_ids: [id], decision: 'approve', latest_since: since }),
    ).rejects.toMatchObject({ status: 409 });
  });
});

describe('a deletion against a hire', () => {
  test('the hire is rejected if the deletion is first', async () => {
    const { worker, candidate, hireCandidate } = await createCandidateFixture();
    expect(
      await raceOnRow(
        'users',
        worker,
        () => worker.delete('/me'),
        () => hireCandidate(candidate),
      ),
    ).toEqual([200, 422]);
  });

  test('the deletion ends the assignment if the hire is first', async () => {
    const { employer, worker, job, candidate, hireCandidate } = await createCandidateFixture();
    await raceOnRow(
      'jobs',
      job,
      () => hireCandidate(candidate),
      () => worker.delete('/me'),
    );
    expect(await employer.all('/assignments')).toMatchObject([
      { status: 'ended', talent_name: 'Deleted user' },
    ]);
  });
});

test('a write is stale if its parent record is deleted concurrently', async () => {
  const { employer, candidate } = await createCandidateFixture();
  const addNote = () => employer.post(`/pipeline/${candidate.id}/notes`, { body: 'Strong references.' });
  expect(await runBehindLock('delete from pipeline_entries where id = $1', candidate.id, [addNote])).toEqual([
    409,
  ]);
});
