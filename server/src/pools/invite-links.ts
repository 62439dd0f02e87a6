import { randomBytes } from 'node:crypto';
import type { poolRoutes } from '@shoal/core/contract/pools';
import { found } from '@shoal/core/errors';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { companies } from '../companies/schema';
import type { Handler } from '../platform/area';
import { only } from '../platform/db/sql';
import type { Settings } from '../settings';
import { findOwnPool } from './access';
import { upsertMembership } from './membership';
import { pools } from './schema';

// Short enough to type from a poster. The token grants no access beyond `POST /pools/:id/join`.
const TOKEN_BYTES = 8;

const buildInviteUrl = (settings: Settings, token: string): string => `${settings.PUBLIC_URL}/join/${token}`;

export const readInviteLink: Handler<typeof poolRoutes.inviteLink> = async (
  { db, caller, settings },
  { id },
) => {
  const { invite_token } = await findOwnPool(db, caller, id);
  return { url: invite_token && buildInviteUrl(settings, invite_token) };
};

export const createInviteLink: Handler<typeof poolRoutes.createInviteLink> = async (
  { db, caller, settings },
  { id },
) => {
  await findOwnPool(db, caller, id);
  const { token } = only(
    await db
      .update(pools)
      .set({
        invite_token: sql`coalesce(${pools.invite_token}, ${randomBytes(TOKEN_BYTES).toString('hex')})`,
      })
      .where(eq(pools.id, id))
      .returning({ token: sql<string>`${pools.invite_token}` }),
  );
  return { url: buildInviteUrl(settings, token) };
};

export const withdrawInviteLink: Handler<typeof poolRoutes.withdrawInviteLink> = async (
  { db, caller },
  { id },
) => {
  await findOwnPool(db, caller, id);
  await db.update(pools).set({ invite_token: null }).where(eq(pools.id, id));
  return {};
};

export const readPoolByLink: Handler<typeof poolRoutes.getByLink> = async ({ db }, { token }) => {
  const [pool] = await db
    .select({ ...getTableColumns(pools), company_name: companies.name })
    .from(pools)
    .innerJoin(companies, eq(companies.id, pools.company_id))
    .where(eq(pools.invite_token, token));
  return found(pool, 'invite link');
};

export const joinByLink: Handler<typeof poolRoutes.joinByLink> = ({ db, caller, now }, { token }) =>
  upsertMembership(db, caller, eq(pools.invite_token, token), now);
