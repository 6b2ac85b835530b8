import { expect, test } from "./support/fixtures";
import { getButton } from "./support/locators";

test("the trend chart takes a tap on a month, and both taps of a double tap on its stepper", async ({
  app,
  backend,
  page,
}) => {
  const operator = await backend.signIn("operator");
  const venue = await backend.getVenueByName("Třetí deci");
  const { monthlyTrend } = await operator.operator.getFeedback(venue.id);
  const getMonthName = (index: number) =>
    page.getByText(
      new Date(`${monthlyTrend[index].month}-15`).toLocaleDateString("en-GB", {
        month: "long",
        year: "numeric",
      }),
      { exact: true },
    );
  await app.openPath(`/operator/${venue.id}/feedback`, { login: operator });

  await page.getByTestId("trend-columns").click({ position: { x: 5, y: 50 } });
  await expect(getMonthName(0)).toBeVisible();
  await expect(getButton(page, "Previous month")).toBeDisabled();

  await getButton(page, "Next month").dblclick({ delay: 50 });
  await expect(getMonthName(2)).toBeVisible();
});
