import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { ROOT } from './production';

const CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs from the root, where NativeWind finds its styles, and offline, since Shoal uses no service of Expo's. */
export function startExpo(args: string[], env: Record<string, string> = {}): ChildProcess {
  return fork(CLI, args, {
    cwd: ROOT,
    execArgv: [],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
}

export async function exportApp(folder: string, ...options: string[]): Promise<void> {
  const [code] = (await once(startExpo(['export', '--output-dir', folder, ...options]), 'exit')) as [number];
  if (code !== 0) throw new Error('The app could not be exported.');
}
