import {configureStore} from '@reduxjs/toolkit';
import type {Session, Topic, User} from '@staffroom/protocol';
import {randomUUID} from 'node:crypto';
import {createApiClient} from 'src/apis/createApiClient';
import type {Tokens} from 'src/device/tokenStore';
import {
  authSlice,
  sessionExpired,
  signedIn,
  signedOut,
} from 'src/redux/authSlice';
import {callSlice} from 'src/redux/calls/callSlice';
import {selectChats, selectEntries} from 'src/redux/live/chatSelectors';
import {createLive} from 'src/redux/live/createLive';
import {liveReducers} from 'src/redux/live/reducers';
import {expect, onTestFinished} from 'vitest';

import {plainImage} from '../../../../server/test/support/photos';
import {createClock} from './clock';
import {type Disk, createDisk} from './disk';
import {createLine} from './line';

const JPEG = await plainImage().jpeg().toBuffer();

/** A phone running the app's own client, store, socket and outbox. Two that share a disk are two tabs. */
export function createDevice(serverUrl: string, disk: Disk = createDisk()) {
  const clock = createClock();
  const line = createLine(serverUrl);
  const refetched: Topic[][] = [];
  const phone = {tokens: null as Tokens | null, clockErrorMs: 0};

  function launch(user: User | null) {
    let isAlive = true;
    const store = configureStore({
      reducer: {
        auth: authSlice.reducer,
        call: callSlice.reducer,
        ...liveReducers,
      },
      middleware: defaults =>
        defaults({immutableCheck: false, serializableCheck: false}),
    });
    if (user) store.dispatch(signedIn(user));
    const client = createApiClient({
      serverUrl: () => serverUrl,
      tokens: {
        read: async () => phone.tokens,
        save: async tokens => void (isAlive && (phone.tokens = tokens)),
        clear: async () => void (isAlive && (phone.tokens = null)),
      },
      onSignedOut: reason =>
        store.dispatch(reason === 'expired' ? sessionExpired() : signedOut()),
    });
    const linePorts = line.portsFor(
      client,
      disk.mountPhotos(() => isAlive),
    );
    const live = createLive(
      store,
      {
        ...linePorts,
        storage: disk.mount(() => isAlive),
        schedule: clock.schedule,
        now: () => new Date(Date.now() + phone.clockErrorMs),
        newId: randomUUID,
      },
      topics => refetched.push(topics),
    );
    function kill() {
      isAlive = false;
      live.stop();
    }
    return {store, client, api: linePorts.api, live, kill};
  }

  let app = launch(null);
  onTestFinished(() => app.kill());
  const state = () => app.store.getState();
  const entries = (chatId: string) => selectEntries(state(), chatId);
  const becomes = (status: string) =>
    expect.poll(() => state().sync.status, {interval: 5}).toBe(status);

  return {
    clock,
    line,
    disk,
    phone,
    refetched,
    state,
    entries,
    becomes,
    get live() {
      return app.live;
    },
    get api() {
      return app.api;
    },
    get store() {
      return app.store;
    },
    chats: () => selectChats(state()),
    texts: (chatId: string) => entries(chatId).map(entry => entry.text),
    /** Such as "Hello (pending)". */
    bubbles: (chatId: string) =>
      entries(chatId).map(({text, status}) => `${text} (${status})`),
    send: (conversationId: string, text: string) =>
      app.live.queue({kind: 'message', conversationId, text}),
    /** A photo in the app's own storage, ready to be queued. */
    keepPhoto(bytes = JPEG) {
      const photo = {id: randomUUID(), width: 40, height: 30};
      disk.photos.set(photo.id, bytes);
      return photo;
    },
    drained: () =>
      expect
        .poll(() => state().outbox.items.length, {interval: 5, timeout: 50_000})
        .toBe(0),

    async signIn(session: Session) {
      await app.client.startSession(session);
      app.store.dispatch(signedIn(session.user));
      await becomes('online');
    },
    async signOut() {
      await app.client.endSession();
      app.store.dispatch(signedOut());
    },
    async goOffline() {
      line.cut();
      await expect
        .poll(() => state().sync.status, {interval: 5})
        .not.toBe('online');
    },
    async goOnline() {
      line.isCut = false;
      app.live.wake();
      await becomes('online');
    },
    /** Kills the app with no warning, and starts it again. */
    relaunch() {
      const {user} = state().auth;
      app.kill();
      app = launch(user);
    },
  };
}

export type Device = ReturnType<typeof createDevice>;

export async function sendAll(device: Device, chat: string, texts: string[]) {
  for (const text of texts) await device.send(chat, text);
  await device.drained();
}

export const numbers = (count: number) =>
  Array.from({length: count}, (_, index) => String(index + 1));
