import { test } from 'vitest';
import { expect, expectAccessible, openShoal, PHONE } from '../support/browser';
import { createImporter, getDeclineUrl, takeInvitationMail } from '../support/imports';
import { pressButton, signInOnScreen } from '../support/sign-up';

const shoal = await openShoal();

const MESSY_LINES = [
  'Winter crew;;;;;',
  ';;;;;',
  'SURNAME;Given name;E-Mail address ;Depot;Skill set;Date available',
  'Müller;Zoë; Zoe@Example.com;Köln;Welding (5), Rigging;03/04/2098',
  '',
  'Sá;André;andre at example.com;Évora;Painting (2);',
];

async function chooseFile(page, buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, 'Choose a file')]);
  await chooser.setFiles({ name: 'crew.csv', mimeType: 'text/csv', buffer });
}

test('a messy file goes through preview, confirm, search, invitation and joining', async () => {
  const { pool, admin, listMembers } = await createImporter(shoal, { is_open: false });
  const staffPage = await shoal.open(admin, `/pools/${pool.id}`);
  await staffPage.getByRole('link', { name: 'Import people' }).click();
  await chooseFile(staffPage, Buffer.from(MESSY_LINES.join('\r\n'), 'latin1'));
  await staffPage.getByRole('radio', { name: 'English or Western European' }).click();

  await pressButton(staffPage, 'Depot: Leave out');
  await staffPage.getByRole('radio', { name: 'City' }).click();
  await staffPage.getByRole('radio', { name: /Day first/ }).click();
  await expect(staffPage.getByRole('button', { name: 'Depot: City' })).toBeEnabled();
  await expectAccessible(staffPage);
  await pressButton(staffPage, 'Continue');

  await expect(staffPage.getByRole('row', { name: /^4 Zoë Müller.*Köln.*3 Apr 2098 Ready/ })).toBeVisible();
  await expect(staffPage.getByRole('row', { name: /^6 André Sá.*is not an e-mail address/ })).toBeVisible();
  await expectAccessible(staffPage);
  await pressButton(staffPage, 'Import 1 person');
  await expect(staffPage.getByText('Import finished')).toBeVisible();
  await pressButton(staffPage, 'Search by skill');
  await expect(staffPage.getByRole('link', { name: /Zoë Müller.*Invited/ })).toBeVisible();

  const mail = await takeInvitationMail(shoal, 'zoe@example.com');
  const talentPage = await shoal.open(null, new URL(/invitation: (\S+)/.exec(mail.text)[1]).pathname, PHONE);
  await signInOnScreen(shoal, talentPage, 'zoe@example.com');
  await talentPage.getByRole('link', { name: 'Check my profile' }).click();
  await expect(talentPage.getByRole('textbox', { name: 'Your name' })).toHaveValue('Zoë Müller');
  await talentPage.getByRole('radio', { name: 'Contracting' }).click();
  await pressButton(talentPage, 'Continue');
  await expect(talentPage.getByRole('radiogroup', { name: 'Level of Welding' })).toBeVisible();
  await pressButton(talentPage, 'Continue');
  await pressButton(talentPage, 'Finish and join');

  await expect(talentPage).toHaveURL(`/pools/${pool.id}`);
  expect(await listMembers()).toMatchObject([{ display_name: 'Zoë Müller', city: 'Köln', status: 'member' }]);
});

test('an existing talent accepts an invitation from Home', async () => {
  const [{ pool, importPerson }, talent] = await Promise.all([createImporter(shoal), shoal.talent()]);
  await importPerson(talent.user.email);
  const page = await shoal.open(talent, '/', PHONE);
  await page.getByRole('link', { name: 'Answer' }).click();
  await expect(page.getByRole('checkbox', { name: 'Add to my profile: Rigging' })).toBeVisible();
  await expectAccessible(page);
  await pressButton(page, 'Accept and join');
  await expect(page).toHaveURL(`/pools/${pool.id}`);
});

test("the mail's decline link erases the record without a sign-in", async () => {
  const { importPerson, listMembers } = await createImporter(shoal);
  const { pathname, search } = getDeclineUrl(await takeInvitationMail(shoal, (await importPerson()).email));
  const page = await shoal.open(null, pathname + search, PHONE);
  await pressButton(page, 'Decline and erase');
  await expect(page.getByRole('heading', { name: 'Invitation declined' })).toBeVisible();
  await expectAccessible(page);
  expect(await listMembers()).toEqual([]);
});
