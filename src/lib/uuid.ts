import { getRandomValues } from './random-values';

const UUID_V4_TEMPLATE = 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx';

/** Returns a random UUID. `randomUUID` is not used because browsers omit it outside a secure context. */
export function createUuid(): string {
  const bytes = getRandomValues(new Uint8Array(UUID_V4_TEMPLATE.length));
  return UUID_V4_TEMPLATE.replace(/x/g, (_, index: number) => ((bytes[index] ?? 0) % 16).toString(16));
}
