import type { profileRoutes } from '@shoal/core/contract/profiles';
import type { Reply } from '@shoal/core/contract/route';
import { type AvailabilityOffer, getAvailabilityOffer } from '@shoal/core/rules/availability';
import { dateIn } from '@shoal/core/rules/dates';
import { desc, eq } from 'drizzle-orm';
import type { Talent } from '../accounts/caller';
import { assignments } from '../assignments/schema';
import { jobs } from '../jobs/schema';
import type { Handler } from '../platform/area';
import type { Db } from '../platform/db/connect';
import { profiles } from './schema';

type PendingOffer = Reply<typeof profileRoutes.availabilityOffer>['offer'];

/** A declined offer is made again when its `reason` or `available_from` changes. */
function getOfferKey({ reason, available_from }: AvailabilityOffer): string {
  return `${reason} ${available_from}`;
}

async function findPendingOffer(db: Db, caller: Talent, now: Date): Promise<PendingOffer> {
  const [lastAssignment] = await db
    .select({
      job_title: jobs.title,
      end_date: assignments.end_date,
      timeZone: assignments.time_zone,
      profileDate: profiles.available_from,
      declinedKey: profiles.declined_offer_key,
    })
    .from(assignments)
    .innerJoin(jobs, eq(jobs.id, assignments.job_id))
    .innerJoin(profiles, eq(profiles.user_id, assignments.talent_id))
    .where(eq(assignments.talent_id, caller.id))
    .orderBy(desc(assignments.end_date))
    .limit(1);
  if (!lastAssignment) return null;

  const { job_title, end_date, timeZone, profileDate, declinedKey } = lastAssignment;
  const offer = getAvailabilityOffer(profileDate, end_date, dateIn(timeZone, now));
  if (!offer || getOfferKey(offer) === declinedKey) return null;
  return { ...offer, job_title, end_date };
}

export const readAvailabilityOffer: Handler<typeof profileRoutes.availabilityOffer> = async ({
  db,
  caller,
  now,
}) => ({ offer: await findPendingOffer(db, caller, now) });

export const declineAvailabilityOffer: Handler<typeof profileRoutes.declineAvailabilityOffer> = async ({
  db,
  caller,
  now,
}) => {
  const offer = await findPendingOffer(db, caller, now);
  if (offer) {
    await db
      .update(profiles)
      .set({ declined_offer_key: getOfferKey(offer) })
      .where(eq(profiles.user_id, caller.id));
  }
  return {};
};
