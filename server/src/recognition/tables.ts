import type {EmployeeOfMonth} from '@staffroom/protocol';

export interface PointAwardRow {
  /** The version at which it was given. */
  id: number;
  toUserId: string;
  fromUserId: string;
  points: number;
  reason: string;
  at: number;
}

declare module '../platform/database/tables' {
  interface Tables {
    pointAwards: PointAwardRow;
    /** Running sums of the awards, for each month and for `all`, so that a leaderboard adds nothing up. */
    scores: {
      period: string;
      userId: string;
      points: number;
      lastAwardId: number;
    };
    employeesOfMonth: EmployeeOfMonth;
  }
}
