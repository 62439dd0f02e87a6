import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import express from 'express';
import type { Pool } from 'pg';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { bindServer } from '../platform/http/listener';
import { getRoutePattern } from '../platform/http/request-log';
import type { Runtime } from '../platform/parts';
import { getQueueStatistics } from './job-queue';

const DURATION_BUCKETS_SECONDS = [0.005, 0.025, 0.1, 0.25, 1, 5];

interface MetricSources {
  runtime: Runtime;
  http: Server;
  pools: Record<string, Pool>;
}

function observeRequests(registry: Registry, http: Server): void {
  const durations = new Histogram({
    name: 'shoal_http_request_duration_seconds',
    help: 'Time from the request to the end of its response.',
    labelNames: ['method', 'route', 'status'],
    buckets: DURATION_BUCKETS_SECONDS,
    registers: [registry],
  });
  http.prependListener('request', (request, response) => {
    const stopTimer = durations.startTimer();
    response.once('finish', () => {
      stopTimer({
        method: request.method,
        route: getRoutePattern(request) ?? 'other',
        status: response.statusCode,
      });
    });
  });
}

/** Registers the gauges, and returns the function that updates them before a scrape. */
function registerGauges(registry: Registry, { runtime, pools }: MetricSources): () => Promise<void> {
  const createGauge = (name: string, help: string, labelNames: string[] = []): Gauge =>
    new Gauge({ name, help, labelNames, registers: [registry] });
  const sockets = createGauge('shoal_sockets', 'Sockets connected to this process.');
  const clients = createGauge('shoal_database_clients', 'Clients of each connection pool.', [
    'pool',
    'state',
  ]);
  const databaseUp = createGauge('shoal_database_up', '1 if the database answered during this scrape.');
  const jobs = createGauge('shoal_queue_jobs', 'Jobs in the shared queue.', ['task', 'state']);
  const queueDelay = createGauge('shoal_queue_delay_seconds', 'Wait of the oldest due job.', ['task']);

  return async () => {
    sockets.set(runtime.io.sockets.sockets.size);
    for (const [pool, { totalCount, idleCount, waitingCount }] of Object.entries(pools)) {
      clients.set({ pool, state: 'active' }, totalCount - idleCount);
      clients.set({ pool, state: 'idle' }, idleCount);
      clients.set({ pool, state: 'waiting' }, waitingCount);
    }

    const statistics = await getQueueStatistics(runtime.db).catch(() => null);
    databaseUp.set(statistics ? 1 : 0);
    jobs.reset();
    queueDelay.reset();
    for (const { task, state, job_count, delay_seconds } of statistics ?? []) {
      jobs.set({ task, state }, job_count);
      if (state === 'due') queueDelay.set({ task }, delay_seconds);
    }
  };
}

/** Serves `/metrics` on a separate `port`, so that the public listener never exposes it. Returns its stop function. */
export async function startMetricsServer(
  sources: MetricSources,
  port: number,
): Promise<() => Promise<unknown>> {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  observeRequests(registry, sources.http);
  const updateGauges = registerGauges(registry, sources);

  const app = express().get('/metrics', async (_, response) => {
    await updateGauges();
    response.type(registry.contentType).send(await registry.metrics());
  });
  const server = createServer(app);
  await bindServer(server, sources.runtime.settings.METRICS_HOST, port, 'METRICS_HOST and METRICS_PORT');
  return () => once(server.close(), 'close');
}
