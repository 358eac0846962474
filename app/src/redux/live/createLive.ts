import type {Store} from '@reduxjs/toolkit';
import {
  type ClientFrame,
  type ServerFrame,
  type Topic,
  chatEndpoints,
} from '@staffroom/protocol';
import {wipeCaches} from 'src/socket/cacheStorage';
import {type FrameSource, createEngine} from 'src/socket/engine';
import {type Intent, readUpTo} from 'src/socket/outboxItems';
import {outboxStorage} from 'src/socket/outboxStorage';
import type {Ports} from 'src/socket/ports';
import {createTurns} from 'src/socket/storage';

import type {AuthState} from '../authSlice';
import {framesReceived} from './actions';
import {keepCache} from './cacheKeeper';
import {selectDirectChat, selectMyReadMark} from './chatSelectors';
import {conversationReceived, messageSeen} from './chatSlice';
import {keepDrafts, wipeDrafts} from './draftKeeper';
import {createHistory} from './history';
import {outboxChanged, uploadProgressed} from './outboxSlice';
import type {LiveState} from './reducers';
import {statusChanged} from './syncSlice';
import {createTyping} from './typing';
import {withdrawnPhotos} from './withdrawnPhotos';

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
  const history = createHistory(store, ports.api);
  let session: ReturnType<typeof openSession> | null = null;
  let userId: string | undefined;

  function openSession(id: string) {
    const cache = keepCache(store, ports, {userId: id, inTurn: cacheTurns});
    const engine = createEngine(ports, {
      userId: id,
      inTurn: outboxTurns,
      cursor: () => getState().sync.cursor,
      onDelivery(delivery, source) {
        for (const key of withdrawnPhotos(delivery.frames, getState().chat)) {
          // A copy that stays is shown nowhere, and goes at sign-out.
          ports.photos.forget(key).catch(() => undefined);
        }
        dispatch(framesReceived(delivery));
        delivery.frames.forEach(frame => {
          typing.hear(frame);
          listeners.forEach(listener => listener(frame, source));
        });
      },
      outboxEvents: {
        onChange: items => dispatch(outboxChanged(items)),
        onUploadProgress: (clientId, fraction) =>
          dispatch(uploadProgressed({clientId, fraction})),
        onDelivered(intent) {
          if (intent.kind === 'read') {
            const {conversationId, lastReadMessageId} = intent;
            dispatch(messageSeen({conversationId, id: lastReadMessageId}));
          }
        },
      },
      onStatus: status => dispatch(statusChanged(status)),
      onStale,
    });
    const typing = createTyping(dispatch, ports.schedule, engine.send);
    void engine.outbox.resume();
    const drafts = keepDrafts(store, ports.storage, {
      userId: id,
      inTurn: outboxTurns,
    });
    void cache.restored.then(engine.wake);
    return {cache, engine, typing, drafts};
  }

  function closeSession() {
    Object.values(session ?? {}).forEach(part => part.stop());
    session = null;
  }

  // What a failed wipe leaves is under its owner's id, where nobody else's session looks.
  const forgetCaches = () =>
    void cacheTurns(() => wipeCaches(ports)).catch(() => undefined);
  const forgetUnsent = (id: string) =>
    void outboxTurns(() =>
      Promise.all([
        outboxStorage(ports.storage, id).wipe(),
        wipeDrafts(ports.storage, id),
      ]),
    ).catch(() => undefined);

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
        forgetUnsent(leaverId);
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

  async function queue(intent: Intent) {
    const {kind, conversationId} = intent;
    const readMark = Number(selectMyReadMark(getState(), conversationId));
    if (kind === 'read' && readUpTo(intent) <= readMark) {
      return;
    }
    await outbox().add(intent);
    if (kind === 'message') {
      session?.typing.finish(conversationId);
      history.showLatest(conversationId);
    }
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
    ...history,
    /** Resolves once the item is safe in storage, and rejects if it is not. */
    queue,
    retry: async (clientId: string) => outbox().retry(clientId),
    /** Drops a failed item, or a message that has not left. False when it is too late for that. */
    discard: async (clientId: string) => outbox().discard(clientId),
    /** Call it on every key press. */
    typing: (conversationId: string) =>
      session?.typing.announce(conversationId),
    /** For what is only worth sending now. False when there is no socket. */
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
