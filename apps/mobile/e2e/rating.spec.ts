import { TEST_LOGINS } from "@decivino/dev-server/seed/test-logins";
import type { Page } from "@playwright/test";
import { expect, expectAccessiblePage, test } from "./support/fixtures";
import { completeSignIn } from "./support/sign-in";
import type { TestBackend } from "./support/test-backend";

async function createUnratedWine(backend: TestBackend) {
  const venue = await backend.getVenueByName("Třetí deci");
  const { operator } = await backend.signIn("operator");
  return operator.createWine(venue.id, {
    name: "Kerner",
    colour: "white",
    glassMl: 100,
    priceMinor: 9000,
  });
}

/** Rates a new wine, and holds the app's requests for that rating until `releaseRequests` is called. */
async function createDelayedRating(backend: TestBackend, page: Page) {
  const wine = await createUnratedWine(backend);
  const member = await backend.signIn("member");
  await member.wines.upsertRating(wine.id, { stars: 3, note: "Better when colder" });
  let releaseRequests!: () => void;
  const release = new Promise<void>((resolve) => (releaseRequests = resolve));
  await page.route(`${backend.url}/{me/ratings,wines/${wine.id}/rating}`, async (route) => {
    if (route.request().method() === "GET") await release;
    await route.continue();
  });
  return { wine, member, releaseRequests };
}

function selectStars(page: Page, groupName: string, stars: number) {
  return page
    .getByRole("radiogroup", { name: groupName })
    .getByRole("radio", { name: `${stars} star` })
    .click();
}

test("acceptance check 4: rating a wine again replaces the rating and updates the average", async ({
  app,
  backend,
  page,
}) => {
  const wine = await createUnratedWine(backend);
  const noteInput = page.getByRole("textbox", { name: "Note" });
  await app.openPath(`/wine/${wine.id}`, { login: "member" });

  await page.getByRole("button", { name: "Rate now" }).click();
  await selectStars(page, "Your rating", 4);
  await noteInput.fill("Elderflower and lime");
  await expectAccessiblePage(page);
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("img", { name: "Rated 4.0 out of 5, 1 rating" })).toBeVisible();

  await page.getByRole("button", { name: "Edit your rating" }).click();
  await expect(page.getByRole("radio", { name: "4 stars" })).toBeChecked();
  await expect(noteInput).toHaveValue("Elderflower and lime");
  await selectStars(page, "Your rating", 2);
  await noteInput.clear();
  await page.getByRole("button", { name: "Save" }).click();

  await expect(page.getByRole("img", { name: "Rated 2.0 out of 5, 1 rating" })).toBeVisible();
  expect((await backend.guest.wines.listRatings(wine.id)).items).toMatchObject([
    { stars: 2, note: null },
  ]);
});

test("a note that loads after the stars were chosen is filled in, and the rating can be deleted", async ({
  app,
  backend,
  page,
}) => {
  const { wine, member, releaseRequests } = await createDelayedRating(backend, page);
  await app.openPath(`/wine/${wine.id}`, { login: member });

  await page.getByRole("button", { name: "Rate now" }).click();
  await selectStars(page, "Your rating", 5);
  await releaseRequests();

  await expect(page.getByRole("textbox", { name: "Note" })).toHaveValue("Better when colder");
  await expect(page.getByRole("radio", { name: "5 stars" })).toBeChecked();

  for (const name of ["Save", "Delete your rating", "Delete"])
    await page.getByRole("button", { name, exact: true }).click();
  await expect(page.getByText("No ratings yet")).toBeVisible();
});

test("stars saved just after sign-in keep a note that has not loaded yet", async ({
  app,
  backend,
  page,
}) => {
  const { wine, member, releaseRequests } = await createDelayedRating(backend, page);
  await app.openPath(`/wine/${wine.id}`);

  await page.getByRole("button", { name: "Rate now" }).click();
  await completeSignIn(page, backend, TEST_LOGINS.member);
  await selectStars(page, "Your rating", 5);
  await expect(page.getByRole("textbox", { name: "Note" })).not.toBeEditable();
  await page.getByRole("button", { name: "Save" }).click();
  await releaseRequests();

  await expect(page.getByRole("dialog")).toBeHidden();
  expect(await member.wines.getOwnRating(wine.id)).toMatchObject({
    rating: { stars: 5, note: "Better when colder" },
  });
});

test("acceptance check 5: a venue's averages appear with its third rating", async ({
  app,
  backend,
  page,
}) => {
  const venue = await backend.getVenueByName("Vyhlídka Na Kopečku");
  const { items: ratings } = await backend.guest.venues.listRatings(venue.id);
  const expectedAverage = ((ratings[0]!.service + ratings[1]!.service + 2) / 3).toFixed(1);
  const commentInput = page.getByRole("textbox", { name: "Comment" });
  await app.openPath(`/venue/${venue.id}`, { login: await backend.createMember() });
  await expect(page.getByText("Averages appear from 3 ratings. So far: 2.")).toBeVisible();

  await page.getByRole("button", { name: "Rate venue" }).click();
  await selectStars(page, "Service", 2);
  await commentInput.fill("A fine view");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByText("Choose 1 to 5 stars.")).toHaveCount(3);
  await expectAccessiblePage(page);
  for (const criterion of ["Wine choice", "Ambience", "Value"])
    await selectStars(page, criterion, 5);
  await page.getByRole("button", { name: "Save" }).click();

  await expect(
    page.getByRole("img", { name: `Service: Rated ${expectedAverage} out of 5` }),
  ).toBeVisible();
  await page.getByRole("button", { name: "Rate venue" }).click();
  await expect(commentInput).toHaveValue("A fine view");
  await expect(page.getByRole("radio", { name: "5 stars", checked: true })).toHaveCount(3);
});

test("an operator pages through their venue's ratings but cannot add one", async ({
  app,
  backend,
  page,
}) => {
  const venue = await backend.getVenueByName("Třetí deci");
  const { nextCursor } = await backend.guest.venues.listRatings(venue.id);
  const secondPage = await backend.guest.venues.listRatings(venue.id, { cursor: nextCursor! });
  const author = page.getByText(secondPage.items[0]!.authorName!, { exact: true });
  await app.openPath(`/venue/${venue.id}/ratings`, { login: "operator" });

  await expect(page.getByRole("button", { name: "Add your rating" })).toBeDisabled();
  await expect(page.getByText("You can’t rate your own venue or its wines.")).toBeVisible();
  await page.getByText("Authors have a confirmed e-mail; visits are not verified.").hover();
  await expectAccessiblePage(page);
  await expect
    .poll(() => page.mouse.wheel(0, 700).then(() => author.count()), { intervals: [100] })
    .toBe(1);
});
