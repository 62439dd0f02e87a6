import type { poolInvitationRoutes } from '@shoal/core/contract/imports';
import { found } from '@shoal/core/errors';
import { and, eq } from 'drizzle-orm';
import type { Handler } from '../platform/area';
import { DAY_SECONDS, type RateLimit, spend } from '../platform/rate-limit';
import { isInvited, lockInvitee } from './invitees';
import { scheduleInvitationMails } from './mail';
import { invitees } from './schema';

const RESEND_LIMIT: RateLimit = {
  name: 'pool_invitation_resends',
  uses: 1,
  seconds: 7 * DAY_SECONDS,
  refusal: 'This invitation was already sent again. You can do that once in 7 days.',
};

/** A decline deletes the invitee, so its `id` answers 404. The mail counts towards the company's daily limit. */
export const resendInvitation: Handler<typeof poolInvitationRoutes.resend> = async (context, { id }) => {
  const { db, caller } = context;
  const isTarget = and(eq(invitees.user_id, id), eq(invitees.company_id, caller.company_id), isInvited);
  const [invitee] = await db.select().from(invitees).where(isTarget);
  const { email, is_mail_pending } = found(invitee, 'invitation');
  if (is_mail_pending) return {};

  const refundUse = await spend(context, RESEND_LIMIT, `${caller.company_id} ${email}`);
  try {
    await db.transaction(async (tx) => {
      found(await lockInvitee(tx, isTarget), 'invitation');
      await tx.update(invitees).set({ is_mail_pending: true }).where(eq(invitees.user_id, id));
      await scheduleInvitationMails(tx, caller.company_id);
    });
  } catch (error) {
    await refundUse();
    throw error;
  }
  return {};
};
