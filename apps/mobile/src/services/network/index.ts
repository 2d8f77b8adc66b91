import NetInfo from '@react-native-community/netinfo';

/** Online means that the company's server answers. Left alone, netinfo would probe Google. */
export function watchNetwork(
  serverUrl: string,
  listener: (online: boolean) => void,
): () => void {
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async response => response.ok,
    reachabilityShouldRun: () => serverUrl !== '',
  });
  // Null means "not known yet", which must not stop a punch.
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    listener(
      isConnected !== false &&
        (serverUrl === '' || isInternetReachable !== false),
    ),
  );
}
