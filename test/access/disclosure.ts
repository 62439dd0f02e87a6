import { fileIdOf } from '@shoal/core/contract/files';
import { unzipSync } from 'fflate';
import { STAFF_NAMES } from './policies';

/** For each restricted field of the scenario, the callers who may read it. */
export const FIELD_AUDIENCES = {
  ownerLatitude: ['owner'],
  ownerLongitude: ['owner'],
  // Staff read it in the export of a pool's members.
  ownerEmail: ['owner', ...STAFF_NAMES],
  ownerName: ['owner', 'peer', ...STAFF_NAMES],
  ownerHeadline: ['owner', 'peer', ...STAFF_NAMES],
  ownerSkill: ['owner', ...STAFF_NAMES],
  ownerCertification: ['owner', ...STAFF_NAMES],
  removedMemberSkill: ['removedMember'],
  importedName: ['newUser', ...STAFF_NAMES],
  declineToken: ['newUser'],
  recruiterEmail: STAFF_NAMES,
  invitedEmail: ['admin'],
  inviteToken: STAFF_NAMES,
  jobDescription: ['owner', 'peer', ...STAFF_NAMES],
  draftJobTitle: STAFF_NAMES,
  sourcedEntryId: STAFF_NAMES,
  sourcedStage: STAFF_NAMES,
  shortlistedStage: STAFF_NAMES,
  pipelineNote: STAFF_NAMES,
  hourlyRate: ['owner', ...STAFF_NAMES],
  submittedEntryNote: ['owner', ...STAFF_NAMES],
  draftEntryNote: ['owner'],
  eventTitle: ['owner', 'peer', ...STAFF_NAMES],
  postTitle: ['owner', 'peer', ...STAFF_NAMES],
  draftPostTitle: STAFF_NAMES,
  draftPostImageId: STAFF_NAMES,
  messageBody: ['owner', 'recruiter'],
  reportReason: ['admin'],
};

function getRestrictedValues(scenario) {
  return {
    ...scenario.markers,
    ownerEmail: scenario.owner.email,
    recruiterEmail: scenario.recruiter.email,
    inviteToken: scenario.inviteToken,
    declineToken: scenario.poolInvitation.decline_token,
    sourcedEntryId: scenario.pipelineEntryId,
    sourcedStage: 'sourced',
    shortlistedStage: 'shortlisted',
    draftPostImageId: fileIdOf(scenario.draftPostImageUrl),
  };
}

/** Returns the names of the restricted fields of `scenario` whose values occur in `text`. */
export function findDisclosedFields(scenario, text) {
  return Object.entries(getRestrictedValues(scenario))
    .filter(([, value]) => text.includes(value))
    .map(([fieldName]) => fieldName);
}

/** For a ZIP archive, returns the names and contents of its files. */
export async function readResponseText(response) {
  if (response.headers.get('Content-Type') !== 'application/zip') return response.text();
  const files = unzipSync(new Uint8Array(await response.arrayBuffer()));
  return Object.entries(files)
    .map(([name, bytes]) => `${name}\n${Buffer.from(bytes)}`)
    .join('\n');
}
