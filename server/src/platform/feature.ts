import type {
  ClientFrame,
  FrameOf,
  Role,
  ServerFrame,
  User,
} from '@staffroom/protocol';
import type {FastifyBaseLogger} from 'fastify';

import type {Clock} from './clock';
import type {Config} from './config';
import type {Change, Store} from './database/store';
import type {Db} from './database/tables';
import type {Routes} from './http/routes';
import type {Job} from './jobs';
import type {Client} from './live/client';
import type {Mailer} from './mail';

/** What features stand on. */
export interface Platform {
  config: Config;
  clock: Clock;
  store: Store;
  mailer: Mailer;
  secret: string;
  log: FastifyBaseLogger;
}

/** The active user behind a request or socket. */
export interface Caller {
  id: string;
  sessionId: string;
  displayName: string;
  role: Role;
  isFieldStaff: boolean;
}

/** Throws a refusal unless the token is an active user's. */
export type Authenticate = (accessToken: string) => Promise<Caller>;

export interface ChangeRange {
  userId: string;
  /** For records that a new device needs in full, such as people. */
  after: number;
  /** For those that it does not, such as messages: where its history begins, or `after` if later. */
  eventsAfter: number;
  upTo: number;
  limit: number;
}

/** The first `limit` changes that a user may see in a range of versions, oldest first. */
export type ChangeSource = (
  db: Db,
  range: ChangeRange,
) => Promise<{version: number; frame: ServerFrame}[]>;

export type FrameHandlers = {
  [Type in ClientFrame['type']]?: (
    frame: FrameOf<ClientFrame, Type>,
    client: Client,
  ) => Promise<void> | void;
};

export interface Feature {
  routes?: (routes: Routes) => void;
  frames?: FrameHandlers;
  changes?: ChangeSource[];
  jobs?: Job[];
  /** Runs before the first request. */
  whenStarting?: (change: Change) => Promise<void>;
  /** A photo is as private as what it is attached to: by kind of record, who may see one. */
  photoViewers?: Record<
    string,
    (db: Db, caller: Caller, recordId: string) => Promise<boolean>
  >;
  /** Runs in the change in which a super admin deactivates, reactivates or otherwise changes someone. */
  whenUserChanged?: (change: Change, user: User, before: User) => Promise<void>;
  /** Runs in the change in which someone leaves a group or is removed from it. */
  whenLeavingGroup?: (
    change: Change,
    userId: string,
    conversationId: string,
  ) => Promise<void>;
}
