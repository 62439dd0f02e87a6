import type { z } from 'zod';
import type { Access } from '../rules/access';

export const API_PREFIX = '/v1';

/** A reply that is a file, not JSON. */
export interface Download {
  contentType: string;
}

export const csv: Download = { contentType: 'text/csv' };

/** One operation of the API. Validation, the client, the OpenAPI document and the access tests all read this. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  /** The path's parameters together with the query (GET and DELETE) or the JSON body. */
  input: z.ZodType<object, object>;
  /** Drops the fields that it does not declare, so a new column cannot leak. */
  output: z.ZodType | Download;
  /** Set on a route that takes a multipart field named `file`: the most bytes that it may have. */
  uploadLimit?: number;
  /** Set on a POST that takes its input from the query, because its callers send a body of their own. */
  ignoresBody?: true;
}

export type Routes = Record<string, Route>;
export type JsonRoute = Route & { output: z.ZodType };
export type DownloadRoute = Route & { output: Download };

/** What a caller sends. */
export type Sent<R extends Route> = z.input<R['input']>;
/** What the server reads, once it is checked and normalised. */
export type Parsed<R extends Route> = z.output<R['input']>;
/** What a caller gets back. */
export type Reply<R extends JsonRoute> = z.output<R['output']>;

export function isDownload(output: Route['output']): output is Download {
  return 'contentType' in output;
}

export function routeName(route: Route): string {
  return `${route.method} ${route.path}`;
}

const PARAMETER = /:(\w+)/g;

export function pathParameters(route: Route): string[] {
  return (route.path.match(PARAMETER) ?? []).map((parameter) => parameter.slice(1));
}

export function takesJsonBody(route: Route): boolean {
  if (route.method === 'GET' || route.method === 'DELETE') return false;
  return route.uploadLimit === undefined && !route.ignoresBody;
}

/** Spreads an input over the address and the body of its request. */
export function locate(route: Route, input: object): { url: string; body?: object } {
  const rest = new Map<string, unknown>(Object.entries(input));
  const path = route.path.replace(PARAMETER, (_, name: string) => {
    const value = String(rest.get(name));
    rest.delete(name);
    return encodeURIComponent(value);
  });
  const url = API_PREFIX + path;
  if (takesJsonBody(route)) return { url, body: Object.fromEntries(rest) };

  const given = [...rest].filter(([, value]) => value !== undefined && value !== null && value !== '');
  const query = new URLSearchParams(given.map(([name, value]): [string, string] => [name, String(value)]));
  return { url: given.length > 0 ? `${url}?${query.toString()}` : url };
}
