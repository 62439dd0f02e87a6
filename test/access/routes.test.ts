import { routeName } from '@shoal/core/contract/route';
import { describe, expect, test } from 'vitest';
import { sendRequest } from '../../tools/scenario/sample';
import { SAMPLES } from '../../tools/scenario/samples';
import { createScenarioOn, ROUTES } from '../support/contract';
import { startShoal } from '../support/server';
import { FIELD_AUDIENCES, findDisclosedFields, readResponseText } from './disclosure';
import { CALLER_NAMES } from './policies';
import { ISOLATED_ROUTES, ROUTE_POLICIES } from './route-policies';

const ROUTE_NAMES = ROUTES.map(routeName).sort();

async function sendAsEveryCaller(sample, scenario) {
  const results = [];
  let request;
  for (const callerName of CALLER_NAMES) {
    request ??= await sample.prepareRequest(scenario);
    const response = await sendRequest({ ...request, caller: scenario[callerName] });
    const disclosedFields = findDisclosedFields(scenario, await readResponseText(response));
    results.push({ route: routeName(sample.route), callerName, status: response.status, disclosedFields });
    // A successful request may have consumed its records. A rejected one must leave them for the next caller.
    if (response.ok) request = undefined;
  }
  return results;
}

/** Returns one result for each pair of a route and a caller. */
async function runMatrix(shoal) {
  const sharedScenario = await createScenarioOn(shoal);
  await shoal.settle();
  const results = [];
  for (const sample of SAMPLES) {
    const isIsolated = ISOLATED_ROUTES.includes(routeName(sample.route));
    const scenario = isIsolated ? await createScenarioOn(shoal) : sharedScenario;
    results.push(...(await sendAsEveryCaller(sample, scenario)));
  }
  return results;
}

const matrix = await runMatrix(await startShoal());

test('every route has exactly one sample', () => {
  expect(SAMPLES.map(({ route }) => routeName(route)).sort()).toEqual(ROUTE_NAMES);
});

test('every route has a policy', () => {
  expect(Object.keys(ROUTE_POLICIES).sort()).toEqual(ROUTE_NAMES);
});

describe('statuses', () => {
  test.each(Object.entries(ROUTE_POLICIES))('%s follows its policy', (route, policy) => {
    const results = matrix.filter((result) => result.route === route);
    expect(Object.fromEntries(results.map(({ callerName, status }) => [callerName, status]))).toEqual(policy);
  });
});

describe.each(Object.entries(FIELD_AUDIENCES))('the field %s', (fieldName, audience) => {
  // The OpenAPI document is static, and lists the names of the stages.
  const disclosures = matrix.filter(
    ({ route, disclosedFields }) => route !== 'GET /openapi.json' && disclosedFields.includes(fieldName),
  );

  test('is in no response to a caller outside its audience', () => {
    expect(disclosures.filter(({ callerName }) => !audience.includes(callerName))).toEqual([]);
  });

  test('reaches every caller in its audience', () => {
    expect(disclosures.map(({ callerName }) => callerName)).toEqual(expect.arrayContaining(audience));
  });
});
