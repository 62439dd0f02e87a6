import type { ServerEvents } from '@shoal/core/contract/socket';
import { signedOut } from '@shoal/core/errors';
import { LIMITS } from '@shoal/core/limits';
import { type DefaultEventsMap, Server, type ServerOptions } from 'socket.io';
import { findCaller } from '../../accounts/caller';
import type { Runtime } from '../parts';

/** What one server process tells the others. */
interface ProcessEvents {
  'notices:written': (batch: string) => void;
  /** The sender failed to publish an event, so any socket may have missed one. */
  'events:lost': () => void;
}

interface SocketData {
  user_id: string;
  session_id: string;
  token: string;
}

export type Io = Server<DefaultEventsMap, ServerEvents, ProcessEvents, SocketData>;

export const userRoom = (id: string): string => `user:${id}`;
export const sessionRoom = (id: string): string => `session:${id}`;

export function createIo(adapter: ServerOptions['adapter']): Io {
  return new Server({ serveClient: false, maxHttpBufferSize: LIMITS.jsonBytes, adapter });
}

/** Accepts only sockets with a valid token, and adds each to the rooms of its user and its session. */
export function authenticateSockets({ io, db, clock }: Runtime): void {
  io.use((socket, next) => {
    const rawToken: unknown = socket.handshake.auth.token;
    const token = typeof rawToken === 'string' ? rawToken : '';
    findCaller(db, token, clock()).then(
      (caller) => {
        if (!caller) return next(signedOut());
        socket.data = { user_id: caller.id, session_id: caller.session_id, token };
        void socket.join([userRoom(caller.id), sessionRoom(caller.session_id)]);
        next();
      },
      // A client does not retry after a middleware error, but does after a closed transport.
      () => socket.conn.close(),
    );
  });
}
