import { routeName } from '@shoal/core/contract/route';
import { areas } from '@shoal/server/areas';
import { Ajv2020 } from 'ajv/dist/2020.js';
import { expect, test } from 'vitest';
import { startShoal } from '../support/server';

const shoal = await startShoal();
const { paths } = await shoal.nobody.get('/openapi.json');
const operations = Object.entries(paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({ path, method, ...operation })),
);

test('the document has one operation for each route', () => {
  const routeNames = areas.flatMap(({ endpoints }) => endpoints.map(({ route }) => routeName(route)));
  const operationNames = operations.map(
    ({ method, path }) => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`,
  );
  expect(operationNames.sort()).toEqual(routeNames.sort());
});

test('every path parameter is declared as required', () => {
  for (const { path, parameters } of operations) {
    const declaredNames = parameters
      .filter((parameter) => parameter.in === 'path' && parameter.required)
      .map(({ name }) => name);
    expect(declaredNames.sort(), path).toEqual((path.match(/(?<={)\w+/g) ?? []).sort());
  }
});

test('a request body omits the path parameters', () => {
  const { schema } = paths['/pipeline/{id}'].patch.requestBody.content['application/json'];
  expect(Object.keys(schema.properties)).toEqual(['stage', 'from_stage']);
});

test('every id in a request has its format validated', () => {
  const idSchemas = operations.flatMap(
    ({ parameters, requestBody }) =>
      JSON.stringify([parameters, requestBody]).match(/"format":"uuid".{10}/g) ?? [],
  );
  expect(new Set(idSchemas)).toEqual(new Set(['"format":"uuid","pattern"']));
});

test('an upload is described as multipart data', () => {
  expect(paths['/files'].post.requestBody.content['multipart/form-data'].schema.required).toEqual(['file']);
});

test('only a protected route requires the bearer token', () => {
  expect(paths['/auth/code'].post.security).toEqual([]);
  expect(paths['/me'].get.security).toEqual([{ bearerToken: [] }]);
});

test('a real response matches its documented schema', async () => {
  const { worker, assignment } = await shoal.working();
  const entry = await shoal.logTime(worker, assignment);

  const { schema } = paths['/time-entries'].post.responses[200].content['application/json'];
  const ajv = new Ajv2020({ validateFormats: false });
  ajv.validate(schema, entry);

  expect(ajv.errors).toBeNull();
});
