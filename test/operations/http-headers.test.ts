import { describe, expect, test } from 'vitest';
import { newAddress } from '../support/cast';
import { createDeployment } from '../support/deployment';
import { Person } from '../support/person';

const deployment = await createDeployment();
const server = await deployment.startSharedProcess({
  PUBLIC_URL: 'https://shoal.example',
  TRUST_PROXY: 'loopback',
});

async function getResponseHeaders(method, path, requestHeaders = {}) {
  const response = await new Person(server.url, undefined, requestHeaders).fetch(method, path);
  return Object.fromEntries(response.headers);
}

describe.each(['/', '/jobs', '/v1/health', '/v1/me'])('the response to GET %s', (path) => {
  test('has the security headers', async () => {
    expect(await getResponseHeaders('GET', path)).toMatchObject({
      'strict-transport-security': expect.stringContaining('max-age=31536000'),
      'x-content-type-options': 'nosniff',
      'referrer-policy': 'no-referrer',
      'cross-origin-resource-policy': 'same-origin',
      'cross-origin-opener-policy': 'same-origin',
    });
  });

  test('has a content policy that allows no inline script, other origin or framing', async () => {
    const policy = (await getResponseHeaders('GET', path))['content-security-policy'];

    expect(policy.split(';')).toEqual(
      expect.arrayContaining(["default-src 'self'", "object-src 'none'", "frame-ancestors 'none'"]),
    );
    expect(policy).not.toMatch(/script-src[^;]*unsafe|https?:|\*/);
  });
});

test.each([
  ['GET', '/v1/health'],
  ['OPTIONS', '/v1/me'],
  ['GET', '/socket.io/?EIO=4&transport=polling'],
])('%s %s grants another origin no access', async (method, path) => {
  const requestHeaders = { Origin: 'https://other.example', 'Access-Control-Request-Method': 'GET' };
  expect(await getResponseHeaders(method, path, requestHeaders)).not.toHaveProperty(
    'access-control-allow-origin',
  );
});

describe('behind a proxy in TRUST_PROXY', () => {
  /** Requests a code with each X-Forwarded-For value, and returns the number of distinct network rate limits. */
  async function countRateLimitedAddresses(headerValues) {
    await deployment.query('delete from rate_limits');
    for (const value of headerValues) {
      await new Person(server.url, undefined, { 'X-Forwarded-For': value }).post('/auth/code', {
        email: newAddress(),
      });
    }
    return (await deployment.query("select from rate_limits where key like 'codes_per_network:%'")).length;
  }

  test('each client address has its own rate limit', async () => {
    expect(await countRateLimitedAddresses(['203.0.113.1', '203.0.113.2'])).toBe(2);
  });

  test('an address that the client prepends is ignored', async () => {
    expect(await countRateLimitedAddresses(['203.0.113.8, 203.0.113.1', '203.0.113.9, 203.0.113.1'])).toBe(1);
  });
});
