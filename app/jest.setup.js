// The native modules that every screen reaches. A test may replace any of them with its own.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-config', () => ({
  SERVER_URL: 'https://results.test',
}));
jest.mock('react-native-localize', () => ({
  findBestLanguageTag: () => ({ languageTag: 'en' }),
}));
jest.mock('@react-native-async-storage/async-storage', () => {
  const values = new Map();
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async key => void values.delete(key),
  };
});
jest.mock('react-native-keychain', () => {
  let entry = false;
  return {
    ACCESSIBLE: {},
    getGenericPassword: async () => entry,
    setGenericPassword: async (username, password) => (entry = { password }),
    resetGenericPassword: async () => void (entry = false),
  };
});
jest.mock(
  'react-native-blob-util',
  () => require('./src/services/device/__tests__/fakePhone').blobUtil,
);
