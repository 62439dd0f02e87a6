import { eq, or } from 'drizzle-orm';
import type { Db } from '../platform/db/connect';
import { mutedTopics, notices, phones } from './schema';

/** Removes a person's inbox, the notices that name them, their toggles and their phone number. */
export async function eraseNoticesOf(tx: Db, userId: string): Promise<void> {
  await tx.delete(notices).where(or(eq(notices.user_id, userId), eq(notices.about_user_id, userId)));
  await tx.delete(mutedTopics).where(eq(mutedTopics.user_id, userId));
  await tx.delete(phones).where(eq(phones.user_id, userId));
}
