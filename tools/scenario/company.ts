import { accountRoutes } from '@shoal/core/contract/accounts';
import { poolRoutes } from '@shoal/core/contract/pools';
import { Client } from '../client';
import { POOL_FIELDS } from './fields';
import { createMarkers, type Markers } from './markers';
import {
  addRecruiter,
  createAdmin,
  createTalent,
  type Environment,
  resumeSession,
  signIn,
  type UserClient,
} from './users';

/** A company with one pool, and a user in each relation to it. */
export interface CompanyFixture extends Environment {
  markers: Markers;
  poolId: string;
  anonymous: Client;
  /** Signed in, with no role. */
  newUser: UserClient;
  /** The pool member whose assignment, entries, thread and files the scenario holds. */
  owner: UserClient;
  peer: UserClient;
  removedMember: UserClient;
  recruiter: UserClient;
  /** The recruiter who approves the assignment of `owner`. */
  approver: UserClient;
  admin: UserClient;
  /** The admin of another company. */
  otherAdmin: UserClient;
}

/** Uses the company of `adminToken` if it is given, and otherwise creates one. */
export async function createCompanyFixture(
  environment: Environment,
  adminToken?: string,
): Promise<CompanyFixture> {
  const { serverUrl, mailbox } = environment;
  const markers = createMarkers();
  const [admin, otherAdmin, owner, peer, removedMember, recruiter, approver, newUser] = await Promise.all([
    adminToken ? resumeSession(environment, adminToken) : createAdmin(environment),
    createAdmin(environment),
    createTalent(environment),
    createTalent(environment),
    createTalent(environment, { skills: [{ name: markers.removedMemberSkill, level: 5 }] }),
    signIn(environment),
    signIn(environment),
    signIn(environment),
  ]);
  await addRecruiter(admin, recruiter);
  await addRecruiter(admin, approver);
  await owner.call(accountRoutes.updateMe, {
    lat: Number(markers.ownerLatitude),
    lng: Number(markers.ownerLongitude),
  });

  const { id: poolId } = await admin.call(poolRoutes.create, POOL_FIELDS);
  for (const talent of [owner, peer, removedMember]) await talent.call(poolRoutes.join, { id: poolId });
  await admin.call(poolRoutes.setMember, { id: poolId, user_id: removedMember.id, status: 'removed' });

  const users = { newUser, owner, peer, removedMember, recruiter, approver, admin, otherAdmin };
  return { ...users, anonymous: new Client(serverUrl), serverUrl, mailbox, markers, poolId };
}
