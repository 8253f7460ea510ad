import NetInfo from '@react-native-community/netinfo';

/** On 2G a probe waits behind a photo upload, which going offline would abort. */
const PROBE_TIMEOUT_MS = 60_000;

/** Tells `listener` whether the server is reachable. Returns the unsubscribe function. */
export function subscribeToConnectivity(
  apiBaseUrl: string,
  listener: (isOnline: boolean) => void,
): () => void {
  // The default probes of netinfo and of Android call Google, and say nothing about our server.
  NetInfo.configure({
    reachabilityUrl: `${apiBaseUrl.replace(/\/$/, '')}/reachability`,
    reachabilityRequestTimeout: PROBE_TIMEOUT_MS,
    useNativeReachability: false,
    async reachabilityTest(response) {
      const isReachable = response.status === 204;
      // netinfo still emits Android's result, and corrects it only when the probe's result changes.
      listener(isReachable);
      return isReachable;
    },
  });
  // Both fields are `null` while unknown, which counts as online.
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    listener(isConnected !== false && isInternetReachable !== false),
  );
}
