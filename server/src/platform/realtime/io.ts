import type { ServerEvents } from '@shoal/core/contract/socket';
import { signedOut } from '@shoal/core/errors';
import { LIMITS } from '@shoal/core/limits';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { type DefaultEventsMap, Server } from 'socket.io';
import { findCaller } from '../../accounts/caller';
import type { Runtime } from '../parts';

/** What one server process tells the others. */
interface ProcessEvents {
  'notices:written': (batch: string) => void;
}

interface SocketData {
  user_id: string;
  token: string;
}

export type Io = Server<DefaultEventsMap, ServerEvents, ProcessEvents, SocketData>;

export const userRoom = (id: string): string => `user:${id}`;
export const sessionRoom = (id: string): string => `session:${id}`;

export function createIo(connections: Pool, log: Logger): Io {
  const errorHandler = (error: Error): void =>
    log.warn({ reason: error.message }, 'could not reach the other processes');
  return new Server({
    serveClient: false,
    maxHttpBufferSize: LIMITS.jsonBytes,
    adapter: createAdapter(connections, { errorHandler }),
  });
}

/** Lets in only sockets with a valid token, and puts each in the rooms of its user and its session. */
export function admitSockets({ io, db, clock }: Runtime): void {
  io.use((socket, next) => {
    const given: unknown = socket.handshake.auth.token;
    const token = typeof given === 'string' ? given : '';
    findCaller(db, token, clock()).then(
      (caller) => {
        if (!caller) return next(signedOut());
        socket.data = { user_id: caller.id, token };
        void socket.join([userRoom(caller.id), sessionRoom(caller.session_id)]);
        next();
      },
      // A client gives up after a refusal, but tries again after a dropped connection.
      () => socket.conn.close(),
    );
  });
}
