import { TEST_LOGINS } from "@decivino/dev-server/seed/test-logins";
import { expect, POSITION_PRESETS, test } from "./support/fixtures";
import { getButton } from "./support/locators";

test.use({ hasSampleData: false });

test("a venue goes from an empty database to a guest's search", async ({
  app,
  backend,
  page,
  secondApp,
}) => {
  test.slow();

  await test.step("a member lists the venue", async () => {
    const member = await backend.createMember();
    await Promise.all([
      backend.runCli("grant-admin", TEST_LOGINS.admin),
      app.openPath("/profile", { login: member }),
    ]);
    await getButton(page, "List your venue").click();
    await page.getByLabel("Venue name").fill("U Starého lisu");
    await page.getByLabel("Address").fill("Kozí 3, Olomouc");
    await getButton(page, "Find the town or district").click();
    await page.getByRole("searchbox").fill("olomouc");
    await getButton(page, /^Olomouc/)
      .first()
      .click();
    await page.getByLabel("Map for placing the pin").click({ position: { x: 150, y: 150 } });
    await page.getByLabel("Equipment and your role").fill("Owner; an argon dispenser.");
    await getButton(page, "Send request").click();
    await expect.poll(member.claims.listClaims).toMatchObject({ items: [{ status: "pending" }] });
  });

  await test.step("the administrator approves the claim", async () => {
    await secondApp.openPath("/admin", { login: "admin" });
    await getButton(secondApp.page, "Approve").click();
    await getButton(secondApp.page, "Yes, approve").click();
    await expect(secondApp.page.getByRole("article")).toBeHidden();
  });

  await test.step("the operator adds hours, a wine and an event", async () => {
    await page.goto("/profile");
    await getButton(page, "Operator Console").click();
    await expect(getButton(page, /^Wine list/)).toContainText("No wine list yet");
    await expect(getButton(page, /^Guest reports/)).toContainText("Nothing to fix");
    await getButton(page, "Add opening hours").click();
    await getButton(page, "Monday").click();
    await page.getByRole("checkbox", { name: "Every day" }).click();
    await getButton(page, "Apply").click();
    await getButton(page, "Save").click();

    await getButton(page, "Add your wines by the glass").click();
    await getButton(page, "Add wine").click();
    await page.getByLabel("Wine name").fill("Pálava");
    await page.getByLabel("Price").fill("95");
    await getButton(page, "Save").click();
    await expect(page.getByRole("switch", { name: "Pálava" })).toBeChecked();
    await getButton(page, /^Back$/).click();
    await expect(page.getByText("2 of 5 done")).toBeVisible();

    await getButton(page, /^Events/).click();
    await getButton(page, "New event").click();
    await page.getByLabel("Event title").fill("Opening night");
    await getButton(page, "Publish and notify").click();
    await expect(getButton(page, "Opening night")).toBeVisible();
  });

  await test.step("a guest finds the venue", async () => {
    const guestPage = secondApp.page;
    await secondApp.openPath("/", { position: POSITION_PRESETS.Olomouc });
    await getButton(guestPage, "List · 1").click();
    await guestPage.getByTestId("venue-card").click();

    await expect(guestPage.getByRole("heading", { name: "U Starého lisu" })).toBeVisible();
    await expect(guestPage.getByText("16:00–23:00")).toBeVisible();
    await expect(guestPage.getByTestId("wine-row")).toHaveText([/Pálava.*95/]);
    await expect(guestPage.getByTestId("event-row")).toHaveText([/Opening night.*18:00–21:00/]);
  });
});
