// Stands in for expo-location and expo-task-manager. Like the system, it outlives a run of the app.
const allowed = {granted: true, canAskAgain: true};

export const gps = ((globalThis as any).gps ??= {
  background: allowed,
  running: new Set<string>(),
  tasks: new Map<string, (body: object) => Promise<void>>(),
});

export const Accuracy = {High: 4};
export const defineTask = (name: string, task: unknown) =>
  gps.tasks.set(name, task);
export const hasServicesEnabledAsync = async () => true;
export const getForegroundPermissionsAsync = async () => allowed;
export const getBackgroundPermissionsAsync = async () => gps.background;
export const getCurrentPositionAsync = () => new Promise(() => {});
export const hasStartedLocationUpdatesAsync = async (name: string) =>
  gps.running.has(name);
export const startLocationUpdatesAsync = async (name: string) =>
  gps.running.add(name);
export const stopLocationUpdatesAsync = async (name: string) =>
  gps.running.delete(name);
