import { setImmediate } from 'node:timers/promises';
import { VersionedCache } from '@shoal/server/platform/db/versioned-cache';
import { expect, test, vi } from 'vitest';

test('concurrent calls with one version share one load', async () => {
  const cache = new VersionedCache(10);
  const load = vi.fn().mockResolvedValue('value');
  await Promise.all([cache.getOrLoad('company', '1', load), cache.getOrLoad('company', '1', load)]);
  expect(load).toHaveBeenCalledOnce();
});

test('a new version is loaded even while the load of an older one is pending', async () => {
  const cache = new VersionedCache(10);
  void cache.getOrLoad('company', '1', () => new Promise(() => {}));
  expect(await cache.getOrLoad('company', '2', async () => 'new')).toBe('new');
});

test('a slow load does not replace the entry of a later one', async () => {
  const cache = new VersionedCache(10);
  const slowLoad = cache.getOrLoad('company', '1', () => setImmediate('old'));
  await Promise.all([slowLoad, cache.getOrLoad('company', '2', async () => 'new')]);
  expect(await cache.getOrLoad('company', '3', async (previous) => previous.version)).toBe('2');
});

test('companies with the same version do not share a value', async () => {
  const cache = new VersionedCache(10);
  await cache.getOrLoad('first company', '', async () => 'first');
  expect(await cache.getOrLoad('second company', '', async () => 'second')).toBe('second');
});

test('a failed load is not cached', async () => {
  const cache = new VersionedCache(10);
  const load = vi.fn().mockRejectedValueOnce(new Error('connection lost')).mockResolvedValue('value');
  await expect(cache.getOrLoad('company', '1', load)).rejects.toThrow('connection lost');
  expect(await cache.getOrLoad('company', '1', load)).toBe('value');
});
