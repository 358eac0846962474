import type {Schedule} from './ports';

export const TIMING = {
  readyWithinMs: 10_000,
  pingEveryMs: 20_000,
  pongWithinMs: 10_000,
  ackWithinMs: 10_000,
  refetchAfterMs: 200,
  saveCacheAfterMs: 500,
  typingEveryMs: 3000,
  typingLastsMs: 6000,
} as const;

/** 1, 2, 4 … 30 s. */
export const backoffMs = (earlierFailures: number) =>
  Math.min(1000 * 2 ** earlierFailures, 30_000);

/** A timer that is set at most once: setting it again replaces what it was going to do. */
export function createAlarm(schedule: Schedule) {
  let cancel: (() => void) | null = null;
  const clear = () => {
    cancel?.();
    cancel = null;
  };
  return {
    clear,
    isSet: () => cancel !== null,
    set(ms: number, run: () => void) {
      clear();
      cancel = schedule(ms, () => {
        cancel = null;
        run();
      });
    },
  };
}
export type Alarm = ReturnType<typeof createAlarm>;
