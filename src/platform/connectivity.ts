import NetInfo from '@react-native-community/netinfo';

// Left on, the reachability probe would poll a Google host every minute.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports the present state, then each change. Unknown counts as online. */
export function watchConnectivity(listener: (online: boolean) => void): () => void {
  let reported: boolean | undefined;
  return NetInfo.addEventListener(({ isConnected }) => {
    const online = isConnected !== false;
    if (online === reported) return;
    reported = online;
    listener(online);
  });
}
