import { poolRoutes } from '@shoal/core/contract/pools';
import { searchRoutes } from '@shoal/core/contract/search';
import { CITY, JOB_FIELDS, POOL_FIELDS } from '../fields';
import { createPool } from '../records';
import { defineSample } from '../sample';
import type { Scenario } from '../scenario';

/** Creates a closed pool that `owner` has asked to join. */
async function createRequestedPool(scenario: Scenario): Promise<string> {
  const id = await createPool(scenario, { is_open: false });
  await scenario.owner.call(poolRoutes.join, { id });
  return id;
}

export const POOL_SAMPLES = [
  defineSample(poolRoutes.list, ({ admin }) => [admin, {}]),
  defineSample(poolRoutes.get, ({ admin, poolId }) => [admin, { id: poolId }]),
  defineSample(poolRoutes.create, ({ admin }) => [admin, POOL_FIELDS]),
  defineSample(poolRoutes.update, ({ admin, poolId }) => [admin, { ...POOL_FIELDS, id: poolId }]),
  defineSample(poolRoutes.join, async (scenario) => [scenario.owner, { id: await createPool(scenario) }]),
  defineSample(poolRoutes.leave, async (scenario) => [
    scenario.owner,
    { id: await createRequestedPool(scenario) },
  ]),

  defineSample(poolRoutes.members, ({ admin, poolId }) => [admin, { id: poolId }]),
  defineSample(poolRoutes.setMember, async (scenario) => {
    const id = await createRequestedPool(scenario);
    return [scenario.admin, { id, user_id: scenario.owner.id, status: 'member' }];
  }),
  defineSample(poolRoutes.setMembers, async (scenario) => {
    const id = await createRequestedPool(scenario);
    return [scenario.admin, { id, user_ids: [scenario.owner.id], status: 'member' }];
  }),

  defineSample(poolRoutes.inviteLink, ({ admin, poolId }) => [admin, { id: poolId }]),
  defineSample(poolRoutes.createInviteLink, ({ admin, poolId }) => [admin, { id: poolId }]),
  defineSample(poolRoutes.withdrawInviteLink, async (scenario) => [
    scenario.admin,
    { id: await createPool(scenario) },
  ]),
  defineSample(poolRoutes.getByLink, ({ anonymous, inviteToken }) => [anonymous, { token: inviteToken }]),
  defineSample(poolRoutes.joinByLink, ({ owner, inviteToken }) => [owner, { token: inviteToken }]),

  defineSample(searchRoutes.search, ({ admin }) => [admin, { skills: JOB_FIELDS.skills, city: CITY }]),
  defineSample(searchRoutes.count, ({ admin }) => [admin, { skills: JOB_FIELDS.skills }]),
  defineSample(searchRoutes.poolHealth, ({ admin }) => [admin, {}]),
];
