import type { Page } from '@shoal/core/contract/fields';
import type { JsonRoute, Parsed, Route } from '@shoal/core/contract/route';
import { matchKey } from '@shoal/core/rules/text';
import type { z } from 'zod';
import type { LocalFile } from '@/services/api-client';
import type { InMemoryChatServer } from '../chat-server';
import type { Row, Store } from './store';

export interface ServerContext {
  store: Store;
  chat: InMemoryChatServer;
  now: Date;
  /** The date in the device's time zone, which the HTTP client sends as a header. */
  today: string;
}

export interface RequestContext extends ServerContext {
  caller: Row<'users'>;
  sessionId: string;
  file?: LocalFile;
}

type Handler<R extends Route> = (
  input: Parsed<R>,
  context: R['access'] extends 'anyone' ? ServerContext : RequestContext,
) => R extends JsonRoute ? z.input<R['output']> : LocalFile;

export interface Endpoint {
  route: Route;
  handleRequest: (input: object, context: ServerContext & Partial<RequestContext>) => unknown;
}

/** Type-checks `handler` against the input and output schemas of `route`. */
export function defineEndpoint<R extends Route>(route: R, handler: Handler<NoInfer<R>>): Endpoint {
  return { route, handleRequest: handler as Endpoint['handleRequest'] };
}

/** The cursor is the index of the page's first item. */
export function buildPage<Item>(
  items: Item[],
  { cursor, limit }: { cursor?: string | null; limit: number },
): Page<Item> {
  const startIndex = Number(cursor ?? 0);
  const endIndex = startIndex + limit;
  return {
    items: items.slice(startIndex, endIndex),
    next_cursor: endIndex < items.length ? String(endIndex) : null,
  };
}

/** A null or undefined `filter` matches every `value`. */
export function matchesFilter<Value>(value: Value, filter: Value | null | undefined): boolean {
  return filter === undefined || filter === null || value === filter;
}

export function matchesSearch(text: string, search = ''): boolean {
  return matchKey(text).includes(matchKey(search));
}

export function isInRange(date: string, { from, to }: { from?: string; to?: string }): boolean {
  return date >= (from ?? date) && date <= (to ?? date);
}
