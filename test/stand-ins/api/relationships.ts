import { found } from '@shoal/core/errors';
import { isStaff } from '@shoal/core/rules/access';
import type { RequestContext } from './endpoint';
import type { Row, Store } from './store';

export function getOwnCompany({ store, caller }: RequestContext): Row<'companies'> {
  return store.companies.getRow(found(caller.company_id, 'company'));
}

/** Returns a predicate for the rows that belong to the company of `caller`. */
export function createCompanyFilter(caller: Row<'users'>): (row: { company_id: string | null }) => boolean {
  return ({ company_id }) => company_id === caller.company_id;
}

export function listMemberIds(store: Store, poolIds: string[]): string[] {
  const memberships = store.memberships.listRows(
    ({ pool_id, status }) => status === 'member' && poolIds.includes(pool_id),
  );
  return [...new Set(memberships.map(({ user_id }) => user_id))];
}

/** The pools of the user's company for staff, and the pools that they are a member of for talent. */
export function listOwnPoolIds(store: Store, user: Row<'users'>): string[] {
  const pools = isStaff(user.role)
    ? store.pools.listRows(createCompanyFilter(user))
    : store.pools.listRows(({ id }) => listMemberIds(store, [id]).includes(user.id));
  return pools.map(({ id }) => id);
}

/** Throws a 404 if one of `poolIds` belongs to another company. */
export function validateOwnPools({ store, caller }: RequestContext, poolIds: string[]): void {
  for (const id of poolIds) store.pools.getRow(id, createCompanyFilter(caller));
}

/** The company whose pool or pipeline connects the two users, or null if there is none. */
export function findSharedCompanyId(store: Store, firstUserId: string, secondUserId: string): string | null {
  const users = [store.users.getRow(firstUserId), store.users.getRow(secondUserId)];
  const sharedPool = store.pools.findRow(({ id }) =>
    users.every((user) => listOwnPoolIds(store, user).includes(id)),
  );
  const sharedJob = store.pipelineEntries
    .listRows(({ talent_id }) => users.some(({ id }) => id === talent_id))
    .map(({ job_id }) => store.jobs.getRow(job_id))
    .find((job) => users.some(({ company_id }) => company_id === job.company_id));
  return (sharedPool ?? sharedJob)?.company_id ?? null;
}
