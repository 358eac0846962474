import {isAnyOf} from '@reduxjs/toolkit';
import {Image} from 'expo-image';
import {photoCache} from 'src/device/photoCache';
import {photoFiles} from 'src/device/photoFiles';

import {selectUser, sessionExpired, signedIn, signedOut} from './authSlice';
import {sessionListener} from './sessionListener';

/** Phones are shared. Only an expired session leaves anything: unsent photos, for their owner. */
export function wipePhotosOnLeaving() {
  sessionListener.startListening({
    // Signing in clears the cache too, in case the app was killed while it signed out.
    matcher: isAnyOf(signedOut, sessionExpired, signedIn),
    async effect(action, store) {
      const user = selectUser(store.getOriginalState());
      await Promise.all([
        user && signedOut.match(action) && photoFiles.removeAllOf(user.id),
        photoCache.clear(),
        Image.clearMemoryCache(),
      ]);
    },
  });
}
