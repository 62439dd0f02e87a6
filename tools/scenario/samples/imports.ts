import { importRoutes, poolInvitationRoutes } from '@shoal/core/contract/imports';
import { buildImportCsv, createImportPreview, importUser } from '../imports';
import { createPool } from '../records';
import { defineSample } from '../sample';
import { signIn } from '../users';

export const IMPORT_SAMPLES = [
  defineSample(importRoutes.template, ({ admin }) => [admin, {}]),
  defineSample(importRoutes.exportMembers, ({ admin, poolId }) => [admin, { id: poolId }]),
  defineSample(importRoutes.list, ({ admin, poolId }) => [admin, { id: poolId }]),
  defineSample(importRoutes.get, ({ admin, importId }) => [admin, { id: importId }]),
  defineSample(importRoutes.failedRows, ({ admin, importId }) => [admin, { id: importId }]),
  defineSample(importRoutes.create, ({ admin, poolId }) => [
    admin,
    { id: poolId },
    new File([buildImportCsv()], 'people.csv'),
  ]),
  defineSample(importRoutes.update, async ({ admin, poolId }) => {
    const id = await createImportPreview(admin, poolId);
    return [admin, { id, column_fields: ['email', 'display_name', null] }];
  }),
  defineSample(importRoutes.confirm, async ({ admin, poolId }) => [
    admin,
    { id: await createImportPreview(admin, poolId) },
  ]),
  defineSample(importRoutes.discard, async ({ admin, poolId }) => [
    admin,
    { id: await createImportPreview(admin, poolId) },
  ]),

  defineSample(poolInvitationRoutes.list, ({ newUser }) => [newUser, {}]),
  defineSample(poolInvitationRoutes.getSender, ({ anonymous, poolInvitation }) => [
    anonymous,
    { token: poolInvitation.decline_token },
  ]),
  defineSample(poolInvitationRoutes.accept, async (scenario) => {
    const { poolInvitation } = await importUser(scenario.admin, await createPool(scenario), scenario.owner);
    return [scenario.owner, { id: poolInvitation.id }];
  }),
  defineSample(poolInvitationRoutes.resend, async (scenario) => {
    const { poolInvitation } = await importUser(scenario.admin, scenario.poolId, await signIn(scenario));
    return [scenario.admin, { id: poolInvitation.id }];
  }),
  defineSample(poolInvitationRoutes.decline, async (scenario) => {
    const { poolInvitation } = await importUser(scenario.admin, scenario.poolId, await signIn(scenario));
    return [scenario.anonymous, { token: poolInvitation.decline_token }];
  }),
];
