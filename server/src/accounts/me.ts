import type { accountRoutes } from '@shoal/core/contract/accounts';
import { signedOut } from '@shoal/core/errors';
import { and, eq, isNull } from 'drizzle-orm';
import type { Handler } from '../platform/area';
import type { Db } from '../platform/db/connect';
import { cityColumns, displayNameColumns } from '../platform/db/match-keys';
import { only } from '../platform/db/sql';
import type { Caller } from './caller';
import { users } from './schema';

/** Holds the caller's account until the transaction ends, so that its role cannot change and it cannot be deleted. */
export async function lockAccount(tx: Db, caller: Caller): Promise<typeof users.$inferSelect> {
  const [user] = await tx
    .select()
    .from(users)
    .where(and(eq(users.id, caller.id), isNull(users.deleted_at)))
    .for('no key update');
  if (!user) throw signedOut();
  return user;
}

export const readMe: Handler<typeof accountRoutes.me> = async ({ db, caller }) =>
  only(await db.select().from(users).where(eq(users.id, caller.id)));

export const updateMe: Handler<typeof accountRoutes.updateMe> = ({ db, caller }, changes) =>
  db.transaction(async (tx) => {
    const { display_name, city, lat, lng } = { ...(await lockAccount(tx, caller)), ...changes };
    const columns = { ...displayNameColumns(display_name), ...cityColumns(city), lat, lng };
    return only(await tx.update(users).set(columns).where(eq(users.id, caller.id)).returning());
  });
