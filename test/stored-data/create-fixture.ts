import { cp, mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import journal from '../../server/migrations/meta/_journal.json';
import { createDeployment } from '../support/deployment';
import { march } from '../support/pay';
import { Person } from '../support/person';
import { dumpData } from './dump';
import { FIXTURES_DIRECTORY, syncPhone } from './fixture';
import { createPhoneRecords, createServerRecords } from './sample-records';

// `npm run fixture` runs this file. It is written as a test because the support code that it uses requires Vitest.

const deployment = await createDeployment();
const { tag } = journal.entries.at(-1);

test(`create the stored-data fixture ${tag}`, async () => {
  const server = await deployment.startProcess();
  const records = await createServerRecords(server);
  const phone = await createPhoneRecords(server, records);
  // A search empties the index backlog, so that a later release cannot depend on it to reindex.
  await records.employer.post('/talent/search', { job_id: records.job.id });
  await server.settle();

  // Leaves one mail job unfinished in the queue.
  deployment.stallSmtp();
  await records.submitTime(march(30), '4');
  await expect.poll(deployment.getStalledMailCount).toBe(1);

  const responses = await Promise.all(
    records.requests.map(async ({ token, url }) => ({
      token,
      url,
      body: await new Person(server.url, token).request('GET', url),
    })),
  );
  const outputDirectory = join(FIXTURES_DIRECTORY, tag);
  // Fails if the directory exists, because a released fixture must never change.
  await mkdir(outputDirectory);
  await writeFile(join(outputDirectory, 'database.sql'), await dumpData(deployment.settings.DATABASE_URL));
  await cp(deployment.settings.FILES_DIR, join(outputDirectory, 'files'), { recursive: true });

  const manifest = {
    admin: { email: records.employer.user.email, token: records.employer.token },
    responses,
    phone,
    syncResult: await syncPhone(server.url, phone),
  };
  await writeFile(join(outputDirectory, 'manifest.json'), `${JSON.stringify(manifest, null, 2)}\n`);
});
