import AsyncStorage from '@react-native-async-storage/async-storage';
import {notifier} from 'src/device/notifier';
import {parseJson} from 'src/socket/storage';
import {z} from 'zod';

import {pushGateway} from '../alerts';
import {alertsKey} from '../alerts/ledger';
import type {Reminder} from './plan';

const KEYS_KEPT = 100;
const raisedSchema = z.array(z.string()).catch([]);

/** Shows a reminder that a browser's timer brought. Every tab has that timer, and one may speak. */
export const raiseOnce = (
  {alert, startsAt}: Reminder,
  isWanted: () => boolean,
) =>
  notifier.alone(async () => {
    const ledger = alertsKey(alert.userId, 'reminded');
    const raised = raisedSchema.parse(
      parseJson(await AsyncStorage.getItem(ledger)),
    );
    if (raised.includes(alert.key) || Date.now() >= startsAt || !isWanted())
      return;
    await pushGateway().present(alert);
    await AsyncStorage.setItem(
      ledger,
      JSON.stringify([...raised, alert.key].slice(-KEYS_KEPT)),
    );
  });
