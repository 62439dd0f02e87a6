import { pathParameters, routeName } from '@shoal/core/contract/route';
import { clientEvents } from '@shoal/core/contract/socket';
import { describe, expect, test } from 'vitest';
import { sendRequest } from '../../tools/scenario/sample';
import { SAMPLES } from '../../tools/scenario/samples';
import { newAddress } from '../support/cast';
import { createScenarioOn } from '../support/contract';
import { createImporter } from '../support/imports';
import { Person } from '../support/person';
import { startShoal } from '../support/server';
import { applyMutation, assertForMutations, listInputFields } from './mutations';
import { CELL_VALUES } from './values';

const shoal = await startShoal({ sms: { send: async () => undefined } });
const scenario = await createScenarioOn(shoal);

const clearRateLimits = () => shoal.runtime.connections.query('delete from rate_limits');

/** A URL cannot encode a lone surrogate. */
function repairPathParameters(route, input) {
  const parameters = pathParameters(route).map((name) => [name, String(input[name]).toWellFormed()]);
  return { ...input, ...Object.fromEntries(parameters) };
}

describe('a mutated input causes no server error', () => {
  const samples = SAMPLES.filter(({ route }) => listInputFields(route).length > 0);

  test.each(samples.map((sample) => [routeName(sample.route), sample]))('%s', async (_route, sample) => {
    let request;
    await assertForMutations(sample.route, async (mutation) => {
      if (!request) {
        await clearRateLimits();
        request = await sample.prepareRequest(scenario);
      }
      const input = repairPathParameters(sample.route, applyMutation(request.input, mutation));
      const response = await sendRequest({ ...request, input });
      expect(response.status, await response.text()).toBeLessThan(500);
      // A successful request may have consumed its records.
      if (response.ok) request = undefined;
    });
  });

  test.each(Object.entries(clientEvents))('%s', async (eventName, event) => {
    const socket = await new Person(shoal.url, scenario.owner.token).connect();
    const validPayload = { thread_id: scenario.threadId, body: 'Hello', seq: 1 };
    await assertForMutations(event, async (mutation) => {
      const { error } = await socket.emitWithAck(eventName, applyMutation(validPayload, mutation));
      expect(error?.status ?? 200).toBeLessThan(500);
    });
  });
});

test('an import with a boundary value in each column finishes', async () => {
  const validRow = {
    Name: 'Ana',
    City: 'Porto',
    Skills: 'Welding:4',
    Headline: 'Welder',
    'Available from': '2027-03-15',
    'Hours per week': '40',
    Remote: 'No',
  };
  const rows = ['Email', ...Object.keys(validRow)].flatMap((header) =>
    CELL_VALUES.map((value) => ({ Email: newAddress(), ...validRow, [header]: value })),
  );
  const formatLine = (cells) => cells.map((cell) => `"${cell.replaceAll('"', '""')}"`).join();
  const csv = [Object.keys(rows[0]), ...rows.map(Object.values)].map(formatLine).join('\n');

  const { importFile } = await createImporter(shoal);
  expect((await importFile(csv)).added_count).toBeGreaterThan(0);
});

describe('with the accepted mutations stored', () => {
  test('no background job fails', async () => {
    await shoal.runDailyJob();
    await shoal.settle();
    const failedJobs = await shoal.query(
      'select task_identifier, last_error from graphile_worker.jobs where last_error is not null',
    );
    expect(failedJobs).toEqual([]);
  });

  test('every read succeeds', async () => {
    for (const sample of SAMPLES.filter(({ route }) => route.method === 'GET')) {
      const response = await sendRequest(await sample.prepareRequest(scenario));
      await response.arrayBuffer();
      expect(response.status, routeName(sample.route)).toBe(200);
    }
  });

  test.each(['peer', 'owner'])('the account of %s can be deleted', async (userName) => {
    expect((await scenario[userName].fetch('DELETE', '/v1/me')).status).toBe(200);
  });
});
