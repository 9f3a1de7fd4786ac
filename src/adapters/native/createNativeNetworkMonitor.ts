import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../BackupAdapters';

export function createNativeNetworkMonitor(): NetworkMonitor {
  // By default NetInfo polls a third-party host on iOS to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected, type, details }) =>
        listener({
          // An unknown status is null, and a request is the way to find out.
          isConnected: isConnected !== false,
          // Android reports a VPN as its own type, and marks it as expensive over mobile data.
          isCellular: type === 'cellular' || (type === 'vpn' && details.isConnectionExpensive),
        }),
      ),
  };
}
