import type { FetchFunction } from "@decivino/common";
import type { NetworkMonitor } from "@/device/device-services";
import type { FakeDevice } from "./fake-device";

function rejectOnAbort(signal: RequestInit["signal"]): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal?.addEventListener("abort", () => reject(new Error("The request was aborted")));
  });
}

export function createFakeFetch(device: FakeDevice, fetch: FetchFunction): FetchFunction {
  return async (url, init) => {
    const { networkMode } = device.getState();
    const message = `networkMode is ${networkMode}`;
    switch (networkMode) {
      case "online":
        return fetch(url, init);
      case "offline":
      case "unreachable":
        throw new TypeError(message);
      case "hang":
        return rejectOnAbort(init.signal);
      case "server-error":
        return Response.json({ error: { code: "internal_error", message } }, { status: 500 });
      case "captive-portal":
        return new Response("<!doctype html><title>Sign in to Wi-Fi</title>", {
          headers: { "Content-Type": "text/html" },
        });
    }
  };
}

export function createFakeNetworkMonitor(device: FakeDevice): NetworkMonitor {
  return {
    subscribeToConnection: (listener) => {
      listener(device.getState().networkMode !== "offline");
      return device.subscribe((state, previousState) => {
        const isConnected = state.networkMode !== "offline";
        const wasConnected = previousState.networkMode !== "offline";
        if (isConnected !== wasConnected) listener(isConnected);
      });
    },
  };
}
