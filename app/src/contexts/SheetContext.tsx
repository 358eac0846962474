import {
  type PropsWithChildren,
  createContext,
  useEffect,
  useMemo,
  useState,
} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {Sheet, type SheetRequest} from 'src/components/overlays/Sheet';
import {navigationRef} from 'src/navigation/navigationRef';

import {useProvided} from './useProvided';

type Controls = {open: (request: SheetRequest) => void; close: () => void};

// `inert` keeps a browser's Tab key inside the sheet.
const COVERED = {'aria-hidden': true, inert: true};

const SheetContext = createContext<Controls | null>(null);

export const useSheet = () => useProvided(SheetContext);

export function SheetProvider({children}: PropsWithChildren) {
  const [{request, key}, setSheet] = useState<{
    request?: SheetRequest;
    key: number;
  }>({key: 0});
  const controls = useMemo<Controls>(() => {
    const replace = (next?: SheetRequest) => {
      Keyboard.dismiss();
      setSheet(last => ({request: next, key: last.key + 1}));
    };
    return {open: replace, close: () => replace()};
  }, []);

  // A sheet belongs to the screen that opened it, so it goes with that screen, as at sign-out.
  useEffect(() => {
    if (!request) return;
    const currentScreen = () => navigationRef.current?.getCurrentRoute()?.key;
    const opener = currentScreen();
    return navigationRef.addListener('state', () => {
      if (currentScreen() !== opener) controls.close();
    });
  }, [request, controls]);

  return (
    <SheetContext value={controls}>
      <View
        {...(request && COVERED)}
        collapsable={false}
        style={styles.beneath}>
        {children}
      </View>
      {request && <Sheet key={key} {...request} onClose={controls.close} />}
    </SheetContext>
  );
}

const styles = StyleSheet.create({beneath: {flex: 1}});
