import { setTimeout } from 'node:timers/promises';
import {
  importRoutes,
  type PoolImport,
  type PoolInvitation,
  poolInvitationRoutes,
} from '@shoal/core/contract/imports';
import { found } from '@shoal/core/errors';
import type { Client } from '../client';
import { createEmail } from './fields';
import type { UserClient } from './users';

const POLL_INTERVAL_MS = 20;
const IMPORT_TIMEOUT_MS = 60_000;

/** One valid row for `email`, and one row with a problem. */
export function buildImportCsv(email = createEmail(), name = 'Zoë Müller'): string {
  return `Email,Name,Skills\n${email},${name},Welding:4\nno address,Ivo Pinto,Rigging:2`;
}

export async function createImportPreview(
  staff: Client,
  poolId: string,
  csv = buildImportCsv(),
): Promise<string> {
  return (await staff.upload<PoolImport>(`/pools/${poolId}/imports`, csv, 'people.csv')).id;
}

/** Imports the address of `invitee` into `poolId` under `name`, and waits for the import to finish. */
export async function importUser(
  staff: Client,
  poolId: string,
  invitee: UserClient,
  name?: string,
): Promise<{ importId: string; poolInvitation: PoolInvitation }> {
  const id = await createImportPreview(staff, poolId, buildImportCsv(invitee.email, name));
  await staff.call(importRoutes.confirm, { id });
  const signal = AbortSignal.timeout(IMPORT_TIMEOUT_MS);
  while ((await staff.call(importRoutes.get, { id })).status !== 'done')
    await setTimeout(POLL_INTERVAL_MS, undefined, { signal });
  const { items } = await invitee.call(poolInvitationRoutes.list, {});
  return { importId: id, poolInvitation: found(items[0], 'invitation') };
}
