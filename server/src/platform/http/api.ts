import { pipeline } from 'node:stream/promises';
import { parseInput } from '@shoal/core/contract/parse';
import { isDownload, type Route, takesJsonBody } from '@shoal/core/contract/route';
import { ApiError, found, notFound } from '@shoal/core/errors';
import { checkAccess } from '@shoal/core/rules/access';
import { isTimeZone } from '@shoal/core/rules/dates';
import { type Request, type RequestHandler, type Response, Router } from 'express';
import { findCaller } from '../../accounts/caller';
import type { Context, Endpoint, FileReply } from '../area';
import type { Runtime } from '../parts';
import { readJson, readUpload } from './body';

function bearerToken(request: Request): string {
  return /^Bearer +(\S+)$/i.exec(request.get('Authorization') ?? '')?.[1] ?? '';
}

const STALLED_DOWNLOAD_MS = 120_000;
const READER_GONE = ['ERR_STREAM_PREMATURE_CLOSE', 'ERR_STREAM_UNABLE_TO_PIPE'];

async function sendFile(response: Response, file: FileReply, contentType: string): Promise<void> {
  response.attachment(file.name).type(file.contentType ?? contentType);
  if (typeof file.body === 'string') return void response.send(file.body);
  response.setTimeout(STALLED_DOWNLOAD_MS, () => response.destroy());
  await pipeline(file.body, response).catch((error: NodeJS.ErrnoException) => {
    // A reader who goes away is no fault of ours.
    if (!READER_GONE.includes(error.code ?? '')) throw error;
  });
}

async function run({ route, handle, replay }: Endpoint, context: Context, fields: object): Promise<unknown> {
  try {
    return await handle(context, parseInput(route, fields));
  } catch (error) {
    const earlier = error instanceof ApiError ? await replay?.(context, fields) : undefined;
    if (earlier === undefined) throw error;
    return earlier;
  }
}

/** Checks access before it reads the body, so that an unauthorized request cannot make the server buffer an upload. */
function createRequestHandler(runtime: Runtime, endpoint: Endpoint): RequestHandler {
  const { route } = endpoint;
  return async (request, response) => {
    const now = runtime.clock();
    const caller = route.access === 'anyone' ? null : await findCaller(runtime.db, bearerToken(request), now);
    checkAccess(route.access, caller);

    const fields = takesJsonBody(route) ? await readJson(request, response) : request.query;
    const zone = request.get('Time-Zone');
    const context = {
      caller,
      now,
      deviceZone: zone && isTimeZone(zone) ? zone : undefined,
      userAgent: request.get('User-Agent') ?? '',
      networkAddress: request.ip ?? '',
      upload: route.uploadLimit && (await readUpload(request, response, route.uploadLimit)),
      ...runtime,
    };
    const result = await run(endpoint, context, { ...fields, ...request.params });

    response.setHeader('Cache-Control', 'no-store');
    if (isDownload(route.output)) return sendFile(response, result as FileReply, route.output.contentType);
    // `response.json` would parse and format the content type twice.
    const body = Buffer.from(JSON.stringify(route.output.parse(result)));
    response.writeHead(200, {
      'Content-Type': 'application/json; charset=utf-8',
      'Content-Length': body.length,
    });
    response.end(body);
  };
}

function getFirstSegment(path: string): string | undefined {
  return path.split('/')[1];
}

/** Express tries a router's routes one by one, so each first path segment has a short router of its own. */
export function createApiRouter(runtime: Runtime, endpoints: Endpoint[]): RequestHandler {
  const routers = new Map<string | undefined, Router>();
  for (const endpoint of endpoints) {
    const { method, path } = endpoint.route;
    const router = routers.get(getFirstSegment(path)) ?? Router();
    router[method.toLowerCase() as Lowercase<Route['method']>](path, createRequestHandler(runtime, endpoint));
    routers.set(getFirstSegment(path), router);
  }
  return (request, response, next) => {
    const router = found(routers.get(getFirstSegment(request.path)), 'route');
    router(request, response, (error: unknown) => next(error ?? notFound('route')));
  };
}
