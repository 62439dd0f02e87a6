import { type accountRoutes, CODE_MINUTES, RESEND_SECONDS } from '@shoal/core/contract/accounts';
import { ApiError } from '@shoal/core/errors';
import { LIMITS } from '@shoal/core/limits';
import dayjs from 'dayjs';
import { and, eq, gt, lte, type SQL } from 'drizzle-orm';
import { textSignInCode } from '../notices/sms';
import type { DailyStep, Handler } from '../platform/area';
import type { Db } from '../platform/db/connect';
import { renderMail } from '../platform/mail/template';
import { DAY_SECONDS, HOUR_SECONDS, type RateLimit, spend } from '../platform/rate-limit';
import { keyedHash, randomCode } from '../platform/secrets';
import { dequeue, enqueue, type Task } from '../platform/tasks/task';
import type { Settings } from '../settings';
import { signInCodes } from './schema';
import { openSession } from './sessions';

const CODES_PER_NETWORK: RateLimit = {
  name: 'codes_per_network',
  uses: LIMITS.codesPerNetworkHourly,
  seconds: HOUR_SECONDS,
  refusal: `One network can ask for ${LIMITS.codesPerNetworkHourly} codes an hour. Try again later.`,
};

const CODES_PER_ADDRESS: RateLimit = {
  name: 'codes_per_address',
  uses: LIMITS.codesPerAddressHourly,
  seconds: HOUR_SECONDS,
  refusal: `An address can get ${LIMITS.codesPerAddressHourly} codes an hour. Try again later.`,
};

const WRONG_TRIES: RateLimit = {
  name: 'wrong_tries',
  uses: LIMITS.wrongTriesDaily,
  seconds: DAY_SECONDS,
  refusal: `This address has used its ${LIMITS.wrongTriesDaily} wrong tries for the day. Try again tomorrow.`,
};

const addressHash = (settings: Settings, email: string): string => keyedHash(settings, 'address', email);
const codeHash = (settings: Settings, email: string, code: string): string =>
  keyedHash(settings, 'code', `${email} ${code}`);
const codeCutoff = (now: Date): Date => dayjs(now).subtract(CODE_MINUTES, 'minute').toDate();

function liveCodeOf(settings: Settings, email: string, now: Date): SQL | undefined {
  return and(
    eq(signInCodes.address_hash, addressHash(settings, email)),
    gt(signInCodes.requested_at, codeCutoff(now)),
  );
}

/** The code is made here, not by the request, so that the queue never holds one. */
export const mailCode: Task<{ email: string }> = {
  name: 'mail_sign_in_code',
  lane: 'codes',
  async run(runtime, { email }) {
    const { db, settings, mailer, clock } = runtime;
    const code = randomCode();
    const { rowCount } = await db
      .update(signInCodes)
      .set({ code_hash: codeHash(settings, email, code) })
      .where(liveCodeOf(settings, email, clock()));
    if (!rowCount) return;
    const paragraphs = [
      `Enter this code to sign in to Shoal. It works once, for ${CODE_MINUTES} minutes.`,
      'If you did not ask for it, you can ignore this mail.',
    ];
    const [mailed, texted] = await Promise.allSettled([
      mailer.send(renderMail({ to: email, subject: 'Your Shoal sign-in code', code, paragraphs })),
      textSignInCode(runtime, email, code),
    ]);
    // Another try makes another code, which would end the one that the phone got.
    const reachedPhone = texted.status === 'fulfilled' && texted.value;
    if (mailed.status === 'rejected' && !reachedPhone) throw mailed.reason;
  },
};

export const requestCode: Handler<typeof accountRoutes.requestCode> = async (context, { email }) => {
  const { db, settings, now } = context;
  await spend(context, CODES_PER_NETWORK, context.networkAddress);
  const refund = await spend(context, CODES_PER_ADDRESS, email);

  const request = {
    address_hash: addressHash(settings, email),
    code_hash: null,
    wrong_tries: 0,
    requested_at: now,
  };
  const accepted = await db.transaction(async (tx) => {
    const { rowCount } = await tx
      .insert(signInCodes)
      .values(request)
      .onConflictDoUpdate({
        target: signInCodes.address_hash,
        set: request,
        setWhere: lte(signInCodes.requested_at, dayjs(now).subtract(RESEND_SECONDS, 'second').toDate()),
      });
    if (rowCount) await enqueue(tx, mailCode, { email }, { key: request.address_hash });
    return Boolean(rowCount);
  });
  if (accepted) return {};

  await refund();
  // `fields.code` distinguishes this 429 from the rate limits: a valid code exists, so the client can prompt for it.
  const message = `A code is on its way. You can ask for another after ${RESEND_SECONDS} seconds.`;
  throw new ApiError(429, message, { code: message });
};

export const verifyCode: Handler<typeof accountRoutes.verifyCode> = async (context, { email, code }) => {
  const { db, settings, now } = context;
  // Counted before the code is looked at, so that guesses sent together cannot outrun the limit.
  const refund = await spend(context, WRONG_TRIES, email);

  const session = await db.transaction(async (tx) => {
    const live = liveCodeOf(settings, email, now);
    const [stored] = await tx.select().from(signInCodes).where(live).for('update');
    if (!stored) return null;

    const isRight = stored.code_hash === codeHash(settings, email, code);
    const wrong_tries = stored.wrong_tries + 1;
    if (isRight || wrong_tries === LIMITS.wrongTriesPerCode) await tx.delete(signInCodes).where(live);
    else await tx.update(signInCodes).set({ wrong_tries }).where(live);
    return isRight ? openSession(tx, email, context.userAgent, now) : null;
  });
  if (!session) {
    const message = 'That code is wrong or has expired.';
    throw new ApiError(401, message, { code: message });
  }

  await refund();
  return session;
};

/** Also removes a pending `mailCode` job, whose payload contains `email`. */
export async function deleteSignInCode(tx: Db, settings: Settings, email: string): Promise<void> {
  const key = addressHash(settings, email);
  await tx.delete(signInCodes).where(eq(signInCodes.address_hash, key));
  await dequeue(tx, mailCode, key);
}

export const clearExpiredCodes: DailyStep = async ({ db, clock }) => {
  await db.delete(signInCodes).where(lte(signInCodes.requested_at, codeCutoff(clock())));
};
