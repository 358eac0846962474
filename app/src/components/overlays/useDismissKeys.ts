import {useEffect, useEffectEvent} from 'react';
import {BackHandler, Platform} from 'react-native';

const openLayers: symbol[] = [];

/** Android's back button and the Escape key dismiss the topmost overlay only. */
export function useDismissKeys(onDismiss: () => void) {
  const dismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    if (Platform.OS !== 'web') {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          dismiss();
          return true;
        },
      );
      return () => subscription.remove();
    }
    const layer = Symbol();
    const onKeyDown = (event: KeyboardEvent) => {
      if (event.key === 'Escape' && openLayers.at(-1) === layer) dismiss();
    };
    openLayers.push(layer);
    // Captured, because text inputs keep key events to themselves.
    document.addEventListener('keydown', onKeyDown, true);
    return () => {
      openLayers.splice(openLayers.indexOf(layer), 1);
      document.removeEventListener('keydown', onKeyDown, true);
    };
  }, []);
}
