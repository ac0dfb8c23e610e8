import { setGenericPassword } from 'react-native-keychain';
import { forgetToken, readToken, saveToken } from '../tokenVault';

const mockKeychain = new Map<string, string>();
const mockStorage = new Map<string, string>();

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this-device-only' },
  getGenericPassword: async ({ service }: { service: string }) =>
    mockKeychain.has(service) && { password: mockKeychain.get(service) },
  setGenericPassword: jest.fn(
    async (_user: string, password: string, { service }: { service: string }) =>
      mockKeychain.set(service, password),
  ),
  resetGenericPassword: async ({ service }: { service: string }) =>
    mockKeychain.delete(service),
}));
jest.mock('../storage', () => ({
  storage: {
    getItem: async (key: string) => mockStorage.get(key) ?? null,
    setItem: async (key: string, value: string) => mockStorage.set(key, value),
  },
}));

beforeEach(() => {
  mockKeychain.clear();
  mockStorage.clear();
});

test('the token is kept in the keychain alone, for this device only', async () => {
  await saveToken('secret');

  expect(await readToken()).toBe('secret');
  expect(setGenericPassword).toHaveBeenLastCalledWith(
    expect.any(String),
    'secret',
    expect.objectContaining({ accessible: 'this-device-only' }),
  );
  expect([...mockStorage]).toEqual([['device.installed', 'yes']]);
});

test('a token that outlived an uninstall is destroyed, not read', async () => {
  await saveToken('secret');
  mockStorage.clear();

  expect(await readToken()).toBeNull();
  expect(mockKeychain.size).toBe(0);
});

test('forgetting wins over a save that was still running', async () => {
  await Promise.all([saveToken('secret'), forgetToken()]);
  expect(await readToken()).toBeNull();
});

test('a refused save rejects', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);
  await expect(saveToken('secret')).rejects.toThrow('refused');
});
