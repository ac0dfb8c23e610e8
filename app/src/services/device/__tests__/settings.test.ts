import { findBestLanguageTag } from 'react-native-localize';
import { deviceLanguage } from '../language';

jest.mock('react-native-localize', () => ({ findBestLanguageTag: jest.fn() }));

function addressFrom(config: { SERVER_URL?: string }): string {
  jest.resetModules();
  jest.doMock('react-native-config', () => config);
  return jest.requireActual<{ serverAddress: string }>('../serverAddress')
    .serverAddress;
}

test('the server address loses its trailing slash', () => {
  expect(addressFrom({ SERVER_URL: 'https://school.example/' })).toBe(
    'https://school.example',
  );
});

test('a build with no server address names the setting', () => {
  expect(() => addressFrom({})).toThrow('SERVER_URL');
});

test("the language is the device's, and otherwise Turkish", () => {
  jest
    .mocked(findBestLanguageTag)
    .mockReturnValueOnce({ languageTag: 'en', isRTL: false });
  expect([deviceLanguage(), deviceLanguage()]).toEqual(['en', 'tr']);
  expect(findBestLanguageTag).toHaveBeenCalledWith(['tr', 'en']);
});
