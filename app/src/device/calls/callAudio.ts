import type {CallKind} from '@staffroom/protocol';
import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import InCallManager from 'react-native-incall-manager';

export type Tone = 'ringtone' | 'ringback';

const AWAKE_TAG = 'call';
// The library reads anything but a boolean as "choose for me", though its types allow only those.
const USUAL_ROUTE = null as unknown as boolean;

/** Returns the way to stop. The ringtone is left to the system's call screen. */
export function playTone(tone: Tone) {
  if (tone === 'ringtone') return () => {};
  InCallManager.startRingback('_DTMF_');
  return () => InCallManager.stopRingback();
}

/** Puts the phone's sound into call mode and keeps its screen on. Returns the way back. */
export function holdForCall(kind: CallKind) {
  InCallManager.start({media: kind === 'video' ? 'video' : 'audio'});
  // Android refuses both while the app has no window, and then there is no screen to keep on.
  activateKeepAwakeAsync(AWAKE_TAG).catch(() => undefined);
  return () => {
    InCallManager.stop();
    deactivateKeepAwake(AWAKE_TAG).catch(() => undefined);
  };
}

/** The usual route is a headset, or else the speaker for video and the earpiece for voice. */
export function routeSound(kind: CallKind, isSpeakerOn: boolean) {
  const isUsual = isSpeakerOn === (kind === 'video');
  InCallManager.setForceSpeakerphoneOn(isUsual ? USUAL_ROUTE : isSpeakerOn);
}

export const hasSpeakerSwitch: boolean = true;
