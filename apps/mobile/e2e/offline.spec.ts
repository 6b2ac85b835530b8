import { REQUEST_TIMEOUT_MS } from "@decivino/common";
import type { Page } from "@playwright/test";
import { expect, expectAccessiblePage, POSITION_PRESETS, test } from "./support/fixtures";
import { completeSignIn } from "./support/sign-in";

const BANNER_TEXT = "Offline – data may be outdated";

function readStorage(page: Page) {
  return page.evaluate(() => Object.values(localStorage).join("\n"));
}

function waitUntilStored(page: Page, text: string) {
  return expect.poll(async () => (await readStorage(page)).includes(text)).toBe(true);
}

test("acceptance check 11: after a cold start offline, favourites that were never opened show and rating is disabled", async ({
  app,
  backend,
  page,
}) => {
  const member = await backend.createMember();
  const venue = await backend.getVenueByName("Hanácká sklenka");
  await member.favourites.addVenue(venue.id);
  await app.openPath("/profile", { login: member });
  await waitUntilStored(page, venue.wines[0].id);

  await app.setNetworkMode("offline");
  await page.goto("/favourites");

  await expect(page.getByText(BANNER_TEXT)).toBeVisible();
  await expectAccessiblePage(page);
  await page.getByRole("button", { name: venue.name }).click();
  await expect(page.getByRole("button", { name: "Rate venue" })).toBeDisabled();
  await expect(page.getByRole("button", { name: "Subscribe to events" })).toBeDisabled();
  await page.getByRole("button", { name: `All ${venue.wines.length} wines` }).click();
  await page.getByRole("button").and(page.getByTestId("wine-row")).first().click();
  await expect(page.getByRole("button", { name: "Rate now" })).toBeDisabled();

  await app.setNetworkMode("online");
  await expect(page.getByRole("button", { name: "Rate now" })).toBeEnabled();
  await expect(page.getByText(BANNER_TEXT)).toBeHidden();
});

test("offline, a position never searched before lists the cached venues around it", async ({
  app,
  backend,
  page,
}) => {
  const { id, name, lat, lng } = await backend.getVenueByName("Hanácká sklenka");
  await app.openPath("/", { position: POSITION_PRESETS.Olomouc });
  await waitUntilStored(page, id);

  // 0.027 degrees of latitude are 3.0 km.
  await app.updateDevice({ networkMode: "offline", position: { lat: lat + 0.027, lng } });
  await page.reload();
  await page.getByRole("button", { name: "List · 1" }).click();

  await expect(page.getByRole("button", { name })).toContainText(/3(\.0)?\skm/);
});

test("cached favourites stay when the backend hangs, answers 500 or is behind a captive portal", async ({
  app,
  page,
}) => {
  await page.clock.install();
  await app.openPath("/favourites", { login: "member" });
  await waitUntilStored(page, '["account","favourites"]');

  for (const networkMode of ["hang", "server-error", "captive-portal"] as const) {
    await test.step(networkMode, async () => {
      await app.setNetworkMode(networkMode);
      await page.reload();
      await expect(page.getByTestId("venue-card")).toHaveCount(4);
      await page.clock.fastForward(REQUEST_TIMEOUT_MS);
      await expect(page.getByText(BANNER_TEXT)).toBeVisible();
      await expect(page.getByTestId("venue-card")).toHaveCount(4);

      await app.setNetworkMode("online");
      await page.clock.fastForward("00:05");
      await expect(page.getByText(BANNER_TEXT)).toBeHidden();
    });
  }
});

test("a second account sees nothing of the first, which signed out while offline", async ({
  app,
  backend,
  page,
}) => {
  const firstMember = await backend.signIn("member");
  const secondMember = await backend.createMember("Second Member");
  await app.openPath("/favourites", { login: firstMember });
  await expect(page.getByTestId("venue-card")).toHaveCount(4);
  await page.getByRole("button", { name: "Přístav Ryzlink" }).click();
  await page.getByRole("button", { name: /^(Add|Edit) your rating/ }).click();
  await page.getByRole("textbox", { name: "Comment" }).fill("A private draft");

  await app.setNetworkMode("offline");
  await page.getByRole("tab", { name: "Profile" }).click();
  for (const [screenName, itemName] of [
    ["My ratings", /^Delete your rating of/],
    ["Subscriptions", /^Unsubscribe from/],
  ] as const) {
    await page.getByRole("button", { name: screenName }).click();
    await expect(page.getByRole("button", { name: itemName }).first()).toBeVisible();
    await page.getByRole("button", { name: "Back" }).click();
  }
  await page.getByRole("button", { name: "Sign out" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
  await expect(page.getByRole("button", { name: "Sign in" })).toBeDisabled();
  expect(await readStorage(page)).not.toContain(firstMember.session.user.id);

  await app.setNetworkMode("online");
  await expect.poll(() => firstMember.account.getUser().catch(({ status }) => status)).toBe(401);
  await page.getByRole("button", { name: "Sign in" }).click();
  await completeSignIn(page, backend, secondMember.session.user.email);
  await expect(page.getByText("Second Member")).toBeVisible();
  await page.getByRole("tab", { name: "Favourites" }).click();
  await expect(page.getByText("No favourites yet")).toBeVisible();
});
