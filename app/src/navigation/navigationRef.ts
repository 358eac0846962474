import {createNavigationContainerRef} from '@react-navigation/native';

import type {RootParamList} from './types';

/** For navigating from outside a screen, as sheets and tapped alerts must. */
export const navigationRef = createNavigationContainerRef<RootParamList>();

/** Tells when the screen that is in front now no longer is. Returns the way to stop. */
export function onScreenChange(listener: () => void) {
  const currentScreen = () => navigationRef.current?.getCurrentRoute()?.key;
  const first = currentScreen();
  return navigationRef.addListener('state', () => {
    if (currentScreen() !== first) listener();
  });
}
