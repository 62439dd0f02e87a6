import { readdirSync } from 'node:fs';
import { beforeAll, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { canAccessRoute } from '@/components/shell/destinations';
import { createInMemoryServer } from '../stand-ins/api/server';
import { renderApp } from './support/app';
import { ROUTE_CASES } from './support/route-cases';
import { createRouteFixture } from './support/route-fixture';

const server = createInMemoryServer();
let fixture;

beforeAll(async () => {
  fixture = await createRouteFixture(server);
});

/** "(app)/jobs/index" becomes "/jobs". */
const getRoutePath = (file) => `/${file.replace(/^\(\w+\)\//, '').replace(/\/?index$/, '')}`;

const testCases = ROUTE_CASES.flatMap(([file, roles, expectedContent, buildUrl]) =>
  roles.map((role) => ({ file, role, expectedContent, buildUrl })),
);

/** On a phone a string outside `Text` is an error, which the test renderer does not report. */
function listBareStrings(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(listBareStrings);
}

test('every route file has a case', () => {
  const routeFiles = readdirSync('app', { recursive: true })
    .filter((path) => path.endsWith('.tsx') && !path.endsWith('_layout.tsx'))
    .map((path) => path.replace(/\.tsx$/, ''));

  expect(new Set(testCases.map(({ file }) => file))).toEqual(new Set(routeFiles));
});

test.each(['talent', 'recruiter', 'admin'])(
  'every signed-in route that %s may open has a case for that role',
  (role) => {
    const files = testCases.map(({ file }) => file).filter((file) => /^\((app|modals)\)/.test(file));
    const accessibleFiles = files.filter((file) => canAccessRoute(role, getRoutePath(file)));
    const coveredFiles = testCases.filter((testCase) => testCase.role === role).map(({ file }) => file);

    expect(accessibleFiles.filter((file) => !coveredFiles.includes(file))).toEqual([]);
  },
);

test.each(testCases)(
  '$file shows $expectedContent to $role',
  async ({ file, role, expectedContent, buildUrl }) => {
    const url = buildUrl?.(fixture, role) ?? getRoutePath(file);

    await renderApp(server, fixture.users[role], url);

    expect(screen.getPathname()).toBe(url.split('?')[0]);
    expect([
      ...screen.queryAllByText(expectedContent),
      ...screen.queryAllByDisplayValue(expectedContent),
    ]).not.toHaveLength(0);
    expect(screen.queryAllByLabelText('Loading')).toHaveLength(0);
    expect(screen.queryAllByText('Try again')).toHaveLength(0);
    expect([screen.toJSON()].flat().flatMap(listBareStrings)).toEqual([]);
  },
);
