import type { Locator } from "@playwright/test";

/** Opens the time picker of `button` and enters `time` (`HH:mm`). */
export async function pickTime(button: Locator, time: string) {
  await button.click();
  const page = button.page();
  const confirmButton = page.getByRole("button", { name: "OK", exact: true });
  const inputs = page.getByRole("dialog").filter({ has: confirmButton }).getByRole("textbox");
  for (const [index, digits] of time.split(":").entries()) {
    // Focus strips the leading zero, which would cancel the selection that `fill` replaces.
    await inputs.nth(index).focus();
    await inputs.nth(index).fill(digits);
  }
  await confirmButton.click();
}

/** Opens the calendar of `button` and selects `date` (`YYYY-MM-DD`), which must be in the month shown. */
export async function pickDate(button: Locator, date: string) {
  const [year, month, day] = date.split("-").map(Number);
  await button.click();
  await button
    .page()
    .getByTestId(`react-native-paper-dates-day-${year}-${month! - 1}-${day}`)
    .click();
}
