import { fileIdOf } from '@shoal/core/contract/files';
import { strFromU8, unzipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { photo } from '../support/cast';
import { startShoal } from '../support/server';

const shoal = await startShoal();

const requestExport = ({ token }) =>
  fetch(`${shoal.url}/v1/me/export`, { headers: { Authorization: `Bearer ${token}` } });

async function downloadArchive(user) {
  const response = await requestExport(user);
  return unzipSync(new Uint8Array(await response.arrayBuffer()));
}

const readSection = (archive, name) => JSON.parse(strFromU8(archive[`${name}.json`]));

describe("a talent's export", async () => {
  const { employer, pool, worker, assignment } = await shoal.working();
  const { url } = await worker.upload('/files', await photo().toBuffer());
  await shoal.logExpense(worker, assignment, { amount: '40', receipt_url: url });
  await shoal.logTime(worker, assignment, { note: 'Keel "plates"' });
  const otherJob = await shoal.openJob(employer, pool, { title: 'Pipe welder' });
  const pipelineEntry = await employer.post(`/jobs/${otherJob.id}/pipeline`, { talent_id: worker.id });
  await employer.patch(`/pipeline/${pipelineEntry.id}`, { from_stage: 'sourced', stage: 'shortlisted' });
  await employer.post(`/pipeline/${pipelineEntry.id}/notes`, { body: 'Confidential note' });
  const archive = await downloadArchive(worker);

  test.each([
    ['account', { email: worker.user.email, display_name: 'Inês Araújo' }],
    ['skills', { name: 'Welding', level: 4 }],
    ['pools', { name: 'Yard crew', status: 'member' }],
    ['applications', { title: 'Hull welder', status: 'hired' }],
    ['assignments', { hourly_rate: '20.00', company: 'Douro Marine' }],
    ['time-entries', { hours: 8, note: 'Keel "plates"' }],
    ['expenses', { amount: 40, receipt_url: url }],
  ])('contains %s.json', (section, expectedRow) => {
    expect(readSection(archive, section)).toMatchObject([expectedRow]);
  });

  test('contains their uploads', async () => {
    const storedFile = await shoal.runtime.fileStore.read(fileIdOf(url));
    expect(Buffer.from(archive[`files/${fileIdOf(url)}.jpeg`])).toEqual(
      Buffer.concat(await storedFile.toArray()),
    );
  });

  test.each([
    ["recruiters' notes", 'Confidential note'],
    ['internal stages', 'shortlisted'],
    ['token hashes', 'token_hash'],
    ["other users' addresses", employer.user.email],
  ])('omits %s', (_description, text) => {
    const contents = Object.values(archive).map((bytes) => strFromU8(bytes));
    expect(contents.join()).not.toContain(text);
  });
});

test('a section that spans several pages is one JSON array', async () => {
  const admin = await shoal.admin();
  await shoal.query(
    `insert into notices (user_id, batch, topic, title, body, link)
     select $1, $1, 'account', 'Notice ' || n, '', '/' from generate_series(1, 4500) n`,
    [admin.id],
  );
  expect(readSection(await downloadArchive(admin), 'notices')).toHaveLength(4500);
});

test('exports are limited to 5 an hour', async () => {
  const user = await shoal.signIn();
  await Promise.all(Array.from({ length: 5 }, () => downloadArchive(user)));
  expect(await requestExport(user)).toHaveProperty('status', 429);
});
