import {AppState} from 'react-native';

export const isInForeground = () => AppState.currentState === 'active';

/** Tells each time the app comes to the front or leaves it. Returns the way to stop. */
export function watchForeground(listener: (isInFront: boolean) => void) {
  const subscription = AppState.addEventListener('change', state =>
    listener(state === 'active'),
  );
  return () => subscription.remove();
}
