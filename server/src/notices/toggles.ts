import { timingSafeEqual } from 'node:crypto';
import {
  type AlertChoices,
  alertRoutes,
  type Channel,
  NOTICE_TOPICS,
  type NoticeTopic,
} from '@shoal/core/contract/notices';
import { forbidden } from '@shoal/core/errors';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { Handler } from '../platform/area';
import type { Db } from '../platform/db/connect';
import { keyedHash } from '../platform/secrets';
import type { Settings } from '../settings';
import { mutedTopics, notices } from './schema';

/** Holds for a notice whose reader takes its topic by that channel. */
export function isWantedBy(channel: Channel): SQL {
  return sql`not exists (
    select from muted_topics muted
    where muted.user_id = ${notices.user_id} and muted.topic = ${notices.topic} and muted.channel = ${channel})`;
}

async function choicesOf(db: Db, userId: string): Promise<AlertChoices> {
  const choices = Object.fromEntries(
    NOTICE_TOPICS.map((topic) => [topic, { alert: true, email: true }]),
  ) as AlertChoices;
  const muted = await db.select().from(mutedTopics).where(eq(mutedTopics.user_id, userId));
  for (const { topic, channel } of muted) choices[topic][channel] = false;
  return choices;
}

async function mute(db: Db, row: typeof mutedTopics.$inferInsert): Promise<void> {
  await db.insert(mutedTopics).values(row).onConflictDoNothing();
}

export const readAlerts: Handler<typeof alertRoutes.read> = ({ db, caller }) => choicesOf(db, caller.id);

export const setAlert: Handler<typeof alertRoutes.set> = async (
  { db, caller },
  { topic, channel, enabled },
) => {
  const toggle = and(
    eq(mutedTopics.user_id, caller.id),
    eq(mutedTopics.topic, topic),
    eq(mutedTopics.channel, channel),
  );
  if (enabled) await db.delete(mutedTopics).where(toggle);
  else await mute(db, { user_id: caller.id, topic, channel });
  return choicesOf(db, caller.id);
};

const sign = (settings: Settings, userId: string, topic: NoticeTopic): string =>
  keyedHash(settings, 'unsubscribe', `${userId} ${topic}`);

/** Works signed out, and can do nothing but turn off this one topic's e-mail. */
export function unsubscribeUrl(settings: Settings, user_id: string, topic: NoticeTopic): string {
  const query = new URLSearchParams({ user_id, topic, signature: sign(settings, user_id, topic) });
  return `${settings.PUBLIC_URL}${alertRoutes.unsubscribe.path}?${query.toString()}`;
}

export const unsubscribe: Handler<typeof alertRoutes.unsubscribe> = async (
  { db, settings },
  { user_id, topic, signature },
) => {
  const given = Buffer.from(signature);
  const right = Buffer.from(sign(settings, user_id, topic));
  if (given.length !== right.length || !timingSafeEqual(given, right)) {
    throw forbidden('This link does not work. Sign in and turn the e-mail off in Settings.');
  }
  await mute(db, { user_id, topic, channel: 'email' });
  return {};
};
