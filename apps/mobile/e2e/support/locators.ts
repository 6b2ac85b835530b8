import type { Page } from "@playwright/test";

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name });
}
