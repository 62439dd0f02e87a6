import { forbidden, signedOut } from '../errors';

export const ROLES = ['talent', 'recruiter', 'admin'] as const;
export type Role = (typeof ROLES)[number];

/** Who may call a route at all. Whether a given record is theirs is for its service to say. */
export type Access = 'anyone' | 'signed-in' | keyof typeof GATES;

const GATES = {
  'any-role': { roles: ROLES, refusal: 'Finish setting up your account first.' },
  talent: { roles: ['talent'], refusal: 'Only talent can do this.' },
  staff: { roles: ['recruiter', 'admin'], refusal: "Only a company's staff can do this." },
  admin: { roles: ['admin'], refusal: "Only a company's admins can do this." },
} satisfies Record<string, { roles: readonly Role[]; refusal: string }>;

export function checkAccess(access: Access, caller: { role: Role | null } | null): void {
  if (access === 'anyone') return;
  if (!caller) throw signedOut();
  if (access === 'signed-in') return;
  const gate = GATES[access];
  if (!gate.roles.some((role) => role === caller.role)) throw forbidden(gate.refusal);
}

export function isStaff(role: Role | null | undefined): role is 'recruiter' | 'admin' {
  return role === 'recruiter' || role === 'admin';
}
