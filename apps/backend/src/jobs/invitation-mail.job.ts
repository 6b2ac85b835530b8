import type { BackendDependencies } from "../dependencies";
import { renderInvitationMail } from "../mail/messages";
import { isInvitationOpen } from "../models/invitation.model";

/** `invitationIds` share an address and a role. Those that have been answered or revoked are left out. */
export async function sendInvitationMail(
  { dataStore, mailSender, clock, config }: BackendDependencies,
  invitationIds: string[],
): Promise<void> {
  const invitations = (await dataStore.invitations.listInvitations("id", invitationIds)).filter(
    (invitation) => isInvitationOpen(invitation, clock.now()),
  );
  const [invitation] = invitations;
  const [venue, ...otherVenues] = await dataStore.venues.listVenues(
    invitations.map(({ venueId }) => venueId),
  );
  if (!invitation || !venue) return;
  await mailSender.send(await renderInvitationMail(invitation, [venue, ...otherVenues], config));
}
