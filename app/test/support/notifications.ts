// Stands in for expo-notifications, with a tray that a test can read and tap.
export const AndroidImportance = {HIGH: 6};
export const SchedulableTriggerInputTypes = {DATE: 'date'};
export const PermissionStatus = {GRANTED: 'granted'};

export const system = {
  permission: {status: 'undetermined', granted: false, canAskAgain: true},
  answer: {status: 'granted', granted: true, canAskAgain: true},
  channels: new Set<string>(),
  channelsWhenAsked: [] as string[],
  tray: new Map<string, any>(),
  scheduled: new Map<string, any>(),
  lastResponse: null as any,
  listeners: new Set<(response: any) => void>(),
  tap(request: any) {
    system.lastResponse = {notification: {request}};
    system.listeners.forEach(listener => listener(system.lastResponse));
  },
};

export const setNotificationHandler = jest.fn();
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
