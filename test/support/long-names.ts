import { openThread, sendMessage } from './chat';
import { day } from './cast';
import { EVENT } from './events';
import { buildCsv, getDeclineUrl, takeInvitationMail } from './imports';
import { approve, reject } from './pay';

/** Wider than a 320 px screen, with no line-break opportunity. */
const LONG_WORD = 'Donaudampfschifffahrtselektrizitätenhauptbetriebswerk';

/** Pads `prefix` to `length` characters, which callers set to the field's limit. */
const padText = (prefix, length) => prefix.padEnd(length, ` ${LONG_WORD}`).trim();

const CITY = padText('Vila Nova de Gaia', 100);
const SKILL = padText('Welding', 80);
const MISSING_SKILL = padText('Rigging', 80);

const createMember = (shoal, pool, name) =>
  shoal.member(pool, {
    display_name: padText(name, 100),
    headline: padText('Welder', 120),
    city: CITY,
    skills: [{ name: SKILL, level: 4 }],
    certifications: [
      { name: padText('First aid', 80), issuer: padText('Red Cross', 100), expires_on: day(5) },
    ],
  });

const createJob = (shoal, staff, pool, title) =>
  shoal.openJob(staff, pool, {
    title: padText(title, 120),
    description: padText('Plate work', 400),
    city: CITY,
    openings: 20,
    skills: [SKILL, MISSING_SKILL].map((name) => ({ name, min_level: 3 })),
  });

/** Gives `assignment` one week each of paid, approved, rejected and submitted entries. Returns the pay run. */
async function createEntries(shoal, { recruiter, talent, assignment }) {
  async function submitEntries(date) {
    const note = padText('Night shift', 200);
    const entries = [
      await shoal.logTime(talent, assignment, { work_date: date, hours: '13.25', note }),
      await shoal.logExpense(talent, assignment, { spent_on: date, note }),
    ];
    await talent.post(`/assignments/${assignment.id}/submit`, { week_of: date });
    return entries;
  }
  await approve(recruiter, ...(await submitEntries(day(-21))), ...(await submitEntries(day(-14))));
  await submitEntries(day(-7));
  await reject(recruiter, padText('Too long', 500), ...(await submitEntries(day(0))));
  return recruiter.post('/pay-runs', { through: day(-21) });
}

async function createThreadWithReport(sender, recipient) {
  const thread = await openThread(sender, recipient);
  const message = await sendMessage(sender, thread, padText('Hello', 300));
  await recipient.post(`/messages/${message.id}/report`, { reason: padText('Spam', 500) });
  return thread;
}

/** Invites `talent` to a new pool by an import, and leaves a second import unconfirmed. */
async function createImports(shoal, admin, talent) {
  const pool = await shoal.pool(admin, { name: padText('Offshore crew', 100), city: CITY });
  const csv = buildCsv(
    `${talent.user.email},${talent.user.display_name},${CITY},${MISSING_SKILL},`,
    `${LONG_WORD},,,,`,
  );
  const uploadCsv = () => admin.upload(`/pools/${pool.id}/imports`, csv, `${LONG_WORD}.csv`);
  const finishedImport = await uploadCsv();
  await admin.post(`/imports/${finishedImport.id}/confirm`);
  const declineUrl = getDeclineUrl(await takeInvitationMail(shoal, talent.user.email));
  return { finishedImport, previewImport: await uploadCsv(), declineUrl };
}

/** Creates a company with a record of every kind, whose names are as long as the API allows. */
export async function createLongNameFixture(shoal) {
  const admin = await shoal.admin({
    name: padText('Douro Marine', 100),
    display_name: padText('Marta', 100),
  });
  const recruiter = await shoal.recruiter(admin, padText('Rui', 100));
  await admin.post('/company/invitations', { email: `${'recruiter'.repeat(7)}@example.com` });
  const pool = await shoal.pool(admin, { name: padText('Yard crew', 100), city: CITY });
  const inviteLink = await admin.post(`/pools/${pool.id}/invite-link`);
  const talent = await createMember(shoal, pool, 'Inês');
  const applicant = await createMember(shoal, pool, 'Björn');

  const job = await createJob(shoal, recruiter, pool, 'Hull welder');
  await applicant.post(`/jobs/${job.id}/interest`);
  await talent.post(`/jobs/${job.id}/interest`);
  const currentJob = await createJob(shoal, recruiter, pool, 'Dock repairs');
  const assignment = await shoal.hire(recruiter, currentJob, talent, {
    end_date: day(10),
    hourly_rate: '9999.99',
  });
  const payRun = await createEntries(shoal, { recruiter, talent, assignment });

  const event = await admin.post('/events', {
    ...EVENT,
    pool_id: pool.id,
    title: padText('Open evening', 120),
    venue: padText('Dock 2', 200),
    city: CITY,
  });
  await talent.put(`/events/${event.id}/rsvp`, { answer: 'going' });
  const post = await admin.post('/news', {
    title: padText('New ferries', 160),
    body: padText('Three more', 400),
    pool_ids: [pool.id],
  });
  await admin.post(`/news/${post.id}/publish`);
  const adminThread = await createThreadWithReport(talent, admin);
  const recruiterThread = await createThreadWithReport(recruiter, talent);
  const imports = await createImports(shoal, admin, talent);
  await shoal.settle();

  return {
    users: { anonymous: null, newcomer: await shoal.signIn(), talent, recruiter, admin },
    threads: { talent: recruiterThread, recruiter: recruiterThread, admin: adminThread },
    pool,
    inviteLink,
    job,
    assignment,
    payRun,
    event,
    post,
    ...imports,
  };
}
