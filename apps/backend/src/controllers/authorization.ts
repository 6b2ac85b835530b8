import type { OperatedResource, OperatorAccess } from "@decivino/common";
import type { Report, User } from "@decivino/validators";
import type { Repositories } from "../data-store/data-store";
import { NotFoundError, RequestError } from "../errors";

/** Operators handle reports of wrong information; reports of abuse go only to administrators. */
export function isOperatorReport({ targetType }: Report): boolean {
  return targetType === "venue" || targetType === "wine";
}

async function findOwningVenueId(
  repositories: Repositories,
  resource: OperatedResource,
  id: string,
): Promise<string | undefined> {
  switch (resource) {
    case "venue":
      return (await repositories.venues.findVenue(id))?.id;
    case "wine":
      return (await repositories.wines.findWine(id))?.venueId;
    case "event":
      return (await repositories.events.findEvent(id))?.venueId;
    case "rating":
      return (await repositories.ratings.findRating(id))?.venueId;
    case "report": {
      const report = await repositories.reports.findReport(id);
      return report && isOperatorReport(report) ? report.venueId : undefined;
    }
  }
}

/** An administrator has the rights of an owner. */
export async function assertVenueOwner(
  { operators }: Repositories,
  user: User,
  venueId: string,
): Promise<void> {
  if (user.role === "admin") return;
  const links = await operators.listByUser(user.id);
  if (links.some((link) => link.venueId === venueId && link.role === "owner")) return;
  throw new RequestError("forbidden", `the caller is not an owner of venue ${venueId}`);
}

export async function assertOperatorAccess(
  repositories: Repositories,
  user: User,
  { operatorOf: resource, isOwnerRequired }: OperatorAccess,
  id: string,
): Promise<void> {
  const venueId = await findOwningVenueId(repositories, resource, id);
  if (!venueId) throw new NotFoundError(resource, id);
  if (user.role !== "admin" && !user.operatedVenueIds.includes(venueId)) {
    throw new RequestError("forbidden", `${resource} with id ${id} belongs to another operator`);
  }
  if (isOwnerRequired) await assertVenueOwner(repositories, user, venueId);
}

export function assertNotSuspended(user: Pick<User, "suspended">): void {
  if (user.suspended) throw new RequestError("account_suspended", "the account is suspended");
}
