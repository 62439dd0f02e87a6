import type { Notice } from './notices';

/** What the server sends over Socket.IO. */
export interface ServerEvents {
  'notice:new': (notice: Notice) => void;
}
