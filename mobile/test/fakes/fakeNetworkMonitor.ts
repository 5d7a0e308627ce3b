type Listener = (isOffline: boolean) => void;

export const createFakeNetworkMonitor = () => {
  const listeners = new Set<Listener>();
  let isOffline = false;
  const notifyListeners = () =>
    listeners.forEach(listener => listener(isOffline));

  return {
    addListener: (listener: Listener) => {
      listeners.add(listener);
      listener(isOffline);
      return () => {
        listeners.delete(listener);
      };
    },
    setOffline: (nextIsOffline: boolean) => {
      isOffline = nextIsOffline;
      notifyListeners();
    },
    returnToForeground: notifyListeners,
  };
};
