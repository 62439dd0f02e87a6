import { EventEmitter } from 'node:events';
import type { Server } from 'node:http';
import { areas } from './areas';
import { startMetricsServer } from './operations/metrics';
import { connectDatabase, type Database } from './platform/db/connect';
import { migrateDatabase } from './platform/db/migrate';
import { closePool, releaseClosedClients } from './platform/db/pool-lifecycle';
import { createApp } from './platform/http/app';
import { bindServer, createHttpServer, disableKeepAlive } from './platform/http/listener';
import type { Parts, Runtime } from './platform/parts';
import { type AdapterEvents, createObservedAdapter } from './platform/realtime/adapter';
import { serveClientEvents } from './platform/realtime/events';
import { authenticateSockets, createIo } from './platform/realtime/io';
import { startSocketRecovery } from './platform/realtime/recovery';
import { LANES } from './platform/tasks/task';
import { runDailySteps, runDueJobs, startWorker } from './platform/tasks/worker';

const REQUEST_STATEMENT_TIMEOUT_MS = 30_000;
const JOB_STATEMENT_TIMEOUT_MS = 600_000;
/** Releases the row locks of a process whose machine has failed without closing its connections. */
const IDLE_TRANSACTION_TIMEOUT_MS = 180_000;
const TCP_KEEPALIVE_DELAY_MS = 10_000;
/** A new connection has to prepare and plan every statement again. */
const IDLE_CONNECTION_TIMEOUT_MS = 300_000;
/** Frees the statements and plans that a connection has accumulated. */
const MAX_CONNECTION_AGE_SECONDS = 1800;
/** Socket.IO and each lane hold one connection for LISTEN, and need another for queries. */
const BACKGROUND_POOL_SIZE = LANES.work + 2 * (1 + Object.keys(LANES).length);

export interface RunningServer {
  http: Server;
  port: number;
  runtime: Runtime;
  /** Stops accepting work, and resolves after the running requests, socket events and jobs have finished. */
  stop(): Promise<void>;
}

function openPool({ settings, log }: Parts, poolSize: number, statementTimeoutMs: number): Database {
  const database = connectDatabase(
    {
      connectionString: settings.DATABASE_URL,
      max: poolSize,
      idleTimeoutMillis: IDLE_CONNECTION_TIMEOUT_MS,
      maxLifetimeSeconds: MAX_CONNECTION_AGE_SECONDS,
      statement_timeout: statementTimeoutMs,
      idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: TCP_KEEPALIVE_DELAY_MS,
    },
    log,
  );
  releaseClosedClients(database.connections);
  return database;
}

/** Jobs have a separate connection pool, so that a busy queue never starves requests. */
async function openBackgroundRuntime(parts: Parts, adapterEvents: AdapterEvents): Promise<Runtime> {
  const database = openPool(parts, BACKGROUND_POOL_SIZE, JOB_STATEMENT_TIMEOUT_MS);
  await migrateDatabase(database.connections, parts.log);
  const adapter = createObservedAdapter(database.connections, adapterEvents, parts.log);
  return { ...parts, ...database, io: createIo(adapter) };
}

export async function startServer(parts: Parts): Promise<RunningServer> {
  const { DATABASE_CONNECTIONS, HOST, PORT, METRICS_PORT } = parts.settings;
  const adapterEvents: AdapterEvents = new EventEmitter();
  const background = await openBackgroundRuntime(parts, adapterEvents);
  const runtime = { ...background, ...openPool(parts, DATABASE_CONNECTIONS, REQUEST_STATEMENT_TIMEOUT_MS) };
  const pools = { requests: runtime.connections, background: background.connections };

  const http = createHttpServer(createApp(runtime, areas));
  authenticateSockets(runtime);
  const drainClientEvents = serveClientEvents(runtime, areas);
  const stopSocketRecovery = startSocketRecovery(runtime, adapterEvents);
  for (const area of areas) area.listen?.(runtime);
  runtime.io.attach(http);

  const stopMetrics = METRICS_PORT ? await startMetricsServer({ runtime, http, pools }, METRICS_PORT) : null;
  const port = await bindServer(http, HOST, PORT, 'HOST and PORT');
  const stopWorker = await startWorker(background, areas);

  async function stop(): Promise<void> {
    disableKeepAlive(http);
    await drainClientEvents();
    // Closing Socket.IO also closes `http`.
    await Promise.all([runtime.io.close(), stopWorker(), stopSocketRecovery(), stopMetrics?.()]);
    await Promise.all(Object.values(pools).map(closePool));
  }

  return { http, port, runtime, stop };
}

/** Runs the daily steps, then every job that is due. */
export async function runDailyJob(parts: Parts): Promise<void> {
  const runtime = await openBackgroundRuntime(parts, new EventEmitter());
  try {
    await runDailySteps(runtime, areas);
    await runDueJobs(runtime, areas);
  } finally {
    await runtime.io.sockets.adapter.close();
    await closePool(runtime.connections);
  }
}
