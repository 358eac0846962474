// NetInfo listens to `navigator.connection` in Chromium, which can miss the return of the network.
export function watchNetwork(listener: (isConnected: boolean) => void) {
  const tell = () => listener(navigator.onLine);
  window.addEventListener('online', tell);
  window.addEventListener('offline', tell);
  tell();
  return () => {
    window.removeEventListener('online', tell);
    window.removeEventListener('offline', tell);
  };
}
