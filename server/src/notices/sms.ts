import { CODE_MINUTES } from '@shoal/core/contract/accounts';
import type { phoneRoutes } from '@shoal/core/contract/notices';
import { invalid } from '@shoal/core/errors';
import { LIMITS } from '@shoal/core/limits';
import dayjs from 'dayjs';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { users } from '../accounts/schema';
import type { Handler } from '../platform/area';
import type { Runtime } from '../platform/parts';
import { DAY_SECONDS, type RateLimit, spend } from '../platform/rate-limit';
import { keyedHash, randomCode } from '../platform/secrets';
import type { Settings } from '../settings';
import { phones } from './schema';

export interface SmsSender {
  /** `to` is a number in E.164, like +351912345678. */
  send(to: string, text: string): Promise<void>;
}

const PHONE_CODES: RateLimit = {
  name: 'phone_codes',
  uses: LIMITS.phoneCodesDaily,
  seconds: DAY_SECONDS,
  refusal: `A person, and a number, can get ${LIMITS.phoneCodesDaily} of these codes a day. Try again tomorrow.`,
};

const codeHash = (settings: Settings, number: string, code: string): string =>
  keyedHash(settings, 'phone code', `${number} ${code}`);

/** The sender's own error stays out of the log, since it may quote the number. */
async function tryToText({ sms, log }: Runtime, number: string, text: string): Promise<boolean> {
  try {
    await sms?.send(number, text);
    return true;
  } catch {
    log.warn('could not send an SMS');
    return false;
  }
}

/** Tells whether the code went to a phone. It runs in a job, so no reply shows whether the address has one. */
export async function textSignInCode(runtime: Runtime, email: string, code: string): Promise<boolean> {
  if (!runtime.sms) return false;
  const [phone] = await runtime.db
    .select({ number: phones.number })
    .from(phones)
    .innerJoin(users, eq(users.id, phones.user_id))
    .where(eq(users.email, email));
  return phone?.number ? tryToText(runtime, phone.number, `${code} is your Shoal sign-in code.`) : false;
}

export const readPhone: Handler<typeof phoneRoutes.read> = async ({ db, sms, caller }) => {
  const [phone] = await db.select().from(phones).where(eq(phones.user_id, caller.id));
  return { offered: Boolean(sms), number: phone?.number ?? null };
};

export const requestPhoneCode: Handler<typeof phoneRoutes.requestCode> = async (context, { number }) => {
  const { db, settings, caller, now } = context;
  if (!context.sms) throw invalid('This server does not send SMS.');
  await spend(context, PHONE_CODES, caller.id);
  await spend(context, PHONE_CODES, number);

  const code = randomCode();
  const waiting = {
    code_hash: codeHash(settings, number, code),
    code_expires_at: dayjs(now).add(CODE_MINUTES, 'minute').toDate(),
    tries: 0,
  };
  await db
    .insert(phones)
    .values({ user_id: caller.id, ...waiting })
    .onConflictDoUpdate({ target: phones.user_id, set: waiting });
  if (await tryToText(context, number, `${code} is your code to add this number to Shoal.`)) return {};
  throw invalid('No SMS could be sent to this number. Check it and try again.', 'number');
};

export const verifyPhone: Handler<typeof phoneRoutes.verify> = async (
  { db, settings, sms, caller, now },
  { number, code },
) => {
  const own = eq(phones.user_id, caller.id);
  // Counted before the code is looked at, so that guesses sent together cannot outrun the limit.
  const [waiting] = await db
    .update(phones)
    .set({ tries: sql`tries + 1` })
    .where(and(own, gt(phones.code_expires_at, now), lt(phones.tries, LIMITS.wrongTriesPerCode)))
    .returning();
  if (waiting?.code_hash !== codeHash(settings, number, code))
    throw invalid('That code is wrong or has expired.', 'code');
  await db.update(phones).set({ number, code_hash: null }).where(own);
  return { offered: Boolean(sms), number };
};

export const removePhone: Handler<typeof phoneRoutes.remove> = async ({ db, sms, caller }) => {
  await db.delete(phones).where(eq(phones.user_id, caller.id));
  return { offered: Boolean(sms), number: null };
};
