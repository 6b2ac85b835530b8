import { API } from "@decivino/common";
import { HIDDEN_RATING } from "@decivino/dev-server/seed/content/scenarios";
import type { VenueDetail } from "@decivino/validators";
import { signInWithEmptyQueues } from "../../screenshots/accounts";
import { fillField, pickFile, pressControl, waitForText } from "../../screenshots/steps";
import type { Account, TestBackend } from "../../support/test-backend";
import { fillVenueForm } from "../venue-form-steps";
import type { WriteCase } from "../write-case";

const VENUE_NAME = "Vinárna Hanácká";
const VENUE_SHEET = {
  name: "venues.csv",
  mimeType: "text/csv",
  buffer: Buffer.from(`Název;Ulice;Město\n${VENUE_NAME};Kozí 3;Brno`),
};

const openQueue = (name: string) => pressControl(`admin.${name}.title`, "tab");
const rejectClaim = pressControl("admin.claims.rejection.action");

function buildDuplicateVenue({ address, lat, lng, country }: VenueDetail) {
  return { name: VENUE_NAME, address, lat, lng, country };
}

/** Returns the options of a case whose queues hold only what `addItem` puts there. */
function createQueueOptions(
  addItem: (member: Account, venue: VenueDetail, moderator: Account) => Promise<unknown>,
) {
  const venueName = "Hanácká sklenka";
  return {
    path: "/admin",
    venueName,
    async login(backend: TestBackend) {
      const moderator = await signInWithEmptyQueues(backend);
      const member = await backend.createMember("Karel");
      await addItem(member, await backend.getVenueByName(venueName), moderator);
      return moderator;
    },
  };
}

const readVenues: WriteCase["readState"] = async ({ account }) =>
  (await account.admin.listVenues({ q: VENUE_NAME })).items;

const CLAIM_QUEUE = createQueueOptions(({ claims }, venue) =>
  claims.createClaim({ venue: buildDuplicateVenue(venue), message: "Argon." }),
);
const REPORT_QUEUE = createQueueOptions(({ reports }, { id }) =>
  reports.createReport({ targetType: "venue", targetId: id, reason: "closed_permanently" }),
);
const RATING_QUEUE = createQueueOptions(({ wines }, venue) =>
  wines.upsertRating(venue.wines[0]!.id, { stars: 1, note: "Buy watches" }),
);
const VENUE_QUEUE = createQueueOptions((_member, venue, { admin }) =>
  admin.createVenue({ ...buildDuplicateVenue(venue), status: "pending" }),
);
const findVenue = [
  openQueue("venues"),
  fillField("admin.venues.search", "qqxxzz", "searchbox"),
  waitForText("admin.venues.empty"),
  fillField("admin.venues.search", VENUE_NAME, "searchbox"),
  waitForText(new RegExp(VENUE_NAME)),
];

export const ADMIN_CASES: WriteCase[] = [
  {
    ...CLAIM_QUEUE,
    name: "approving a claim",
    endpoint: API.admin.approveClaim,
    steps: [pressControl("admin.approve"), pressControl("admin.confirmApproval")],
    recoverySteps: [waitForText("admin.claims.empty")],
    readState: readVenues,
    expectedState: [{ status: "approved", operators: [{ displayName: "Karel" }] }],
  },
  {
    ...CLAIM_QUEUE,
    name: "rejecting a claim",
    endpoint: API.admin.rejectClaim,
    steps: [pressControl("admin.claims.reject"), fillField("admin.reason", "No."), rejectClaim],
    recoverySteps: [rejectClaim, waitForText("admin.claims.alreadyDecided")],
    readState: readVenues,
    expectedState: [{ status: "hidden", operators: [] }],
  },
  {
    ...CLAIM_QUEUE,
    name: "moving a claim to an existing venue",
    endpoint: API.admin.reassignClaim,
    steps: [pressControl(/^Hanácká sklenka/), pressControl("admin.claims.reassignment.confirm")],
    recoverySteps: [waitForText("admin.claims.venueStatus.approved")],
    readState: ({ account }) => account.admin.listClaims(),
    expectedState: { items: [{ venue: { name: "Hanácká sklenka" } }] },
  },
  {
    ...REPORT_QUEUE,
    name: "resolving a report",
    endpoint: API.admin.resolveReport,
    steps: [openQueue("reports"), pressControl("operator.reports.resolve")],
    recoverySteps: [waitForText("admin.reports.empty")],
    readState: ({ account }) => account.admin.getCounts(),
    expectedState: { openReportCount: 0 },
  },
  {
    ...REPORT_QUEUE,
    name: "hiding a reported venue",
    endpoint: API.admin.setVenueStatus,
    steps: [
      openQueue("reports"),
      pressControl("admin.reports.hideVenue.action"),
      pressControl("admin.venues.hide"),
    ],
    recoverySteps: [
      pressControl("admin.reports.hideVenue.action"),
      pressControl("admin.venues.hide"),
      waitForText("admin.reports.empty"),
    ],
    readState: ({ account, venue }) => account.admin.listVenues({ q: venue.name }),
    expectedState: { items: [{ status: "hidden" }] },
  },
  {
    ...RATING_QUEUE,
    name: "hiding a rating",
    endpoint: API.admin.moderateRating,
    steps: [
      openQueue("ratings"),
      pressControl("admin.moreActions"),
      pressControl("admin.ratings.hide"),
      fillField("admin.reason", "Spam"),
      pressControl("admin.ratings.hide"),
    ],
    recoverySteps: [
      fillField("admin.reason", "Advertising"),
      pressControl("admin.ratings.hide"),
      waitForText("admin.ratings.hidden"),
    ],
    readState: ({ account }) => account.admin.listRatings({ hidden: true }),
    expectedState: {
      items: [
        { note: "Buy watches", hiddenReason: "Advertising" },
        { comment: HIDDEN_RATING.comment },
      ],
    },
  },
  {
    ...RATING_QUEUE,
    name: "suspending an author",
    endpoint: API.admin.setUserSuspended,
    steps: [
      openQueue("ratings"),
      pressControl("admin.moreActions"),
      pressControl("admin.users.suspend.author"),
      pressControl("admin.users.suspension.confirm"),
    ],
    recoverySteps: [waitForText(/^Suspended$/)],
    readState: ({ account }) => account.admin.listSuspendedUsers(),
    expectedState: { items: [{ displayName: "Karel" }, { displayName: HIDDEN_RATING.authorName }] },
  },
  {
    ...VENUE_QUEUE,
    name: "approving a venue",
    endpoint: API.admin.changeVenueStatuses,
    steps: [...findVenue, pressControl(/^Approve$/)],
    recoverySteps: [waitForText("admin.venues.empty")],
    readState: readVenues,
    expectedState: [{ status: "approved" }],
  },
  {
    ...VENUE_QUEUE,
    name: "deleting a venue",
    endpoint: API.admin.deleteVenue,
    steps: [
      ...findVenue,
      pressControl("admin.moreActions"),
      pressControl("admin.venueDeletion.action"),
      pressControl("common.delete"),
    ],
    recoverySteps: [waitForText("admin.venues.empty")],
    readState: readVenues,
    expectedState: [],
  },
  {
    name: "adding a venue",
    endpoint: API.admin.createVenue,
    path: "/admin/new-venue",
    login: "admin",
    steps: [...fillVenueForm(`${VENUE_NAME} 2`), pressControl("common.save")],
    recoverySteps: [
      fillField("claim.contact.name", VENUE_NAME),
      pressControl("common.save"),
      waitForText("admin.newVenue.added"),
    ],
    readState: readVenues,
    expectedState: [{ name: VENUE_NAME }],
  },
  {
    name: "importing venues",
    endpoint: API.admin.importVenues,
    path: "/admin/import",
    login: "admin",
    steps: [pickFile("venueImport.pickFile", VENUE_SHEET), pressControl("venueImport.action")],
    recoverySteps: [pressControl("venueImport.action"), waitForText("venueImport.done")],
    readState: readVenues,
    expectedState: [{ name: VENUE_NAME }],
  },
];
