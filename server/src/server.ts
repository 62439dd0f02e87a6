import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { areas } from './areas';
import { connect } from './platform/db/connect';
import { migrateDatabase } from './platform/db/migrate';
import { createApp } from './platform/http/app';
import type { Parts, Runtime } from './platform/parts';
import { serveClientEvents } from './platform/realtime/events';
import { admitSockets, createIo } from './platform/realtime/io';
import { LANES } from './platform/tasks/task';
import { runDailySteps, runWaitingJobs, startWorker } from './platform/tasks/worker';
import { SetupError } from './settings';

const REQUEST_STATEMENT_TIMEOUT_MS = 30_000;
const JOB_STATEMENT_TIMEOUT_MS = 600_000;

export interface RunningServer {
  http: Server;
  port: number;
  runtime: Runtime;
  /** Finishes the requests and jobs that are under way. */
  stop(): Promise<void>;
}

/** Jobs have connections of their own, so that a busy queue never starves requests. */
async function openBackground(parts: Parts): Promise<Runtime> {
  const database = connect(
    {
      connectionString: parts.settings.DATABASE_URL,
      // Socket.IO and each lane keep one connection to listen on, and need another to speak.
      max: LANES.work + 2 * (1 + Object.keys(LANES).length),
      statement_timeout: JOB_STATEMENT_TIMEOUT_MS,
    },
    parts.log,
  );
  await migrateDatabase(database.connections, parts.log);
  return { ...parts, ...database, io: createIo(database.connections, parts.log) };
}

export async function startServer(parts: Parts): Promise<RunningServer> {
  const { DATABASE_URL, DATABASE_CONNECTIONS, HOST, PORT } = parts.settings;
  const background = await openBackground(parts);
  const runtime: Runtime = {
    ...background,
    ...connect(
      {
        connectionString: DATABASE_URL,
        max: DATABASE_CONNECTIONS,
        statement_timeout: REQUEST_STATEMENT_TIMEOUT_MS,
      },
      parts.log,
    ),
  };

  const http = createServer(createApp(runtime, areas));
  admitSockets(runtime);
  serveClientEvents(runtime, areas);
  for (const area of areas) area.listen?.(runtime);
  runtime.io.attach(http);
  await once(http.listen(PORT, HOST), 'listening').catch((error: Error) => {
    throw new SetupError(`HOST and PORT name an address that cannot be used: ${error.message}.`);
  });
  const worker = await startWorker(background, areas);

  return {
    http,
    port: (http.address() as AddressInfo).port,
    runtime,
    async stop() {
      await Promise.all([worker.stop(), runtime.io.close()]);
      await Promise.all([runtime.connections.end(), background.connections.end()]);
    },
  };
}

/** Runs the daily job and what it queues, to the end. */
export async function runDailyJob(parts: Parts): Promise<void> {
  const runtime = await openBackground(parts);
  try {
    await runDailySteps(runtime, areas);
    await runWaitingJobs(runtime, areas);
  } finally {
    await runtime.io.sockets.adapter.close();
    await runtime.connections.end();
  }
}
