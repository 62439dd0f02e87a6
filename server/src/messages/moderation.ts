import type { moderationRoutes } from '@shoal/core/contract/messages';
import { forbidden, found, invalid, stale } from '@shoal/core/errors';
import { and, eq, getTableColumns, isNotNull, isNull, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { Staff } from '../accounts/caller';
import { nameOf } from '../accounts/queries';
import { broadcast, type NoticeFor, notify } from '../notices/notify';
import type { Handler } from '../platform/area';
import { keyset, toPage } from '../platform/db/keyset';
import { userRoom } from '../platform/realtime/io';
import { messageReports, messages, threads } from './schema';
import { getThreadLink } from './unread';

/** Selects the `user_id` of each admin of `companyId` except `senderId`, who moderates only as the sole admin. */
function selectModerators(companyId: string, senderId: SQLWrapper | string): SQL {
  const admins = sql`select id as user_id from users where users.company_id = ${companyId} and role = 'admin'`;
  const otherAdmins = sql`${admins} and id <> ${senderId}`;
  return sql`${otherAdmins} union all ${admins} and not exists (${otherAdmins})`;
}

/** A condition on `messages`. */
function isModeratedBy(caller: Staff): SQL<boolean> {
  return sql`${caller.id}::uuid in (${selectModerators(caller.company_id, messages.sender_id)})`;
}

export const reportMessage: Handler<typeof moderationRoutes.report> = ({ db, caller, now }, { id, reason }) =>
  db.transaction(async (tx) => {
    const [message] = await tx
      .select({ body: messages.body, sender_id: messages.sender_id, company_id: threads.company_id })
      .from(messages)
      .innerJoin(threads, eq(threads.id, messages.thread_id))
      .where(and(eq(messages.id, id), sql`${caller.id} = any(${threads.member_ids})`))
      .for('key share', { of: messages });
    const { body, sender_id, company_id } = found(message, 'message');
    if (sender_id === caller.id) throw invalid('You can only report a message that you received.');
    if (!company_id)
      throw invalid('The company that connected you is gone. You can still block this person.');

    const { rowCount } = await tx
      .insert(messageReports)
      .values({ message_id: id, company_id, reporter_id: caller.id, body, reason, created_at: now })
      .onConflictDoNothing();
    if (rowCount) {
      await broadcast(tx, selectModerators(company_id, sender_id), {
        topic: 'messages',
        title: 'A message was reported',
        body: 'Read it, then remove it or dismiss the report.',
        link: '/moderation',
        needs_action: true,
      });
    }
    return {};
  });

/** Admins see the reported message, and nothing else of its thread. */
const reportColumns = {
  ...getTableColumns(messageReports),
  thread_id: messages.thread_id,
  seq: messages.seq,
  sent_at: messages.sent_at,
  sender_id: messages.sender_id,
  sender_name: nameOf(messages.sender_id),
  reporter_name: nameOf(messageReports.reporter_id),
  handled_by_name: nameOf(messageReports.handled_by),
};

const newestFirst = keyset('desc', messageReports.created_at, messageReports.id);

export const listReports: Handler<typeof moderationRoutes.list> = async (
  { db, caller },
  { handled, cursor, limit },
) => {
  const rows = await db
    .select({ ...reportColumns, position: newestFirst.position })
    .from(messageReports)
    .innerJoin(messages, eq(messages.id, messageReports.message_id))
    .where(
      and(
        eq(messageReports.company_id, caller.company_id),
        isModeratedBy(caller),
        (handled ? isNotNull : isNull)(messageReports.outcome),
        newestFirst.after(cursor),
      ),
    )
    .orderBy(...newestFirst.order)
    .limit(limit + 1);
  return toPage(rows, limit);
};

const REPORTER_NOTICE_BODIES = {
  removed: 'An admin removed the message.',
  dismissed: 'An admin read the message and left it in place. You can still block its sender.',
};

function buildOutcomeNotices(
  report: { thread_id: string; reporter_id: string; sender_id: string },
  outcome: keyof typeof REPORTER_NOTICE_BODIES,
): NoticeFor[] {
  const commonFields = { topic: 'messages', link: getThreadLink(report.thread_id) } as const;
  const reporterNotice = {
    ...commonFields,
    user_id: report.reporter_id,
    title: 'Your report was handled',
    body: REPORTER_NOTICE_BODIES[outcome],
  };
  const senderNotice = {
    ...commonFields,
    user_id: report.sender_id,
    title: 'A message of yours was removed',
    body: 'An admin found that it does not belong on Shoal.',
  };
  return outcome === 'removed' ? [reporterNotice, senderNotice] : [reporterNotice];
}

export const handleReport: Handler<typeof moderationRoutes.handle> = async (
  { db, io, caller },
  { id, outcome },
) => {
  const handledReport = await db.transaction(async (tx) => {
    const [row] = await tx
      .select({ ...reportColumns, isModerator: isModeratedBy(caller) })
      .from(messageReports)
      .innerJoin(messages, eq(messages.id, messageReports.message_id))
      .where(and(eq(messageReports.id, id), eq(messageReports.company_id, caller.company_id)))
      .for('update', { of: messageReports });
    const report = found(row, 'report');
    if (!report.isModerator) throw forbidden('Another admin must handle a report about your own message.');
    if (report.outcome === outcome) return report;
    if (report.outcome) throw stale('This report has already been handled.');

    await tx.update(messageReports).set({ outcome, handled_by: caller.id }).where(eq(messageReports.id, id));
    if (outcome === 'removed') {
      await tx.update(messages).set({ body: '' }).where(eq(messages.id, report.message_id));
    }
    await notify(tx, buildOutcomeNotices(report, outcome));
    return { ...report, outcome, handled_by_name: caller.display_name };
  });

  if (outcome === 'removed') {
    const { thread_id, seq, sender_id, reporter_id } = handledReport;
    io.to([sender_id, reporter_id].map(userRoom)).emit('message:removed', { thread_id, seq });
  }
  return handledReport;
};
