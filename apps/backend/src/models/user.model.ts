import { randomUUID } from "node:crypto";
import type { Language, User } from "@decivino/validators";
import type { UserRecord } from "./records";

export function createUserRecord(email: string, language: Language, now: Date): UserRecord {
  return {
    id: randomUUID(),
    email,
    displayName: null,
    isAdmin: false,
    language,
    notificationsEnabled: true,
    operatorDigestEnabled: true,
    adminDigestEnabled: true,
    suspended: false,
    createdAt: now.toISOString(),
  };
}

export function toUser({ isAdmin, ...user }: UserRecord, operatedVenueIds: string[]): User {
  const nonAdminRole = operatedVenueIds.length > 0 ? "operator" : "member";
  return { ...user, role: isAdmin ? "admin" : nonAdminRole, operatedVenueIds };
}
