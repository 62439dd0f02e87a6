import { EXPIRY_WARNING_DAYS } from '@shoal/core/rules/certifications';
import { addDays, dateIn } from '@shoal/core/rules/dates';
import { sql } from 'drizzle-orm';
import { notifyFrom } from '../notices/notify';
import type { DailyStep } from '../platform/area';

/** Excludes a certification when the user has another with the same `name_key` and a later `expires_on`. */
export const isNotRenewed = sql`not exists (
  select from certifications renewal
  where renewal.user_id = certifications.user_id and renewal.name_key = certifications.name_key
    and coalesce(renewal.expires_on, 'infinity') > certifications.expires_on)`;

export const sendExpiryNotices: DailyStep = async ({ db, clock }) => {
  const today = dateIn('UTC', clock());
  // Saving a profile regenerates certification ids, so the deduplication key uses `expires_on` and `name_key`.
  const notices = sql`
    select user_id, 'account'::notice_topic as topic, name || ' expires soon' as title,
      'It is valid until ' || to_char(expires_on, 'FMDD Mon YYYY')
        || '. Renew it and update your profile, so that it still counts towards jobs.' as body,
      '/profile' as link, true as needs_action, null::uuid as about_user_id,
      concat_ws(':', 'certification', expires_on, certifications.name_key) as once
    from certifications join users on users.id = user_id
    where expires_on between ${today} and ${addDays(today, EXPIRY_WARNING_DAYS)}
      and users.email is not null and ${isNotRenewed}`;
  await db.transaction((tx) => notifyFrom(tx, notices));
};
