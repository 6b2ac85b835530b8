import type { Team, TeamRole, User } from "@decivino/validators";
import type { Repositories } from "../data-store/data-store";
import type { StoreDependencies } from "../dependencies";
import type { UserRecord } from "../models/records";
import { toUser } from "../models/user.model";
import { assertVenueOwner } from "./authorization";
import { indexById } from "./index-by-id";
import { createVenueNotice, enqueueNotice } from "./notices";
import { endOperatorAccess } from "./operator-access";
import { runUserTransaction } from "./user-transaction";
import { lockVenue } from "./venues.controller";

export async function listTeamMembers(
  { operators, users }: Repositories,
  venueIds: string[],
): Promise<(UserRecord & { venueId: string; role: TeamRole })[]> {
  const links = await operators.listByVenues(venueIds);
  const usersById = indexById(await users.listUsers(links.map(({ userId }) => userId)));
  return links.flatMap(({ userId, venueId, role }) => {
    const user = usersById.get(userId);
    return user ? { ...user, venueId, role } : [];
  });
}

export async function getTeam(repositories: Repositories, venueId: string): Promise<Team> {
  const invitations = await repositories.invitations.listInvitations("venueId", [venueId]);
  return {
    members: await listTeamMembers(repositories, [venueId]),
    invitations: invitations.filter(({ isAccepted }) => !isAccepted),
  };
}

/** Returns `user` with the role and the venues that it has now. */
export async function loadOperatedVenues(
  { operators }: Repositories,
  user: UserRecord,
): Promise<User> {
  const links = await operators.listByUser(user.id);
  return toUser(user, links.map(({ venueId }) => venueId).reverse());
}

/** Returns false when the locked `user` was not on the team. No invitation can bring them back. */
async function endMembership(
  transaction: Repositories,
  user: UserRecord,
  venueId: string,
): Promise<boolean> {
  const links = await transaction.operators.listByUser(user.id);
  if (!links.some((link) => link.venueId === venueId)) return false;
  await lockVenue(transaction, venueId);
  await endOperatorAccess(transaction, { userId: user.id, venueId });
  await transaction.invitations.deleteInvitations({ venueId, inviterId: user.id });
  await transaction.invitations.deleteInvitations({ venueId, email: user.email });
  return true;
}

export function leaveTeam(
  { dataStore }: StoreDependencies,
  userId: string,
  venueId: string,
): Promise<User> {
  return runUserTransaction(dataStore, userId, async (transaction, user) => {
    await endMembership(transaction, user, venueId);
    return loadOperatedVenues(transaction, user);
  });
}

type MemberRemoval = { venueId: string; userId: string; reason: string | undefined };

export function removeTeamMember(
  { dataStore, clock }: StoreDependencies,
  caller: User,
  { venueId, userId, reason }: MemberRemoval,
): Promise<void> {
  return dataStore.runTransaction(async (transaction) => {
    const member = await transaction.users.lockUser(userId);
    const venue = await lockVenue(transaction, venueId);
    // Checked again under the lock, so that two owners cannot remove each other.
    await assertVenueOwner(transaction, caller, venueId);
    const wasMember = member && (await endMembership(transaction, member, venueId));
    if (!wasMember || userId === caller.id) return;

    const kind = caller.role === "admin" ? "removedByAdmin" : "removedByOwner";
    const notice = createVenueNotice(kind, venue, reason || null);
    await enqueueNotice(transaction, userId, notice, clock.now());
  });
}
