import { create } from "zustand";

type ConnectivityState = {
  /** True from a lost connection or an unanswered request until the backend answers again. */
  isOffline: boolean;
};

export const useConnectivityStore = create<ConnectivityState>(() => ({ isOffline: false }));

export function useIsOffline(): boolean {
  return useConnectivityStore((state) => state.isOffline);
}

export function setOffline(isOffline: boolean): void {
  if (useConnectivityStore.getState().isOffline !== isOffline)
    useConnectivityStore.setState({ isOffline });
}
