export interface Clock {
  /** Milliseconds since 1970, which is also how times are stored. */
  now(): number;
}

export const systemClock: Clock = {now: Date.now};

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const isoTime = (time: number) => new Date(time).toISOString();
