import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { watchConnection } from '../connectivity';

jest.mock('@react-native-community/netinfo', () => {
  const library = {
    probes: true,
    configure(settings: { reachabilityShouldRun: () => boolean }): void {
      library.probes = settings.reachabilityShouldRun();
    },
    addEventListener: jest.fn(),
  };
  return library;
});

test('the reachability probe is off before anything listens', () => {
  expect(NetInfo).toHaveProperty('probes', false);
});

test('only a link known to be down is offline', () => {
  const stop = jest.fn();
  jest.mocked(NetInfo.addEventListener).mockImplementation(report => {
    for (const isConnected of [null, false, true]) {
      report({ isConnected, isInternetReachable: false } as NetInfoState);
    }
    return stop;
  });
  const listener = jest.fn();

  watchConnection(listener)();
  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
  expect(stop).toHaveBeenCalledTimes(1);
});
