import NetInfo from '@react-native-community/netinfo';

// Left alone, NetInfo asks a Google host whether the internet is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports the present state and each change. A state not yet known counts as connected. */
export function watchConnection(
  listener: (connected: boolean) => void,
): () => void {
  return NetInfo.addEventListener(state => listener(state.isConnected ?? true));
}
