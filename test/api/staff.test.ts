import { describe, expect, test } from 'vitest';
import { day } from '../support/cast';
import { statuses } from '../support/person';
import { startShoal } from '../support/server';

const shoal = await startShoal();

const setRole = (caller, target, role) => caller.patch(`/company/staff/${target.id}`, { role });
const getDuties = (caller, target) => caller.get(`/company/staff/${target.id}/duties`);
const removeStaff = (caller, target, successor?) =>
  caller.delete(`/company/staff/${target.id}${successor ? `?successor_id=${successor.id}` : ''}`);

async function getCompanyRoles({ user }) {
  const rows = await shoal.query('select role::text from users where company_id = $1 order by 1', [
    user.company_id,
  ]);
  return rows.map(({ role }) => role);
}

async function createStaff() {
  const admin = await shoal.admin();
  return { admin, recruiter: await shoal.recruiter(admin) };
}

async function createTwoAdmins() {
  const { admin, recruiter } = await createStaff();
  await setRole(admin, recruiter, 'admin');
  return [admin, recruiter];
}

describe('the only admin', () => {
  test('cannot be demoted', async () => {
    const { admin } = await createStaff();
    await expect(setRole(admin, admin, 'recruiter')).rejects.toMatchObject({ status: 422 });
  });

  test('cannot leave without a colleague as successor', async () => {
    const { admin } = await createStaff();
    for (const successor of [undefined, admin, await shoal.admin()])
      await expect(removeStaff(admin, admin, successor)).rejects.toHaveProperty('fields.successor_id');
  });

  test('passes the role to the successor on leaving', async () => {
    const { admin, recruiter } = await createStaff();
    await removeStaff(admin, admin, recruiter);
    expect(await recruiter.all('/company/staff')).toMatchObject([{ id: recruiter.id, role: 'admin' }]);
  });
});

describe('one admin remains when two concurrently', () => {
  test('demote each other', async () => {
    const [first, second] = await createTwoAdmins();
    expect(
      await statuses([setRole(first, second, 'recruiter'), setRole(second, first, 'recruiter')]),
    ).toEqual([200, 403]);
    expect(await getCompanyRoles(first)).toEqual(['admin', 'recruiter']);
  });

  test('remove each other', async () => {
    const [first, second] = await createTwoAdmins();
    await Promise.allSettled([removeStaff(first, second), removeStaff(second, first)]);
    expect(await getCompanyRoles(first)).toEqual(['admin']);
  });

  test('leave', async () => {
    const [first, second] = await createTwoAdmins();
    await Promise.allSettled([removeStaff(first, first), removeStaff(second, second)]);
    expect(await getCompanyRoles(first)).toEqual(['admin']);
  });
});

test('a promoted recruiter is notified', async () => {
  const [, promotedAdmin] = await createTwoAdmins();
  expect(await promotedAdmin.all('/notices')).toMatchObject([
    { title: 'You are now an admin at Douro Marine' },
  ]);
});

test('a recruiter who left signs in again without a role', async () => {
  const { recruiter } = await createStaff();
  await removeStaff(recruiter, recruiter);
  const { user } = await shoal.signIn(recruiter.user.email);
  expect(user).toMatchObject({ id: recruiter.id, role: null, company_id: null });
});

test('a recruiter cannot manage a colleague', async () => {
  const { admin, recruiter } = await createStaff();
  const requests = [
    removeStaff(recruiter, admin),
    setRole(recruiter, admin, 'recruiter'),
    getDuties(recruiter, admin),
  ];
  expect(await statuses(requests)).toEqual([403, 403, 403]);
});

test("another company's staff return 404", async () => {
  const { recruiter } = await createStaff();
  const otherAdmin = await shoal.admin();
  const requests = [
    removeStaff(otherAdmin, recruiter),
    setRole(otherAdmin, recruiter, 'admin'),
    getDuties(otherAdmin, recruiter),
  ];
  expect(await statuses(requests)).toEqual([404, 404, 404]);
});

describe('removing an approver', () => {
  async function createHireFixture() {
    const { employer, pool, worker } = await shoal.sourcing();
    const approver = await shoal.recruiter(employer);
    const job = await shoal.openJob(employer, pool);
    const hireWorker = (terms = {}) =>
      shoal.hire(employer, job, worker, { approver_id: approver.id, ...terms });
    return { employer, approver, hireWorker };
  }

  test('requires a successor for a running assignment', async () => {
    const { employer, approver, hireWorker } = await createHireFixture();
    await hireWorker();
    await expect(removeStaff(employer, approver)).rejects.toHaveProperty('fields.successor_id');
  });

  test('requires a successor for a submitted entry on an ended assignment', async () => {
    const { employer, approver, hireWorker } = await createHireFixture();
    await shoal.logTime(employer, await hireWorker({ end_date: day(-1) }));
    expect(await getDuties(employer, approver)).toMatchObject({ running_assignments: 0, waiting_entries: 1 });
    await expect(removeStaff(employer, approver)).rejects.toHaveProperty('fields.successor_id');
  });

  test('transfers assignments to the successor, with a notice', async () => {
    const { employer, approver, hireWorker } = await createHireFixture();
    const { id } = await hireWorker();
    const successor = await shoal.recruiter(employer);
    await removeStaff(employer, approver, successor);
    expect(await employer.get(`/assignments/${id}`)).toMatchObject({ approver_id: successor.id });
    expect(await successor.all('/notices')).toMatchObject([{ title: 'Assignments were handed over to you' }]);
  });

  test('transfers an ended assignment to an admin by default', async () => {
    const { employer, approver, hireWorker } = await createHireFixture();
    const { id } = await hireWorker({ end_date: day(-1) });
    await removeStaff(approver, approver);
    expect(await employer.get(`/assignments/${id}`)).toMatchObject({ approver_id: employer.id });
  });

  test('concurrently with a hire rejects one of the two', async () => {
    const { employer, approver, hireWorker } = await createHireFixture();
    expect(await statuses([hireWorker(), removeStaff(employer, approver)])).toEqual([200, 422]);
  });
});
