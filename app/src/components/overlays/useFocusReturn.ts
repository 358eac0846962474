import {useEffect, useLayoutEffect, useRef} from 'react';
import {Platform} from 'react-native';

/** When an overlay closes, a browser's keyboard carries on from the control that opened it. */
export function useFocusReturn(isCovered: boolean) {
  const opener = useRef<HTMLElement>(null);

  useLayoutEffect(() => {
    if (Platform.OS === 'web' && isCovered)
      opener.current = document.querySelector<HTMLElement>(
        'button:focus-visible',
      );
  }, [isCovered]);

  useEffect(() => {
    if (isCovered || !opener.current) return;
    if (document.activeElement === document.body) opener.current.focus();
    opener.current = null;
  }, [isCovered]);
}
