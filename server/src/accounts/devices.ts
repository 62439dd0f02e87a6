import type { accountRoutes, Device } from '@shoal/core/contract/accounts';
import { notFound } from '@shoal/core/errors';
import Bowser from 'bowser';
import { and, eq, getTableColumns, gt } from 'drizzle-orm';
import type { Handler } from '../platform/area';
import { keyset, toPage } from '../platform/db/keyset';
import { sessionCutoff } from './caller';
import { sessions } from './schema';
import { closeSession } from './sessions';

function parseUserAgent(userAgent: string): Pick<Device, 'name' | 'is_phone'> {
  // The native apps send the user agent of the platform's HTTP library.
  if (userAgent.includes('CFNetwork')) return { name: 'Shoal for iOS', is_phone: true };
  if (userAgent.startsWith('okhttp')) return { name: 'Shoal for Android', is_phone: true };
  const parsed = userAgent ? Bowser.parse(userAgent) : undefined;
  return {
    name: [parsed?.browser.name, parsed?.os.name].filter(Boolean).join(' on ') || 'Unknown device',
    is_phone: parsed?.platform.type === 'mobile',
  };
}

const newestFirst = keyset('desc', sessions.created_at, sessions.id);

export const listDevices: Handler<typeof accountRoutes.devices> = async (
  { db, caller, now },
  { cursor, limit },
) => {
  const rows = await db
    .select({ ...getTableColumns(sessions), position: newestFirst.position })
    .from(sessions)
    .where(
      and(
        eq(sessions.user_id, caller.id),
        gt(sessions.last_used_at, sessionCutoff(now)),
        newestFirst.after(cursor),
      ),
    )
    .orderBy(...newestFirst.order)
    .limit(limit + 1);
  const devices = rows.map((row) => ({
    ...row,
    ...parseUserAgent(row.user_agent),
    is_current: row.id === caller.session_id,
  }));
  return toPage(devices, limit);
};

export const signOutDevice: Handler<typeof accountRoutes.signOutDevice> = async (context, { id }) => {
  if (!(await closeSession(context, context.caller.id, id))) throw notFound('device');
  return {};
};
