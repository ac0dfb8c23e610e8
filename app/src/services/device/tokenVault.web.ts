import { storage } from './storage.web';

/** A browser has no keystore. The server's content security policy keeps foreign scripts away from this. */
const TOKEN_KEY = 'device.token';

export function readToken(): Promise<string | null> {
  return storage.getItem(TOKEN_KEY);
}

export function saveToken(token: string): Promise<void> {
  return storage.setItem(TOKEN_KEY, token);
}

export function forgetToken(): Promise<void> {
  return storage.removeItem(TOKEN_KEY);
}
