import {type SyncPage, syncEndpoint} from '@staffroom/protocol';

import type {Ports} from './ports';
import {backoffMs, createAlarm} from './timing';

interface CatchUpEvents {
  /** The cursor is kept beside the records that it vouches for, so it is read from there. */
  cursor(): string | null;
  onPage(page: SyncPage): void;
  onCaughtUp(): void;
  onFailed(): void;
}

/** Pages through all that changed since the cursor, until nothing more is owed. */
export function createCatchUp(ports: Ports, events: CatchUpEvents) {
  const nextTry = createAlarm(ports.schedule);
  let run: object | null = null;
  let owed = true;
  let failures = 0;

  async function pageThrough() {
    const thisRun = {};
    run = thisRun;
    nextTry.clear();
    try {
      while (owed) {
        owed = false;
        const page = await ports.api.request(syncEndpoint, {
          query: {cursor: events.cursor() ?? undefined},
        });
        if (run !== thisRun) {
          return;
        }
        // A reset also drops the live frames that overtook its page, so another page must follow.
        owed ||= page.more || page.reset !== null;
        failures = 0;
        events.onPage(page);
      }
      run = null;
      events.onCaughtUp();
    } catch {
      if (run === thisRun) {
        run = null;
        owed = true;
        nextTry.set(backoffMs(failures++), () => void pageThrough());
        events.onFailed();
      }
    }
  }

  return {
    isCaughtUp: () => run === null && !owed,
    /** A page already on its way may predate the change, so a running catch-up goes round again. */
    request() {
      owed = true;
      if (run === null) {
        void pageThrough();
      }
    },
    /** Until the next request. */
    suspend() {
      run = null;
      owed = true;
      failures = 0;
      nextTry.clear();
    },
  };
}
