import type {SharingStatus} from '@staffroom/protocol';

declare module '../platform/database/tables' {
  interface Tables {
    locationPings: {
      userId: string;
      at: number;
      lat: number;
      lng: number;
      accuracyM: number;
    };
    /** What each person's phone last said. It holds while that session lives, until `endsAt`. */
    shifts: {
      userId: string;
      sessionId: string;
      status: SharingStatus;
      endsAt: number;
    };
  }
}
