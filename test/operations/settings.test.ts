import { readProductionSettings } from '@shoal/server/settings';
import { describe, expect, test } from 'vitest';
import { runEntryPoint } from '../support/deployment';
import { prepareSite } from '../support/site';

const site = await prepareSite();
const VALID_SETTINGS = { ...site.settings, PUBLIC_URL: 'https://shoal.example', PORT: '0' };
const REQUIRED_NAMES = ['DATABASE_URL', 'PUBLIC_URL', 'APP_SECRET', 'SMTP_URL', 'MAIL_FROM', 'FILES_DIR'];

describe('the production server exits with code 1', () => {
  const portInUse = new URL(site.mailbox.url).port;
  const missingDatabaseUrl = new URL(site.settings.DATABASE_URL);
  missingDatabaseUrl.pathname += '_missing';

  test('and names every missing setting', async () => {
    const { exitCode, stderr } = await runEntryPoint('main', {});

    expect(exitCode).toBe(1);
    expect(stderr.match(/^\w+(?= must )/gm)).toEqual(REQUIRED_NAMES);
  });

  test.each([
    { name: 'DATABASE_URL', problem: 'names no database', value: missingDatabaseUrl.href },
    { name: 'FILES_DIR', problem: 'is a regular file', value: import.meta.filename },
    { name: 'PORT', problem: 'is in use', value: portInUse },
    { name: 'METRICS_PORT', problem: 'is in use', value: portInUse },
  ])('and prints one line when $name $problem', async ({ name, value }) => {
    const { exitCode, stderr } = await runEntryPoint('main', { ...VALID_SETTINGS, [name]: value });

    expect(exitCode).toBe(1);
    expect(stderr.trim().split('\n')).toEqual([expect.stringContaining(name)]);
  });
});

test.each([
  ['DATABASE_URL', 'mysql://localhost/shoal'],
  ['PUBLIC_URL', 'shoal.example'],
  ['APP_SECRET', 'x'.repeat(31)],
  ['APP_SECRET', ' '.repeat(40)],
  ['SMTP_URL', 'https://mail.example'],
  ['MAIL_FROM', 'Shoal'],
  ['PORT', 'http'],
  ['PORT', '65536'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', 'loopback, 0.0.0.0/0'],
  ['METRICS_PORT', '0'],
  ['DATABASE_CONNECTIONS', '1'],
  ['JOB_LEASE_SECONDS', '3.5'],
  ['SHUTDOWN_SECONDS', '-1'],
  ['LOG_LEVEL', 'verbose'],
])('%s="%s" is rejected by name', (name, value) => {
  expect(() => readProductionSettings({ ...VALID_SETTINGS, [name]: value })).toThrow(
    new RegExp(`^${name} must `),
  );
});

test('by default the server listens on loopback, trusts no proxy and serves no metrics', () => {
  const settings = readProductionSettings(VALID_SETTINGS);

  expect(settings).toMatchObject({ HOST: '127.0.0.1', METRICS_HOST: '127.0.0.1', TRUST_PROXY: [] });
  expect(settings.METRICS_PORT).toBeUndefined();
});
