import { type companyRoutes, INVITATION_DAYS } from '@shoal/core/contract/companies';
import type { Parsed } from '@shoal/core/contract/route';
import { invalid, notFound } from '@shoal/core/errors';
import { LIMITS } from '@shoal/core/limits';
import dayjs from 'dayjs';
import { and, eq, getTableColumns, gt, inArray, isNull, lte, type SQL, sql } from 'drizzle-orm';
import type { Caller } from '../accounts/caller';
import { users } from '../accounts/schema';
import type { DailyStep, Handler, Result } from '../platform/area';
import type { Db } from '../platform/db/connect';
import { keyset, toPage } from '../platform/db/keyset';
import { only } from '../platform/db/sql';
import { renderMail } from '../platform/mail/template';
import { DAY_SECONDS, type RateLimit, spend } from '../platform/rate-limit';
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
      renderMail({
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

const INVITATION_RATE_LIMIT: RateLimit = {
  name: 'staff_invitations',
  uses: LIMITS.staffInvitationsDaily,
  seconds: DAY_SECONDS,
  refusal: `A company can send at most ${LIMITS.staffInvitationsDaily} invitations to recruiters a day.`,
};

/** Inviting an address again renews its invitation. */
export const createInvitation: Handler<typeof companyRoutes.invite> = async (context, { email }) => {
  const { db, caller, now } = context;
  if (await db.$count(users, and(eq(users.email, email), eq(users.company_id, caller.company_id))))
    throw invalid('This person is already on your staff.', 'email');
  await spend(context, INVITATION_RATE_LIMIT, caller.company_id);
  return db.transaction(async (tx) => {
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
};

export const withdrawInvitation: Handler<typeof companyRoutes.withdrawInvitation> = async (
  { db, caller },
  { id },
) => {
  const { rowCount } = await db
    .delete(invitations)
    .where(and(eq(invitations.id, id), eq(invitations.company_id, caller.company_id)));
  if (!rowCount) throw notFound('invitation');
  return {};
};

const isAddressedTo = (caller: Caller): SQL =>
  eq(invitations.email, sql`(select email from users where id = ${caller.id})`);

const newestFirst = keyset('desc', invitations.expires_at, invitations.id);

async function findInvitationPage(
  db: Db,
  where: SQL,
  { cursor, limit }: Parsed<typeof companyRoutes.invitations>,
  now: Date,
): Promise<Result<typeof companyRoutes.myInvitations>> {
  const rows = await db
    .select({ ...getTableColumns(invitations), company_name: companies.name, position: newestFirst.position })
    .from(invitations)
    .innerJoin(companies, eq(companies.id, invitations.company_id))
    .where(and(where, gt(invitations.expires_at, now), newestFirst.after(cursor)))
    .orderBy(...newestFirst.order)
    .limit(limit + 1);
  return toPage(rows, limit);
}

export const listInvitations: Handler<typeof companyRoutes.invitations> = ({ db, caller, now }, paging) =>
  findInvitationPage(db, eq(invitations.company_id, caller.company_id), paging, now);

export const listMyInvitations: Handler<typeof companyRoutes.myInvitations> = ({ db, caller, now }, paging) =>
  findInvitationPage(db, isAddressedTo(caller), paging, now);

export const acceptInvitation: Handler<typeof companyRoutes.accept> = (
  { db, caller, now },
  { id, display_name },
) =>
  db.transaction(async (tx) => {
    const isPending = and(eq(invitations.id, id), isAddressedTo(caller), gt(invitations.expires_at, now));
    const invitingCompanyId = tx.select({ id: invitations.company_id }).from(invitations).where(isPending);
    // The share lock blocks a concurrent company closure.
    const [company] = await tx
      .select()
      .from(companies)
      .where(and(inArray(companies.id, invitingCompanyId), isNull(companies.closed_at)))
      .for('share');
    const { rowCount } = await tx.delete(invitations).where(isPending);
    if (!company || !rowCount) throw notFound('invitation');
    return joinStaff(tx, caller, { company_id: company.id, role: 'recruiter', display_name });
  });

export const clearExpiredInvitations: DailyStep = async ({ db, clock }) => {
  await db.delete(invitations).where(lte(invitations.expires_at, clock()));
};
