import { expect, test } from "./support/fixtures";
import { getButton } from "./support/locators";

test("a Saturday in another city is planned across the Venues, Wines and Favourites tabs", async ({
  app,
  backend,
  page,
}) => {
  const venue = await backend.getVenueByName("Kieliszek u Tomasza");
  const venueCard = getButton(page, new RegExp(`^${venue.name}`));
  await page.clock.setSystemTime("2040-06-07T20:30:00Z");
  await app.openPath("/", {
    login: await backend.createMember(),
    permissionAnswers: { location: "deny" },
  });
  await page.getByRole("searchbox").click();
  await page.getByRole("searchbox").fill("krakow");
  await getButton(page, /^Krak.w.*Poland/)
    .first()
    .click();
  await getButton(page, "Open at").click();
  await expect(page.getByRole("radio", { name: /^Friday,? 8 June/ })).toBeChecked();
  await page.getByRole("radio", { name: /^Saturday,? 9 June/ }).click();
  await getButton(page, "Show open venues").click();
  await getButton(page, /^List/).click();
  await expect(venueCard).toContainText(/400\sm.*Open until 01:00/);

  await page.getByRole("tab", { name: "Wines" }).click();
  await expect(getButton(page, "Sat 19:00")).toBeVisible();
  await expect(getButton(page, new RegExp(`${venue.name}.*Open until 01:00`))).toBeVisible();
  await page.getByTestId("wine-row").first().click();
  await getButton(page, `${venue.activeWineCount} wines by the glass`).click();
  await expect(page).toHaveURL(new RegExp(`/venue/${venue.id}/wines`));
  await getButton(page, /^Back$/).click();
  await venueCard.click();
  await getButton(page, "Add to favourites").click();
  await page.getByRole("tab", { name: "Favourites" }).click();
  await expect(venueCard).toContainText(venue.address);

  await page.goto("/");
  await expect(venueCard).toContainText(/400\sm/);
});
