import type { poolInvitationRoutes } from '@shoal/core/contract/imports';
import { found } from '@shoal/core/errors';
import { eq } from 'drizzle-orm';
import { companies } from '../companies/schema';
import type { Handler } from '../platform/area';
import type { Db } from '../platform/db/connect';
import { keyedHash } from '../platform/secrets';
import type { Settings } from '../settings';
import { deleteInvitees, lockInvitee, lockInvitees } from './invitees';
import { deleteRowsWithAddress } from './retention';
import { declinedInvitations, type Invitee, invitees } from './schema';

const hashAddress = (settings: Settings, companyId: string, email: string): string =>
  keyedHash(settings, 'declined invitation', `${companyId} ${email}`);

/** Returns a predicate that is true for an address that declined an invitation from `companyId`. */
export async function loadDeclineCheck(
  db: Db,
  settings: Settings,
  companyId: string,
): Promise<(email: string) => boolean> {
  const rows = await db
    .select()
    .from(declinedInvitations)
    .where(eq(declinedInvitations.company_id, companyId));
  const addressHashes = new Set(rows.map(({ address_hash }) => address_hash));
  return (email) => addressHashes.size > 0 && addressHashes.has(hashAddress(settings, companyId, email));
}

async function recordDecline(
  tx: Db,
  settings: Settings,
  { user_id, company_id, email }: Invitee,
  now: Date,
): Promise<void> {
  await tx
    .insert(declinedInvitations)
    .values({ company_id, address_hash: hashAddress(settings, company_id, email) })
    .onConflictDoNothing();
  await deleteInvitees(tx, [user_id], now);
}

export const readInvitationSender: Handler<typeof poolInvitationRoutes.getSender> = async (
  { db },
  { token },
) => {
  const [sender] = await db
    .select({ company_name: companies.name })
    .from(invitees)
    .innerJoin(companies, eq(companies.id, invitees.company_id))
    .where(eq(invitees.decline_token, token));
  return found(sender, 'invitation');
};

/** Succeeds for an unknown `token`, so that a retry is idempotent. */
export const declineInvitation: Handler<typeof poolInvitationRoutes.decline> = (
  { db, settings, now },
  { token },
) =>
  db.transaction(async (tx) => {
    const invitee = await lockInvitee(tx, eq(invitees.decline_token, token));
    if (!invitee) return {};
    await recordDecline(tx, settings, invitee, now);
    await deleteRowsWithAddress(tx, invitee.email, invitee.company_id);
    return {};
  });

/** For account deletion. Each company sees a decline, so it cannot infer that `email` had an account. */
export async function eraseImportedData(tx: Db, settings: Settings, email: string, now: Date): Promise<void> {
  const records = await tx
    .select()
    .from(invitees)
    .where(eq(invitees.email, email))
    .orderBy(invitees.company_id);
  for (const invitee of records) {
    await lockInvitees(tx, invitee.company_id);
    await recordDecline(tx, settings, invitee, now);
  }
  await deleteRowsWithAddress(tx, email);
}
