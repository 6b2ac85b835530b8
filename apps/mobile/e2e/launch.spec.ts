import { expect, expectAccessiblePage, test } from "./support/fixtures";
import { getButton } from "./support/locators";

const NAME = "Vinárna U Kalicha";

test("an imported venue is listed once its invited owner pins it, and the owner manages a team", async ({
  app,
  backend,
  page,
  secondApp,
}) => {
  const owner = await backend.createMember("Olga");
  const staff = await backend.createMember("Standa");
  const adminPage = secondApp.page;
  await secondApp.openPath("/admin/import", { login: "admin" });
  const rows = [
    "Název;Ulice;Město;E-mail",
    `${NAME};Kozí 3;Brno;${owner.session.user.email}`,
    "Sklep;Náves 1;Xqzzyv;",
  ];
  await secondApp.pickFile(getButton(adminPage, "Choose a file"), {
    name: "customers.csv",
    mimeType: "text/csv",
    buffer: Buffer.from(rows.join("\n")),
  });
  await expect(adminPage.getByText("We don’t know this town.")).toBeVisible();
  for (const name of ["Approve the venues", "Invite the owners"]) {
    await adminPage.getByRole("switch", { name }).click();
    await expect(adminPage.getByRole("switch", { name })).toBeChecked();
  }
  await expectAccessiblePage(adminPage);
  await getButton(adminPage, "Import the valid rows").click();
  await expect(adminPage.getByText("The import is done.")).toBeVisible();

  await app.openPath("/profile", { login: owner });
  await getButton(page, "Accept").click();
  await expect(page.getByText("Waiting for the pin")).toBeVisible();
  await getButton(page, "Place the pin").click();
  const coordinates = page.getByLabel("Coordinates or map link");
  await coordinates.fill("https://maps.app.goo.gl/Xy12AbC");
  await getButton(page, "Save").click();
  await expect(page.getByText("This link doesn’t contain coordinates.")).toBeVisible();
  await coordinates.fill("https://mapy.com/cs/zakladni?x=16.6101&y=49.1962&z=19");
  await getButton(page, "Save").click();
  await expect(page.getByText("Visible to guests")).toBeVisible();
  expect(await backend.getVenueByName(NAME)).toMatchObject({ lat: 49.1962, lng: 16.6101 });

  await getButton(page, /^Team/).click();
  await getButton(page, "Invite staff").click();
  await page.getByRole("dialog").getByRole("textbox").fill(staff.session.user.email);
  await getButton(page, "Send invitation").click();
  await expect(page.getByText(/Staff · Valid until/)).toBeVisible();
  await expectAccessiblePage(page);
  await staff.teams.acceptInvitation((await staff.teams.listInvitations()).items[0].id);
  await page.reload();
  await getButton(page, "More actions for Standa").click();
  await getButton(page, "Remove from the team").click();
  await page.getByRole("radio", { name: "You were added by mistake." }).click();
  await getButton(page, "Remove from the team").click();
  await expect(page.getByText("Standa")).toBeHidden();
  expect(await staff.account.getUser()).toMatchObject({ role: "member" });

  await getButton(page, "Leave this team").click();
  await page.getByRole("dialog").getByRole("button", { name: "Leave" }).click();
  await expect(page).toHaveURL(/\/profile$/);
  await expect(getButton(page, "Operator Console")).toBeHidden();
});

test("a duplicate is offered to the member, withdrawn, and merged by an administrator", async ({
  app,
  backend,
  page,
}) => {
  const member = await backend.createMember();
  const { id, lat, lng } = await backend.getVenueByName("Hanácká sklenka");
  const venue = { name: "Vinárna Hanácká", address: "Kozí 3, Olomouc", lat, lng, country: "CZ" };
  await app.openPath("/claims", { login: member });
  await getButton(page, "List your venue").click();
  await page.getByLabel("Venue name").fill(venue.name);
  await page.getByLabel("Address").fill(venue.address);
  await getButton(page, "Find the town or district").click();
  await page.getByRole("searchbox").fill("olomouc");
  await getButton(page, /^Olomouc/)
    .first()
    .click();
  await page.getByLabel("Coordinates or map link").fill(`${lat}, ${lng}`);
  await page.getByRole("radio", { name: "Hanácká sklenka" }).click();
  await page.getByLabel("Equipment and your role").fill("Argon.");
  await getButton(page, "Send request").click();
  await getButton(page, "Edit").click();
  await page.getByLabel("Equipment and your role").fill("Nitrogen.");
  await getButton(page, "Send request").click();
  await expect(page.getByText("In review")).toBeVisible();
  expect((await member.claims.listClaims()).items).toMatchObject([
    { venueId: id, message: "Nitrogen." },
  ]);
  await getButton(page, "Withdraw").click();
  await page.getByRole("dialog").getByRole("button", { name: "Withdraw" }).click();
  await expect(page.getByText("No requests yet")).toBeVisible();

  await member.claims.createClaim({ venue, message: "A second listing." });
  await app.openPath("/admin", { login: "admin" });
  await getButton(page, "Reject").last().scrollIntoViewIfNeeded();
  const card = page.getByRole("article").filter({ hasText: "A second listing." });
  await card.getByRole("button", { name: /^Hanácká sklenka/ }).click();
  await getButton(page, "Yes, it’s the same").click();
  await expect(card).toContainText("Venue already listed");
  expect((await member.claims.listClaims()).items).toMatchObject([{ venueId: id }]);
});

test("choosing another district asks for the pin", async ({ app, backend, page }) => {
  const { id, lat, lng } = await backend.getVenueByName("Třetí deci");
  await app.openPath(`/operator/${id}/profile`, { login: "operator" });
  await getButton(page, "Choose another town").click();
  await page.getByRole("searchbox").fill("smichov");
  await getButton(page, /^Smíchov/)
    .first()
    .click();
  await getButton(page, "Save").click();

  await expect(page.getByText("Mark the entrance, or enter coordinates")).toBeVisible();
  expect(await backend.getVenueByName("Třetí deci")).toMatchObject({ lat, lng });
});
