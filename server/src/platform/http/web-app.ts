import type { ServerResponse } from 'node:http';
import { Router } from 'express';
import staticFiles from 'express-static-gzip';
import { securityHeaders } from './security-headers';

const CONTENT_HASH = /[0-9a-f]{32}[^/]*$/;

function setHeaders(response: ServerResponse, path: string): void {
  response.setHeader(
    'Cache-Control',
    CONTENT_HASH.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
  );
}

/** Serves the exported web app, from the copies that the build compressed. */
export function webApp(folder: string, publicUrl: string): Router {
  return Router()
    .use(securityHeaders(publicUrl))
    .use(staticFiles(folder, { enableBrotli: true, orderPreference: ['br'], serveStatic: { setHeaders } }))
    .use(['/_expo', '/assets'], (_, response) => void response.sendStatus(404))
    .get('/{*screen}', (_, response) => {
      response.sendFile('index.html', { root: folder, headers: { 'Cache-Control': 'no-cache' } });
    });
}
