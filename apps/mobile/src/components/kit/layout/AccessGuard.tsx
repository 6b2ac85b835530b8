import type { User } from "@decivino/validators";
import { Redirect } from "expo-router";
import type { ReactNode } from "react";
import { useCurrentUser } from "@/stores/session-store";

const RANK_BY_ROLE: Record<User["role"], number> = { member: 0, operator: 1, admin: 2 };

type AccessGuardProps = { minimumRole: User["role"]; children: ReactNode };

/** Sends a user below `minimumRole` to the Profile tab. The backend enforces the same rule. */
export function AccessGuard({ minimumRole, children }: AccessGuardProps): ReactNode {
  const user = useCurrentUser();
  return user && RANK_BY_ROLE[user.role] >= RANK_BY_ROLE[minimumRole] ? (
    children
  ) : (
    <Redirect href="/profile" />
  );
}
