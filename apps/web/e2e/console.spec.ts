import { readFileSync } from "node:fs";
import { TEST_LOGINS } from "@decivino/dev-server/seed/test-logins";
import type { Page } from "@playwright/test";
import { completeSignIn, expect, expectAccessiblePage, openConsole, test } from "./fixtures";

const VENUE_NAME = "Třetí deci";

const getButton = (page: Page, name: string) => page.getByRole("button", { name, exact: true });
const getHeading = (page: Page, name: string) => page.getByRole("heading", { name, exact: true });
const getMenuLink = (page: Page, name: string) =>
  page.getByRole("navigation").getByRole("link", { name });

test("a session follows the open tabs, and outlasts them only by choice", async ({
  backend,
  context,
  page,
}) => {
  const { id } = await backend.getVenueByName(VENUE_NAME);
  const hoursPath = `/console/operator/${id}/hours`;
  async function openTab() {
    const tab = await context.newPage();
    await tab.goto(hoursPath);
    return tab;
  }

  await page.goto(hoursPath);
  await completeSignIn(page, backend, TEST_LOGINS.operator);
  await expect(getHeading(page, "Opening hours")).toBeVisible();
  await page.reload();
  await expect(page).toHaveTitle("Opening hours · Decivino");
  const secondTab = await openTab();
  await expect(getHeading(secondTab, "Opening hours")).toBeVisible();
  await Promise.all([page.close(), secondTab.close()]);

  const thirdTab = await openTab();
  await thirdTab.getByRole("checkbox", { name: "Stay signed in" }).check();
  await completeSignIn(thirdTab, backend, TEST_LOGINS.operator);
  await expect(getHeading(thirdTab, "Opening hours")).toBeVisible();
  await thirdTab.close();

  const remainingTabs = [await openTab(), await openTab()];
  await getButton(remainingTabs[1], "Sign out").click();
  for (const tab of remainingTabs) {
    await expect(tab.getByRole("checkbox", { name: "Stay signed in" })).not.toBeChecked();
    expect(await tab.evaluate(() => JSON.stringify([localStorage, sessionStorage]))).not.toContain(
      "decivino:session",
    );
  }
  await completeSignIn(remainingTabs[1], backend, TEST_LOGINS.admin);
  await expect(getHeading(remainingTabs[1], "Admin Queue")).toBeVisible();
});

test("Back, the sidebar, a reload and an expired session lose no edit unasked", async ({
  backend,
  page,
}) => {
  const { id } = await backend.getVenueByName(VENUE_NAME);
  const venuePath = `/console/operator/${id}`;
  const description = page.getByRole("textbox", { name: "Description" });
  const operator = await backend.signIn("operator");
  await openConsole(page, operator, `/operator/${id}`);
  await getMenuLink(page, "Profile and photo").click();
  await description.fill("Unsaved");

  await page.goBack();
  await expect(page.getByRole("dialog", { name: "Discard your changes?" })).toBeFocused();
  await expectAccessiblePage(page);
  await page.keyboard.press("Shift+Tab");
  await expect(getButton(page, "Keep editing")).toBeFocused();
  await page.keyboard.press("Escape");
  await expect(description).toBeFocused();
  await expect(page).toHaveURL(`${venuePath}/profile`);

  const prompt = page.waitForEvent("dialog");
  await page.evaluate(() => void setTimeout(() => location.reload()));
  expect((await prompt).type()).toBe("beforeunload");
  await (await prompt).dismiss();
  await expect(description).toHaveValue("Unsaved");

  await page.goBack();
  await getButton(page, "Discard").click();
  await expect(getHeading(page, "Overview")).toBeVisible();
  await page.goForward();
  await description.fill("Saved");
  await operator.auth.signOut();
  await getButton(page, "Save").click();
  await completeSignIn(page, backend, TEST_LOGINS.operator);
  await expect(page.getByRole("status")).toHaveText("Saved");
  await expect(page).toHaveURL(`${venuePath}/profile`);

  await description.fill("Unsaved");
  await getMenuLink(page, "Events").click();
  await getButton(page, "Discard").click();
  await expect(page).toHaveURL(`${venuePath}/events`);
  await page.goBack();
  await expect(getHeading(page, "Overview")).toBeVisible();
  expect(await backend.guest.venues.getVenue(id)).toMatchObject({ description: "Saved" });
});

test("the wine table saves prices and availability from the keyboard", async ({
  backend,
  page,
}) => {
  const operator = await backend.signIn("operator");
  const { id, wines } = await backend.getVenueByName(VENUE_NAME);
  const wine = wines.find(({ name }) => name === "Barolo")!;
  const getStoredWine = () => operator.operatorWines.getWine(wine.id);
  const row = page.getByRole("row", { name: "Barolo" });
  const [standardPrice, extraPrice] = [0, 1].map((index) => row.getByRole("textbox").nth(index));
  await openConsole(page, operator, `/operator/${id}/wines`);

  await standardPrice.fill("399,50");
  await page.keyboard.press("Tab");
  await page.keyboard.type("abc");
  await page.keyboard.press("Enter");
  await expect(row.getByRole("alert")).toHaveText("Enter just the amount, like 12.50.");
  await expectAccessiblePage(page);
  await page.keyboard.press("Escape");
  await expect(extraPrice).toHaveValue("225");
  for (const price of [210, 215]) {
    await extraPrice.fill(String(price));
    await page.keyboard.press("Enter");
    await expect
      .poll(getStoredWine)
      .toMatchObject({ priceMinor: 39_950, extraPours: [{ priceMinor: price * 100 }] });
  }

  await standardPrice.fill("420");
  await operator.operator.updateWine(wine.id, { priceMinor: 50_000 });
  await page.keyboard.press("Enter");
  await expect(row.getByRole("alert")).toBeVisible();
  expect(await getStoredWine()).toMatchObject({ priceMinor: 50_000 });
  await page.keyboard.press("Escape");
  await expect(standardPrice).toHaveValue("500");

  await row.getByRole("switch").press("Space");
  await expect.poll(getStoredWine).toMatchObject({ active: false });

  await page.getByRole("searchbox").fill("Champagne");
  await page.getByRole("checkbox", { name: "Select all" }).check();
  await getButton(page, "Take off the list").click();
  await expect(page.getByRole("switch", { checked: false })).toHaveCount(2);
  expect((await backend.guest.venues.getVenue(id)).wines).toHaveLength(wines.length - 3);
});

test("an invited owner sets the pin and embeds the menu", async ({ backend, context, page }) => {
  const email = "new-owner@decivino.test";
  const { id } = await backend.getVenueByName(VENUE_NAME);
  await (await backend.signIn("admin")).teams.sendInvitation(id, { email });
  const findMail = async () => (await backend.getMessages()).mail.find(({ to }) => to === email);
  await expect.poll(findMail).toBeDefined();
  await context.grantPermissions(["clipboard-read", "clipboard-write", "geolocation"]);
  await context.setGeolocation({ latitude: 50.0811, longitude: 14.4222 });

  await page.goto(/http\S+\/console\S+/.exec((await findMail())!.text)![0]);
  await completeSignIn(page, backend, email);
  await page.getByRole("textbox", { name: "Display name" }).fill("Alena");
  await getButton(page, "Continue").click();
  await getButton(page, "Accept").click();
  await getButton(page, "Copy embed code").click();
  const embedCode = await page.evaluate(() => navigator.clipboard.readText());

  await page.goto(`/console/operator/${id}/position`);
  const coordinates = page.getByRole("textbox", { name: "Coordinates or map link" });
  await getButton(page, "I’m at the venue now").click();
  await expect(coordinates).toHaveValue(/^50\.0811.*14\.4222/);
  await coordinates.fill("https://maps.apple.com/?ll=50.0855,14.4205");
  await expect(getButton(page, "Check the pin on a map")).toBeVisible();
  await getButton(page, "Save").click();
  await expect(getHeading(page, "Overview")).toBeVisible();
  expect(await backend.guest.venues.getVenue(id)).toMatchObject({ lat: 50.0855, lng: 14.4205 });

  const publicTab = context.waitForEvent("page");
  await getButton(page, "See what guests see").click();
  await expect(await publicTab).toHaveURL(`/venue/${id}?lang=en`);
  await expect(page).toHaveURL(`/console/operator/${id}`);

  const website = await context.newPage();
  await website.setContent(embedCode);
  await expect(website.frameLocator("iframe").getByRole("link", { name: "Barolo" })).toBeVisible();
});

test("a dropped menu is reviewed beside its source, survives a reload, and is published and exported", async ({
  backend,
  page,
}) => {
  const { id } = await backend.getVenueByName(VENUE_NAME);
  async function dropMenu(text: string) {
    const dataTransfer = await page.evaluateHandle((content) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([content], "menu.txt"));
      return transfer;
    }, text);
    await page.dispatchEvent("body", "dragover", { dataTransfer });
    await page.getByText("Drop the file to import").dispatchEvent("drop", { dataTransfer });
  }
  await openConsole(page, await backend.signIn("operator"), `/operator/${id}/wines`);
  await expect(page.getByRole("table")).toBeVisible();

  await dropMenu("Hibernal 0,1 l 60 Kč");
  await expect(getHeading(page, "Check the import")).toBeVisible();
  await dropMenu("Kerner 0,1 l 55 Kč");
  await getButton(page, "Discard").click();
  await expect(page.getByText("Kerner 0,1 l 55 Kč")).toBeVisible();
  page.once("dialog", (dialog) => void dialog.accept());
  await page.reload();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain("Kerner");

  const sourceBox = (await page.getByText("Kerner 0,1 l 55 Kč").boundingBox())!;
  const resultBox = (await page.getByText("Kerner", { exact: true }).boundingBox())!;
  expect(sourceBox.x + sourceBox.width).toBeLessThanOrEqual(resultBox.x);
  await expectAccessiblePage(page);
  await page.getByRole("button", { name: /^Publish/ }).click();
  await expect(page.getByRole("row", { name: "Kerner" })).toBeVisible();

  await getButton(page, "Import").click();
  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: "Export the current list" }).click();
  expect((await download).suggestedFilename()).toBe("wine-list.csv");
  expect(readFileSync(await (await download).path(), "utf8")).toContain("Kerner");
});

test("the operator of a hidden venue sees its photo", async ({ backend, page }) => {
  const { id } = await backend.getVenueByName(VENUE_NAME);
  await (await backend.signIn("admin")).admin.setVenueStatus(id, { status: "hidden" });

  await openConsole(page, await backend.signIn("operator"), `/operator/${id}`);

  const photo = page.locator('img[src^="blob:"]');
  await expect
    .poll(() => photo.evaluate((image: HTMLImageElement) => image.naturalWidth))
    .toBeGreaterThan(0);
});
