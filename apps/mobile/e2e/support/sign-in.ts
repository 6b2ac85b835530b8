import { expect, type Page } from "@playwright/test";
import type { TestBackend } from "./test-backend";

/** Signs in as `email` through the open sign-in prompt. */
export async function completeSignIn(page: Page, backend: TestBackend, email: string) {
  await page.getByRole("textbox", { name: "E-mail" }).fill(email);
  await page.getByRole("button", { name: "Send code" }).click();
  const codeInput = page.getByRole("textbox", { name: "Six-digit code" });
  await expect(codeInput).toBeFocused();
  await codeInput.fill(await backend.getLatestCode(email));
}
