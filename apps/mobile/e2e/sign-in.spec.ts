import { expect, expectAccessiblePage, test } from "./support/fixtures";
import { completeSignIn } from "./support/sign-in";

test("a first sign-in asks for a name and completes the action that prompted it", async ({
  app,
  backend,
  page,
}) => {
  const venue = await backend.getVenueByName("Třetí deci");
  await page.clock.install();
  await app.openPath(`/venue/${venue.id}`);
  await page.getByRole("button", { name: "Add to favourites" }).click();
  await page.getByRole("button", { name: "Privacy policy" }).click();
  await page
    .getByRole("dialog", { name: "Privacy policy" })
    .getByRole("button", { name: "Close" })
    .click();

  const emailInput = page.getByRole("textbox", { name: "E-mail" });
  await emailInput.fill("jana");
  await emailInput.press("Enter");
  await expect(page.getByRole("alert")).toContainText("Enter an e-mail address");
  await expectAccessiblePage(page);
  await emailInput.fill(" Jana@Decivino.test ");
  await emailInput.press("Enter");

  await expect(page.getByRole("button", { name: /^Send a new code in/ })).toBeDisabled();
  await page.clock.fastForward("00:30");
  await page.getByRole("button", { name: "Send a new code", exact: true }).click();
  await expect(page.getByText("A new code is on its way.")).toBeVisible();

  const code = await backend.getLatestCode("jana@decivino.test");
  const codeInput = page.getByRole("textbox", { name: "Six-digit code" });
  await codeInput.pressSequentially(code === "000000" ? "111111" : "000000");
  await expect(page.getByRole("alert")).toContainText("That code isn’t right.");
  await expectAccessiblePage(page);
  await codeInput.fill(`Your code: ${code.slice(0, 3)} ${code.slice(3)}`);

  await page.getByRole("textbox", { name: "Display name" }).fill("Jana");
  await expectAccessiblePage(page);
  await page.getByRole("button", { name: "Continue" }).click();

  await expect(page.getByRole("button", { name: "Remove from favourites" })).toBeVisible();
  await page.getByRole("tab", { name: "Profile" }).click();
  await expect(page.getByRole("button", { name: "Jana jana@decivino.test" })).toBeVisible();
});

test("a 401 prompts for sign-in over the open sheet and keeps what was typed", async ({
  app,
  backend,
  page,
}) => {
  const member = await backend.createMember();
  const [wine] = (await backend.getVenueByName("Třetí deci")).wines;
  await app.openPath(`/wine/${wine.id}`, { login: member });
  await page.getByRole("button", { name: "Rate now" }).click();
  await page.getByRole("radio", { name: "4 stars" }).click();
  const noteInput = page.getByRole("textbox", { name: "Note" });
  await noteInput.fill("Apricot and wet stone");
  await member.auth.signOut();

  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("textbox", { name: "E-mail" })).toHaveValue(
    member.session.user.email,
  );
  await expect(noteInput).toHaveCount(0);
  await page.getByRole("button", { name: "Close" }).click();
  await expect(noteInput).toHaveValue("Apricot and wet stone");

  await page.getByRole("button", { name: "Save" }).click();
  await completeSignIn(page, backend, member.session.user.email);

  await expect(page.getByText("Your rating is saved.")).toBeVisible();
  const { items } = await backend.guest.wines.listRatings(wine.id);
  expect(items[0]).toMatchObject({ stars: 4, note: "Apricot and wet stone" });
});
