import { signInWithEmptyQueues, signInWithUnclaimedVenues } from "../accounts";
import type { Flow } from "../flow";
import { closeSheet, fillField, pressControl, waitForText } from "../steps";

const openQueue = (name: string) => pressControl(`admin.${name}.title`, "tab");

export const ADMIN_FLOWS: Flow[] = [
  {
    path: "/admin",
    login: signInWithUnclaimedVenues,
    scenes: {
      "admin-claims": [],
      "claim-actions-sheet": [pressControl("admin.moreActions")],
      "claim-approval-sheet": [closeSheet, pressControl("admin.approve")],
      "claim-rejection-sheet": [closeSheet, pressControl("admin.claims.reject")],
      "admin-reports": [closeSheet, openQueue("reports")],
      "admin-ratings": [openQueue("ratings")],
      "admin-rating-sheet": [pressControl("admin.moreActions")],
      "rating-hiding-sheet": [pressControl("admin.ratings.hide")],
      "admin-venues": [closeSheet, openQueue("venues")],
      "bulk-approval-sheet": [pressControl("admin.venues.bulk.approveAll")],
    },
  },
  {
    path: "/admin",
    login: signInWithEmptyQueues,
    scenes: {
      "admin-claims-empty": [],
      "admin-reports-empty": [openQueue("reports")],
      "admin-hidden-empty": [
        openQueue("ratings"),
        pressControl("admin.ratings.views.hidden.filter", "radio"),
      ],
      "admin-suspended-empty": [pressControl("admin.ratings.views.suspended.filter", "radio")],
      "admin-venues-empty": [
        openQueue("venues"),
        fillField("admin.venues.search", "qqxxzz", "searchbox"),
        waitForText("admin.venues.empty"),
      ],
    },
  },
];
