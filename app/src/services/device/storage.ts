import AsyncStorage from '@react-native-async-storage/async-storage';
import { NativeModules, Platform } from 'react-native';
import type { KeyValueStore } from './types';

/** StorageCompactorModule.kt in the Android project. */
interface StorageCompactor {
  compact(): Promise<void>;
}

/**
 * The library's default store, not `createAsyncStorage`: on iOS this one is plain files that are
 * rewritten whole and left out of backups. On Android it is SQLite, whose write-ahead log keeps
 * old values until it is compacted. So to erase a value, remove it; overwriting is not enough.
 */
export const storage: KeyValueStore = {
  getItem: key => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  async removeItem(key) {
    await AsyncStorage.removeItem(key);
    if (Platform.OS === 'android') {
      await (NativeModules.StorageCompactor as StorageCompactor).compact();
    }
  },
};
