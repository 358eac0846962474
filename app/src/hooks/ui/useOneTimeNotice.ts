import AsyncStorage from '@react-native-async-storage/async-storage';
import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useMe} from 'src/hooks/account/useMe';
import {alertsKey} from 'src/redux/alerts/ledger';

/** A notice that stays away once this person has dismissed it on this device. */
export function useOneTimeNotice(name: string) {
  const key = alertsKey(useMe().id, name);
  const [isDismissed, setIsDismissed] = useState(true);

  useFocusEffect(
    useCallback(() => {
      void AsyncStorage.getItem(key).then(value => setIsDismissed(!!value));
    }, [key]),
  );

  return {
    isDismissed,
    dismiss: () => {
      setIsDismissed(true);
      void AsyncStorage.setItem(key, 'yes');
    },
  };
}
