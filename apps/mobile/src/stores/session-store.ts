import { sessionSchema, type Session, type User } from "@decivino/validators";
import { z } from "zod";
import { create } from "zustand";
import { persist } from "zustand/middleware";
import { createPersistOptions } from "./persisted-store";

const storedSessionSchema = z.object({ session: sessionSchema.nullable() });
type StoredSession = z.output<typeof storedSessionSchema>;

type SessionState = StoredSession & {
  /** An expired session leaves storage at once, but keeps its screens mounted during the sign-in prompt. */
  isExpired: boolean;
};

export const useSessionStore = create<SessionState>()(
  persist((): SessionState => ({ session: null, isExpired: false }), {
    ...createPersistOptions<SessionState, StoredSession>("session", storedSessionSchema),
    partialize: ({ session, isExpired }) => ({ session: isExpired ? null : session }),
  }),
);

export function getActiveSession(): Session | null {
  const { session, isExpired } = useSessionStore.getState();
  return isExpired ? null : session;
}

/** Is `undefined` for a guest and for an expired session, and changes with each sign-in. */
export function useActiveToken(): string | undefined {
  return useSessionStore(({ session, isExpired }) => (isExpired ? undefined : session?.token));
}

export function useCurrentUser(): User | null {
  return useSessionStore((state) => state.session?.user ?? null);
}

export function useIsVenueOperator(venueId: string): boolean {
  return useCurrentUser()?.operatedVenueIds.includes(venueId) ?? false;
}

export function startSession(session: Session): void {
  useSessionStore.setState({ session, isExpired: false });
}

export function expireSession(): void {
  useSessionStore.setState({ isExpired: true });
}

export function endSession(): void {
  useSessionStore.setState({ session: null, isExpired: false });
}

/** Ignores a response that arrives after `user` has signed out. */
export function updateSessionUser(user: User): void {
  const { session } = useSessionStore.getState();
  if (session?.user.id === user.id) useSessionStore.setState({ session: { ...session, user } });
}
