import { expect, test } from 'vitest';
import { isRouteAtPath } from '@/lib/route-paths';

test.each([
  ['./(app)/index.tsx', '/', true],
  ['./(app)/jobs/index.tsx', '/jobs', true],
  ['./(app)/board/[jobId].tsx', '/board/42', true],
  ['./(app)/index.tsx', '/jobs', false],
  ['./(app)/jobs/[id].tsx', '/jobs', false],
  ['./(app)/board/[jobId].tsx', '/jobs/42', false],
])('isRouteAtPath(%s, %s) is %s', (routeKey, pathname, expected) => {
  expect(isRouteAtPath(routeKey, pathname)).toBe(expected);
});
