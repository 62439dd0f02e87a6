import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import packageJson from '../package.json' with { type: 'json' };

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

/** The Node.js options of `npm start`. */
const NODE_OPTIONS = packageJson.scripts.start.match(/--\S+/g)?.join(' ');

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  stop(signal?: NodeJS.Signals): Promise<unknown>;
}

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** Starts the production build on loopback, as `npm start` does. `launcher` is the command that runs Node.js. */
export async function startProduction(
  settings: Record<string, string>,
  onLog?: (line: string) => void,
  launcher: [string, ...string[]] = [process.execPath],
): Promise<ServerProcess> {
  const [command, ...args] = launcher;
  const PORT = settings.PORT ?? String(await freePort());
  const url = `http://127.0.0.1:${PORT}`;
  const child = spawn(command, [...args, 'server/dist/main.js'], {
    cwd: ROOT,
    env: { ...process.env, NODE_OPTIONS, HOST: '127.0.0.1', PORT, PUBLIC_URL: url, ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  await new Promise<void>((resolve, reject) => {
    child.once('exit', () => reject(new Error('The server did not start. Has `npm run build` been run?')));
    createInterface(child.stdout).on('line', (line) => {
      onLog?.(line);
      if (line.endsWith('"msg":"listening"}')) resolve();
    });
  });
  return {
    url,
    child,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}
