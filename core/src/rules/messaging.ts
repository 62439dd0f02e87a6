/** Why a person can read a thread but not write in it. */
export const CLOSED_REASONS = ['blocked_by_you', 'unavailable', 'not_connected'] as const;
export type ClosedReason = (typeof CLOSED_REASONS)[number];

/** How things stand between the writer and the other person. */
export interface Contact {
  /** The company whose pool or pipeline connects the two. */
  company_id: string | null;
  has_account: boolean;
  blocked_by_you: boolean;
  blocks_you: boolean;
}

export const CLOSED_MESSAGES: Record<ClosedReason, string> = {
  blocked_by_you: 'You blocked this person. Unblock them to write again.',
  unavailable: 'This person cannot be messaged.',
  not_connected: 'You can only message people with whom you share a pool or a job application.',
};

/** Being blocked reads the same as an account that is gone, so nobody is told that they were blocked. */
export function closedReason(contact: Contact): ClosedReason | null {
  if (contact.blocked_by_you) return 'blocked_by_you';
  if (contact.blocks_you || !contact.has_account) return 'unavailable';
  return contact.company_id === null ? 'not_connected' : null;
}
