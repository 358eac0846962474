import type {Call, CallKind, CallMember} from '@staffroom/protocol';

interface CallRow {
  id: string;
  conversationId: string;
  callerId: string;
  kind: CallKind;
  state: Call['state'];
  startedAt: number;
  answeredAt: number | null;
  endedAt: number | null;
  version: number;
}

export interface SeatRow extends CallMember {
  callId: string;
  /** When the ringing stops, or a joined member counts as gone. Null in every other state. */
  expiresAt: number | null;
}

declare module '../platform/database/tables' {
  interface Tables {
    calls: CallRow;
    callSeats: SeatRow;
  }
}
