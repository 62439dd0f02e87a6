import { poolInvitationRoutes } from '@shoal/core/contract/imports';
import { dateIn } from '@shoal/core/rules/dates';
import dayjs from 'dayjs';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { companies } from '../companies/schema';
import type { DailyStep } from '../platform/area';
import type { Db } from '../platform/db/connect';
import { isAnyOf } from '../platform/db/sql';
import { renderMail } from '../platform/mail/template';
import { enqueue, type Task } from '../platform/tasks/task';
import { invitedPools, isInvited, lockInvitees } from './invitees';
import { invitationQuotas, invitees } from './schema';

const MAIL_BATCH_SIZE = 20;
const MAIL_BATCH_INTERVAL_SECONDS = 5;

const isMailPending = sql`${invitees.is_mail_pending} and ${isInvited}`;
const listFormatter = new Intl.ListFormat('en');

/** The mail contains no cell of the uploaded file, and is the same whether or not the address has an account. */
export const mailPoolInvitation: Task<{ user_id: string }> = {
  name: 'mail_pool_invitation',
  lane: 'mail',
  priority: 1,
  async run({ db, mailer, settings }, { user_id }) {
    const [invitation] = await db
      .select({ ...getTableColumns(invitees), companyName: companies.name, pools: invitedPools })
      .from(invitees)
      .innerJoin(companies, eq(companies.id, invitees.company_id))
      .where(and(eq(invitees.user_id, user_id), isInvited));
    if (!invitation) return;
    const { email, companyName, pools, decline_token } = invitation;
    await mailer.send(
      renderMail({
        to: email,
        subject: `${companyName} invites you to its talent pool`,
        paragraphs: [
          `${companyName} uses Shoal to offer work, and invites you to join ${listFormatter.format(pools.map(({ name }) => name))}.`,
          'It added your name, address and work details from its own records. No other company can see them. Sign in with this address to check them and decide whether to join.',
          `If you decline, those details are erased from Shoal and ${companyName} cannot invite you again.`,
        ],
        action: { label: 'See your invitation', url: `${settings.PUBLIC_URL}/invitations` },
        optOut: {
          label: 'Decline and erase my details',
          url: `${settings.PUBLIC_URL}${poolInvitationRoutes.decline.path}?token=${decline_token}`,
          oneClick: true,
        },
      }),
    );
  },
};

/** Queues up to `MAIL_BATCH_SIZE` mails within the daily limit of `company_id`, then schedules the next batch. */
export const queueInvitationMails: Task<{ company_id: string }> = {
  name: 'queue_invitation_mails',
  run: ({ db, settings, clock }, { company_id }) =>
    db.transaction(async (tx) => {
      await lockInvitees(tx, company_id);
      const day = dateIn('UTC', clock());
      const [quota] = await tx
        .select()
        .from(invitationQuotas)
        .where(eq(invitationQuotas.company_id, company_id));
      const usedCount = quota?.day === day ? quota.mail_count : 0;
      const batchSize = Math.min(MAIL_BATCH_SIZE, settings.IMPORT_INVITATIONS_DAILY - usedCount);
      if (batchSize <= 0) return;

      const batch = await tx
        .select()
        .from(invitees)
        .where(and(eq(invitees.company_id, company_id), isMailPending))
        .limit(batchSize);
      const userIds = batch.map(({ user_id }) => user_id);
      await tx.update(invitees).set({ is_mail_pending: false }).where(isAnyOf(invitees.user_id, userIds));
      for (const user_id of userIds) await enqueue(tx, mailPoolInvitation, { user_id });

      const usage = { company_id, day, mail_count: usedCount + userIds.length };
      await tx
        .insert(invitationQuotas)
        .values(usage)
        .onConflictDoUpdate({ target: invitationQuotas.company_id, set: usage });
      if (userIds.length === MAIL_BATCH_SIZE)
        await scheduleInvitationMails(
          tx,
          company_id,
          dayjs(clock()).add(MAIL_BATCH_INTERVAL_SECONDS, 'second').toDate(),
        );
    }),
};

export function scheduleInvitationMails(db: Db, company_id: string, runAt?: Date): Promise<void> {
  return enqueue(db, queueInvitationMails, { company_id }, { key: company_id, runAt });
}

/** Restarts the mails of companies that had reached their daily limit. */
export const resumeInvitationMails: DailyStep = async ({ db }) => {
  const senders = await db.selectDistinct({ id: invitees.company_id }).from(invitees).where(isMailPending);
  for (const { id } of senders) await scheduleInvitationMails(db, id);
};
