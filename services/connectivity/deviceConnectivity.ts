import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from './Connectivity';

// NetInfo's reachability probe polls a third-party URL. Our own requests show reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const deviceConnectivity: Connectivity = {
  // `isConnected` is null while the network type is unknown; a request is then worth trying.
  subscribe: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
