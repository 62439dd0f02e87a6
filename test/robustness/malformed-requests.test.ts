import { locate, pathParameters, routeName, takesJsonBody } from '@shoal/core/contract/route';
import { describe, expect, test } from 'vitest';
import { SAMPLES } from '../../tools/scenario/samples';
import { createScenarioOn, getInputFields } from '../support/contract';
import { Person } from '../support/person';
import { startShoal } from '../support/server';
import { buildNestedJson } from './values';

const shoal = await startShoal();
const scenario = await createScenarioOn(shoal);

async function getStatus(method, path, { body, headers } = {}) {
  const authorization = { Authorization: `Bearer ${scenario.admin.token}` };
  const response = await fetch(shoal.url + path, { method, body, headers: { ...authorization, ...headers } });
  return response.status;
}

describe('a JSON body', () => {
  test.each([
    ['that is empty', '', 422],
    ['that is truncated', '{"name":', 400],
    ['that is null', 'null', 400],
    ['that is an array', '[]', 422],
    ['that is not UTF-8', Buffer.from([0xff, 0xfe, 0x00]), 400],
    ['nested 100,000 deep', `{"name":${buildNestedJson(100_000)}}`, 422],
    ['with its fields on the prototype', '{"__proto__":{"name":"a","city":"b","is_open":true}}', 422],
  ])('%s is rejected', async (_description, body, expectedStatus) => {
    expect(await getStatus('POST', '/v1/pools', { body })).toBe(expectedStatus);
  });

  test('with a number that overflows is rejected', async () => {
    expect(await getStatus('PATCH', '/v1/me', { body: '{"lat":1e999,"lng":-1e999}' })).toBe(422);
  });
});

test.each([
  ['Content-Encoding', 'gzip', 400],
  ['Content-Encoding', 'unknown', 400],
  ['Content-Type', 'application/json; charset=unknown', 400],
  ['Authorization', 'Bearer \u00ff', 401],
  ['Time-Zone', 'Mars/Olympus', 200],
])('the header %s: %s gets status %i', async (name, value, expectedStatus) => {
  expect(await getStatus('PATCH', '/v1/me', { body: '{}', headers: { [name]: value } })).toBe(expectedStatus);
});

test.each([
  ['/v1/jobs/%', 400],
  ['/v1/jobs/%ED%A0%80', 400],
  ['/v1/jobs/%00', 404],
  ['/v1/jobs?q=%00', 422],
  ['/v1/jobs?q=%ff%', 200],
  ['/v1/jobs?q[a][b]=c&__proto__=d', 200],
])('the URL %s gets status %i', async (path, expectedStatus) => {
  expect(await getStatus('GET', path)).toBe(expectedStatus);
});

describe('a multipart body', () => {
  const headers = { 'Content-Type': 'multipart/form-data; boundary=B' };
  const buildPart = (disposition) =>
    `--B\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n%PDF-1.4\r\n`;
  const FILE_PART = buildPart('name="file"; filename="a.pdf"');

  test.each([
    ['without its closing boundary', FILE_PART],
    ['with two files', `${FILE_PART}${FILE_PART}--B--`],
    ['with an unnamed field', `${buildPart('name=""; filename="a.pdf"')}--B--`],
    ['with a malformed part header', '--B\r\n \0:\r\n\r\n--B--'],
  ])('%s is rejected', async (_description, body) => {
    expect(await getStatus('POST', '/v1/files', { body, headers })).toBe(422);
  });
});

describe('a repeated query key is rejected', () => {
  const listQueryKeys = (route) =>
    Object.keys(getInputFields(route)).filter((name) => !pathParameters(route).includes(name));
  const samples = SAMPLES.filter(({ route }) => !takesJsonBody(route) && listQueryKeys(route).length > 0);

  test.each(samples.map((sample) => [routeName(sample.route), sample]))('%s', async (_route, sample) => {
    const { route, caller, input } = await sample.prepareRequest(scenario);
    for (const key of listQueryKeys(route)) {
      const url = new URL(locate(route, input).url, shoal.url);
      url.searchParams.append(key, '1');
      url.searchParams.append(key, '1');
      expect((await caller.fetch(route.method, url.pathname + url.search)).status, key).toBe(422);
    }
  });
});

describe('a socket', () => {
  const connectOwner = () => new Person(shoal.url, scenario.owner.token).connect();

  test.each(['error', '__proto__', 'constructor', 7])(
    'answers 404 to the event name %j',
    async (eventName) => {
      const socket = await connectOwner();
      expect(await socket.emitWithAck(eventName, {})).toMatchObject({ error: { status: 404 } });
    },
  );

  test.each([[null], ['text'], [[]], [Buffer.from('binary')]])(
    'answers 422 to the payload %j',
    async (payload) => {
      const socket = await connectOwner();
      expect(await socket.emitWithAck('message:send', payload)).toMatchObject({ error: { status: 422 } });
    },
  );

  test.each([['\0'], [{ length: 1 }]])('is rejected with the token %j', async (token) => {
    await expect(new Person(shoal.url, token).connect()).rejects.toThrow('Sign in to continue.');
  });
});
