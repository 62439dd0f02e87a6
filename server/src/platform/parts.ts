import type { RequestHandler } from 'express';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { FileStore } from '../files/store';
import type { PushGateway } from '../notices/push';
import type { SmsSender } from '../notices/sms';
import type { Settings } from '../settings';
import type { Db } from './db/connect';
import type { Mailer } from './mail/mailer';
import type { Io } from './realtime/io';

/** What an entry point hands to the server. */
export interface Parts {
  settings: Settings;
  mailer: Mailer;
  /** Without it, people are reached by the inbox, live alerts and e-mail. */
  push?: PushGateway;
  /** Without it, SMS is not offered. */
  sms?: SmsSender;
  fileStore: FileStore;
  /** Contains the bundles of src/parsers, which run as child processes. */
  parserDirectory: string;
  clock: () => Date;
  log: Logger;
  /** Answers everything outside the API and Socket.IO. */
  site?: RequestHandler;
}

/** The parts, with the connections that the server opened from them. */
export interface Runtime extends Parts {
  db: Db;
  connections: Pool;
  io: Io;
}
