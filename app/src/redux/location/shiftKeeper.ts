import AsyncStorage from '@react-native-async-storage/async-storage';
import {createTurns, parseJson} from 'src/socket/storage';

import {selectUser} from '../authSlice';
import type {AppStore, RootState} from '../store';
import {shiftRead} from './locationSlice';
import {type Shift, noShiftYet} from './shift';

const KEY = 'location/shift';

export function selectSharerId(state: RootState) {
  const user = selectUser(state);
  return user?.isFieldStaff ? user.id : null;
}

/** Reads storage each time, because another browser tab may have ended the shift. */
export function keepShift(store: AppStore) {
  const inTurn = createTurns();
  const isSharer = (userId: string) =>
    userId === selectSharerId(store.getState());

  async function load(userId: string) {
    const stored = parseJson(await AsyncStorage.getItem(KEY)) as
      Shift | undefined;
    return stored?.userId === userId ? stored : noShiftYet(userId);
  }

  function show(shift: Shift) {
    const own = isSharer(shift.userId) ? shift : null;
    store.dispatch(shiftRead(own));
    return own;
  }

  return {
    /** Null once the person is no longer the one who shares here. */
    read: (userId: string) => inTurn(async () => show(await load(userId))),
    change: (userId: string, changes: (shift: Shift) => Partial<Shift>) =>
      inTurn(async () => {
        const before = await load(userId);
        if (!isSharer(userId)) return;
        const shift = {...before, ...changes(before)};
        await AsyncStorage.setItem(KEY, JSON.stringify(shift));
        show(shift);
      }),
    forget: () =>
      inTurn(async () => {
        store.dispatch(shiftRead(null));
        await AsyncStorage.removeItem(KEY);
      }),
  };
}

export type ShiftKeeper = ReturnType<typeof keepShift>;
