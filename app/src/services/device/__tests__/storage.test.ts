import { NativeModules, Platform } from 'react-native';
import { storage } from '../storage';

const mockValues = new Map<string, string>();

jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: async (key: string) => mockValues.get(key) ?? null,
  setItem: async (key: string, value: string) => mockValues.set(key, value),
  removeItem: async (key: string) => {
    await Promise.resolve();
    mockValues.delete(key);
  },
}));

test.each([
  ['android', [0]],
  ['ios', []],
] as const)(
  'on %s, only a database is compacted, and after the removal',
  async (os, expected) => {
    jest.replaceProperty(Platform, 'OS', os);
    const valuesAtCompaction: number[] = [];
    NativeModules.StorageCompactor = {
      compact: async () => valuesAtCompaction.push(mockValues.size),
    };
    await storage.setItem('cache', 'marks');
    expect(await storage.getItem('cache')).toBe('marks');

    await storage.removeItem('cache');
    expect(await storage.getItem('cache')).toBeNull();
    expect(valuesAtCompaction).toEqual(expected);
  },
);
