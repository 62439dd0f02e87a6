import type { Readable } from 'node:stream';
import type { Parsed, Route, Routes } from '@shoal/core/contract/route';
import type { ClientEventName, clientEvents } from '@shoal/core/contract/socket';
import type { z } from 'zod';
import type { CallerFor } from '../accounts/caller';
import type { Runtime } from './parts';
import type { Task } from './tasks/task';

export interface Upload {
  name: string;
  bytes: Buffer;
}

export interface FileReply {
  /** Ours, never a user's text, since it goes into a header. */
  name: string;
  body: Readable | string;
  contentType?: string;
}

interface RequestContext<Caller, UploadedFile> extends Runtime {
  caller: Caller;
  now: Date;
  /** The zone of the caller's device, when it sent one. */
  deviceZone?: string;
  userAgent: string;
  networkAddress: string;
  upload: UploadedFile;
}

export type Context<R extends Route = Route> = RequestContext<
  CallerFor<R['access']>,
  R extends { uploadLimit: number } ? Upload : unknown
>;

export type Result<R extends Route> = R['output'] extends z.ZodType ? z.input<R['output']> : FileReply;

/** Runs once the caller's role is checked and the input is parsed. */
export type Handler<R extends Route> = (context: Context<R>, input: Parsed<R>) => Promise<Result<R>>;

/**
 * Asked when a request is refused, with its fields unparsed. It gives the result if the request only repeats one that
 * was carried out before, so that a retry succeeds whatever has changed since.
 */
export type Replay<R extends Route> = (context: Context<R>, fields: object) => Promise<Result<R> | undefined>;

export interface Endpoint {
  route: Route;
  handle: (context: Context, input: object) => Promise<unknown>;
  replay?: Endpoint['handle'];
}

type EventContract<Name extends ClientEventName> = (typeof clientEvents)[Name];

/** Like a route's handler, for an event that a client sends over its socket. */
export type EventHandler<Name extends ClientEventName> = (
  context: Runtime & { caller: CallerFor<EventContract<Name>['access']>; now: Date },
  input: z.output<EventContract<Name>['input']>,
) => Promise<z.input<EventContract<Name>['output']>>;

/** A step of the daily job. It may run at any time, any number of times, and concurrently with any step. */
export type DailyStep = (runtime: Runtime) => Promise<void>;

/** All that one area of the product adds to the server. */
export interface Area {
  endpoints: Endpoint[];
  events?: { [Name in ClientEventName]?: EventHandler<Name> };
  tasks?: Task<never>[];
  daily?: DailyStep[];
  /** Sets up the area's Socket.IO listeners, once in each process. */
  listen?: (runtime: Runtime) => void;
}

/** Pairs each route with its handler. The types demand one for every route. */
export function implement<R extends Routes>(
  routes: R,
  handlers: { [Name in keyof R]: Handler<R[Name]> },
  replays: { [Name in keyof R]?: Replay<R[Name]> } = {},
): Endpoint[] {
  return Object.entries(routes).map(([name, route]) => ({
    route,
    handle: handlers[name] as Endpoint['handle'],
    replay: replays[name] as Endpoint['replay'],
  }));
}
