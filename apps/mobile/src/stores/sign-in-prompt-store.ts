import type { Session } from "@decivino/validators";
import { create } from "zustand";
import { endSession, getActiveSession } from "./session-store";

type SignInPromptState = { resolvers: ((session: Session | null) => void)[] };

export const useSignInPromptStore = create<SignInPromptState>(() => ({ resolvers: [] }));

export function useIsSignInPromptOpen(): boolean {
  return useSignInPromptStore((state) => state.resolvers.length > 0);
}

/** Opens sign-in over the current screen. Resolves with the session, or `null` if the user leaves. */
export function promptSignIn(): Promise<Session | null> {
  return new Promise((resolve) =>
    useSignInPromptStore.setState(({ resolvers }) => ({ resolvers: [...resolvers, resolve] })),
  );
}

export function closeSignInPrompt(): void {
  const { resolvers } = useSignInPromptStore.getState();
  const session = getActiveSession();
  if (!session) endSession();
  useSignInPromptStore.setState({ resolvers: [] });
  for (const resolve of resolvers) resolve(session);
}
