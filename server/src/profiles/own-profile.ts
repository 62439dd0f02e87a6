import type { Profile, profileRoutes } from '@shoal/core/contract/profiles';
import type { Parsed } from '@shoal/core/contract/route';
import { forbidden } from '@shoal/core/errors';
import { isStaff } from '@shoal/core/rules/access';
import { dateIn } from '@shoal/core/rules/dates';
import { eq } from 'drizzle-orm';
import type { Caller } from '../accounts/caller';
import { lockAccount } from '../accounts/me';
import { users } from '../accounts/schema';
import { checkAttachable } from '../files/access';
import type { Handler } from '../platform/area';
import type { Db } from '../platform/db/connect';
import { cityColumns, displayNameColumns, nameColumns } from '../platform/db/match-keys';
import { only } from '../platform/db/sql';
import { findProfiles } from './queries';
import { certifications, profiles, skills } from './schema';

type ProfileInput = Required<Parsed<typeof profileRoutes.save>>;

async function replaceSkills(tx: Db, caller: Caller, list: ProfileInput['skills']): Promise<void> {
  await tx.delete(skills).where(eq(skills.user_id, caller.id));
  if (list.length === 0) return;
  await tx
    .insert(skills)
    .values(list.map(({ name, level }) => ({ user_id: caller.id, level, ...nameColumns(name) })));
}

async function replaceCertifications(
  tx: Db,
  caller: Caller,
  list: ProfileInput['certifications'],
): Promise<void> {
  const urls = list.map(({ file_url }) => file_url);
  await checkAttachable(tx, caller, 'certifications', urls);
  await tx.delete(certifications).where(eq(certifications.user_id, caller.id));
  if (list.length === 0) return;
  await tx
    .insert(certifications)
    .values(list.map((held) => ({ ...held, user_id: caller.id, ...nameColumns(held.name) })));
}

async function findOwnProfile(db: Db, caller: Caller, now: Date, zone = 'UTC'): Promise<Profile> {
  return only(await findProfiles(db, eq(users.id, caller.id), dateIn(zone, now)));
}

export const readOwnProfile: Handler<typeof profileRoutes.mine> = ({ db, caller, now, deviceZone }) =>
  findOwnProfile(db, caller, now, deviceZone);

export const saveOwnProfile: Handler<typeof profileRoutes.save> = ({ db, caller, now, deviceZone }, input) =>
  db.transaction(async (tx) => {
    const { role } = await lockAccount(tx, caller);
    if (isStaff(role)) throw forbidden("An employer's account cannot have a talent profile.");

    const { display_name, city, skills: skillList, certifications: certificationList, ...profile } = input;
    await tx
      .update(users)
      .set({ role: 'talent', ...displayNameColumns(display_name), ...cityColumns(city) })
      .where(eq(users.id, caller.id));
    await tx
      .insert(profiles)
      .values({ ...profile, user_id: caller.id })
      .onConflictDoUpdate({ target: profiles.user_id, set: profile });
    await replaceSkills(tx, caller, skillList);
    if (certificationList) await replaceCertifications(tx, caller, certificationList);
    return findOwnProfile(tx, caller, now, deviceZone);
  });

export const updateOwnProfile: Handler<typeof profileRoutes.update> = async (
  { db, caller, now, deviceZone },
  changes,
) => {
  if (Object.keys(changes).length > 0)
    await db.update(profiles).set(changes).where(eq(profiles.user_id, caller.id));
  return findOwnProfile(db, caller, now, deviceZone);
};
