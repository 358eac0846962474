import {Platform, type TextInputKeyPressEvent} from 'react-native';

/** Safari ends a composition before its Enter arrives, and marks that key with this code only. */
const INPUT_METHOD_CODE = 229;

/** The key that was pressed at a desk, unless it belongs to an input method or comes with Shift. */
export function deskKeyOf({nativeEvent}: TextInputKeyPressEvent) {
  if (Platform.OS !== 'web' || !(nativeEvent instanceof KeyboardEvent)) return;
  // eslint-disable-next-line @typescript-eslint/no-deprecated
  const {key, shiftKey, isComposing, keyCode} = nativeEvent;
  const isForUs = !shiftKey && !isComposing && keyCode !== INPUT_METHOD_CODE;
  return isForUs && isAtDesk() ? key : undefined;
}

export const isAtDesk = () =>
  Platform.OS === 'web' && !window.matchMedia('(pointer: coarse)').matches;
