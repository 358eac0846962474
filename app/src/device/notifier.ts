import * as Notifications from 'expo-notifications';
import {Linking} from 'react-native';

import {type Notifier, alertSchema} from './alert';
import {contentOf, createChannels} from './notificationContent';

// Without a handler, one that is posted just as the app comes to the front is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

const alertOf = ({request}: Notifications.Notification) =>
  alertSchema.safeParse(request.content.data).data;

export const notifier: Notifier = {
  async permission() {
    const {status, granted, canAskAgain} =
      await Notifications.getPermissionsAsync();
    // Android can hold the permission while the app's notifications are switched off.
    if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
    return canAskAgain && !granted ? 'unasked' : 'denied';
  },

  async askPermission() {
    await createChannels();
    await Notifications.requestPermissionsAsync();
  },

  remedy: {
    advice: 'Allow notifications for Staffroom in Settings.',
    openSettings: () => void Linking.openSettings(),
  },

  async show(alert) {
    await createChannels();
    await Notifications.scheduleNotificationAsync({
      identifier: alert.key,
      content: contentOf(alert),
      trigger: {channelId: alert.category},
    });
  },

  async shown() {
    const presented = await Notifications.getPresentedNotificationsAsync();
    return presented.flatMap(notification => alertOf(notification) ?? []);
  },

  dismiss: key => Notifications.dismissNotificationAsync(key),

  async clear() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  onTap(listener) {
    function hear({notification}: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse();
      const alert = alertOf(notification);
      if (alert) listener(alert);
    }
    const taps = Notifications.addNotificationResponseReceivedListener(hear);
    const launch = Notifications.getLastNotificationResponse();
    if (launch) hear(launch);
    return () => taps.remove();
  },

  alone: job => job(),
};
