import {useRef} from 'react';
import type {GestureResponderEvent} from 'react-native';

/** A browser clicks wherever a held finger lifts, which by then is on what the hold has opened. */
export function useHold() {
  const isHeld = useRef(false);
  return {
    /** Call it when a long press acts. */
    noteHold: () => void (isHeld.current = true),
    touchProps: {
      onTouchStart: () => void (isHeld.current = false),
      onTouchEnd(event: GestureResponderEvent) {
        if (isHeld.current && event.cancelable) event.preventDefault();
      },
    },
  };
}
