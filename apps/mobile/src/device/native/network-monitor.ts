import NetInfo from "@react-native-community/netinfo";
import type { NetworkMonitor } from "../device-services";

export function createNetworkMonitor(): NetworkMonitor {
  // The reachability check polls a Google host; the app's own requests show whether the backend answers.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // An unknown state counts as connected, so that it never blocks a request.
    subscribeToConnection: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected ?? true)),
  };
}
