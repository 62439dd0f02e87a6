import { accountRoutes } from '@shoal/core/contract/accounts';
import { companyRoutes } from '@shoal/core/contract/companies';
import { importRoutes } from '@shoal/core/contract/imports';
import { csv, routeName } from '@shoal/core/contract/route';
import { describe, expect, test } from 'vitest';
import { createImportPreview } from '../../tools/scenario/imports';
import { sendRequest } from '../../tools/scenario/sample';
import { SAMPLES } from '../../tools/scenario/samples';
import { newAddress, photo } from '../support/cast';
import { createScenarioOn } from '../support/contract';
import { createEventFixture } from '../support/events';
import { readCsv } from '../support/pay';
import { startShoal } from '../support/server';

const shoal = await startShoal();

describe('a formula stays text in', async () => {
  const FORMULA = '=1+1,"\r\n@SUM(A1)';
  const scenario = await createScenarioOn(shoal);
  await scenario.owner.call(accountRoutes.updateMe, { display_name: FORMULA });
  await scenario.admin.call(companyRoutes.update, { name: FORMULA });
  const routesWithoutOwner = [importRoutes.template, importRoutes.failedRows];
  const samples = SAMPLES.filter(({ route }) => route.output === csv && !routesWithoutOwner.includes(route));

  test.each(samples.map((sample) => [routeName(sample.route), sample]))('%s', async (_route, sample) => {
    const response = await sendRequest(await sample.prepareRequest(scenario));
    expect(readCsv(await response.text()).flatMap(Object.values)).toContain(`'${FORMULA}`);
  });

  test("the cells and headers of an import's failed rows", async () => {
    const id = await createImportPreview(
      scenario.admin,
      scenario.poolId,
      'Email,Name,=1+1\nana@incomplete,Ana,=2+2',
    );
    const failedRows = readCsv(await scenario.admin.request('GET', `/v1/imports/${id}/failed-rows.csv`));
    expect(failedRows).toMatchObject([{ "'=1+1": "'=2+2" }]);
  });
});

describe('a company name in a mail', () => {
  async function receiveInvitationFrom(name) {
    const email = newAddress();
    await (await shoal.admin({ name })).post('/company/invitations', { email });
    return shoal.mailbox.take(email);
  }

  test('adds no header', async () => {
    const mail = await receiveInvitationFrom('Douro\r\nX-Injected: yes\r\n\r\n.\r\nMarine');
    expect(mail.subject).toContain('X-Injected: yes');
    expect(mail.headers.has('x-injected')).toBe(false);
  });

  test('adds no markup', async () => {
    const mail = await receiveInvitationFrom('<img src=x>');
    expect(mail.html).toContain('&lt;img src=x&gt;');
    expect(mail.html).not.toContain('<img');
  });
});

test("an upload's file name reaches no response header", async () => {
  const talent = await shoal.talent();
  const { url } = await talent.upload(
    '/files',
    await photo().toBuffer(),
    'injected"\r\nX-Injected: yes.html',
  );
  const { headers } = await talent.fetch('GET', url);
  expect(headers.get('Content-Disposition')).toMatch(/^attachment; filename="?[0-9a-f-]{36}\.jpeg"?$/);
  expect(headers.has('X-Injected')).toBe(false);
});

test('a lone carriage return or control character in an event does not reach its .ics file', async () => {
  const text = 'Tea\rATTENDEE:x\u0007';
  const { worker, path } = await createEventFixture(shoal, { title: text, venue: text, description: text });
  const lines = (await worker.get(`${path}/calendar.ics`)).split('\r\n');
  expect(lines.filter((line) => /\p{Cc}/u.test(line))).toEqual([]);
});
