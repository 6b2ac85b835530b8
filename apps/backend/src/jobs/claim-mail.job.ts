import { getVenue } from "../controllers/venues.controller";
import type { BackendDependencies } from "../dependencies";
import { renderClaimDecisionMail } from "../mail/messages";
import { toOwnClaim } from "../models/claim.model";

/** Sends nothing if the claimant has deleted their account since the decision. */
export async function sendClaimDecisionMail(
  { dataStore, mailSender, config }: BackendDependencies,
  claimId: string,
): Promise<void> {
  const claim = await dataStore.claims.findClaim(claimId);
  if (!claim) return;
  const [claimant] = await dataStore.users.listUsers([claim.userId]);
  if (!claimant) return;
  const venue = await getVenue(dataStore, claim.venueId);
  await mailSender.send(await renderClaimDecisionMail(claimant, toOwnClaim(claim, venue), config));
}
