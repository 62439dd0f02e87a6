import type { Peer, profileRoutes } from '@shoal/core/contract/profiles';
import { found } from '@shoal/core/errors';
import { dateIn } from '@shoal/core/rules/dates';
import { and, eq, sql } from 'drizzle-orm';
import type { Talent } from '../accounts/caller';
import { users } from '../accounts/schema';
import { invitees } from '../imports/schema';
import type { Handler } from '../platform/area';
import type { Db } from '../platform/db/connect';
import { poolsOf } from '../pools/access';
import { profileVisibleTo } from './access';
import { findProfiles } from './queries';
import { profiles } from './schema';
import { findWorkRecord } from './work-record';

async function findPeer(db: Db, caller: Talent, id: string): Promise<Peer> {
  const sharesPool = sql`exists (
    select from pool_members link
    where link.user_id = ${id} and link.status = 'member' and link.pool_id in ${poolsOf(caller)})`;
  const [peer] = await db
    .select({
      user_id: users.id,
      display_name: users.display_name,
      city: users.city,
      headline: profiles.headline,
    })
    .from(users)
    .innerJoin(profiles, eq(profiles.user_id, users.id))
    .where(and(eq(users.id, id), sharesPool));
  return found(peer, 'person');
}

export const readTalent: Handler<typeof profileRoutes.get> = async (
  { db, caller, now, deviceZone = 'UTC' },
  { id },
) => {
  if (caller.role === 'talent' && caller.id !== id) return findPeer(db, caller, id);
  const visible = and(eq(users.id, id), profileVisibleTo(caller, users.id));
  const [profile] = await findProfiles(db, visible, dateIn(deviceZone, now));
  const invited = (await db.$count(invitees, eq(invitees.user_id, id))) > 0;
  return { ...found(profile, 'person'), invited, work_record: await findWorkRecord(db, caller, id) };
};
