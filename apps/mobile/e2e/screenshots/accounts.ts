import type { Account, TestBackend } from "../support/test-backend";

export const NEW_VENUE_NAME = "Vinárna a vinotéka U Svatého Vavřince";

function requestVenue(member: Account, name: string) {
  return member.claims.createClaim({
    venue: { name, address: "Kozí 3, Olomouc", lat: 49.59, lng: 17.25, country: "CZ" },
    message: "Máme dávkovač s argonem na osm lahví.",
  });
}

export function createNewMember(backend: TestBackend) {
  return backend.createMember("Małgorzata Wiśniewska");
}

/** Runs the empty venue `NEW_VENUE_NAME`, and has a claim in each status. */
export async function createNewOperator(backend: TestBackend) {
  const member = await createNewMember(backend);
  const { admin } = await backend.signIn("admin");
  await admin.approveClaim((await requestVenue(member, NEW_VENUE_NAME)).id);
  await admin.rejectClaim((await requestVenue(member, "Bistro Na Rohu")).id, {
    reason: "Nepodařilo se nám ověřit systém pro uchování vína.",
  });
  await requestVenue(member, "Sklípek Pod Hradbami");
  return { ...member, session: { ...member.session, user: await member.account.getUser() } };
}

export async function signInWithEmptyQueues(backend: TestBackend) {
  const account = await backend.signIn("admin");
  const { admin } = account;
  for (const { id } of (await admin.listClaims()).items) await admin.approveClaim(id);
  for (const { id } of (await admin.listReports()).items) await admin.resolveReport(id);
  return account;
}

/** Two venues wait without a claim, as they do after an import. */
export async function signInWithUnclaimedVenues(backend: TestBackend) {
  const account = await backend.signIn("admin");
  for (const name of ["Na Úponku", "Vývrtka a knihy"])
    await account.admin.setVenueStatus((await backend.getVenueByName(name)).id, {
      status: "pending",
    });
  return account;
}
