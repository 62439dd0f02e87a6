import { randomUUID } from 'node:crypto';
import { alertRoutes } from '@shoal/core/contract/notices';
import { API_PREFIX } from '@shoal/core/contract/route';
import express, { type Express, type Request, type RequestHandler, type Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';
import type { Area } from '../area';
import type { Runtime } from '../parts';
import { apiRouter } from './api';
import { sendError } from './errors';
import { securityHeaders } from './security-headers';

/** Logs the route's pattern, never the address, which can hold a token or what someone searched for. */
function requestLog(logger: Logger): RequestHandler {
  const summary = (request: Request, response: Response): object => ({
    method: request.method,
    route: (request.route as { path: string } | undefined)?.path,
    status: response.statusCode,
  });
  return pinoHttp<Request, Response>({
    logger,
    quietReqLogger: true,
    quietResLogger: true,
    genReqId: (_, response) => {
      const id = randomUUID();
      response.setHeader('X-Request-Id', id);
      return id;
    },
    customSuccessObject: (request, response, { responseTime }: { responseTime: number }) => ({
      ...summary(request, response),
      ms: responseTime,
    }),
    customErrorObject: summary,
  });
}

export function createApp(runtime: Runtime, areas: Area[]): Express {
  const endpoints = areas.flatMap((area) => area.endpoints);
  const app = express().disable('x-powered-by').disable('etag');
  app.use(requestLog(runtime.log));
  // One address in a mail serves both: a person opens it in the app, and a mail program posts to it (RFC 8058).
  app.post(alertRoutes.unsubscribe.path, (request, _, next) => {
    request.url = API_PREFIX + request.url;
    next();
  });
  app.use(API_PREFIX, securityHeaders(runtime.settings.PUBLIC_URL), apiRouter(runtime, endpoints));
  if (runtime.site) app.use(runtime.site);
  return app.use(sendError);
}
