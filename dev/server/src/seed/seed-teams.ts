import type { Repositories } from "@decivino/backend/data-store/data-store";
import { createInvitationRecord } from "@decivino/backend/models/invitation.model";
import { DIGEST_KINDS } from "@decivino/backend/models/notice.model";
import type { UserRecord, VenueRecord } from "@decivino/backend/models/records";
import { applyVenueDecision } from "@decivino/backend/models/venue-status.model";
import { createVenueRecord } from "@decivino/backend/models/venue.model";
import type { NewVenue } from "@decivino/validators";
import { createSampleId } from "./builders/identifiers";
import { subtractDays } from "./builders/timestamps";
import type { SampleUsers } from "./builders/users";
import { getVenueByName, type SampleVenue } from "./builders/venues";
import { TEST_OPERATOR_VENUES } from "./content/scenarios";
import { TEST_LOGINS } from "./test-logins";

const PRAGUE = { lat: 50.08804, lng: 14.42076, country: "CZ" };
const OLOMOUC = { lat: 49.59552, lng: 17.25175, country: "CZ" };

/** Imported without coordinates. A pending claim proposes a duplicate of the second. */
const IMPORTED_VENUES = [
  { name: "Malá Dekanterie", address: "Vinná 14, Praha 2", ...PRAGUE, email: TEST_LOGINS.member },
  {
    name: "Vinárna U Sedmé kašny",
    address: "Olomouc",
    ...OLOMOUC,
    email: "majitel@sedma-kasna.example",
  },
];

const FAVOURITE_COUNT = 17;
const SUBSCRIBER_COUNT = 11;

function buildImportedVenue(fields: NewVenue, now: Date): VenueRecord {
  const venue = {
    ...createVenueRecord(fields, "pending", now),
    id: createSampleId("venue", fields.name),
    isPositionApproximate: true,
  };
  return applyVenueDecision(venue, { status: "approved" });
}

/** Otherwise every sample operator would get a digest at the first start. */
async function markDigestsSent(
  transaction: Repositories,
  users: UserRecord[],
  now: Date,
): Promise<void> {
  const sentAt = now.toISOString();
  for (const { id: userId } of users) {
    for (const kind of DIGEST_KINDS)
      await transaction.digests.markSent({ userId, kind, sentAt }, sentAt);
  }
}

export async function seedTeams(
  transaction: Repositories,
  venues: SampleVenue[],
  { members, testUsers }: SampleUsers,
  now: Date,
): Promise<void> {
  const invitedAt = subtractDays(now, 2);
  const createdAt = invitedAt.toISOString();
  const venueId = getVenueByName(venues, TEST_OPERATOR_VENUES[0]).venue.id;
  const staffAddress = { venueId, email: "barbora@treti-deci.example" };
  const invitations = [createInvitationRecord(staffAddress, testUsers.operator.id, invitedAt)];
  for (const { email, ...fields } of IMPORTED_VENUES) {
    const venue = buildImportedVenue(fields, invitedAt);
    await transaction.venues.saveVenues([venue]);
    invitations.push(createInvitationRecord({ venueId: venue.id, email }, null, invitedAt));
  }
  await transaction.invitations.saveInvitations(
    invitations.map((invitation) => ({
      ...invitation,
      id: createSampleId("invitation", invitation.email),
    })),
  );

  await transaction.operators.addLink({
    userId: testUsers.staff.id,
    venueId,
    role: "staff",
    createdAt,
  });
  for (const { id: userId } of members.slice(0, FAVOURITE_COUNT)) {
    await transaction.favourites.addLink({ userId, venueId, createdAt });
  }
  for (const { id: userId } of members.slice(0, SUBSCRIBER_COUNT)) {
    const tokenHash = createSampleId("session", userId);
    await transaction.subscriptions.addLink({ userId, venueId, createdAt });
    await transaction.sessions.insertSession({
      tokenHash,
      userId,
      createdAt,
      lastUsedAt: createdAt,
    });
    await transaction.pushTokens.saveToken({
      token: userId,
      platform: "ios",
      language: null,
      sessionTokenHash: tokenHash,
    });
  }
  const operators = venues.flatMap(({ operator }) => operator ?? []);
  await markDigestsSent(transaction, [...operators, testUsers.staff, testUsers.admin], now);
}
