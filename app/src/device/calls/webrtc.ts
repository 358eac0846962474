import {
  type MediaStream as PhoneStream,
  registerGlobals,
} from 'react-native-webrtc';

// From here on a phone has the browser's WebRTC names, so the rest is written once.
registerGlobals();

export const onPhone = (stream: MediaStream) =>
  stream as unknown as PhoneStream;

/** Stopping a track only silences it here. Releasing it is what frees the device. */
export const releaseStream = (stream: MediaStream) => onPhone(stream).release();

/** Returns the way to stop. A phone plays every track that arrives by itself. */
export const playSound = (_track: MediaStreamTrack) => () => {};
