import {
  type PropsWithChildren,
  type ReactNode,
  createContext,
  useCallback,
  useEffect,
  useState,
} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {Beneath} from 'src/components/overlays/Beneath';
import {newId} from 'src/device/newId';
import {onScreenChange} from 'src/navigation/navigationRef';

import {useProvided} from './useProvided';

type Present = (render: (close: () => void) => ReactNode) => void;

const FullScreenContext = createContext<Present | null>(null);

/** Covers the screen and its sheet, as the camera does. Toasts and dialogs still show on top. */
export const useFullScreen = () => useProvided(FullScreenContext);

export function FullScreenProvider({children}: PropsWithChildren) {
  const [layers, setLayers] = useState<{id: string; content: ReactNode}[]>([]);
  const isOpen = layers.length > 0;

  const present = useCallback<Present>(render => {
    const id = newId();
    const content = render(() =>
      setLayers(open => open.filter(layer => layer.id !== id)),
    );
    Keyboard.dismiss();
    setLayers(open => [...open, {id, content}]);
  }, []);

  useEffect(() => {
    if (isOpen) return onScreenChange(() => setLayers([]));
  }, [isOpen]);

  return (
    <FullScreenContext value={present}>
      <Beneath isCovered={isOpen}>{children}</Beneath>
      {layers.map(({id, content}, index) => (
        <View key={id} style={StyleSheet.absoluteFill}>
          <Beneath isCovered={index < layers.length - 1}>{content}</Beneath>
        </View>
      ))}
    </FullScreenContext>
  );
}
