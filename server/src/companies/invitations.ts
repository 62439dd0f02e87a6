import { type companyRoutes, INVITATION_DAYS } from '@shoal/core/contract/companies';
import { found } from '@shoal/core/errors';
import dayjs from 'dayjs';
import { and, eq, getTableColumns, gt, type SQL, sql } from 'drizzle-orm';
import type { Caller } from '../accounts/caller';
import type { Handler } from '../platform/area';
import { keyset, toPage } from '../platform/db/keyset';
import { only } from '../platform/db/sql';
import { toMail } from '../platform/mail/letter';
import { enqueue, type Task } from '../platform/tasks/task';
import { companies, invitations } from './schema';
import { joinStaff } from './staff';

export const mailInvitation: Task<{ id: string }> = {
  name: 'mail_staff_invitation',
  lane: 'mail',
  async run({ db, mailer, settings }, { id }) {
    const [invitation] = await db
      .select({ email: invitations.email, company: companies.name })
      .from(invitations)
      .innerJoin(companies, eq(companies.id, invitations.company_id))
      .where(eq(invitations.id, id));
    if (!invitation) return;
    await mailer.send(
      toMail({
        to: invitation.email,
        subject: `Join ${invitation.company} on Shoal`,
        paragraphs: [
          `You are invited as a recruiter. Sign in with this address within ${INVITATION_DAYS} days to accept.`,
        ],
        action: { label: 'Sign in', url: `${settings.PUBLIC_URL}/sign-in` },
      }),
    );
  },
};

export const invite: Handler<typeof companyRoutes.invite> = ({ db, caller, now }, { email }) =>
  db.transaction(async (tx) => {
    const expires_at = dayjs(now).add(INVITATION_DAYS, 'day').toDate();
    const invitation = only(
      await tx
        .insert(invitations)
        .values({ company_id: caller.company_id, email, expires_at })
        .onConflictDoUpdate({ target: [invitations.email, invitations.company_id], set: { expires_at } })
        .returning(),
    );
    await enqueue(tx, mailInvitation, { id: invitation.id });
    return invitation;
  });

function openTo(caller: Caller, now: Date): SQL | undefined {
  return and(
    eq(invitations.email, sql`(select email from users where id = ${caller.id})`),
    gt(invitations.expires_at, now),
  );
}

const newestFirst = keyset('desc', invitations.expires_at, invitations.id);

export const listMyInvitations: Handler<typeof companyRoutes.myInvitations> = async (
  { db, caller, now },
  { cursor, limit },
) => {
  const rows = await db
    .select({ ...getTableColumns(invitations), company_name: companies.name, position: newestFirst.position })
    .from(invitations)
    .innerJoin(companies, eq(companies.id, invitations.company_id))
    .where(and(openTo(caller, now), newestFirst.after(cursor)))
    .orderBy(...newestFirst.order)
    .limit(limit + 1);
  return toPage(rows, limit);
};

export const acceptInvitation: Handler<typeof companyRoutes.accept> = (
  { db, caller, now },
  { id, display_name },
) =>
  db.transaction(async (tx) => {
    const [invitation] = await tx
      .delete(invitations)
      .where(and(eq(invitations.id, id), openTo(caller, now)))
      .returning();
    const { company_id } = found(invitation, 'invitation');
    return joinStaff(tx, caller, { company_id, role: 'recruiter', display_name });
  });
