import { once } from 'node:events';
import { withProductionParts } from './production';
import { startServer } from './server';

await withProductionParts(async (parts) => {
  const server = await startServer(parts);
  parts.log.info({ port: server.port }, 'listening');
  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  await server.stop();
});
