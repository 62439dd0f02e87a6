import { type Pool, poolRoutes } from '@shoal/core/contract/pools';
import { found } from '@shoal/core/errors';
import { isStaff } from '@shoal/core/rules/access';
import { type MemberStatus, statusAfterJoining, validateMemberDecision } from '@shoal/core/rules/membership';
import { matchKey } from '@shoal/core/rules/text';
import { buildPage, defineEndpoint, matchesFilter, matchesSearch, type RequestContext } from './endpoint';
import { getProfile } from './profiles';
import { createCompanyFilter, getOwnCompany, listOwnPoolIds, validateOwnPools } from './relationships';
import type { Row, Store } from './store';

function findMembership(store: Store, poolId: string, userId: string): Row<'memberships'> | undefined {
  return store.memberships.findRow(({ pool_id, user_id }) => pool_id === poolId && user_id === userId);
}

function buildPoolResponse({ store, caller }: RequestContext, pool: Row<'pools'>): Pool {
  const company = store.companies.getRow(pool.company_id);
  const countMemberships = (status: MemberStatus): number =>
    store.memberships.listRows((row) => row.pool_id === pool.id && row.status === status).length;
  return {
    ...pool,
    company_name: company.name,
    logo_url: company.logo_url,
    status: findMembership(store, pool.id, caller.id)?.status ?? null,
    member_count: countMemberships('member'),
    request_count: isStaff(caller.role) ? countMemberships('requested') : null,
    invited_count: isStaff(caller.role) ? countMemberships('invited') : null,
  };
}

function joinPool({ store, caller, now }: RequestContext, pool_id: string): Row<'memberships'> {
  const membership = findMembership(store, pool_id, caller.id);
  const status = statusAfterJoining(store.pools.getRow(pool_id), membership);
  if (membership) return Object.assign(membership, { status });
  return store.memberships.insertRow({
    pool_id,
    user_id: caller.id,
    status,
    was_removed: false,
    joined_at: now,
  });
}

export const poolEndpoints = [
  defineEndpoint(poolRoutes.list, (input, context) => {
    const { store, caller } = context;
    const pools = store.pools.listRows().map((pool) => buildPoolResponse(context, pool));
    if (isStaff(caller.role)) return buildPage(pools.filter(createCompanyFilter(caller)), input);
    const ownOrNearbyPools = pools.filter(({ status, city }) => {
      const isOwn = status === 'member' || status === 'requested';
      return (
        matchesFilter(isOwn, input.own) && (isOwn || matchKey(city) === matchKey(input.city ?? caller.city))
      );
    });
    return buildPage(ownOrNearbyPools, input);
  }),

  defineEndpoint(poolRoutes.get, ({ id }, context) => {
    if (isStaff(context.caller.role)) validateOwnPools(context, [id]);
    return buildPoolResponse(context, context.store.pools.getRow(id));
  }),

  defineEndpoint(poolRoutes.create, (fields, context) =>
    buildPoolResponse(
      context,
      context.store.pools.insertRow({ ...fields, company_id: getOwnCompany(context).id }),
    ),
  ),

  defineEndpoint(poolRoutes.join, ({ id }, context) => joinPool(context, id)),

  defineEndpoint(poolRoutes.members, (input, context) => {
    const { store, caller } = context;
    const pool = store.pools.getRow(input.id, ({ id }) => listOwnPoolIds(store, caller).includes(id));
    const visibleStatus = isStaff(caller.role) ? input.status : 'member';
    const members = store.memberships
      .listRows(({ pool_id, status }) => pool_id === pool.id && matchesFilter(status, visibleStatus))
      .map((membership) => ({ ...getProfile(context, membership.user_id), ...membership }))
      .filter(({ display_name }) => matchesSearch(display_name, input.name));
    return buildPage(members, input);
  }),

  defineEndpoint(poolRoutes.setMember, ({ id, user_id, status }, context) => {
    validateOwnPools(context, [id]);
    const membership = found(findMembership(context.store, id, user_id), 'member');
    validateMemberDecision(membership.status, status);
    return Object.assign(membership, { status, was_removed: status === 'removed' });
  }),

  // A pool's invite token is its id.
  defineEndpoint(poolRoutes.getByLink, ({ token }, { store }) => {
    const pool = store.pools.getRow(token);
    return { ...pool, company_name: store.companies.getRow(pool.company_id).name };
  }),

  defineEndpoint(poolRoutes.joinByLink, ({ token }, context) => joinPool(context, token)),
];
