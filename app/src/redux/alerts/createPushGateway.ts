import {type ServerFrame, countsAsUnread} from '@staffroom/protocol';
import type {Alert, AlertCategory, Notifier} from 'src/device/alert';
import type {KeyValueStorage} from 'src/socket/ports';
import {createTurns} from 'src/socket/storage';

import type {Live, LiveStore} from '../live/createLive';
import {awaitsItsChat, isDealtWith} from './chatAlerts';
import {type News, decideAlerts, idOf} from './decide';
import {claim, wipeLedgers} from './ledger';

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

interface AlertPorts {
  notifier: Notifier;
  storage: KeyValueStorage;
  isInFront: () => boolean;
  isOn: (category: AlertCategory) => boolean;
}

/** The gateway with no vendor: alerts are made on the device, from the socket and catch-up. */
export function createPushGateway(
  store: LiveStore,
  live: Pick<Live, 'onFrame'>,
  {notifier, storage, isInFront, isOn}: AlertPorts,
): PushGateway {
  const messageListeners = new Set<Listener>();
  const tapListeners = new Set<Listener>();
  const inTurn = createTurns();
  const waiting = new Map<number, News>();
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
    const news = ripeNews();
    if (!owner) return;
    news.forEach(item => waiting.delete(idOf(item)));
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

  function hear(frame: ServerFrame) {
    if (
      frame.type === 'notification' ||
      (frame.type === 'message.new' &&
        countsAsUnread(frame.message, userId ?? ''))
    ) {
      waiting.set(idOf(frame), frame);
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
  notifier.onTap(alert => {
    if (alert.userId !== userId) return;
    if (tapListeners.size === 0) unheardTap = alert;
    tapListeners.forEach(listener => listener(alert));
  });

  return {
    present,
    async register() {
      await notifier.askPermission();
      // The server reaches this gateway over its user's socket, so that is all there is to name.
      return `socket:${userId ?? ''}`;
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
