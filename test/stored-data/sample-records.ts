import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { newAddress, PROFILE } from '../support/cast';
import { openThread, sendMessage } from '../support/chat';
import { EVENT } from '../support/events';
import { buildCsv } from '../support/imports';
import { createPdfContent } from '../support/load';
import { march, MARCH, reject, timesheet } from '../support/pay';
import { OFFLINE } from '../support/queue/fake-device';
import { startPhone } from './fixture';

async function createPayRecords(sheet) {
  const { employer, worker, assignment } = sheet;
  const receipt = await worker.upload('/files', createPdfContent(0));
  await employer.post(`/assignments/${assignment.id}/rates`, { hourly_rate: '22.50', from_date: march(3) });
  await employer.put(`/assignments/${assignment.id}/overtime`, { daily_hours: '8', multiplier: '1.5' });
  await sheet.approveTime(march(2), '7.5', { note: `Keel "B", O'Neill's crew` });
  await sheet.approveTime(march(3), '10');
  await sheet.approveExpense(march(3), '41.90', { receipt_url: receipt.url });
  const payRun = await employer.post('/pay-runs', { through: march(8) });
  await reject(employer, 'The yard was closed.', await sheet.submitTime(march(9), '8'));
  await sheet.submitExpense(march(10), '12.00');
  return { payRun, receipt };
}

async function createEngagementRecords({ employer, worker, pool }) {
  const event = await employer.post('/events', { ...EVENT, pool_id: pool.id });
  await worker.put(`/events/${event.id}/rsvp`, { answer: 'going' });
  const post = await employer.post('/news', {
    title: 'New gate',
    body: 'Use gate 4.\nBring your badge.',
    pool_ids: [pool.id],
  });
  await employer.post(`/news/${post.id}/publish`);
  await worker.post(`/news/${post.id}/read`);
  await worker.patch('/me/alerts', { topic: 'jobs', channel: 'email', enabled: false });
  const thread = await openThread(employer, worker);
  await sendMessage(employer, thread, 'Até segunda 👋');
  return { thread };
}

async function createImportRecords({ employer, pool }) {
  const csv = buildCsv(`${newAddress()},Zoë Müller,Graz,"Welding:2, Rigging:5",2026-02-15`);
  const preview = await employer.upload(`/pools/${pool.id}/imports`, csv, 'people.csv');
  await employer.post(`/imports/${preview.id}/confirm`);
}

/** Creates records of each area through the API. `requests` are reads whose responses do not depend on the date. */
export async function createServerRecords(server) {
  const sheet = await timesheet(server);
  const { employer, worker, pool, job } = sheet;
  const certificate = await worker.upload('/files', createPdfContent(0));
  const certifications = [{ name: 'EN ISO 9606-1', issuer: 'ISQ', file_url: certificate.url }];
  await worker.put('/me/profile', { ...PROFILE, certifications });
  await server.member(pool, { display_name: 'João Sá', skills: [{ name: 'Rigging', level: 3 }] });
  await server.recruiter(employer);
  await employer.post('/company/invitations', { email: newAddress() });
  const [pipelineEntry] = await employer.all(`/jobs/${job.id}/pipeline`);
  await employer.post(`/pipeline/${pipelineEntry.id}/notes`, { body: 'Passed the weld test.' });
  const { payRun, receipt } = await createPayRecords(sheet);
  await createImportRecords(sheet);
  const { thread } = await createEngagementRecords(sheet);

  const buildRequests = ({ token }, urls) => urls.map((url) => ({ token, url }));
  const requests = [
    ...buildRequests(worker, [
      '/v1/me/profile',
      '/v1/time-entries',
      '/v1/expenses',
      `/v1/threads/${thread.id}/messages`,
      certificate.url,
    ]),
    ...buildRequests(employer, [
      `/v1/reports?${new URLSearchParams(MARCH)}`,
      `/v1/pay-runs/${payRun.id}/lines`,
      receipt.url,
    ]),
  ];
  return { ...sheet, thread, requests };
}

/** Makes each kind of offline change with the app's own code, and returns what the phone then stores. */
export async function createPhoneRecords(server, { worker, assignment, thread }) {
  const editedDraft = await server.logTime(worker, assignment, { work_date: march(16) });
  const deletedDraft = await server.logTime(worker, assignment, { work_date: march(17) });
  const emptyPhone = { userId: worker.id, token: worker.token, storedValues: {}, receipts: {} };
  const { device, queue, outbox } = startPhone(server.url, emptyPhone, OFFLINE);

  await queue.updateEntry(editedDraft, { work_date: march(16), hours: '6.25', note: 'Left early' });
  await queue.deleteEntry(deletedDraft);
  const timeEntry = await queue.addEntry(assignment.id, { work_date: march(23), hours: '8.00', note: '' });
  const expenseValues = {
    spent_on: march(24),
    amount: '40.00',
    currency: 'EUR',
    category: 'travel',
    note: 'Taxi',
  };
  const expense = await queue.addEntry(assignment.id, expenseValues, device.pickFile(createPdfContent(0)));
  await queue.submitEntries([timeEntry, expense], march(23));
  for (const body of ['No signal in the dry dock.', 'I will call at noon.']) {
    outbox.enqueueMessage({ client_id: randomUUID(), thread_id: thread.id, body });
  }
  await queue.syncRecords();
  queue.stop();

  expect(device.storedValues.size).toBe(6);
  return {
    ...emptyPhone,
    storedValues: Object.fromEntries(device.storedValues),
    receipts: Object.fromEntries(device.receiptContents),
  };
}
