import { randomUUID } from 'node:crypto';
import type { IncomingMessage, ServerResponse } from 'node:http';
import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

export const REQUEST_ID_HEADER = 'X-Request-Id';

/** Returns the path pattern that Express matched, such as `/jobs/:id`. */
export function getRoutePattern(request: IncomingMessage & { route?: { path: string } }): string | undefined {
  return request.route?.path;
}

function describeOutcome({ statusCode, writableEnded }: ServerResponse): string {
  if (statusCode >= 500) return 'request errored';
  return writableEnded ? 'request completed' : 'request aborted';
}

/** Logs the route pattern and never the URL, which can hold a token or a search query. */
export function createRequestLogger(log: Logger): RequestHandler {
  return (request, response, next) => {
    const reqId = randomUUID();
    const startMs = Date.now();
    response.setHeader(REQUEST_ID_HEADER, reqId);
    response.on('close', () => {
      const summary = {
        reqId,
        method: request.method,
        route: getRoutePattern(request),
        status: response.statusCode,
        ms: Date.now() - startMs,
      };
      log.info(summary, describeOutcome(response));
    });
    next();
  };
}
