import NetInfo from '@react-native-community/netinfo';

// Left alone, NetInfo polls a Google address to test reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports the state now and at each change. */
export function watchConnection(report: (online: boolean) => void): () => void {
  return NetInfo.addEventListener((state) => report(state.isConnected !== false));
}
