import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { openDirectoryStore } from '@shoal/server/files/store';
import { startServer } from '@shoal/server/server';
import { readSettings, SetupError } from '@shoal/server/settings';
import express, { Router } from 'express';
import { pino } from 'pino';
import { bundleParsers } from '../tools/bundle-server';
import { startExpo } from '../tools/expo';
import { freePort, ROOT } from '../tools/production';
import { seedDemo } from './demo/seed';
import { bundlerProxy } from './server/bundler-proxy';
import { openDevDatabase } from './server/database';
import { localMailer, MAILBOX_PATH } from './server/mailbox';
import { createLocalPushGateway } from './server/push';
import { createLocalSmsSender } from './server/sms';
import { testLogins } from './server/test-logins';

function lanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const external = addresses.find((each) => each?.family === 'IPv4' && !each.internal);
  if (!external) throw new SetupError('This machine is on no network that a phone could reach it by.');
  return external.address;
}

async function startDevelopmentServer({ lan, reset }: { lan?: boolean; reset?: boolean }): Promise<void> {
  const { PORT = '3000', DEV_DATABASE = 'shoal_dev' } = process.env;
  const database = await openDevDatabase(DEV_DATABASE, reset);
  const settings = readSettings({
    PORT,
    HOST: lan ? '0.0.0.0' : '127.0.0.1',
    PUBLIC_URL: `http://${lan ? lanAddress() : 'localhost'}:${PORT}`,
    DATABASE_URL: database.url,
    APP_SECRET: 'a secret that only development ever uses',
  });

  const bundlerPort = await freePort();
  const proxy = bundlerProxy(bundlerPort);
  const mailer = localMailer();
  const push = createLocalPushGateway();
  const site = Router();
  const parserDirectory = join(ROOT, 'server/.cache/parsers');
  await bundleParsers(parserDirectory);
  const server = await startServer({
    settings,
    mailer,
    push,
    sms: createLocalSmsSender(mailer),
    site,
    fileStore: await openDirectoryStore(join(ROOT, '.data', DEV_DATABASE)),
    parserDirectory,
    clock: () => new Date(),
    log: pino({ level: 'warn' }),
  });
  push.attachServer(server.runtime);
  // Expo serves only a `public` directory inside its project, which here is dev/.
  site.use('/fonts', express.static(join(ROOT, 'public/fonts')));
  site.use(mailer.page, testLogins(server.runtime), proxy.requests);
  server.http.on('upgrade', proxy.upgrades);
  await database.seedOnce(() => seedDemo(server));

  const bundler = startExpo(
    ['start', 'dev', '--port', String(bundlerPort), '--host', lan ? 'lan' : 'localhost'],
    {
      PUBLIC_URL: settings.PUBLIC_URL,
      // Only a phone needs Expo's QR code, and the debugger that it downloads.
      EXPO_UNSTABLE_HEADLESS: String(!lan),
    },
  );
  const bundlerEnded = once(bundler, 'exit');
  process.once('exit', () => bundler.kill());
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => bundler.kill());

  void proxy.ready().then(() => {
    console.log(
      `\nOpen Shoal at ${settings.PUBLIC_URL}\nRead its mail at ${settings.PUBLIC_URL}${MAILBOX_PATH}\n`,
    );
  });
  await bundlerEnded;
  await server.stop();
}

try {
  await startDevelopmentServer(
    parseArgs({ options: { lan: { type: 'boolean' }, reset: { type: 'boolean' } } }).values,
  );
  process.exit(0);
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
