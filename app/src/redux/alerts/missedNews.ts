import {type ServerFrame, syncEndpoint} from '@staffroom/protocol';
import type {Ports} from 'src/socket/ports';

import type {LiveStore} from '../live/createLive';
import {alertsKey} from './ledger';

/**
 * A cache that has lost its cursor starts afresh, and the server then sends no past news. So alerts
 * keep a cursor of their own, and read on from it when that happens.
 */
export function recoverMissedNews(
  store: LiveStore,
  {api, storage}: Pick<Ports, 'api' | 'storage'>,
  hear: (frames: ServerFrame[]) => void,
) {
  const currentUserId = () => store.getState().auth.user?.id;
  let owedTo: string | undefined;
  let savedCursor: string | undefined;
  let isBusy = false;

  async function readOn(userId: string) {
    const frames: ServerFrame[] = [];
    let cursor = await storage.getItem(alertsKey(userId, 'cursor'));
    while (cursor) {
      const page = await api.request(syncEndpoint, {query: {cursor}});
      frames.push(...page.frames);
      cursor = page.more ? page.cursor : null;
    }
    if (userId === currentUserId()) hear(frames);
  }

  async function moveOn(userId: string, cursor: string) {
    if (owedTo === userId) await readOn(userId);
    owedTo = undefined;
    if (userId === currentUserId())
      await storage.setItem(alertsKey(userId, 'cursor'), cursor);
  }

  store.subscribe(() => {
    const userId = currentUserId();
    const {status, cursor} = store.getState().sync;
    if (status === 'catchingUp' && cursor === null) owedTo = userId;
    if (status !== 'online' || !userId || !cursor || isBusy) return;
    if (cursor === savedCursor && !owedTo) return;
    isBusy = true;
    moveOn(userId, cursor)
      .then(() => (savedCursor = cursor))
      // The store's next change tries again.
      .catch(() => undefined)
      .finally(() => (isBusy = false));
  });
}
