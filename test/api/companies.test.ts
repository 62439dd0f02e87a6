import { describe, expect, test } from 'vitest';
import { day, newAddress, photo } from '../support/cast';
import { openThread, sendMessage } from '../support/chat';
import { EVENT, listNoticeTitles } from '../support/events';
import { startShoal } from '../support/server';

const shoal = await startShoal();

describe('company details', () => {
  test('an admin can update every field', async () => {
    const admin = await shoal.admin();
    const { url } = await admin.upload('/files', await photo().toBuffer());
    const details = {
      name: 'Kaiyō',
      logo_url: url,
      time_zone: 'Asia/Tokyo',
      currency: 'JPY',
      week_starts_on: 0,
    };
    await admin.patch('/company', details);
    expect(await admin.get('/company')).toMatchObject(details);
  });

  test('an empty update changes nothing', async () => {
    const admin = await shoal.admin();
    const company = await admin.get('/company');
    expect(await admin.patch('/company', {})).toEqual(company);
  });

  test('a recruiter cannot update them', async () => {
    const recruiter = await shoal.recruiter(await shoal.admin());
    await expect(recruiter.patch('/company', { name: 'Renamed' })).rejects.toMatchObject({ status: 403 });
  });

  test("another user's upload cannot be the logo", async () => {
    const [admin, uploader] = [await shoal.admin(), await shoal.admin()];
    const { url } = await uploader.upload('/files', await photo().toBuffer());
    await expect(admin.patch('/company', { logo_url: url })).rejects.toHaveProperty('fields.logo_url');
  });

  test('a PDF cannot be the logo', async () => {
    const admin = await shoal.admin();
    const { url } = await admin.upload('/files', Buffer.from('%PDF-1.4'));
    await expect(admin.patch('/company', { logo_url: url })).rejects.toHaveProperty('fields.logo_url');
  });

  test.each([
    ['name', ' '],
    ['time_zone', 'Mars/Olympus'],
    ['currency', 'EURO'],
    ['week_starts_on', 7],
  ])('%s rejects %j', async (field, value) => {
    const admin = await shoal.admin();
    await expect(admin.patch('/company', { [field]: value })).rejects.toHaveProperty(['fields', field]);
  });
});

describe('a staff invitation', () => {
  const acceptInvitation = (user, { id }) =>
    user.post(`/invitations/${id}/accept`, { display_name: 'Rui Costa' });

  async function createInvitation() {
    const [admin, invitee] = [await shoal.admin(), await shoal.signIn()];
    const invitation = await admin.post('/company/invitations', { email: invitee.user.email.toUpperCase() });
    return { admin, invitee, invitation };
  }

  test('makes the invitee a recruiter', async () => {
    const { admin, invitee, invitation } = await createInvitation();
    expect(await acceptInvitation(invitee, invitation)).toMatchObject({
      role: 'recruiter',
      company_id: admin.user.company_id,
    });
  });

  test('is listed until it is accepted', async () => {
    const { admin, invitee, invitation } = await createInvitation();
    expect(await admin.all('/company/invitations')).toEqual([invitation]);
    await acceptInvitation(invitee, invitation);
    expect(await admin.all('/company/invitations')).toEqual([]);
  });

  test('is bound to its e-mail address', async () => {
    const { invitation } = await createInvitation();
    await expect(acceptInvitation(await shoal.signIn(), invitation)).rejects.toMatchObject({ status: 404 });
  });

  test('cannot be sent to current staff', async () => {
    const admin = await shoal.admin();
    await expect(admin.post('/company/invitations', { email: admin.user.email })).rejects.toHaveProperty(
      'fields.email',
    );
  });

  test('expires after 14 days', async () => {
    const { invitee, invitation } = await createInvitation();
    shoal.advanceClock(14 * 24 - 2, 'hour');
    expect(await invitee.all('/me/invitations')).toHaveLength(1);
    shoal.advanceClock(4, 'hour');
    await expect(acceptInvitation(invitee, invitation)).rejects.toMatchObject({ status: 404 });
  });

  test('cannot be accepted after withdrawal', async () => {
    const { admin, invitee, invitation } = await createInvitation();
    await admin.delete(`/company/invitations/${invitation.id}`);
    await expect(acceptInvitation(invitee, invitation)).rejects.toMatchObject({ status: 404 });
  });

  test('cannot be withdrawn by another company', async () => {
    const { invitation } = await createInvitation();
    const otherAdmin = await shoal.admin();
    await expect(otherAdmin.delete(`/company/invitations/${invitation.id}`)).rejects.toMatchObject({
      status: 404,
    });
  });

  test('is limited to 50 a day per company', async () => {
    const admin = await shoal.admin();
    const sendInvitation = () => admin.post('/company/invitations', { email: newAddress() });
    await Promise.all(Array.from({ length: 50 }, sendInvitation));
    await expect(sendInvitation()).rejects.toMatchObject({
      status: 429,
      message: expect.stringContaining('50'),
    });
  });
});

describe('closing a company', () => {
  test('fails while it has other staff', async () => {
    const admin = await shoal.admin();
    await shoal.recruiter(admin);
    await expect(admin.delete('/company')).rejects.toThrow('last member of staff');
  });

  test('fails while an assignment is scheduled', async () => {
    const { employer } = await shoal.working({ start_date: day(5) });
    await expect(employer.delete('/company')).rejects.toThrow('while an assignment is running');
  });
});

describe('after a company closes', async () => {
  const { employer, pool, worker, job, assignment } = await shoal.working({ end_date: day(-1) });
  const approvedEntry = await shoal.logTime(employer, assignment, { hours: '7.5' });
  const submittedEntry = await shoal.logTime(employer, assignment, { hours: '2' });
  await employer.post('/approvals', { time_entry_ids: [approvedEntry.id], decision: 'approve' });
  const event = await employer.post('/events', { ...EVENT, pool_id: pool.id });
  await worker.put(`/events/${event.id}/rsvp`, { answer: 'going' });
  const message = await sendMessage(employer, await openThread(employer, worker), 'We are closing.');
  await employer.delete('/company');
  const entries = await worker.all('/time-entries', { assignment_id: assignment.id });

  test('its admin is signed out', async () => {
    await expect(employer.get('/company')).rejects.toMatchObject({ status: 401 });
  });

  test('its pools are deleted', async () => {
    await expect(worker.get(`/pools/${pool.id}`)).rejects.toMatchObject({ status: 404 });
  });

  test('talent keep their approved history', async () => {
    expect(await worker.all('/assignments')).toMatchObject([{ company_name: 'Douro Marine' }]);
    expect(entries.find(({ id }) => id === approvedEntry.id).status).toBe('approved');
  });

  test('submitted entries are rejected', () => {
    expect(entries.find(({ id }) => id === submittedEntry.id).status).toBe('rejected');
  });

  test('the history of a submitted entry ends with its rejection', async () => {
    const [latestStep] = await worker.all(`/time-entries/${submittedEntry.id}/history`);
    expect(latestStep).toMatchObject({
      action: 'rejected',
      detail: 'The company closed before deciding this.',
    });
  });

  test('reporting a message fails, because no admin would receive it', async () => {
    await expect(worker.post(`/messages/${message.id}/report`)).rejects.toMatchObject({ status: 422 });
  });

  test('talent who worked for it are notified', async () => {
    const [latestNotice] = await worker.all('/notices');
    expect(latestNotice.title).toBe('Douro Marine has left Shoal');
  });

  test('attendees of its upcoming events are notified', async () => {
    expect(await listNoticeTitles(shoal, worker, 'events')).toContain(
      'Cancelled: all events of Douro Marine',
    );
  });

  test('a hired talent can still read the job', async () => {
    expect(await worker.get(`/jobs/${job.id}`)).toMatchObject({ title: 'Hull welder' });
  });

  test('its assignments accept no entries', async () => {
    await expect(shoal.logTime(worker, assignment)).rejects.toMatchObject({
      status: 422,
      message: expect.stringContaining('closed'),
    });
  });
});
