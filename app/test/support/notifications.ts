// Stands in for expo-notifications, with a tray that a test can read and tap.
export const AndroidImportance = {HIGH: 6};
export const SchedulableTriggerInputTypes = {DATE: 'date'};
export const PermissionStatus = {GRANTED: 'granted'};

const createSystem = () => ({
  permission: {status: 'undetermined', granted: false, canAskAgain: true},
  answer: {status: 'granted', granted: true, canAskAgain: true},
  channels: new Set<string>(),
  channelsWhenAsked: [] as string[],
  tray: new Map<string, any>(),
  scheduled: new Map<string, any>(),
  lastResponse: null as any,
  listeners: new Set<(response: any) => void>(),
  receivers: new Set<(notification: any) => void>(),
  handler: null as any,
  takesPushes: false,
  tap(request: any) {
    system.lastResponse = {notification: {request}};
    system.listeners.forEach(listener => listener(system.lastResponse));
  },
  /** Apple delivers what the relay was asked to send. Only an app in front is asked about it. */
  async push({collapse_id, title, message, data}: any, isInFront = false) {
    const content = {title, body: message, data: data.body};
    const request = {identifier: collapse_id, content};
    if (isInFront) {
      system.receivers.forEach(receiver => receiver({request}));
      const wish = await system.handler.handleNotification({request});
      if (!wish.shouldShowBanner) return;
    }
    system.tray.set(collapse_id, request);
  },
});

// Like the system, it outlives a run of the app.
export const system: any = ((globalThis as any).notifications ??=
  createSystem());

export const setNotificationHandler = (handler: object) =>
  (system.handler = handler);
export const addNotificationReceivedListener = (receiver: object) =>
  system.receivers.add(receiver);
export async function getDevicePushTokenAsync() {
  system.takesPushes = true;
  return {type: 'ios', data: 'device-token'};
}
export const unregisterForNotificationsAsync = async () =>
  (system.takesPushes = false);
export const cancelAllScheduledNotificationsAsync = jest.fn(async () =>
  system.scheduled.clear(),
);
export const cancelScheduledNotificationAsync = async (id: string) =>
  system.scheduled.delete(id);
export const getAllScheduledNotificationsAsync = async () => [
  ...system.scheduled.values(),
];
export const setNotificationChannelAsync = async (id: string) =>
  system.channels.add(id);
export const getPermissionsAsync = async () => system.permission;
export async function requestPermissionsAsync() {
  system.channelsWhenAsked = [...system.channels];
  return (system.permission = system.answer);
}
export const scheduleNotificationAsync = async (request: any) =>
  (request.trigger?.date ? system.scheduled : system.tray).set(
    request.identifier,
    JSON.parse(JSON.stringify(request)),
  );
export const getPresentedNotificationsAsync = async () =>
  [...system.tray.values()].map(request => ({request}));
export const dismissNotificationAsync = async (id: string) =>
  system.tray.delete(id);
export const dismissAllNotificationsAsync = async () => system.tray.clear();
export const getLastNotificationResponse = () => system.lastResponse;
export const clearLastNotificationResponse = () => (system.lastResponse = null);
export function addNotificationResponseReceivedListener(listener: any) {
  system.listeners.add(listener);
  return {remove: () => system.listeners.delete(listener)};
}
