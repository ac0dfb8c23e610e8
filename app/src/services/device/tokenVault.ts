import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { oneAtATime } from './oneAtATime';
import { storage } from './storage';

const ENTRY = { service: 'examresults.token' };
const INSTALLED_KEY = 'device.installed';

const inTurn = oneAtATime();

/** The iOS keychain outlives an uninstall and storage does not, so no marker means a stranger's token. */
async function dropEarlierInstall(): Promise<void> {
  if ((await storage.getItem(INSTALLED_KEY)) === null) {
    await resetGenericPassword(ENTRY);
    await storage.setItem(INSTALLED_KEY, 'yes');
  }
}

export function readToken(): Promise<string | null> {
  return inTurn(async () => {
    await dropEarlierInstall();
    const entry = await getGenericPassword(ENTRY);
    return entry ? entry.password : null;
  });
}

export function saveToken(token: string): Promise<void> {
  return inTurn(async () => {
    await dropEarlierInstall();
    const saved = await setGenericPassword('token', token, {
      ...ENTRY,
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    });
    if (!saved) {
      throw new Error('The keychain refused the token.');
    }
  });
}

export function forgetToken(): Promise<void> {
  return inTurn(async () => {
    await resetGenericPassword(ENTRY);
  });
}
