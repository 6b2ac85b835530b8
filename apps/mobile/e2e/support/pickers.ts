import { expect, type Locator } from "@playwright/test";

/** Taps the time `input` and types `text` over its value, one key at a time. */
export async function typeTime(input: Locator, text: string) {
  await input.click();
  await expect(input).toHaveJSProperty("selectionStart", 0);
  await input.pressSequentially(text);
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
