import type { Session } from "@decivino/validators";
import { create } from "zustand";
import { createJSONStorage, type StateStorage } from "zustand/middleware";
import {
  endSession,
  getActiveSession,
  startSession,
  useSessionStore,
} from "@/stores/session-store";
import { useWineImportStore } from "@/stores/wine-import-store";

type TabMessage = "request" | { session: Session | null; isRemembered: boolean };

/** `isRemembered` is the choice to stay signed in after the browser closes. */
export const useSessionPersistenceStore = create(() => ({ isRemembered: false }));

const browserStorage: StateStorage = {
  getItem(key) {
    const rememberedValue = localStorage.getItem(key);
    if (rememberedValue !== null) useSessionPersistenceStore.setState({ isRemembered: true });
    return rememberedValue ?? sessionStorage.getItem(key);
  },
  setItem(key, value) {
    browserStorage.removeItem(key);
    if (!getActiveSession()) return;
    const { isRemembered } = useSessionPersistenceStore.getState();
    (isRemembered ? localStorage : sessionStorage).setItem(key, value);
  },
  removeItem(key) {
    localStorage.removeItem(key);
    sessionStorage.removeItem(key);
  },
};

/** Each tab has its own `sessionStorage`, so open tabs pass every sign-in and sign-out on. */
function shareSessionBetweenTabs(): void {
  const channel = new BroadcastChannel("decivino:session");

  function postSession(): void {
    const { isRemembered } = useSessionPersistenceStore.getState();
    channel.postMessage({ session: getActiveSession(), isRemembered } satisfies TabMessage);
  }

  channel.onmessage = ({ data }: MessageEvent<TabMessage>) => {
    if (data === "request") {
      if (getActiveSession()) postSession();
    } else if (data.session?.token !== useSessionStore.getState().session?.token) {
      useSessionPersistenceStore.setState({ isRemembered: data.isRemembered });
      if (data.session) startSession(data.session);
      else endSession();
    }
  };
  useSessionStore.subscribe(({ session }, { session: previousSession }) => {
    if (session?.token === previousSession?.token) return;
    // The next person at this computer makes their own choice.
    if (!session) useSessionPersistenceStore.setState({ isRemembered: false });
    postSession();
  });
  channel.postMessage("request" satisfies TabMessage);
}

/** Call it before the session store is hydrated. */
export function startSessionPersistence(): void {
  useSessionStore.persist.setOptions({ storage: createJSONStorage(() => browserStorage) });
  useSessionStore.persist.onFinishHydration(shareSessionBetweenTabs);
  // An import ends with its tab, so that the next person at this computer cannot read it.
  useWineImportStore.persist.setOptions({ storage: createJSONStorage(() => sessionStorage) });
}
