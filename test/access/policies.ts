// A policy maps each caller of the scenario to the status that it must get.
// 401 is signed out, 403 is the wrong role, and 404 is another company's or another person's record.

/** In the order of their requests. Staff precede `owner`, whose deletion would end the approver's duties. */
export const CALLER_NAMES = [
  'anonymous',
  'revokedSession',
  'newUser',
  'removedRecruiter',
  'otherAdmin',
  'removedMember',
  'peer',
  'recruiter',
  'approver',
  'admin',
  'owner',
];

export const STAFF_NAMES = ['recruiter', 'approver', 'admin'];

const buildUniformPolicy = (status) => Object.fromEntries(CALLER_NAMES.map((name) => [name, status]));

/** Every signed-in caller gets `status`. */
export const buildSignedInPolicy = (status) => ({
  ...buildUniformPolicy(status),
  anonymous: 401,
  revokedSession: 401,
});

// Policies for routes that name no record.
export const PUBLIC = buildUniformPolicy(200);
export const SIGNED_IN = buildSignedInPolicy(200);
export const ANY_ROLE = { ...SIGNED_IN, newUser: 403, removedRecruiter: 403 };
export const ANY_TALENT = { ...ANY_ROLE, recruiter: 403, approver: 403, admin: 403, otherAdmin: 403 };
export const ANY_STAFF = { ...ANY_ROLE, owner: 403, peer: 403, removedMember: 403 };
export const ANY_ADMIN = { ...ANY_STAFF, recruiter: 403, approver: 403 };

// Policies for routes that name a record of the scenario's company.
export const COMPANY_STAFF = { ...ANY_STAFF, otherAdmin: 404 };
export const COMPANY_ADMIN = { ...ANY_ADMIN, otherAdmin: 404 };
export const APPROVER_AND_ADMIN = { ...COMPANY_STAFF, recruiter: 403 };
export const MEMBERS = { ...ANY_TALENT, removedMember: 404 };
export const OWNER = { ...MEMBERS, peer: 404 };
export const MEMBERS_AND_STAFF = { ...ANY_ROLE, removedMember: 404, otherAdmin: 404 };
export const OWNER_AND_STAFF = { ...MEMBERS_AND_STAFF, peer: 404 };
export const THREAD_MEMBERS = { ...OWNER_AND_STAFF, approver: 404, admin: 404 };
export const OWNER_DRAFT = { ...OWNER_AND_STAFF, recruiter: 404, approver: 404, admin: 404 };
export const COMPANY_DRAFT = { ...OWNER_AND_STAFF, owner: 404 };

/** A file has the audience of its record. Downloading needs no role, so a user without one gets 404. */
export const buildFilePolicy = (recordPolicy) => ({ ...recordPolicy, newUser: 404, removedRecruiter: 404 });
