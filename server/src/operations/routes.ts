import { operationRoutes } from '@shoal/core/contract/operations';
import { sql } from 'drizzle-orm';
import { type Area, type Handler, implement, type Result } from '../platform/area';
import { clearExpiredRateLimits } from '../platform/rate-limit';
import { clearFailedJobs } from './job-queue';
import { buildOpenApiDocument } from './openapi';

const checkHealth: Handler<typeof operationRoutes.health> = async ({ db }) => {
  await db.execute(sql`select`);
  return { status: 'ok' };
};

/** `getAreas` returns every area of the server, including this one. */
export function createOperationsArea(getAreas: () => Area[]): Area {
  let document: Result<typeof operationRoutes.openApi> | undefined;

  const getOpenApiDocument: Handler<typeof operationRoutes.openApi> = () => {
    const routes = getAreas().flatMap((area) => area.endpoints.map(({ route }) => route));
    document ??= { ...buildOpenApiDocument(routes) };
    return Promise.resolve(document);
  };

  return {
    endpoints: implement(operationRoutes, { health: checkHealth, openApi: getOpenApiDocument }),
    daily: [clearExpiredRateLimits, clearFailedJobs],
  };
}
