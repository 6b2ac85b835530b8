import { expect, type Page } from "@playwright/test";

const MAX_CONTENT_HEIGHT = 4000;

/** Returns a screenshot once two in a row are equal. */
export async function captureStablePage(page: Page) {
  let image: Buffer = Buffer.alloc(0);
  async function isImageUnchanged() {
    const previousImage = image;
    image = await page.screenshot({ animations: "disabled" });
    return image.equals(previousImage);
  }
  await expect.poll(isImageUnchanged, { intervals: [50], timeout: 60_000 }).toBe(true);
  return image;
}

/** Runs in the page. Virtualized lists are not focusable, so their length is ignored. */
function measureHiddenHeight() {
  const scope = [...document.querySelectorAll("[role=dialog]")].at(-1) ?? document;
  const hiddenHeights = [...scope.querySelectorAll("html, [tabindex='0']:not([role])")]
    .filter((element) => !element.closest("[aria-hidden=true]"))
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...hiddenHeights);
}

/** Makes the viewport as tall as the scrolling content. Returns false when it already fits. */
export async function expandViewport(page: Page) {
  const hiddenHeight = await page.evaluate(measureHiddenHeight);
  if (hiddenHeight === 0) return false;
  const { width, height } = page.viewportSize()!;
  await page.setViewportSize({
    width,
    height: Math.min(height + hiddenHeight, MAX_CONTENT_HEIGHT),
  });
  return true;
}
