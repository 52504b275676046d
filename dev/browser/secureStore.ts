import type { SecureStore } from '../../src/services/device';

export const browserSecureStore: SecureStore = {
  getItem: (key) => Promise.resolve(localStorage.getItem(key)),
  setItem(key, value) {
    localStorage.setItem(key, value);
    return Promise.resolve();
  },
  deleteItem(key) {
    localStorage.removeItem(key);
    return Promise.resolve();
  },
};
