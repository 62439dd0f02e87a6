import { homeRoutes } from '@shoal/core/contract/home';
import { listDecidableEntries } from './approvals';
import { listAssignments } from './assignments';
import { defineEndpoint } from './endpoint';
import { countByStage } from './jobs';
import { createCompanyFilter, listMemberIds, listOwnPoolIds } from './relationships';

export const homeEndpoints = [
  defineEndpoint(homeRoutes.get, (_input, context) => {
    const { store, caller } = context;
    const poolIds = listOwnPoolIds(store, caller);
    const requests = store.memberships.listRows(
      ({ pool_id, status }) => status === 'requested' && poolIds.includes(pool_id),
    );
    const jobs = store.jobs.listRows(createCompanyFilter(caller));
    return {
      requests: requests.length,
      requests_pool_id: requests[0]?.pool_id ?? null,
      applicants: jobs.reduce((total, { id }) => total + countByStage(store, id).interested, 0),
      approvals: listDecidableEntries(context).filter(({ status }) => status === 'submitted').length,
      first_steps: {
        pool: poolIds.length > 0,
        members: listMemberIds(store, poolIds).length > 0,
        job: jobs.some(({ status }) => status !== 'draft'),
        hire: listAssignments(context).length > 0,
      },
    };
  }),
];
