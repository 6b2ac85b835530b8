import { createNetworkMonitor } from "@/device/native/network-monitor";
import NetInfo from "@react-native-community/netinfo";

it("reports each connection state and counts an unknown one as connected", () => {
  const listener = jest.fn();
  createNetworkMonitor().subscribeToConnection(listener);
  const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall;

  for (const isConnected of [null, false, true])
    emitState({ isConnected, isInternetReachable: false });

  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});

it("disables the polling of a third-party host", () => {
  createNetworkMonitor();

  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});
