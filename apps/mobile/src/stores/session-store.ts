import { sessionSchema, type Session, type User } from "@decivino/validators";
import { z } from "zod";
import { create } from "zustand";
import { persist } from "zustand/middleware";
import { createPersistOptions } from "./persisted-store";

const storedSessionSchema = z.object({
  session: sessionSchema.nullable(),
  /** When this session last asked for the deletion of its account. */
  deletionRequestedAtMs: z.number().nullable().default(null),
});
type StoredSession = z.output<typeof storedSessionSchema>;

type SessionState = StoredSession & {
  /** An expired session leaves storage at once, but keeps its screens mounted during the sign-in prompt. */
  isExpired: boolean;
  /** Until the next sign-in, the screens keep this user's drafts, even if the prompt is dismissed. */
  expiredUserId: string | null;
  screenResetCount: number;
};

const GUEST_STATE = { session: null, isExpired: false, deletionRequestedAtMs: null };

export const useSessionStore = create<SessionState>()(
  persist((): SessionState => ({ ...GUEST_STATE, expiredUserId: null, screenResetCount: 0 }), {
    ...createPersistOptions<SessionState, StoredSession>("session", storedSessionSchema),
    partialize: ({ session, isExpired, deletionRequestedAtMs }) => ({
      session: isExpired ? null : session,
      deletionRequestedAtMs,
    }),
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

/** Increases when a user signs out, and when another user signs in after an expiry. */
export function useScreenResetCount(): number {
  return useSessionStore((state) => state.screenResetCount);
}

export function startSession(session: Session): void {
  useSessionStore.setState(({ expiredUserId, screenResetCount }) => ({
    ...GUEST_STATE,
    session,
    expiredUserId: null,
    screenResetCount:
      screenResetCount + Number(expiredUserId !== null && expiredUserId !== session.user.id),
  }));
}

export function expireSession(): void {
  useSessionStore.setState(({ session }) => ({
    isExpired: true,
    expiredUserId: session?.user.id ?? null,
  }));
}

export function endSession(): void {
  useSessionStore.setState(({ screenResetCount }) => ({
    ...GUEST_STATE,
    screenResetCount: screenResetCount + Number(getActiveSession() !== null),
  }));
}

export function recordDeletionRequest(): void {
  useSessionStore.setState({ deletionRequestedAtMs: Date.now() });
}

/** Ignores a response that arrives after `user` has signed out. */
export function updateSessionUser(user: User): void {
  const { session } = useSessionStore.getState();
  if (session?.user.id === user.id) useSessionStore.setState({ session: { ...session, user } });
}
