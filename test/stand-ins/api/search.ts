import { searchRoutes } from '@shoal/core/contract/search';
import type { Fit, RequiredSkill } from '@shoal/core/rules/fit';
import { groupBy } from '@shoal/core/rules/groups';
import { hasWorkedWithCaller } from './assignments';
import { buildPage, defineEndpoint, matchesSearch, type RequestContext } from './endpoint';
import { findPipelineEntry, getFit, getVisibleJob } from './jobs';
import { getProfile } from './profiles';
import { createCompanyFilter, listMemberIds, listOwnPoolIds, validateOwnPools } from './relationships';

/** An empty `poolIds` selects all pools of the caller's company. */
function listSearchableIds(context: RequestContext, poolIds: string[]): string[] {
  const { store, caller } = context;
  validateOwnPools(context, poolIds);
  return listMemberIds(store, poolIds.length > 0 ? poolIds : listOwnPoolIds(store, caller));
}

function listMemberFits(context: RequestContext, poolIds: string[], skills: RequiredSkill[]): Fit[] {
  const requirements = { skills, start_date: context.today, city: null, remote: false };
  return listSearchableIds(context, poolIds).map((id) => getFit(context, requirements, id));
}

const hasEverySkill = ({ missing }: Fit): boolean => missing.length === 0;

export const searchEndpoints = [
  defineEndpoint(searchRoutes.search, (input, context) => {
    const { job_id, pool_id, skills, remote } = input;
    const requirements = job_id
      ? getVisibleJob(context, job_id)
      : { skills, remote, start_date: input.available_by ?? context.today, city: input.city || null };
    const matches = listSearchableIds(context, pool_id ? [pool_id] : [])
      .map((id) => getProfile(context, id))
      .filter(({ display_name }) => matchesSearch(display_name, input.name))
      .map(({ user_id, ...profile }) => ({
        ...profile,
        talent_id: user_id,
        top_skills: profile.skills.map(({ name }) => name),
        invited: false,
        worked_with_us: hasWorkedWithCaller(context, user_id),
        stage: job_id ? (findPipelineEntry(context.store, job_id, user_id)?.stage ?? null) : null,
        fit: getFit(context, requirements, user_id),
      }))
      .sort((left, right) => right.fit.score - left.fit.score);
    return buildPage(matches, input);
  }),

  defineEndpoint(searchRoutes.count, ({ skills, pool_ids }, context) => {
    const fits = listMemberFits(context, pool_ids, skills);
    return { members: fits.length, qualified: fits.filter(hasEverySkill).length };
  }),

  defineEndpoint(searchRoutes.poolHealth, (_input, context) => {
    const demands = context.store.jobs
      .listRows(createCompanyFilter(context.caller))
      .filter(({ status }) => status === 'open')
      .flatMap((job) => job.skills.map((skill) => ({ ...skill, openings: job.openings - job.filled })));
    const skills = [...groupBy(demands, ({ name, min_level }) => `${name} ${min_level}`).values()].map(
      (group) => ({
        ...group[0],
        openings: group.reduce((total, { openings }) => total + openings, 0),
        available: listMemberFits(context, [], [group[0]]).filter(
          (fit) => hasEverySkill(fit) && fit.availability === 'in_time',
        ).length,
      }),
    );
    return { skills, needed: skills.length };
  }),
];
