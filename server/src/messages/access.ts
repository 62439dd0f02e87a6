import { forbidden } from '@shoal/core/errors';
import { CLOSED_MESSAGES, closedReason, type Contact } from '@shoal/core/rules/messaging';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { Staff, Talent } from '../accounts/caller';
import type { Bindable } from '../platform/db/placeholders';
import { subquery } from '../platform/db/sql';
import { poolsOf } from '../pools/access';
import { threadMembers } from './schema';

function companyIfItKnows(companyId: SQL | string, talentId: SQL | string): SQL {
  return sql`
    select pool.company_id from pool_members link join pools pool on pool.id = link.pool_id
    where link.user_id = ${talentId} and link.status = 'member' and pool.company_id = ${companyId}
    union all
    select job.company_id from pipeline_entries link join jobs job on job.id = link.job_id
    where link.talent_id = ${talentId} and job.company_id = ${companyId}`;
}

function connectingCompanies(caller: Talent | Staff): SQL {
  return caller.role === 'talent'
    ? sql`
        select pool.company_id from pool_members link join pools pool on pool.id = link.pool_id
        where link.user_id = users.id and link.status = 'member' and link.pool_id in ${poolsOf(caller)}
        union all ${companyIfItKnows(sql`users.company_id`, caller.id)}`
    : sql`
        select users.company_id where users.company_id = ${caller.company_id}
        union all ${companyIfItKnows(caller.company_id, sql`users.id`)}`;
}

/** How things stand between the caller and the query's row of `users`, as a column. */
export function contactWith(caller: Talent | Staff): SQL<Contact> {
  return subquery(sql`json_build_object(
    'company_id', (${connectingCompanies(caller)} limit 1),
    'has_account', users.email is not null,
    'blocked_by_you', exists (select from blocks where user_id = ${caller.id} and blocked_id = users.id),
    'blocks_you', exists (select from blocks where user_id = users.id and blocked_id = ${caller.id}))`);
}

export function checkRightToMessage(contact: Contact): void {
  const reason = closedReason(contact);
  if (reason) throw forbidden(CLOSED_MESSAGES[reason]);
}

export function sideOf(userId: Bindable, threadId: Bindable): SQL | undefined {
  return and(eq(threadMembers.thread_id, threadId), eq(threadMembers.user_id, userId));
}
