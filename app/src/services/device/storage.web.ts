import type { KeyValueStore } from './types';

/** A full or blocked store throws; callers expect a rejection. */
function settle<T>(call: () => T): Promise<T> {
  return new Promise(resolve => resolve(call()));
}

export const storage: KeyValueStore = {
  getItem: key => settle(() => window.localStorage.getItem(key)),
  setItem: (key, value) =>
    settle(() => window.localStorage.setItem(key, value)),
  removeItem: key => settle(() => window.localStorage.removeItem(key)),
};
