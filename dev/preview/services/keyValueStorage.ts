import type { KeyValueStorage } from '@services/types';

export const createBrowserKeyValueStorage = (): KeyValueStorage => ({
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
});
