import {useSyncExternalStore} from 'react';

export const OWN_PICTURE = 'own';

// Streams are not plain data, so they stay out of the store.
const pictures = new Map<string, MediaStream>();
const listeners = new Set<() => void>();

export function showPicture(owner: string, stream: MediaStream | null) {
  if (stream) pictures.set(owner, stream);
  else pictures.delete(owner);
  listeners.forEach(listener => listener());
}

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export const usePicture = (owner = OWN_PICTURE) =>
  useSyncExternalStore(subscribe, () => pictures.get(owner));
