import {useEffect, useRef} from 'react';

import type {CallVideoProps} from './CallVideo';
import {usePicture} from './pictures';

export function CallVideo({userId, isMirrored}: CallVideoProps) {
  const picture = usePicture(userId);
  const video = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (video.current) video.current.srcObject = picture ?? null;
  }, [picture]);

  return (
    <video
      ref={video}
      autoPlay
      playsInline
      muted
      aria-hidden
      style={{...videoStyle, transform: isMirrored ? 'scaleX(-1)' : undefined}}
    />
  );
}

const videoStyle = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  objectFit: 'cover',
} as const;
