import { randomUUID } from "node:crypto";
import { describe, expect } from "vitest";
import { it, STORES } from "./support/fixtures";
import { buildEventFields } from "./support/record-factories";
import { getOutcome, listInvalidFields, repeatRequest } from "./support/results";
import { createSubscribedVenue, deliverPushTitles } from "./support/subscribed-venue";

describe.each(STORES)("events on $storeName", ({ it }) => {
  it("notifies the subscribers who allow it, in their language and the venue's time zone", async ({
    backend,
  }) => {
    const { venueId, operator, subscriber } = await createSubscribedVenue(backend);
    const czechSubscriber = await backend.createMember({ language: "cs" });
    await czechSubscriber.subscriptions.addVenue(venueId);
    await (
      await backend.createMember({ notificationsEnabled: false })
    ).subscriptions.addVenue(venueId);
    await (await backend.createMember()).favourites.addVenue(venueId);

    const { id: eventId } = await operator.createEvent(venueId, {
      title: "Wine & cheese",
      startsAt: "2099-07-03T17:00:00Z",
      endsAt: "2099-07-03T20:00:00Z",
    });
    await backend.runDueJobs();

    expect(backend.pushSender.sends).toMatchObject([
      {
        eventId,
        userIds: [czechSubscriber.userId],
        title: "Nová akce: Wine & cheese",
        body: "U Sudu · pá 3. 7., 19:00–22:00",
      },
      { eventId, userIds: [subscriber.userId], title: "New event: Wine & cheese" },
    ]);
  });

  it("notifies each device in its own language", async ({ backend }) => {
    const { venueId, operator, subscriber } = await createSubscribedVenue(backend);
    const tablet = await backend.createMember({ email: subscriber.email });
    await subscriber.account.registerPushToken({ token: "phone", platform: "ios", language: "cs" });
    await tablet.account.registerPushToken({ token: "tablet", platform: "ios", language: "pl" });

    await operator.createEvent(venueId, buildEventFields());

    expect(await deliverPushTitles(backend)).toEqual([
      "Nová akce: Riesling evening",
      "Nowe wydarzenie: Riesling evening",
    ]);
  });

  it("states only the final time after several quick changes", async ({ backend }) => {
    const { venueId, operator } = await createSubscribedVenue(backend);
    const { id } = await backend.createEvent(venueId, { endsAt: "2099-07-03T20:00:00.000Z" });

    for (const hour of [17, 16, 17]) {
      await operator.updateEvent(id, { startsAt: `2099-07-03T${hour}:00:00Z` });
    }
    await operator.updateEvent(id, { title: "Mosel evening" });
    await backend.runDueJobs();

    expect(backend.pushSender.sends).toMatchObject([
      { title: "New time: Mosel evening", body: expect.stringContaining("19:00–22:00") },
    ]);
  });

  it("notifies once each for publishing, a change of time and cancelling", async ({ backend }) => {
    const { venueId, operator } = await createSubscribedVenue(backend);
    const event = { ...buildEventFields(7), id: randomUUID() };
    const { startsAt, endsAt } = buildEventFields(8);

    for (const sendRequest of [
      () => operator.createEvent(venueId, event),
      () => operator.updateEvent(event.id, { title: "Mosel evening" }),
      () => operator.updateEvent(event.id, { startsAt, endsAt }),
      () => operator.cancelEvent(event.id),
    ]) {
      await Promise.all([sendRequest(), sendRequest()]);
      await backend.runDueJobs();
    }

    expect(await deliverPushTitles(backend)).toEqual([
      "New event: Riesling evening",
      "New time: Mosel evening",
      "Cancelled: Mosel evening",
    ]);
    expect(await backend.guest.events.getEvent(event.id)).toMatchObject({
      startsAt,
      status: "cancelled",
    });
    expect(await getOutcome(operator.updateEvent(event.id, { title: "Back on" }))).toBe(
      "event_not_editable",
    );
  });

  it("does not announce an event that was cancelled or had ended before its job ran", async ({
    backend,
  }) => {
    const { venueId, operator } = await createSubscribedVenue(backend);
    await operator.createEvent(venueId, buildEventFields(-1));
    const { id } = await operator.createEvent(venueId, buildEventFields(7));
    await operator.updateEvent(id, buildEventFields(8));
    await operator.cancelEvent(id);

    expect(await deliverPushTitles(backend)).toEqual(["Cancelled: Riesling evening"]);
  });

  it("requires endsAt to be later than startsAt, also when only one of them changes", async ({
    backend,
  }) => {
    const { venueId, operator } = await createSubscribedVenue(backend);
    const { id, title, endsAt } = await backend.createEvent(venueId);

    expect(
      await listInvalidFields(operator.createEvent(venueId, { title, startsAt: endsAt, endsAt })),
    ).toEqual(["endsAt"]);
    expect(await listInvalidFields(operator.updateEvent(id, { startsAt: endsAt }))).toEqual([
      "endsAt",
    ]);
  });

  it("lets a hidden venue cancel but not publish or reschedule, and notifies once it is restored", async ({
    backend,
  }) => {
    const { venueId, operator } = await createSubscribedVenue(backend);
    const { id } = await operator.createEvent(venueId, buildEventFields());
    const { admin } = await backend.createAdmin();
    await admin.setVenueStatus(venueId, { status: "hidden" });

    expect(await getOutcome(operator.createEvent(venueId, buildEventFields()))).toBe(
      "venue_not_approved",
    );
    expect(await getOutcome(operator.updateEvent(id, buildEventFields(8)))).toBe(
      "venue_not_approved",
    );
    expect(await getOutcome(operator.cancelEvent(id))).toBe("ok");
    expect(await deliverPushTitles(backend)).toEqual([]);

    for (const status of ["approved", "hidden", "approved"] as const) {
      await admin.setVenueStatus(venueId, { status });
      expect(await deliverPushTitles(backend)).toEqual(["Cancelled: Riesling evening"]);
    }
  });

  it("allows 30 announcements a day per venue, and still cancels and notifies beyond that", async ({
    backend,
  }) => {
    const { venueId, operator } = await createSubscribedVenue(backend);
    const { id } = await backend.createEvent(venueId);

    expect(
      await repeatRequest(31, () => operator.createEvent(venueId, buildEventFields())),
    ).toEqual({ ok: 30, rate_limited: 1 });
    expect(await getOutcome(operator.updateEvent(id, buildEventFields(8)))).toBe("rate_limited");
    await operator.cancelEvent(id);

    expect((await deliverPushTitles(backend)).slice(30)).toEqual(["Cancelled: Riesling evening"]);
  });
});

it("enforces the order of an event's times in the database", async ({ backend }) => {
  const { id } = await backend.createVenue();
  const { startsAt } = buildEventFields();

  await expect(backend.createEvent(id, { startsAt, endsAt: startsAt })).rejects.toThrow(
    "violates check constraint",
  );
});
