import type { IncomingMessage } from 'node:http';
import type { Socket } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { createProxyMiddleware, type RequestHandler } from 'http-proxy-middleware';

interface BundlerProxy {
  requests: RequestHandler;
  upgrades: (request: IncomingMessage, socket: Socket, head: Buffer) => void;
  ready(): Promise<void>;
}

/** Puts the bundler behind the server, so that the app and the API share one origin as they do in production. */
export function bundlerProxy(port: number): BundlerProxy {
  const target = `http://localhost:${port}`;
  const proxy = createProxyMiddleware({ target, pathFilter: (path) => !path.startsWith('/socket.io/') });
  return {
    requests: proxy,
    upgrades: proxy.upgrade,
    async ready() {
      while (!(await fetch(`${target}/status`).catch(() => null))) await setTimeout(250);
    },
  };
}
