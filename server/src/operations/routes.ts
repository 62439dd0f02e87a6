import { operationRoutes } from '@shoal/core/contract/operations';
import { sql } from 'drizzle-orm';
import { type Area, type Handler, implement } from '../platform/area';
import { clearExpiredRateLimits } from '../platform/rate-limit';

const health: Handler<typeof operationRoutes.health> = async ({ db }) => {
  await db.execute(sql`select`);
  return { status: 'ok' };
};

export const operationsArea: Area = {
  endpoints: implement(operationRoutes, { health }),
  daily: [clearExpiredRateLimits],
};
