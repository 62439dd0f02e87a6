import { accountRoutes } from '@shoal/core/contract/accounts';
import { companyRoutes } from '@shoal/core/contract/companies';
import { profileRoutes } from '@shoal/core/contract/profiles';
import type { Sent } from '@shoal/core/contract/route';
import { Client } from '../client';
import type { Mailbox } from '../mailbox';
import { COMPANY_FIELDS, createEmail, PROFILE_FIELDS } from './fields';

/** A running server, and the mailbox that receives its mail. */
export interface Environment {
  serverUrl: string;
  mailbox: Mailbox;
}

export class UserClient extends Client {
  constructor(
    serverUrl: string,
    token: string,
    readonly id: string,
    readonly email: string,
  ) {
    super(serverUrl, token);
  }
}

export async function requestSignInCode({ serverUrl, mailbox }: Environment, email: string): Promise<string> {
  await new Client(serverUrl).call(accountRoutes.requestCode, { email });
  return mailbox.takeCode(email);
}

/** Without `email`, creates a user who has no role. */
export async function signIn(environment: Environment, email = createEmail()): Promise<UserClient> {
  const { serverUrl } = environment;
  const code = await requestSignInCode(environment, email);
  const { access_token, user } = await new Client(serverUrl).call(accountRoutes.verifyCode, { email, code });
  return new UserClient(serverUrl, access_token, user.id, email);
}

export async function resumeSession({ serverUrl }: Environment, token: string): Promise<UserClient> {
  const { id, email } = await new Client(serverUrl, token).call(accountRoutes.me, {});
  return new UserClient(serverUrl, token, id, email ?? '');
}

export async function createTalent(
  environment: Environment,
  fields?: Partial<Sent<typeof profileRoutes.save>>,
): Promise<UserClient> {
  const talent = await signIn(environment);
  await talent.call(profileRoutes.save, { ...PROFILE_FIELDS, ...fields });
  return talent;
}

/** Creates a company, and returns its admin. */
export async function createAdmin(environment: Environment): Promise<UserClient> {
  const admin = await signIn(environment);
  await admin.call(companyRoutes.create, COMPANY_FIELDS);
  return admin;
}

/** Makes `user` a recruiter in the company of `admin`. */
export async function addRecruiter(admin: Client, user: UserClient): Promise<UserClient> {
  const { id } = await admin.call(companyRoutes.invite, { email: user.email });
  await user.call(companyRoutes.accept, { id, display_name: 'Rui Costa' });
  return user;
}
