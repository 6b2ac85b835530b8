import { API } from "@decivino/common";
import { readFileSync } from "node:fs";
import path from "node:path";
import { fillField, pickFile, pressControl, waitForText } from "../../screenshots/steps";
import { createReview } from "../../support/reviews";
import type { TestBackend } from "../../support/test-backend";
import type { WriteCase } from "../write-case";

const PHOTO = {
  name: "bar.png",
  mimeType: "image/png",
  buffer: readFileSync(path.resolve(__dirname, "../../../assets/icon.png")),
};

const saveForm = pressControl("common.save");
const publishEvent = pressControl("operator.eventForm.submit.published");
const deleteWine = [pressControl("operator.wineDeletion.action"), pressControl("common.delete")];
const deleteReply = [pressControl("operator.reply.deletion.action"), pressControl("common.delete")];

async function signInWithAnsweredReview(backend: TestBackend) {
  await createReview(backend, "Too loud", "Sorry");
  return backend.signIn("operator");
}

const readVenue = ({ account, venue }) => account.venues.getVenue(venue.id);
const readNewestRating: WriteCase["readState"] = async ({ account, venue }) =>
  (await account.operator.listRatings(venue.id)).items[0];

/** Reads the wines or the events that the venue did not have when the app started. */
function createAdditionReader(listName: "wines" | "events"): WriteCase["readState"] {
  return async (context) =>
    (await readVenue(context))[listName].filter(({ id }) =>
      context.venue[listName].every((record) => record.id !== id),
    );
}

export const OPERATOR_CASES: WriteCase[] = [
  {
    name: "editing the venue's profile",
    endpoint: API.operator.updateVenue,
    path: "/operator/:venue/profile",
    login: "operator",
    steps: [fillField("claim.contact.name", "Čtvrté deci"), saveForm],
    recoverySteps: [
      fillField("claim.contact.name", "Třetí deci"),
      saveForm,
      waitForText("common.saved"),
    ],
    readState: readVenue,
    expectedState: { name: "Třetí deci" },
  },
  {
    name: "uploading a photo",
    endpoint: API.operator.uploadPhoto,
    path: "/operator/:venue/profile",
    async login(backend) {
      const account = await backend.signIn("operator");
      await account.operator.deletePhoto((await backend.getVenueByName("Třetí deci")).id);
      return account;
    },
    steps: [pickFile("operator.photo.add", PHOTO)],
    recoverySteps: [waitForText("operator.photo.replace")],
    readState: readVenue,
    expectedState: { photoUrl: expect.any(String) },
  },
  {
    name: "deleting the photo",
    endpoint: API.operator.deletePhoto,
    path: "/operator/:venue/profile",
    login: "operator",
    steps: [pressControl("operator.photo.deletion.action"), pressControl("common.delete")],
    recoverySteps: [waitForText("operator.photo.add")],
    readState: readVenue,
    expectedState: { photoUrl: null },
  },
  {
    name: "adding a wine",
    endpoint: API.operator.createWine,
    path: "/operator/:venue/wines/new",
    login: "operator",
    steps: [
      fillField("operator.wineForm.name", "Hibernal"),
      fillField("operator.wineForm.price", "9"),
      saveForm,
    ],
    recoverySteps: [
      fillField("operator.wineForm.price", "90"),
      saveForm,
      waitForText("operator.wineForm.saved"),
    ],
    readState: createAdditionReader("wines"),
    expectedState: [{ name: "Hibernal", priceMinor: 9000 }],
  },
  {
    name: "editing a wine",
    endpoint: API.operator.updateWine,
    path: "/operator/:venue/wines",
    async login(backend) {
      const account = await backend.signIn("operator");
      await account.operator.createWine((await backend.getVenueByName("Třetí deci")).id, {
        name: "Hibernal",
        colour: "white",
        glassMl: 100,
        priceMinor: 9000,
      });
      return account;
    },
    steps: [
      fillField("operator.wines.search", "Hibernal", "searchbox"),
      pressControl(/^Hibernal/),
      fillField("operator.wineForm.price", "9"),
      saveForm,
    ],
    recoverySteps: [
      fillField("operator.wineForm.price", "90"),
      saveForm,
      waitForText("operator.wineForm.saved"),
    ],
    readState: async (context) =>
      (await readVenue(context)).wines.filter(({ name }) => name === "Hibernal"),
    expectedState: [{ priceMinor: 9000 }],
  },
  {
    name: "deleting a wine",
    endpoint: API.operatorWines.deleteWine,
    path: "/operator/:venue/wines/:wine",
    login: "operator",
    steps: deleteWine,
    recoverySteps: [waitForText("common.notFound.title")],
    readState: async (context) =>
      (await readVenue(context)).wines.length - context.venue.wines.length,
    expectedState: -1,
  },
  {
    name: "confirming the wine list",
    endpoint: API.operator.confirmWineList,
    path: "/operator/:venue",
    venueName: "Réva & sůl",
    login: "operator",
    steps: [pressControl("operator.confirmation.confirmList")],
    recoverySteps: [waitForText("operator.confirmation.reminder", "hidden")],
    readState: async (context) =>
      (await readVenue(context)).wineListConfirmedAt > context.venue.wineListConfirmedAt!,
    expectedState: true,
  },
  {
    name: "publishing an event",
    endpoint: API.operator.createEvent,
    path: "/operator/:venue/events/new",
    login: "operator",
    steps: [fillField("operator.eventForm.name", "Mosel"), publishEvent],
    recoverySteps: [
      fillField("operator.eventForm.name", "Mosel evening"),
      publishEvent,
      waitForText("operator.eventForm.published"),
    ],
    readState: createAdditionReader("events"),
    expectedState: [{ title: "Mosel evening" }],
  },
  {
    name: "editing an event",
    endpoint: API.operator.updateEvent,
    path: "/operator/:venue/events/:event",
    login: "operator",
    steps: [fillField("operator.eventForm.name", "Mosel"), saveForm],
    recoverySteps: [
      fillField("operator.eventForm.name", "Mosel evening"),
      saveForm,
      waitForText("common.saved"),
    ],
    readState: async (context) =>
      (await readVenue(context)).events.filter(({ title }) => title.startsWith("Mosel")),
    expectedState: [{ title: "Mosel evening" }],
  },
  {
    name: "cancelling an event",
    endpoint: API.operator.cancelEvent,
    path: "/operator/:venue/events/:event",
    login: "operator",
    steps: [
      pressControl("operator.cancellation.action"),
      pressControl("operator.cancellation.confirm"),
    ],
    recoverySteps: [waitForText("operator.cancellation.action", "hidden")],
    readState: ({ account, venue }) =>
      account.events.getEvent(venue.events.find(({ status }) => status === "scheduled")!.id),
    expectedState: { status: "cancelled" },
  },
  {
    name: "replying to a rating",
    endpoint: API.operator.upsertReply,
    path: "/operator/:venue/feedback",
    login: signInWithAnsweredReview,
    steps: [
      pressControl("operator.reply.edit"),
      fillField("operator.reply.text", "We have turned it down."),
      pressControl("operator.reply.publish"),
    ],
    recoverySteps: [pressControl("operator.reply.publish"), waitForText("operator.reply.saved")],
    readState: readNewestRating,
    expectedState: { operatorReply: "We have turned it down." },
  },
  {
    name: "deleting a reply",
    endpoint: API.operator.deleteReply,
    path: "/operator/:venue/feedback",
    login: signInWithAnsweredReview,
    steps: [pressControl("operator.reply.edit"), ...deleteReply],
    recoverySteps: [...deleteReply, waitForText("operator.reply.title", "hidden")],
    readState: readNewestRating,
    expectedState: { comment: "Too loud", operatorReply: null },
  },
  {
    name: "taking a reported wine off the list",
    endpoint: API.operator.resolveReport,
    path: "/operator/:venue/reports",
    login: "operator",
    steps: [pressControl("operator.reports.wine.fix")],
    recoverySteps: [waitForText("operator.reports.wine.reason", "hidden")],
    readState: ({ account, venue }) => account.operator.listReports(venue.id),
    expectedState: { items: [{ reason: "wrong_hours" }] },
  },
];
