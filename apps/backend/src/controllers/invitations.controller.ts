import type { Invitation, List, ReceivedInvitation, TeamRole, User } from "@decivino/validators";
import type { Repositories } from "../data-store/data-store";
import type { BackendDependencies, StoreDependencies } from "../dependencies";
import { NotFoundError, RequestError } from "../errors";
import {
  createInvitationRecord,
  hashInvitedAddress,
  isInvitationOpen,
  renewInvitation,
  type InvitationRecord,
  type InvitedAddress,
} from "../models/invitation.model";
import { groupItems } from "../group-items";
import { assertVenueOwner } from "./authorization";
import { indexById } from "./index-by-id";
import { grantOperatorAccess } from "./operator-access";
import { consumeRateLimits } from "./rate-limits";
import { listTeamMembers, loadOperatedVenues } from "./teams.controller";
import { runUserTransaction } from "./user-transaction";
import { lockVenue } from "./venues.controller";

/** Saves `invitations`, and queues one e-mail for each address that names all its venues. */
export async function issueInvitations(
  transaction: Repositories,
  invitations: InvitationRecord[],
): Promise<void> {
  await transaction.invitations.saveInvitations(invitations);
  await transaction.invitations.addInvitedAddresses(
    invitations.map((invitation) => ({
      venueId: invitation.venueId,
      addressHash: hashInvitedAddress(invitation),
    })),
  );
  for (const group of groupItems(invitations, ({ email }) => email).values()) {
    const invitationIds = group.map(({ id }) => id);
    await transaction.jobs.enqueueJob({ type: "invitation_mail", invitationIds });
  }
}

async function findTeamRole(
  repositories: Repositories,
  { venueId, email }: InvitedAddress,
): Promise<TeamRole | undefined> {
  const members = await listTeamMembers(repositories, [venueId]);
  return members.find((member) => member.email === email)?.role;
}

function createMembershipError(venueId: string): RequestError {
  return new RequestError("already_team_member", `email is on the team of venue ${venueId}`);
}

/** Never looks `address.email` up among the users, so nothing reveals whether it has an account. */
export function sendInvitation(
  { dataStore, clock, config }: BackendDependencies,
  inviter: User,
  address: InvitedAddress,
  maxRole?: TeamRole,
): Promise<Invitation> {
  const { venueId, email } = address;
  const inviterId = inviter.role === "admin" ? null : inviter.id;
  return runUserTransaction(dataStore, inviter.id, async (transaction) => {
    await lockVenue(transaction, venueId);
    await assertVenueOwner(transaction, inviter, venueId);
    const newInvitation = createInvitationRecord(address, inviterId, clock.now(), maxRole);
    const currentRole = await findTeamRole(transaction, address);
    if (currentRole === "owner" || currentRole === newInvitation.role) {
      throw createMembershipError(venueId);
    }

    const venueInvitations = await transaction.invitations.listInvitations("venueId", [venueId]);
    const stored = venueInvitations.find((candidate) => candidate.email === email);
    const invitation = stored ? renewInvitation(stored, newInvitation) : newInvitation;
    if (invitation === stored) return invitation;

    await consumeRateLimits(transaction, config, {
      invitationsPerVenueAndEmail: `${venueId} ${email}`,
      invitationsPerOwner: inviterId ?? undefined,
    });
    await issueInvitations(transaction, [invitation]);
    return invitation;
  });
}

/** Locks the invitation's venue. */
async function lockInvitation(
  transaction: Repositories,
  invitationId: string,
): Promise<InvitationRecord | undefined> {
  const { invitations, venues } = transaction;
  const [invitation] = await invitations.listInvitations("id", [invitationId]);
  if (!invitation) return undefined;
  await venues.lockVenues([invitation.venueId]);
  return (await invitations.listInvitations("id", [invitationId]))[0];
}

export function revokeInvitation(
  { dataStore }: StoreDependencies,
  venueId: string,
  invitationId: string,
): Promise<void> {
  return dataStore.runTransaction(async (transaction) => {
    const invitation = await lockInvitation(transaction, invitationId);
    if (invitation?.venueId !== venueId) return;
    if (invitation.isAccepted) throw createMembershipError(venueId);
    await transaction.invitations.deleteInvitations({ id: invitationId });
  });
}

export async function listReceivedInvitations(
  { dataStore, clock }: StoreDependencies,
  email: string,
): Promise<List<ReceivedInvitation>> {
  const invitations = (await dataStore.invitations.listInvitations("email", [email])).filter(
    (invitation) => isInvitationOpen(invitation, clock.now()),
  );
  const venuesById = indexById(
    await dataStore.venues.listVenues(invitations.map(({ venueId }) => venueId)),
  );
  const items = invitations.flatMap((invitation) => {
    const venue = venuesById.get(invitation.venueId);
    return venue ? { ...invitation, venueName: venue.name, venueAddress: venue.address } : [];
  });
  return { items };
}

export function acceptInvitation(
  { dataStore, clock }: StoreDependencies,
  userId: string,
  invitationId: string,
): Promise<User> {
  return runUserTransaction(dataStore, userId, async (transaction, user) => {
    const now = clock.now();
    const invitation = await lockInvitation(transaction, invitationId);
    if (invitation?.email !== user.email || invitation.expiresAt <= now.toISOString()) {
      throw new NotFoundError("invitation", invitationId);
    }
    const { venueId, role, isAccepted } = invitation;
    if (!isAccepted && (await findTeamRole(transaction, invitation)) !== "owner") {
      await grantOperatorAccess(transaction, { userId, venueId, role }, now);
    }
    await transaction.invitations.saveInvitations([{ ...invitation, isAccepted: true }]);
    return loadOperatedVenues(transaction, user);
  });
}

export function declineInvitation(
  { dataStore }: StoreDependencies,
  userId: string,
  invitationId: string,
): Promise<void> {
  return runUserTransaction(dataStore, userId, async (transaction, user) => {
    const invitation = await lockInvitation(transaction, invitationId);
    if (invitation?.email !== user.email) return;
    if (invitation.isAccepted) {
      throw new RequestError("already_operator", `invitation ${invitationId} is already accepted`);
    }
    await transaction.invitations.deleteInvitations({ id: invitationId });
  });
}
