import type { Route } from "@playwright/test";
import { expect, expectAccessiblePage, test } from "./support/fixtures";

test("acceptance check 3: a favourite appears in Favourites and persists after a restart", async ({
  app,
  backend,
  page,
}) => {
  const member = await backend.createMember();
  const venue = await backend.getVenueByName("Třetí deci");
  await app.openPath(`/venue/${venue.id}`, { login: member });
  await page.getByRole("tab", { name: "Favourites" }).click();
  await expect(page.getByText("No favourites yet – tap the heart on a venue.")).toBeVisible();

  await page.getByRole("tab", { name: "Venues" }).click();
  await page.getByRole("button", { name: "Add to favourites" }).click();
  await page.getByRole("tab", { name: "Favourites" }).click();

  await expect(page.getByRole("button", { name: venue.name })).toBeVisible();
  await expect.poll(member.favourites.listVenues).toMatchObject({ items: [{ id: venue.id }] });
  await page.reload();
  await expect(page.getByRole("button", { name: venue.name })).toBeVisible();
});

test("a favourite is removed by a swipe or a button, and Undo restores it", async ({
  app,
  backend,
  page,
}) => {
  const member = await backend.signIn("member");
  await app.openPath("/favourites", { login: member });
  const cards = page.getByTestId("venue-card");
  await expect(cards).toHaveCount(4);
  const [{ name }] = (await member.favourites.listVenues()).items;
  const card = cards.filter({ hasText: name });

  const { x, y, width } = (await card.boundingBox())!;
  await page.mouse.move(x + width - 20, y + 40);
  await page.mouse.down();
  await page.mouse.move(x + 40, y + 40, { steps: 8 });
  await page.mouse.up();
  await expect(card).toHaveCount(0);
  await expect(page).toHaveURL("/favourites");

  await page.getByRole("button", { name: "Undo" }).click();
  await expect(card).toBeInViewport({ ratio: 1 });

  await page.getByRole("button", { name: "Edit" }).click();
  await expectAccessiblePage(page);
  await page.getByRole("button", { name: `Remove ${name} from favourites` }).click();
  await expect(cards).toHaveCount(3);
  await expect.poll(async () => (await member.favourites.listVenues()).items).toHaveLength(3);
});

test("Favourites follows a hidden venue and a changed wine list, and confirms only what is saved", async ({
  app,
  backend,
  page,
}) => {
  const member = await backend.createMember();
  const { admin, operator } = await backend.signIn("admin");
  const venue = await backend.getVenueByName("Třetí deci");
  const hiddenVenue = await backend.getVenueByName("Na Úponku");
  for (const { id } of [venue, hiddenVenue]) await member.favourites.addVenue(id);
  const soldOutWineId = venue.wines[0]!.id;
  const isWineStored = () =>
    page.evaluate((id) => Object.values(localStorage).join().includes(id), soldOutWineId);
  const cards = page.getByTestId("venue-card");
  await app.openPath("/favourites", { login: member });
  await expect(cards).toHaveCount(2);
  await expect.poll(isWineStored).toBe(true);

  await page.getByRole("tab", { name: "Profile" }).click();
  await admin.setVenueStatus(hiddenVenue.id, { status: "hidden" });
  await operator.updateWine(soldOutWineId, { active: false });
  await page.getByRole("tab", { name: "Favourites" }).click();
  await expect(cards).toHaveCount(1);
  await expect(cards).toContainText(`${venue.wines.length - 1} wines`);
  await expect.poll(isWineStored).toBe(false);

  const heldRequest = new Promise<Route>((resolve) => void page.route("**/favourites/*", resolve));
  await page.getByRole("button", { name: "Edit" }).click();
  await page.getByRole("button", { name: "Remove Třetí deci from favourites" }).click();
  await expect(cards).toHaveCount(0);
  expect(await page.getByText("Removed from favourites").count()).toBe(0);
  await (await heldRequest).abort();
  await expect(page.getByText("Couldn’t remove Třetí deci from favourites.")).toBeVisible();
  await expect(cards).toHaveCount(1);
});
