import type { SystemControls } from '@services/types';

/** Resolves to null in a hidden tab or an insecure context. */
const requestWakeLock = async (): Promise<WakeLockSentinel | null> => {
  try {
    return await navigator.wakeLock.request('screen');
  } catch {
    return null;
  }
};

export const createBrowserSystemControls = (): SystemControls => {
  let wakeLock: Promise<WakeLockSentinel | null> | null = null;

  return {
    setKeepAwake: isEnabled => {
      wakeLock?.then(sentinel => sentinel?.release());
      wakeLock = isEnabled ? requestWakeLock() : null;
    },
    setColorScheme: colorScheme => {
      document.documentElement.style.colorScheme =
        colorScheme === 'system' ? 'light dark' : colorScheme;
    },
    openAppSettings: async () => {
      console.info('Change permissions in the site settings of the browser.');
    },
  };
};
