import { randomUUID } from 'node:crypto';
import { type Profile, profileRoutes, type WorkRecord } from '@shoal/core/contract/profiles';
import { forbidden, found, notFound } from '@shoal/core/errors';
import { isStaff } from '@shoal/core/rules/access';
import { COMMON_SKILLS } from '@shoal/core/rules/cv/vocabulary';
import { isExpired } from '@shoal/core/rules/fit';
import { groupBy } from '@shoal/core/rules/groups';
import { sumHours } from '@shoal/core/rules/hours';
import { listAssignments } from './assignments';
import { defineEndpoint, matchesSearch, type RequestContext, type ServerContext } from './endpoint';
import { isTimeEntry, listEntries } from './entries';
import { findSharedCompanyId } from './relationships';

export function getProfile({ store, today }: ServerContext, userId: string): Profile {
  const { display_name, city } = store.users.getRow(userId);
  const profile = found(
    store.profiles.findRow(({ user_id }) => user_id === userId),
    'person',
  );
  const certifications = profile.certifications.map((row) => ({ ...row, expired: isExpired(row, today) }));
  return { ...profile, display_name, city, certifications };
}

const sumRowHours = (rows: { hours: string }[]): string => sumHours(rows.map(({ hours }) => hours));

function buildWorkRecord(context: RequestContext, talentId: string): WorkRecord {
  const assignments = listAssignments(context)
    .filter(({ talent_id }) => talent_id === talentId)
    .map((assignment) => {
      const entries = listEntries(context, { assignment_id: assignment.id, status: 'approved' });
      return { ...assignment, hours: sumRowHours(entries.filter(isTimeEntry)) };
    });
  const skillHours = assignments.flatMap(({ job_id, hours }) =>
    context.store.jobs.getRow(job_id).skills.map(({ name }) => ({ name, hours })),
  );
  const skills = [...groupBy(skillHours, ({ name }) => name)].map(([name, rows]) => ({
    name,
    hours: sumRowHours(rows),
  }));
  return { hours: sumRowHours(assignments), assignments, skills, shared: false };
}

export const profileEndpoints = [
  defineEndpoint(profileRoutes.mine, (_input, context) => getProfile(context, context.caller.id)),

  defineEndpoint(profileRoutes.save, ({ display_name, city, certifications, ...fields }, context) => {
    const { store, caller } = context;
    if (isStaff(caller.role)) throw forbidden('Only talent have a profile.');
    Object.assign(caller, { role: 'talent', display_name, city });
    const profile =
      store.profiles.findRow(({ user_id }) => user_id === caller.id) ??
      store.profiles.insertRow({ ...fields, user_id: caller.id, certifications: [] });
    Object.assign(profile, fields);
    if (certifications) profile.certifications = certifications.map((row) => ({ ...row, id: randomUUID() }));
    return getProfile(context, caller.id);
  }),

  defineEndpoint(profileRoutes.get, ({ id }, context) => {
    if (!findSharedCompanyId(context.store, context.caller.id, id)) throw notFound('person');
    const profile = getProfile(context, id);
    if (isStaff(context.caller.role))
      return { ...profile, invited: false, work_record: buildWorkRecord(context, id) };
    const { user_id, display_name, headline, city } = profile;
    return { user_id, display_name, headline, city };
  }),

  defineEndpoint(profileRoutes.workRecord, (_input, context) => buildWorkRecord(context, context.caller.id)),

  defineEndpoint(profileRoutes.suggestSkills, ({ q }) => ({
    names: COMMON_SKILLS.filter((name) => matchesSearch(name, q)),
  })),

  defineEndpoint(profileRoutes.suggestCities, ({ q }, { store }) => {
    const pools = store.pools.listRows(({ city }) => matchesSearch(city, q));
    return { names: [...new Set(pools.map(({ city }) => city))] };
  }),
];
