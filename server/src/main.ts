import { runWithProductionParts } from './production';
import { startServer } from './server';

await runWithProductionParts(async (parts) => {
  const { log, settings } = parts;
  const server = await startServer(parts);
  // The listeners stay registered, because npm forwards a signal that the terminal has already delivered.
  const stopSignal = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  log.info({ port: server.port }, 'listening');

  log.info({ signal: await stopSignal }, 'stopping');
  setTimeout(() => {
    log.error(`work was still running after SHUTDOWN_SECONDS (${settings.SHUTDOWN_SECONDS})`);
    process.exit(1);
  }, settings.SHUTDOWN_SECONDS * 1000).unref();
  await server.stop();
  log.info('stopped');
});
