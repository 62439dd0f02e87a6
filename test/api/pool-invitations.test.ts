import { strFromU8, unzipSync } from 'fflate';
import { describe, expect, onTestFinished, test } from 'vitest';
import { newAddress } from '../support/cast';
import { buildCsv, createImporter, getDeclineUrl, takeInvitationMail } from '../support/imports';
import { refusal } from '../support/person';
import { startShoal } from '../support/server';

const shoal = await startShoal();

async function countMails(addresses) {
  await shoal.settle();
  return shoal.mailbox.unread.filter(({ recipient }) => addresses.includes(recipient)).length;
}

function setDailyMailLimit(mailCount) {
  const { settings } = shoal.parts;
  const defaultLimit = settings.IMPORT_INVITATIONS_DAILY;
  settings.IMPORT_INVITATIONS_DAILY = mailCount;
  onTestFinished(() => void (settings.IMPORT_INVITATIONS_DAILY = defaultLimit));
}

/** A company that imported the address of an existing talent into a closed pool. */
async function inviteTalent() {
  const [importer, talent] = await Promise.all([createImporter(shoal, { is_open: false }), shoal.talent()]);
  const invitee = await importer.importPerson(talent.user.email);
  const acceptInvitation = (body) => talent.post(`/pool-invitations/${invitee.id}/accept`, body);
  return { ...importer, talent, invitee, acceptInvitation };
}

/** Posts to the mail's own link, as a mail program does for one-click unsubscribe. */
async function declineByMail(email) {
  const { pathname, search } = getDeclineUrl(await takeInvitationMail(shoal, email));
  await shoal.nobody.request('POST', pathname + search);
}

test('a person gets one mail, however often and into however many pools they are imported', async () => {
  const { admin, importFile, importPerson } = await createImporter(shoal);
  const { email } = await importPerson();
  await importPerson(email);
  await importFile(buildCsv(`${email},Zoë,,,`), await shoal.pool(admin));
  expect(await countMails([email])).toBe(1);
});

test('mails over the daily limit are sent the next day', async () => {
  setDailyMailLimit(2);
  const { importFile } = await createImporter(shoal);
  const addresses = [newAddress(), newAddress(), newAddress()];
  await importFile(buildCsv(...addresses.map((email) => `${email},Ana,,,`)));
  await shoal.runDailyJob();
  expect(await countMails(addresses)).toBe(2);

  shoal.advanceClock(1, 'day');
  await shoal.runDailyJob();
  expect(await countMails(addresses)).toBe(3);
});

describe('resending an invitation', () => {
  async function importInvitee() {
    const { admin, importPerson } = await createImporter(shoal);
    const { id, email } = await importPerson();
    await shoal.settle();
    return { email, resendInvitation: () => admin.post(`/pool-invitations/${id}/resend`) };
  }

  test('sends a second mail', async () => {
    const { email, resendInvitation } = await importInvitee();
    await resendInvitation();
    expect(await countMails([email])).toBe(2);
  });

  test('is rate-limited', async () => {
    const { email, resendInvitation } = await importInvitee();
    await resendInvitation();
    await shoal.settle();
    expect(await refusal(resendInvitation())).toMatchObject({ status: 429 });
    expect(await countMails([email])).toBe(2);
  });

  test("counts towards the company's daily limit", async () => {
    setDailyMailLimit(1);
    const { email, resendInvitation } = await importInvitee();
    await resendInvitation();
    expect(await countMails([email])).toBe(1);
  });

  test('is refused after a decline', async () => {
    const { email, resendInvitation } = await importInvitee();
    await declineByMail(email);
    expect(await refusal(resendInvitation())).toMatchObject({ status: 404 });
    expect(await countMails([email])).toBe(0);
  });
});

test('a new account sees who invited it, with the prefilled profile', async () => {
  const { importPerson } = await createImporter(shoal);
  const newUser = await shoal.signIn((await importPerson()).email);
  expect(await newUser.all('/me/pool-invitations')).toMatchObject([
    {
      company_name: 'Douro Marine',
      pools: [{ name: 'Yard crew' }],
      profile: {
        display_name: 'Zoë Müller',
        city: 'Graz',
        skills: [{ name: 'Rigging' }, { name: 'Welding' }],
      },
    },
  ]);
});

test('an import does not change an existing account', async () => {
  const [{ importPerson }, talent] = await Promise.all([createImporter(shoal), shoal.talent()]);
  const readAccount = () => Promise.all([talent.get('/me/profile'), talent.all('/pools', { own: true })]);
  const expectedAccount = await readAccount();
  await importPerson(talent.user.email);
  expect(await readAccount()).toEqual(expectedAccount);
});

test('an import does not reveal that an address has an account', async () => {
  const readOutcome = async (email) => {
    const { admin, pool, importPerson } = await createImporter(shoal);
    const { id } = await importPerson(email);
    const [{ added_count }] = await admin.all(`/pools/${pool.id}/imports`);
    return { ...(await admin.get(`/talent/${id}`)), user_id: null, added_count };
  };
  const talent = await shoal.talent();
  expect(await readOutcome(talent.user.email)).toEqual(await readOutcome(newAddress()));
});

test('a member of the pool is not invited to it', async () => {
  const { pool, importPerson, listMembers } = await createImporter(shoal);
  const member = await shoal.member(pool);
  await importPerson(member.user.email);
  expect(await listMembers()).toMatchObject([{ user_id: member.id, status: 'member' }]);
});

describe('a member of one pool who is invited to another', () => {
  const searchTalentIds = async (admin, search) =>
    (await admin.post('/talent/search', search)).items.map(({ talent_id }) => talent_id);

  async function inviteMember() {
    const { admin, pool, importPerson } = await createImporter(shoal);
    const member = await shoal.member(await shoal.pool(admin));
    return { admin, pool, member, invitee: await importPerson(member.user.email) };
  }

  test('is found once, as their account', async () => {
    const { admin, member } = await inviteMember();
    expect(await searchTalentIds(admin, {})).toEqual([member.id]);
  });

  test('is found once if they joined after the import', async () => {
    const { admin, talent } = await inviteTalent();
    await talent.post(`/pools/${(await shoal.pool(admin)).id}/join`);
    expect(await searchTalentIds(admin, {})).toEqual([talent.id]);
  });

  test('is found as invited in a search of only the inviting pool', async () => {
    const { admin, pool, invitee } = await inviteMember();
    expect(await searchTalentIds(admin, { pool_id: pool.id })).toEqual([invitee.id]);
  });

  test('is found as invited if their membership is with another company', async () => {
    const [{ admin, importPerson }, { worker }] = await Promise.all([
      createImporter(shoal),
      shoal.sourcing(),
    ]);
    const invitee = await importPerson(worker.user.email);
    expect(await searchTalentIds(admin, {})).toEqual([invitee.id]);
  });
});

test("accepting replaces the company's record with the account, even in a closed pool", async () => {
  const { talent, acceptInvitation, listMembers } = await inviteTalent();
  await acceptInvitation();
  expect(await listMembers()).toMatchObject([{ user_id: talent.id, status: 'member' }]);
});

test('joining the pool directly accepts the invitation', async () => {
  const { talent, pool, listMembers } = await inviteTalent();
  await talent.post(`/pools/${pool.id}/join`);
  expect(await listMembers()).toMatchObject([{ user_id: talent.id, status: 'member' }]);
});

test('add_skills copies only the skills that the profile lacks', async () => {
  const { talent, acceptInvitation } = await inviteTalent();
  await acceptInvitation({ add_skills: true });
  expect((await talent.get('/me/profile')).skills).toEqual([
    { name: 'Rigging', level: 5 },
    { name: 'Welding', level: 4 },
  ]);
});

test('accepting moves pipeline entries to the account', async () => {
  const { admin, pool, talent, invitee, acceptInvitation } = await inviteTalent();
  const job = await shoal.openJob(admin, pool);
  const { id } = await admin.post(`/jobs/${job.id}/pipeline`, { talent_id: invitee.id });
  await acceptInvitation();
  expect(await admin.all(`/jobs/${job.id}/pipeline`)).toMatchObject([{ id, talent_id: talent.id }]);
});

test("accepting moves notes to the account's own entry for the same job", async () => {
  const { admin, talent, invitee, acceptInvitation } = await inviteTalent();
  const openPool = await shoal.pool(admin);
  await talent.post(`/pools/${openPool.id}/join`);
  const job = await shoal.openJob(admin, openPool);
  const inviteeEntry = await admin.post(`/jobs/${job.id}/pipeline`, { talent_id: invitee.id });
  const accountEntry = await admin.post(`/jobs/${job.id}/pipeline`, { talent_id: talent.id });
  await admin.post(`/pipeline/${inviteeEntry.id}/notes`, { body: 'Prefers nights.' });
  await acceptInvitation();
  expect(await admin.all(`/pipeline/${accountEntry.id}/notes`)).toMatchObject([{ body: 'Prefers nights.' }]);
});

test('an invitation cannot be accepted from another address', async () => {
  const [{ invitee }, otherTalent] = await Promise.all([inviteTalent(), shoal.talent()]);
  expect(await refusal(otherTalent.post(`/pool-invitations/${invitee.id}/accept`))).toMatchObject({
    status: 404,
  });
});

test('an invitation ends when staff remove the person', async () => {
  const { admin, pool, invitee, acceptInvitation } = await inviteTalent();
  await admin.put(`/pools/${pool.id}/members/${invitee.id}`, { status: 'removed' });
  expect(await refusal(acceptInvitation())).toMatchObject({ status: 404 });
});

test('a removed invitee is erased after 7 days', async () => {
  const { admin, pool, invitee } = await inviteTalent();
  await admin.put(`/pools/${pool.id}/members/${invitee.id}`, { status: 'removed' });
  shoal.advanceClock(7, 'day');
  await shoal.runDailyJob();
  expect(await shoal.query('select from users where id = $1', [invitee.id])).toEqual([]);
});

test('declining erases the record, with its pipeline entries', async () => {
  const { admin, pool, invitee } = await inviteTalent();
  const job = await shoal.openJob(admin, pool);
  await admin.post(`/jobs/${job.id}/pipeline`, { talent_id: invitee.id });
  await declineByMail(invitee.email);
  expect(await shoal.query('select from users where id = $1', [invitee.id])).toEqual([]);
  expect((await admin.post('/talent/search', {})).items).toEqual([]);
});

test('a person who declined cannot be imported again', async () => {
  const { invitee, uploadFile } = await inviteTalent();
  await declineByMail(invitee.email);
  const { rows } = await uploadFile(buildCsv(`${invitee.email},Zoë,,,`));
  expect(rows).toMatchObject([{ problem: 'This person declined an earlier invitation.' }]);
});

test('a decline between preview and Confirm is respected', async () => {
  const { invitee, uploadFile, confirmImport, listMembers } = await inviteTalent();
  const preview = await uploadFile(buildCsv(`${invitee.email},Zoë,,,`));
  await declineByMail(invitee.email);
  await confirmImport(preview);
  expect(await listMembers()).toEqual([]);
});

test("declining one company leaves another company's invitation", async () => {
  const [{ invitee, talent }, otherCompany] = await Promise.all([inviteTalent(), createImporter(shoal)]);
  await declineByMail(invitee.email);
  const { id } = await otherCompany.importPerson(invitee.email);
  expect(await talent.all('/me/pool-invitations')).toMatchObject([{ id }]);
});

test('deleting an account erases its address from records and previews', async () => {
  const { talent, invitee, uploadFile } = await inviteTalent();
  await uploadFile(buildCsv(`${invitee.email},Zoë,,,`));
  await talent.delete('/me');
  for (const table of ['invitees', 'imports', 'import_rows']) {
    const rows = await shoal.query(`select * from ${table} where strpos(${table}::text, $1) > 0`, [
      invitee.email,
    ]);
    expect(rows).toEqual([]);
  }
});

test('the invitees of a closed company are erased', async () => {
  const { admin, invitee } = await inviteTalent();
  await admin.delete('/me');
  await shoal.runDailyJob();
  expect(await shoal.query('select from users where id = $1', [invitee.id])).toEqual([]);
});

test("an account's data export includes what a company imported about it", async () => {
  const { talent } = await inviteTalent();
  const response = await talent.fetch('GET', '/v1/me/export');
  const files = unzipSync(new Uint8Array(await response.arrayBuffer()));
  expect(JSON.parse(strFromU8(files['pool-invitations.json']))).toMatchObject([
    { company: 'Douro Marine', display_name: 'Zoë Müller', skills: { Rigging: 5, Welding: 2 } },
  ]);
});
