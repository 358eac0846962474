import type {Store} from '@reduxjs/toolkit';
import type {IncomingCall} from '@staffroom/protocol';
import type {CallService} from 'src/device/calls/CallService';
import type {Ports} from 'src/socket/ports';

import type {AuthState} from '../authSlice';
import type {Live} from '../live/createLive';
import type {LiveState} from '../live/reducers';
import {type CallRequest, createCallServer} from './callServer';
import {type CurrentCall, callChanged} from './callSlice';
import {type Switchboard, openSwitchboard} from './switchboard';

type CallStore = Pick<
  Store<LiveState & {auth: AuthState; call: CurrentCall | null}>,
  'getState' | 'dispatch' | 'subscribe'
>;

interface CallPorts extends Pick<Ports, 'api' | 'schedule' | 'now' | 'newId'> {
  createService: () => CallService;
}

/** Runs the calls of whoever is signed in to `store`. It needs no screen, and nothing here rejects. */
export function createCalls(store: CallStore, live: Live, ports: CallPorts) {
  const {dispatch, getState} = store;
  let board: Switchboard | null = null;
  let userId: string | undefined;
  let status = getState().sync.status;

  const openFor = (myId: string) =>
    openSwitchboard({
      ...ports,
      myId,
      server: createCallServer(ports),
      send: live.sendNow,
      show: call => dispatch(callChanged(call)),
      nameOf: id => getState().people[id]?.displayName ?? 'A colleague',
    });

  function followStore() {
    const {auth, sync} = getState();
    const hasConnected = sync.status === 'catchingUp' && status !== sync.status;
    status = sync.status;
    if (auth.user?.id !== userId) {
      userId = auth.user?.id;
      board?.close();
      board = userId ? openFor(userId) : null;
    }
    if (hasConnected) board?.reconnected();
  }

  store.subscribe(followStore);
  followStore();
  live.onFrame(frame => board?.hear(frame));

  return {
    /** Does nothing during another call. If that chat is ringing you, it answers. */
    start: async (request: CallRequest) => board?.start(request),
    /** Rings if the server says that the call still does. True while it rings or is held here. */
    ring: async (invite: IncomingCall) => (await board?.ring(invite)) ?? false,
    /** Needs neither an earlier ring nor the socket. True once this device is in the call. */
    answer: async (callId: string) => (await board?.answer(callId)) ?? false,
    /** Declines or leaves. Without an id, the current call. */
    hangUp: (callId?: string) => board?.hangUp(callId),
    /** Tells the others at once. A request would not outlive the sign-out that follows. */
    beforeSignOut: () => board?.leaveNow(),
    mute: (isOn: boolean) => board?.active()?.mute(isOn),
    camera: (isOn: boolean) => void board?.active()?.camera(isOn),
    flipCamera: () => void board?.active()?.flipCamera(),
    speaker: (isOn: boolean) => board?.active()?.speaker(isOn),
    /** Clears a call that has ended. */
    dismiss: () => {
      if (getState().call?.phase === 'ended') dispatch(callChanged(null));
    },
  };
}

export type Calls = ReturnType<typeof createCalls>;
