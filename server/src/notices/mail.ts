import { TOPIC_NAMES } from '@shoal/core/contract/notices';
import { and, eq, getTableColumns, isNull, sql } from 'drizzle-orm';
import { users } from '../accounts/schema';
import type { Db } from '../platform/db/connect';
import { renderMail } from '../platform/mail/template';
import type { Task } from '../platform/tasks/task';
import { notices } from './schema';
import { isWantedBy, unsubscribeUrl } from './toggles';

const awaitsMail = and(
  notices.needs_action,
  isNull(notices.read_at),
  isNull(notices.mailed_at),
  isWantedBy('email'),
);

export const mailNotice: Task<{ user_id: string; seq: number }> = {
  name: 'mail_notice',
  lane: 'mail',
  async run({ db, mailer, settings, clock }, { user_id, seq }) {
    const isThisOne = and(eq(notices.user_id, user_id), eq(notices.seq, seq));
    const [notice] = await db
      .select({ ...getTableColumns(notices), email: users.email })
      .from(notices)
      .innerJoin(users, eq(users.id, notices.user_id))
      .where(and(isThisOne, awaitsMail));
    if (!notice?.email) return;
    await mailer.send(
      renderMail({
        to: notice.email,
        subject: notice.title,
        paragraphs: [notice.body],
        action: { label: 'Open in Shoal', url: settings.PUBLIC_URL + notice.link },
        optOut: {
          label: `Turn off e-mail about ${TOPIC_NAMES[notice.topic].toLowerCase()}`,
          url: unsubscribeUrl(settings, user_id, notice.topic),
          oneClick: true,
        },
      }),
    );
    await db.update(notices).set({ mailed_at: clock() }).where(isThisOne);
  },
};

/** A job for each mail, so that one that fails is tried again alone. */
export async function queueMails(db: Db, batch: string): Promise<void> {
  await db.execute(sql`
    select count(graphile_worker.add_job(
      ${mailNotice.name}::text,
      json_build_object('user_id', user_id, 'seq', seq),
      job_key => ${mailNotice.name}::text || ':' || seq))
    from notices where batch = ${batch} and ${awaitsMail}`);
}
