import { poolInvitationRoutes } from '@shoal/core/contract/imports';
import { alertRoutes } from '@shoal/core/contract/notices';
import { API_PREFIX } from '@shoal/core/contract/route';
import express, { type Express } from 'express';
import type { Area } from '../area';
import type { Runtime } from '../parts';
import { createApiRouter } from './api';
import { createErrorHandler } from './errors';
import { createRequestLogger } from './request-log';
import { securityHeaders } from './security-headers';

export function createApp(runtime: Runtime, areas: Area[]): Express {
  const endpoints = areas.flatMap((area) => area.endpoints);
  const app = express().disable('x-powered-by').disable('etag');
  app.set('trust proxy', runtime.settings.TRUST_PROXY);
  app.use(createRequestLogger(runtime.log));
  // One address in a mail serves both: a person opens it in the app, and a mail program posts to it (RFC 8058).
  app.post([alertRoutes.unsubscribe.path, poolInvitationRoutes.decline.path], (request, _, next) => {
    request.url = API_PREFIX + request.url;
    next();
  });
  app.use(API_PREFIX, securityHeaders(runtime.settings.PUBLIC_URL), createApiRouter(runtime, endpoints));
  if (runtime.site) app.use(runtime.site);
  return app.use(createErrorHandler(runtime.log));
}
