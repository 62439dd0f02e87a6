import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import type { ServerProcess } from './production';

export async function readResidentMegabytes({ child }: ServerProcess): Promise<number> {
  const { stdout } = await promisify(execFile)('ps', ['-o', 'rss=', '-p', String(child.pid)]);
  return Number(stdout) / 1024;
}
