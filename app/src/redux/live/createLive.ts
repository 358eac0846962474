import type {Store} from '@reduxjs/toolkit';
import {
  type ClientFrame,
  type ServerFrame,
  type Topic,
  chatEndpoints,
} from '@staffroom/protocol';
import {wipeCaches} from 'src/socket/cacheStorage';
import {type FrameSource, createEngine} from 'src/socket/engine';
import type {Intent} from 'src/socket/outboxItems';
import {outboxStorage} from 'src/socket/outboxStorage';
import type {Ports} from 'src/socket/ports';
import {createTurns} from 'src/socket/storage';

import type {AuthState} from '../authSlice';
import {framesReceived} from './actions';
import {keepCache} from './cacheKeeper';
import {selectDirectChat} from './chatSelectors';
import {conversationReceived, historyReceived} from './chatSlice';
import {outboxChanged} from './outboxSlice';
import type {LiveState} from './reducers';
import {statusChanged} from './syncSlice';

export type LiveStore = Pick<
  Store<LiveState & {auth: AuthState}>,
  'getState' | 'dispatch' | 'subscribe'
>;

export type FrameListener = (frame: ServerFrame, source: FrameSource) => void;

/** Runs the socket, the outbox and the cache for whoever is signed in to `store`. */
export function createLive(
  store: LiveStore,
  ports: Ports,
  onStale: (topics: Topic[]) => void,
) {
  const {dispatch, getState} = store;
  const listeners = new Set<FrameListener>();
  // These outlive a session, so that one person's wipe is over before the next one's first read.
  const cacheTurns = createTurns();
  const outboxTurns = createTurns();
  let session: ReturnType<typeof openSession> | null = null;
  let userId: string | undefined;

  function openSession(id: string) {
    const cache = keepCache(store, ports, {userId: id, inTurn: cacheTurns});
    const engine = createEngine(ports, {
      userId: id,
      inTurn: outboxTurns,
      cursor: () => getState().sync.cursor,
      onDelivery(delivery, source) {
        dispatch(framesReceived(delivery));
        delivery.frames.forEach(frame =>
          listeners.forEach(listener => listener(frame, source)),
        );
      },
      onOutbox: items => dispatch(outboxChanged(items)),
      onStatus: status => dispatch(statusChanged(status)),
      onStale,
    });
    void engine.outbox.resume();
    void cache.restored.then(engine.wake);
    return {cache, engine};
  }

  function closeSession() {
    session?.engine.stop();
    session?.cache.stop();
    session = null;
  }

  // What a failed wipe leaves is under its owner's id, where nobody else's session looks.
  const forgetCaches = () =>
    void cacheTurns(() => wipeCaches(ports)).catch(() => undefined);
  const forgetOutbox = (id: string) =>
    void outboxTurns(outboxStorage(ports.storage, id).wipe).catch(
      () => undefined,
    );

  function followUser() {
    const leaverId = userId;
    userId = getState().auth.user?.id;
    if (userId === leaverId) {
      return;
    }
    closeSession();
    if (leaverId) {
      forgetCaches();
      if (!getState().outbox.outlivesSession) {
        forgetOutbox(leaverId);
      }
    }
    session = userId ? openSession(userId) : null;
  }

  function outbox() {
    if (!session) {
      throw new Error('Nobody is signed in');
    }
    return session.engine.outbox;
  }

  async function startChat(memberIds: string[]) {
    const conversation = await ports.api.request(chatEndpoints.start, {
      body: {memberIds},
    });
    dispatch(conversationReceived(conversation));
    return conversation;
  }

  const unsubscribe = store.subscribe(followUser);
  followUser();
  if (!userId) {
    forgetCaches();
  }

  return {
    /** Resolves once the item is safe in storage, and rejects if it is not. */
    queue: async (intent: Intent) => outbox().add(intent),
    retry: async (clientId: string) => outbox().retry(clientId),
    discard: async (clientId: string) => outbox().discard(clientId),
    /** For what is only worth sending now, such as typing. False when there is no socket. */
    sendNow: (frame: ClientFrame) => session?.engine.send(frame) ?? false,
    /** Hears each frame once the store has it. Returns the way to stop. */
    onFrame(listener: FrameListener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    /** The id of the direct chat. One that is already known opens without a connection. */
    async directChatWith(colleagueId: string) {
      const conversation =
        selectDirectChat(getState(), colleagueId) ??
        (await startChat([colleagueId]));
      return conversation.id;
    },
    async loadOlder(conversationId: string) {
      const {generation, threads} = getState().chat;
      const fromId = threads[conversationId]?.completeAfterId ?? 0;
      const page = await ports.api.request(chatEndpoints.history, {
        params: {id: conversationId},
        query: {cursor: String(fromId + 1)},
      });
      dispatch(historyReceived({conversationId, generation, fromId, page}));
    },
    /** The network or the app has come back. */
    wake: () => {
      if (session?.cache.isRestored()) {
        session.engine.wake();
      }
    },
    /** The app is leaving the foreground, where its timers may not run. */
    saveNow: async () => session?.cache.save(),
    stop() {
      unsubscribe();
      closeSession();
    },
  };
}

export type Live = ReturnType<typeof createLive>;
