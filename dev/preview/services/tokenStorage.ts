import type { TokenStorage } from '@services/types';

const TOKENS_KEY = 'preview.tokens';

export const createBrowserTokenStorage = (): TokenStorage => ({
  readTokens: async () => localStorage.getItem(TOKENS_KEY),
  writeTokens: async serializedTokens =>
    localStorage.setItem(TOKENS_KEY, serializedTokens),
  clearTokens: async () => localStorage.removeItem(TOKENS_KEY),
});
