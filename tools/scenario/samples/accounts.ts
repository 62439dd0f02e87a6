import { accountRoutes } from '@shoal/core/contract/accounts';
import { fileIdOf, fileRoutes } from '@shoal/core/contract/files';
import { operationRoutes } from '@shoal/core/contract/operations';
import { poolRoutes } from '@shoal/core/contract/pools';
import { profileRoutes } from '@shoal/core/contract/profiles';
import { found } from '@shoal/core/errors';
import { PDFDocument } from 'pdf-lib';
import { CITY, COORDINATES, createEmail, getDate, PROFILE_FIELDS } from '../fields';
import { buildImage } from '../records';
import { defineSample } from '../sample';
import { createTalent, requestSignInCode, signIn } from '../users';

async function buildCv(): Promise<File> {
  const document = await PDFDocument.create();
  document.addPage().drawText('Hull welder\nSkills\nWelding, Rigging', { x: 40, y: 780, size: 11 });
  return new File([Buffer.from(await document.save())], 'cv.pdf');
}

export const ACCOUNT_SAMPLES = [
  defineSample(operationRoutes.health, ({ anonymous }) => [anonymous, {}]),
  defineSample(operationRoutes.openApi, ({ anonymous }) => [anonymous, {}]),

  defineSample(accountRoutes.requestCode, ({ anonymous }) => [anonymous, { email: createEmail() }]),
  defineSample(accountRoutes.verifyCode, async (scenario) => {
    const email = createEmail();
    return [scenario.anonymous, { email, code: await requestSignInCode(scenario, email) }];
  }),
  defineSample(accountRoutes.signOut, async (scenario) => [await signIn(scenario), {}]),
  defineSample(accountRoutes.me, ({ owner }) => [owner, {}]),
  defineSample(accountRoutes.updateMe, ({ peer }) => [peer, { ...COORDINATES, city: CITY }]),
  defineSample(accountRoutes.deleteMe, async (scenario) => {
    const talent = await createTalent(scenario);
    await talent.call(poolRoutes.join, { id: scenario.poolId });
    return [talent, {}];
  }),
  defineSample(accountRoutes.previewDeletion, ({ owner }) => [owner, {}]),
  defineSample(accountRoutes.exportMe, ({ owner }) => [owner, {}]),
  defineSample(accountRoutes.devices, ({ owner }) => [owner, {}]),
  defineSample(accountRoutes.signOutDevice, async (scenario) => {
    const { owner } = scenario;
    await signIn(scenario, owner.email);
    const [newestDevice] = (await owner.call(accountRoutes.devices, {})).items;
    return [owner, { id: found(newestDevice, 'device').id }];
  }),

  defineSample(profileRoutes.mine, ({ owner }) => [owner, {}]),
  defineSample(profileRoutes.save, ({ peer }) => [peer, PROFILE_FIELDS]),
  defineSample(profileRoutes.update, ({ owner }) => [owner, { available_from: getDate(-7) }]),
  defineSample(profileRoutes.parseCv, async ({ owner }) => [owner, {}, await buildCv()]),
  defineSample(profileRoutes.workRecord, ({ owner }) => [owner, {}]),
  defineSample(profileRoutes.availabilityOffer, ({ owner }) => [owner, {}]),
  defineSample(profileRoutes.declineAvailabilityOffer, ({ owner }) => [owner, {}]),
  defineSample(profileRoutes.expiringCertifications, ({ admin }) => [admin, {}]),
  defineSample(profileRoutes.get, ({ admin, owner }) => [admin, { id: owner.id }]),
  defineSample(profileRoutes.suggestSkills, ({ owner }) => [owner, { q: 's' }]),
  defineSample(profileRoutes.suggestCities, ({ owner }) => [owner, { q: 'c' }]),

  defineSample(fileRoutes.upload, async ({ owner }) => [
    owner,
    {},
    new File([Buffer.from(await buildImage())], 'receipt.jpg'),
  ]),
  defineSample(fileRoutes.download, ({ approver, receiptUrl }) => [approver, { id: fileIdOf(receiptUrl) }]),
];
