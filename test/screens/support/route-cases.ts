import { day } from '../../support/sample-data';

const TALENT = ['talent'];
const STAFF = ['recruiter', 'admin'];
const ALL_ROLES = [...TALENT, ...STAFF];

type RouteCase = [
  /** Relative to app/, without the extension. */
  file: string,
  roles: string[],
  /** A text or an input's value. Where the screen loads data, it comes from `createRouteFixture`. */
  expectedContent: string | RegExp,
  /** Defaults to the file's own path. */
  buildUrl?: (fixture, role: string) => string,
];

export const ROUTE_CASES: RouteCase[] = [
  ['(app)/index', ALL_ROLES, 'Pipe fitter'],
  ['(app)/applications', TALENT, 'Pipe fitter'],
  ['(app)/approvals', STAFF, '€40.00 · Meals'],
  ['(app)/assignments/index', STAFF, 'Hull welder'],
  [
    '(app)/assignments/[id]',
    STAFF,
    'Rui Costa approves',
    ({ assignment }) => `/assignments/${assignment.id}`,
  ],
  ['(app)/board/[jobId]', STAFF, 'Inês Araújo', ({ job }) => `/board/${job.id}`],
  ['(app)/company', STAFF, 'Douro Marine'],
  ['(app)/earnings', TALENT, '€160.00'],
  ['(app)/events/index', ALL_ROLES, 'Open evening', ({ event }) => `/events?day=${event.starts_on}`],
  ['(app)/events/[id]', ALL_ROLES, 'Dock 2', ({ event }) => `/events/${event.id}`],
  ['(app)/inbox', TALENT, 'New event: Open evening'],
  ['(app)/inbox', STAFF, 'Nothing here yet'],
  ['(app)/invitations', TALENT, 'invites you to Yard crew.'],
  ['(app)/invitations', STAFF, 'No invitations are waiting'],
  ['(app)/jobs/index', ALL_ROLES, 'Pipe fitter'],
  ['(app)/jobs/[id]', ALL_ROLES, 'Plate work on two ferries.', ({ job }) => `/jobs/${job.id}`],
  ['(app)/messages/index', ALL_ROLES, /Can you start at seven\?/],
  [
    '(app)/messages/[id]',
    ALL_ROLES,
    'Can you start at seven?',
    ({ threadIds }, role) => `/messages/${threadIds[role]}`,
  ],
  ['(app)/moderation', ['admin'], 'Sent at night.'],
  ['(app)/news/index', ALL_ROLES, 'A new dry dock'],
  ['(app)/news/[id]', ALL_ROLES, 'It opens in May.', ({ post }) => `/news/${post.id}`],
  ['(app)/payroll/index', STAFF, '€160.00'],
  ['(app)/payroll/next', STAFF, '€120.00'],
  ['(app)/payroll/[id]', STAFF, '8 h at €20.00', ({ payRun }) => `/payroll/${payRun.id}`],
  ['(app)/pools/index', ALL_ROLES, 'Yard crew'],
  ['(app)/pools/[id]', ALL_ROLES, 'Pipe fitter', ({ pool }) => `/pools/${pool.id}`],
  ['(app)/pools/[id]', ALL_ROLES, 'Inês Araújo', ({ pool }) => `/pools/${pool.id}?tab=member`],
  ['(app)/profile', TALENT, 'Red Cross'],
  ['(app)/redeployment', STAFF, 'Pipe fitter'],
  ['(app)/reports', STAFF, '14 h at €20.00'],
  ['(app)/settings', ALL_ROLES, 'This device'],
  ['(app)/talent/index', STAFF, 'Inês Araújo'],
  ['(app)/talent/health', STAFF, 'Pipe fitting, level 2'],
  ['(app)/talent/[id]', STAFF, 'Red Cross', ({ users }) => `/talent/${users.talent.id}`],
  ['(app)/work', TALENT, '€40.00 · Meals', () => `/work?week=${day(-1)}`],
  [
    '(auth)/decline',
    ['anonymous'],
    /Douro Marine/,
    ({ invitation }) => `/decline?token=${invitation.decline_token}`,
  ],
  ['(auth)/join/[token]', ['anonymous', ...ALL_ROLES], 'Yard crew', ({ pool }) => `/join/${pool.id}`],
  ['(auth)/new-company', ['no role'], 'Set up your company'],
  ['(auth)/onboarding', ['no role'], 'Set up your profile'],
  ['(auth)/sign-in', ['anonymous'], 'Welcome to Shoal'],
  [
    '(auth)/unsubscribe',
    ['anonymous'],
    /no more e-mail about news/,
    ({ users }) => `/unsubscribe?user_id=${users.talent.id}&topic=news&signature=abc`,
  ],
  ['(auth)/welcome', ['no role'], 'What brings you here?'],
  ['(modals)/edit-event', STAFF, 'Open evening', ({ event }) => `/edit-event?id=${event.id}`],
  ['(modals)/edit-job', STAFF, 'Pipe fitter', ({ job }) => `/edit-job?id=${job.id}`],
  ['(modals)/edit-news', STAFF, 'A new dry dock', ({ post }) => `/edit-news?id=${post.id}`],
  ['(modals)/edit-profile', TALENT, 'Red Cross'],
  ['(modals)/import', STAFF, 'crew.csv', ({ pool }) => `/import?pool_id=${pool.id}`],
  [
    '(modals)/import',
    ['admin'],
    'Zoë Müller',
    ({ previewImport }) => `/import?import_id=${previewImport.id}`,
  ],
  [
    '(modals)/import',
    ['admin'],
    'Line 2',
    ({ previewImport }) => `/import?import_id=${previewImport.id}&step=review`,
  ],
  [
    '(modals)/import',
    ['admin'],
    'Import finished',
    ({ confirmedImport }) => `/import?import_id=${confirmedImport.id}`,
  ],
  ['+not-found', ['anonymous'], 'Page not found', () => '/no-such-page'],
];
