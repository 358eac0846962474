import type {Role} from '@staffroom/protocol';

import type {Flag} from '../platform/database/tables';

export interface UserRow {
  id: string;
  email: string;
  displayName: string;
  /** The folded name and address. It also sorts the list. */
  searchText: string;
  photoKey: string | null;
  role: Role;
  isFieldStaff: Flag;
  active: Flag;
  createdAt: number;
  version: number;
}

declare module '../platform/database/tables' {
  interface Tables {
    users: UserRow;
    sessions: {
      id: string;
      userId: string;
      /** Of the newest refresh token that has been used. Older ones are dead. */
      generation: number;
      expiresAt: number;
    };
    signInCodes: {
      userId: string;
      codeHash: string;
      triesLeft: number;
      expiresAt: number;
    };
    signInAttempts: {key: string; count: number; expiresAt: number};
    /** Those not yet mailed. `invitedBy` is a name. */
    invitationMails: {userId: string; invitedBy: string; tryAt: number};
  }
}
