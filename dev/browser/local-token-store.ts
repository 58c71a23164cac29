import type { TokenStore } from '@/lib/ports/token-store';

const KEY = 'session';

export const localTokenStore: TokenStore = {
  read: () => Promise.resolve(localStorage.getItem(KEY)),
  write(token) {
    if (token === null) localStorage.removeItem(KEY);
    else localStorage.setItem(KEY, token);
    return Promise.resolve();
  },
};
