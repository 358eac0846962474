import {StyleSheet} from 'react-native';
import {RTCView} from 'react-native-webrtc';

import {usePicture} from './pictures';
import {onPhone} from './webrtc';

export interface CallVideoProps {
  /** Without it, this device's own camera. */
  userId?: string;
  isMirrored?: boolean;
}

/** Fills its parent with someone's picture. It makes no sound. */
export function CallVideo({userId, isMirrored}: CallVideoProps) {
  const picture = usePicture(userId);
  if (!picture) return null;
  return (
    <RTCView
      streamURL={onPhone(picture).toURL()}
      mirror={isMirrored}
      objectFit="cover"
      // Android draws each video on a surface of its own, and the self-view must be the upper one.
      zOrder={userId ? 0 : 1}
      style={StyleSheet.absoluteFill}
    />
  );
}
