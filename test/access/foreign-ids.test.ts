import { randomUUID } from 'node:crypto';
import { entryRoutes } from '@shoal/core/contract/entries';
import { routeName } from '@shoal/core/contract/route';
import { expect, test } from 'vitest';
import { sendRequest } from '../../tools/scenario/sample';
import { SAMPLES } from '../../tools/scenario/samples';
import { createScenarioOn, getInputFields } from '../support/contract';
import { startShoal } from '../support/server';

const shoal = await startShoal();
const [scenario, foreign] = await Promise.all([createScenarioOn(shoal), createScenarioOn(shoal)]);
const foreignEntries = (await foreign.owner.call(entryRoutes.listTime, {})).items;

/** For each input field that references records, a value that references those of another company. */
const FOREIGN_VALUES = {
  approver_id: foreign.approver.id,
  assignment_id: foreign.assignmentId,
  assignment_ids: [foreign.assignmentId],
  certifications: [{ name: 'First aid', issuer: 'Red Cross', file_url: foreign.certificationFileUrl }],
  client_id: foreignEntries[0].client_id,
  client_ids: [foreignEntries[1].client_id],
  contact_id: foreign.recruiter.id,
  entries: [{ id: foreign.pipelineEntryId, from_stage: 'sourced' }],
  entry_ids: [foreign.pipelineEntryId],
  expense_ids: [foreign.expenseId],
  image_url: foreign.postImageUrl,
  job_id: foreign.jobId,
  logo_url: foreign.postImageUrl,
  pool_id: foreign.poolId,
  pool_ids: [foreign.poolId],
  receipt_url: foreign.receiptUrl,
  substitute_id: foreign.recruiter.id,
  successor_id: foreign.admin.id,
  talent_id: foreign.owner.id,
  talent_ids: [foreign.owner.id],
  time_entry_ids: [foreign.timeEntryId],
  user_id: foreign.owner.id,
  user_ids: [foreign.owner.id],
};

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

const isReference = (fieldSchema) => /"format":"uuid"|files/.test(JSON.stringify(fieldSchema));

/** The route matrix covers the path parameter `id`. A `token` authorizes whoever holds it. */
const EXEMPT_FIELD_NAMES = ['id', 'token'];

/** Excludes `POST /threads`, which answers 403 for an unrelated user, as the route matrix verifies. */
const CASES = SAMPLES.flatMap((sample) =>
  Object.entries(getInputFields(sample.route))
    .filter(([fieldName, fieldSchema]) => !EXEMPT_FIELD_NAMES.includes(fieldName) && isReference(fieldSchema))
    .map(([fieldName]) => [routeName(sample.route), fieldName, sample]),
).filter(([route]) => route !== 'POST /threads');

function replaceWithUnknownIds(value) {
  return JSON.parse(JSON.stringify(value).replace(UUID_PATTERN, () => randomUUID()));
}

/** Returns the status, and the body with its ids masked. */
async function sendWithField(sample, fieldName, value) {
  const request = await sample.prepareRequest(scenario);
  const response = await sendRequest({ ...request, input: { ...request.input, [fieldName]: value } });
  return { status: response.status, body: (await response.text()).replace(UUID_PATTERN, '<id>') };
}

test('every field that references a record has a foreign value', () => {
  const fieldNames = new Set(CASES.map(([, fieldName]) => fieldName));
  expect(Object.keys(FOREIGN_VALUES)).toEqual([...fieldNames].sort());
});

test.each(CASES)("%s treats another company's %s as nonexistent", async (_route, fieldName, sample) => {
  const foreignValue = FOREIGN_VALUES[fieldName];
  const expected = await sendWithField(sample, fieldName, replaceWithUnknownIds(foreignValue));
  expect(await sendWithField(sample, fieldName, foreignValue)).toEqual(expected);
});
