import { randomBytes, randomInt } from 'node:crypto';
import { createEmail } from './fields';

const TEXT_MARKER_NAMES = [
  'ownerName',
  'ownerHeadline',
  'ownerSkill',
  'ownerCertification',
  'removedMemberSkill',
  'importedName',
  'jobDescription',
  'draftJobTitle',
  'pipelineNote',
  'submittedEntryNote',
  'draftEntryNote',
  'eventTitle',
  'postTitle',
  'draftPostTitle',
  'messageBody',
  'reportReason',
] as const;

type TextMarkers = Record<(typeof TEXT_MARKER_NAMES)[number], string>;

/** Unique values in a scenario's restricted fields. A response that contains one has disclosed that field. */
export interface Markers extends TextMarkers {
  ownerLatitude: string;
  ownerLongitude: string;
  hourlyRate: string;
  invitedEmail: string;
}

export function createMarkers(): Markers {
  const textEntries = TEXT_MARKER_NAMES.map((name) => [name, randomBytes(8).toString('hex')]);
  return {
    ...(Object.fromEntries(textEntries) as TextMarkers),
    // The final digit is not 0, which JSON would drop from the number.
    ownerLatitude: `41.15${randomInt(1e6)}1`,
    ownerLongitude: `-8.61${randomInt(1e6)}1`,
    hourlyRate: `${randomInt(10_000, 100_000)}.37`,
    invitedEmail: createEmail(),
  };
}
