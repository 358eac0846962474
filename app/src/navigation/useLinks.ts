import {getStateFromPath} from '@react-navigation/native';
import type {User} from '@staffroom/protocol';
import {useEffect, useMemo, useState} from 'react';
import {Linking} from 'react-native';

import {linkingFor} from './routes';

const ORIGIN = /^(staffroom:\/\/|https?:\/\/[^/]+)/;

/** The navigation container's props for links. One opened while signed out waits for the sign-in. */
export function useLinks(user: User | null) {
  const isSignedIn = user !== null;
  // Undefined until the launch link has been read, and null when no link is waiting.
  const [waitingUrl, setWaitingUrl] = useState<string | null>();
  const isSpent = waitingUrl === null;

  useEffect(() => {
    void Linking.getInitialURL().then(url =>
      setWaitingUrl(known => (known === undefined ? url : known)),
    );
  }, []);

  useEffect(() => {
    if (isSignedIn) return;
    const links = Linking.addEventListener('url', ({url}) =>
      setWaitingUrl(url),
    );
    return () => links.remove();
  }, [isSignedIn]);

  const linking = useMemo(
    () => ({
      ...linkingFor(user),
      // A phone would give the launch link again to everyone who signs in after.
      ...(isSpent && {getInitialURL: () => null}),
    }),
    [user, isSpent],
  );

  return {
    linking,
    initialState:
      isSignedIn && waitingUrl
        ? getStateFromPath(waitingUrl.replace(ORIGIN, ''), linking.config)
        : undefined,
    onReady() {
      if (isSignedIn) setWaitingUrl(null);
    },
  };
}
