import {type ServerFrame, countsAsUnread} from '@staffroom/protocol';
import type {Alert, AlertCategory, Notifier} from 'src/device/alert';
import type {FrameSource} from 'src/socket/engine';
import type {Ports} from 'src/socket/ports';
import {createTurns} from 'src/socket/storage';

import type {Live, LiveStore} from '../live/createLive';
import {awaitsItsChat, isDealtWith} from './chatAlerts';
import {type News, decideAlerts, idOf} from './decide';
import {claim, wipeLedgers} from './ledger';
import {recoverMissedNews} from './missedNews';
import type {RelayLink} from './relayLink';

type Listener = (alert: Alert) => void;

export interface PushGateway {
  /** Asks for the permission, and gives the token by which this device is reached. */
  register(): Promise<string>;
  /** Hears the alerts that come while the app is in front. The system shows the others. */
  onMessage(listener: Listener): () => void;
  /** A tap that came before anyone listened, as on a cold start, is told at once. */
  onTap(listener: Listener): () => void;
  /** Shows an alert that the device itself timed. */
  present(alert: Alert): Promise<void>;
}

interface AlertPorts extends Pick<Ports, 'api' | 'storage'> {
  notifier: Notifier;
  /** On an iPhone. */
  relay?: RelayLink;
  isInFront: () => boolean;
  isOn: (category: AlertCategory) => boolean;
}

/** The gateway with no vendor: alerts are made on the device, from the socket and catch-up. */
export function createPushGateway(
  store: LiveStore,
  live: Pick<Live, 'onFrame'>,
  {api, notifier, storage, relay, isInFront, isOn}: AlertPorts,
): PushGateway {
  const messageListeners = new Set<Listener>();
  const tapListeners = new Set<Listener>();
  const inTurn = createTurns();
  const waiting = new Map<number, News & {source: FrameSource}>();
  const shown = new Map<string, Alert>();
  let userId = store.getState().auth.user?.id;
  let unheardTap: Alert | undefined;
  let isRaiseQueued = false;

  // An alert that the system refuses must not hold up the next. Its news is in the app regardless.
  const queue = (job: () => Promise<void>) =>
    void inTurn(job).catch(() => undefined);

  /** Nothing during catch-up, whose later pages may say that a message is read or deleted. */
  function ripeNews() {
    const state = store.getState();
    if (state.sync.status === 'catchingUp') return [];
    return [...waiting.values()].filter(
      news =>
        news.type === 'notification' || !awaitsItsChat(state, news.message),
    );
  }

  async function present(alert: Alert, inFront = isInFront()) {
    if (inFront) return messageListeners.forEach(listener => listener(alert));
    shown.set(alert.key, alert);
    await notifier.show(alert);
  }

  async function raise() {
    isRaiseQueued = false;
    const owner = userId;
    if (!owner) return;
    const isRelayed = await relay?.isRelayed(owner);
    if (userId !== owner) return;
    const ripe = ripeNews();
    ripe.forEach(item => waiting.delete(idOf(item)));
    // The relay has told, or will tell, of all but what an open app hears at once.
    const news = ripe.filter(
      ({source}) => !isRelayed || (source === 'live' && isInFront()),
    );
    if (news.length < ripe.length) clearOthers(owner);
    const fresh = await claim(storage, owner, news.map(idOf));
    const inFront = isInFront();
    const alerts = decideAlerts(
      store.getState(),
      news.filter(item => fresh.has(idOf(item))),
      inFront,
    ).filter(alert => isOn(alert.category));
    for (const alert of alerts) {
      if (userId !== owner) return;
      await present(alert, inFront);
    }
  }

  function raiseWhenRipe() {
    if (isRaiseQueued || ripeNews().length === 0) return;
    isRaiseQueued = true;
    queue(() => notifier.alone(raise));
  }

  function hear(frame: ServerFrame, source: FrameSource) {
    if (
      frame.type === 'notification' ||
      (frame.type === 'message.new' &&
        countsAsUnread(frame.message, userId ?? ''))
    ) {
      waiting.set(idOf(frame), {...frame, source});
      raiseWhenRipe();
    }
  }

  function takeBackRead() {
    const state = store.getState();
    for (const {key, messages} of shown.values()) {
      if (
        messages.length > 0 &&
        messages.every(message => isDealtWith(state, message))
      ) {
        shown.delete(key);
        // By its turn, a newer message may have taken the key.
        queue(async () => (shown.has(key) ? undefined : notifier.dismiss(key)));
      }
    }
  }

  /** Also run at launch, since the app may have been killed while it signed out. */
  function clearOthers(owner: string | undefined) {
    queue(async () => {
      if (!owner) return notifier.clear();
      for (const alert of await notifier.shown()) {
        if (alert.userId === owner) shown.set(alert.key, alert);
        else await notifier.dismiss(alert.key);
      }
      takeBackRead();
    });
    queue(() => wipeLedgers(storage, owner));
  }

  function followStore() {
    const leaverId = userId;
    userId = store.getState().auth.user?.id;
    if (userId !== leaverId) {
      waiting.clear();
      shown.clear();
      unheardTap = undefined;
      clearOthers(userId);
    }
    raiseWhenRipe();
    takeBackRead();
  }

  clearOthers(userId);
  store.subscribe(followStore);
  live.onFrame(hear);
  recoverMissedNews(store, {api, storage}, frames =>
    frames.forEach(frame => hear(frame, 'catchUp')),
  );
  notifier.onPush((alert, newsId) =>
    queue(async () => {
      if (alert.userId !== userId) return;
      const fresh = await claim(storage, alert.userId, [newsId]);
      if (fresh.size > 0) await present(alert);
    }),
  );
  notifier.onTap(alert => {
    if (alert.userId !== userId) return;
    if (tapListeners.size === 0) unheardTap = alert;
    tapListeners.forEach(listener => listener(alert));
  });

  return {
    present,
    async register() {
      await notifier.askPermission();
      // Any other device is reached over its user's socket, so that is all there is to name.
      return (await relay?.register()) ?? `socket:${userId ?? ''}`;
    },
    onMessage(listener) {
      messageListeners.add(listener);
      return () => void messageListeners.delete(listener);
    },
    onTap(listener) {
      tapListeners.add(listener);
      if (unheardTap) listener(unheardTap);
      unheardTap = undefined;
      return () => void tapListeners.delete(listener);
    },
  };
}
