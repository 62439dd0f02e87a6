import { openDirectoryStore } from '@shoal/server/files/store';
import { createSmtpMailer } from '@shoal/server/platform/mail/smtp';
import { runDailyJob, startServer } from '@shoal/server/server';
import { readSettings } from '@shoal/server/settings';
import dayjs from 'dayjs';
import { pino } from 'pino';
import { afterAll, afterEach, inject } from 'vitest';
import { castFor } from './cast';
import { prepareSite } from './site';

/** A server inside this process, for one test file. Its clock can be moved, and is put back after each test. */
export async function startShoal(extraParts = {}) {
  const site = await prepareSite({ isMigrated: true });
  let offset = 0;
  const clock = () => new Date(Date.now() + offset);
  const parts = {
    settings: readSettings({ ...site.settings, PUBLIC_URL: 'https://shoal.example', PORT: '0' }),
    mailer: createSmtpMailer(site.settings.SMTP_URL, site.settings.MAIL_FROM),
    fileStore: await openDirectoryStore(site.settings.FILES_DIR),
    parserDirectory: inject('parserDirectory'),
    clock,
    log: pino({ level: 'warn' }),
    ...extraParts,
  };
  const server = await startServer(parts);
  afterAll(() => server.stop());
  afterEach(() => void (offset = 0));

  const setClock = (instant) => void (offset = dayjs(instant).diff());
  return {
    ...castFor(`http://127.0.0.1:${server.port}`, site),
    parts,
    runtime: server.runtime,
    setClock,
    advanceClock: (amount, unit) => setClock(dayjs(clock()).add(amount, unit)),
    runDailyJob: () => runDailyJob(parts),
  };
}
