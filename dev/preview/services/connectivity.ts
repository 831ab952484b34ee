import type { Connectivity } from '@services/types';

/** Browsers do not report the connection type, so online counts as Wi-Fi. */
export const createBrowserConnectivity = (): Connectivity => ({
  subscribe: listener => {
    const reportState = (): void =>
      listener({ isConnected: navigator.onLine, isWifi: navigator.onLine });

    window.addEventListener('online', reportState);
    window.addEventListener('offline', reportState);
    reportState();

    return () => {
      window.removeEventListener('online', reportState);
      window.removeEventListener('offline', reportState);
    };
  },
});
