import { execFile } from 'node:child_process';
import { afterAll, afterEach, expect, onTestFinished, vi } from 'vitest';
import { ROOT, startProduction } from '../../tools/production';
import { startDatabaseProxy, startTcpProxy } from '../../tools/tcp-proxy';
import { castFor } from './cast';
import { prepareSite } from './site';

/** Runs an entry point of the production build with only `env` set, and returns its exit code and output. */
export function runEntryPoint(name, env, args = []) {
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      [`server/dist/${name}.js`, ...args],
      { cwd: ROOT, env, timeout: 60_000 },
      (error, _, stderr) => resolve({ exitCode: error ? error.code : 0, stderr }),
    );
  });
}

/** The environment of production processes, with a proxy in front of the database and of the SMTP server. */
export async function createDeployment() {
  const handleRecipient = vi.fn((_address, _session, callback) => callback());
  const site = await prepareSite({ smtpOptions: { onRcptTo: handleRecipient } });
  const databaseProxy = await startDatabaseProxy(site.settings.DATABASE_URL);
  const smtpProxy = await startTcpProxy({ host: '127.0.0.1', port: Number(new URL(site.mailbox.url).port) });
  const settings = {
    ...site.settings,
    DATABASE_URL: databaseProxy.url,
    SMTP_URL: `smtp://127.0.0.1:${smtpProxy.port}`,
    DATABASE_CONNECTIONS: '3',
    JOB_LEASE_SECONDS: '3',
  };
  const stalledCallbacks = [];

  /** Leaves each RCPT TO command unanswered until `restoreSmtp`. */
  function stallSmtp() {
    handleRecipient.mockImplementation((_address, _session, callback) => stalledCallbacks.push(callback));
  }

  function rejectRecipients(responseCode) {
    handleRecipient.mockImplementation(({ address }, _session, callback) =>
      callback(Object.assign(new Error(`Rejected ${address}`), { responseCode })),
    );
  }

  function restoreSmtp() {
    smtpProxy.restore();
    handleRecipient.mockReset();
    for (const callback of stalledCallbacks.splice(0)) callback();
  }

  /** Returns the process, its parsed `logs` and the API helpers. The caller must stop it. */
  async function spawnProcess(overrides = {}, launcher?) {
    const logs = [];
    const server = await startProduction(
      { ...settings, ...overrides },
      (line) => logs.push(JSON.parse(line)),
      launcher,
    );
    return {
      ...castFor(server.url, site),
      ...server,
      logs,
      waitForLog: (pattern) => expect.poll(() => logs.some(({ msg }) => pattern.test(msg))).toBe(true),
      startReplacement: () => startProcess({ ...overrides, PORT: new URL(server.url).port }),
    };
  }

  /** Starts a process that is killed after the current test. */
  async function startProcess(overrides?) {
    const server = await spawnProcess(overrides);
    onTestFinished(() => server.stop('SIGKILL'));
    return server;
  }

  /** Starts a process that is killed after the test file. */
  async function startSharedProcess(overrides?, launcher?) {
    const server = await spawnProcess(overrides, launcher);
    afterAll(() => server.stop('SIGKILL'));
    return server;
  }

  afterEach(() => {
    databaseProxy.restore();
    restoreSmtp();
  });
  afterAll(() => Promise.all([databaseProxy.close(), smtpProxy.close()]));

  return {
    ...site,
    databaseProxy,
    smtpProxy,
    stallSmtp,
    rejectRecipients,
    restoreSmtp,
    getStalledMailCount: () => stalledCallbacks.length,
    spawnProcess,
    startProcess,
    startSharedProcess,
  };
}

/** Waits until no job is running, due or awaiting a retry. */
export function waitForEmptyQueue({ query }) {
  const listPendingJobs = () =>
    query(`select task_identifier, attempts, last_error from graphile_worker.jobs
           where attempts < max_attempts and (run_at <= now() or attempts > 0)`);
  return expect.poll(listPendingJobs, { timeout: 60_000, interval: 200 }).toEqual([]);
}
