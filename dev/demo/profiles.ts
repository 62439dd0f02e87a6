import { randomUUID } from 'node:crypto';
import { approvalRoutes } from '@shoal/core/contract/approvals';
import { entryRoutes } from '@shoal/core/contract/entries';
import { profileRoutes } from '@shoal/core/contract/profiles';
import { sendExpiryNotices } from '@shoal/server/profiles/expiry';
import type { RunningServer } from '@shoal/server/server';
import sharp from 'sharp';
import type { Cast, Worker } from './cast';
import { type Placement, publishPosting } from './jobs';
import { day } from './people';
import { hireWorker } from './pipeline';

const PAST_JOB_START_OFFSET = -75;
const PAST_JOB_END_OFFSET = -66;

function renderCertificate(holderName: string, name: string, issuer: string): Promise<Buffer> {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="720" height="500" font-family="serif" text-anchor="middle" fill="#1e3a5f">
      <rect width="720" height="500" fill="#faf7ef"/>
      <rect x="24" y="24" width="672" height="452" fill="none" stroke="#1e3a5f" stroke-width="6"/>
      <text x="360" y="130" font-size="24" letter-spacing="6">CERTIFICATE</text>
      <text x="360" y="220" font-size="48" font-weight="bold">${name}</text>
      <text x="360" y="290" font-size="28">awarded to ${holderName}</text>
      <text x="360" y="410" font-size="22" font-style="italic">${issuer}</text>
    </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

async function attachCertificateFiles(talent: Worker): Promise<void> {
  const { profile } = talent;
  const certifications = [];
  for (const certification of profile.certifications ?? []) {
    const image = await renderCertificate(profile.display_name, certification.name, certification.issuer);
    const { url } = await talent.upload('/files', image);
    certifications.push({ ...certification, file_url: url });
  }
  await talent.call(profileRoutes.save, { ...profile, certifications });
}

/** Gives the test talent approved hours at a second company, which Douro Marine sees only when they are shared. */
async function createPastAssignment(cast: Cast): Promise<void> {
  const { talent, otherAdmin } = cast;
  const job = await publishPosting(cast, {
    title: 'Grandstand build',
    description: 'Assemble and weld the stands for a riverside regatta.',
    pool: 'events',
    city: 'Porto',
    startsIn: PAST_JOB_START_OFFSET,
    openings: 1,
    skills: { Welding: 2, Rigging: 2 },
  });
  const assignment = await hireWorker(otherAdmin, job, talent, day(PAST_JOB_END_OFFSET));
  const entryIds = [];
  for (let offset = PAST_JOB_START_OFFSET; offset <= PAST_JOB_END_OFFSET; offset++) {
    const entry = await talent.call(entryRoutes.addTime, {
      assignment_id: assignment.id,
      client_id: randomUUID(),
      work_date: day(offset),
      hours: '7.5',
    });
    await talent.call(entryRoutes.submitWeek, { id: assignment.id, week_of: day(offset) });
    entryIds.push(entry.id);
  }
  await otherAdmin.call(approvalRoutes.decide, { time_entry_ids: entryIds, decision: 'approve' });
}

export async function seedProfiles(cast: Cast, crew: Placement[], server: RunningServer): Promise<void> {
  await attachCertificateFiles(cast.talent);
  await createPastAssignment(cast);
  // The test talent's availability offer stays pending. The rest of the crew accept theirs.
  for (const { worker } of crew.slice(1)) {
    const { offer } = await worker.call(profileRoutes.availabilityOffer, {});
    if (offer) await worker.call(profileRoutes.update, { available_from: offer.available_from });
  }
  await sendExpiryNotices(server.runtime);
}
