import { randomUUID } from 'node:crypto';
import type { IncomingMessage, ServerResponse } from 'node:http';
import type { RequestHandler } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

interface Timing {
  responseTime: number;
}

/** Returns the path pattern that Express matched, such as `/jobs/:id`. */
export function getRoutePattern(request: IncomingMessage & { route?: { path: string } }): string | undefined {
  return request.route?.path;
}

function summarizeRequest(request: IncomingMessage, response: ServerResponse, timing: Timing): object {
  return {
    method: request.method,
    route: getRoutePattern(request),
    status: response.statusCode,
    ms: timing.responseTime,
  };
}

/** Logs the route pattern and never the URL, which can hold a token or a search query. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    quietReqLogger: true,
    quietResLogger: true,
    genReqId: (_, response) => {
      const id = randomUUID();
      response.setHeader('X-Request-Id', id);
      return id;
    },
    customSuccessObject: summarizeRequest,
    customErrorObject: (request, response, _, timing: Timing) => summarizeRequest(request, response, timing),
  });
}
