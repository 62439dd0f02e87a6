const STAFF = ['recruiter', 'admin'];
const MEMBERS = ['talent', ...STAFF];

/**
 * Maps each route file in app/ to the `roles` that may open it and the `urls` to visit.
 * `fixture` is the result of `createLongNameFixture`, and `role` selects the user's own thread.
 */
export function buildWebRoutes(fixture, role = 'admin') {
  const { users, threads, pool, inviteLink, job, assignment, payRun, event, post } = fixture;
  const { previewImport, finishedImport, declineUrl } = fixture;
  const defineRoute = (roles, ...urls) => ({ roles, urls });
  return {
    '(auth)/sign-in': defineRoute(['anonymous'], '/sign-in'),
    '(auth)/welcome': defineRoute(['newcomer'], '/welcome'),
    '(auth)/onboarding': defineRoute(['newcomer'], '/onboarding'),
    '(auth)/new-company': defineRoute(['newcomer'], '/new-company'),
    '(app)/index': defineRoute(MEMBERS, '/'),
    '(app)/applications': defineRoute(['talent'], '/applications'),
    '(app)/approvals': defineRoute(STAFF, '/approvals', '/approvals?missing=open'),
    '(app)/assignments/index': defineRoute(STAFF, '/assignments'),
    '(app)/assignments/[id]': defineRoute(STAFF, `/assignments/${assignment.id}`),
    '(app)/board/[jobId]': defineRoute(STAFF, `/board/${job.id}`),
    '(app)/company': defineRoute(STAFF, '/company'),
    '(app)/earnings': defineRoute(['talent'], '/earnings'),
    '(app)/events/index': defineRoute(MEMBERS, `/events?month=${event.starts_at.slice(0, 7)}`),
    '(app)/events/[id]': defineRoute(MEMBERS, `/events/${event.id}`),
    '(app)/inbox': defineRoute(MEMBERS, '/inbox'),
    '(app)/invitations': defineRoute(['talent'], '/invitations'),
    '(app)/jobs/index': defineRoute(MEMBERS, '/jobs'),
    '(app)/jobs/[id]': defineRoute(MEMBERS, `/jobs/${job.id}`),
    '(app)/messages/index': defineRoute(MEMBERS, '/messages'),
    '(app)/messages/[id]': defineRoute(MEMBERS, `/messages/${threads[role]?.id}`),
    '(app)/moderation': defineRoute(['admin'], '/moderation'),
    '(app)/news/index': defineRoute(MEMBERS, '/news'),
    '(app)/news/[id]': defineRoute(MEMBERS, `/news/${post.id}`),
    '(app)/payroll/index': defineRoute(STAFF, '/payroll'),
    '(app)/payroll/[id]': defineRoute(STAFF, `/payroll/${payRun.id}`),
    '(app)/payroll/next': defineRoute(STAFF, '/payroll/next'),
    '(app)/pools/index': defineRoute(MEMBERS, '/pools'),
    '(app)/pools/[id]': defineRoute(MEMBERS, `/pools/${pool.id}`, `/pools/${pool.id}?tab=member`),
    '(app)/profile': defineRoute(['talent'], '/profile'),
    '(app)/redeployment': defineRoute(STAFF, '/redeployment'),
    '(app)/reports': defineRoute(STAFF, '/reports'),
    '(app)/settings': defineRoute(MEMBERS, '/settings'),
    '(app)/talent/index': defineRoute(STAFF, `/talent?job_id=${job.id}`),
    '(app)/talent/[id]': defineRoute(STAFF, `/talent/${users.talent.id}?job_id=${job.id}`),
    '(app)/talent/health': defineRoute(STAFF, '/talent/health'),
    '(app)/work': defineRoute(['talent'], '/work'),
    '(modals)/edit-event': defineRoute(STAFF, `/edit-event?id=${event.id}`),
    '(modals)/edit-job': defineRoute(STAFF, `/edit-job?id=${job.id}`),
    '(modals)/edit-news': defineRoute(STAFF, `/edit-news?id=${post.id}`),
    '(modals)/edit-profile': defineRoute(['talent'], '/edit-profile'),
    '(modals)/import': defineRoute(
      STAFF,
      `/import?pool_id=${previewImport.pool_id}`,
      `/import?import_id=${previewImport.id}`,
      `/import?import_id=${previewImport.id}&step=review`,
      `/import?import_id=${finishedImport.id}`,
    ),
    '(auth)/decline': defineRoute(['anonymous', 'newcomer', 'talent'], `/decline${declineUrl.search}`),
    '(auth)/join/[token]': defineRoute(
      ['anonymous', 'newcomer', ...MEMBERS],
      new URL(inviteLink.url).pathname,
    ),
    '(auth)/unsubscribe': defineRoute(
      ['anonymous', ...MEMBERS],
      `/unsubscribe?user_id=${users.talent.id}&topic=jobs&signature=unused`,
    ),
    '+not-found': defineRoute(['anonymous', ...MEMBERS], '/no-such-page'),
  };
}
