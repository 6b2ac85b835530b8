import { APP_RESOURCES } from "@decivino/locales";
import { SERVER_RESOURCES } from "@decivino/locales/server";
import { expect, type Page } from "@playwright/test";

const SECTION_NAMES = Object.keys({
  ...APP_RESOURCES.en.translation,
  ...SERVER_RESOURCES.en.translation,
});
const UNTRANSLATED_PATTERN = new RegExp(
  String.raw`(?<![\w@./-])(${SECTION_NAMES.join("|")})(\.[\w-]+)+|{{\w+}}`,
  "g",
);

/** Runs in the page. Returns the texts that cross a side of the window or of a clipping ancestor. */
function findOverflowingTexts() {
  function isOverflowing(textBox: DOMRect, element: Element | null): boolean {
    const { left, right } = element?.getBoundingClientRect() ?? { left: 0, right: innerWidth };
    const isOutside = textBox.left < left - 1 || textBox.right > right + 1;
    if (!element) return isOutside;

    const { overflowX, overflowY, textOverflow } = getComputedStyle(element);
    const isScrollingRow = overflowX === "auto" && overflowY === "hidden";
    if (isScrollingRow || textOverflow === "ellipsis") return false;
    return (overflowX !== "visible" && isOutside) || isOverflowing(textBox, element.parentElement);
  }

  const texts: string[] = [];
  const range = document.createRange();
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const { parentElement, textContent } = walker.currentNode;
    if (parentElement!.closest("[aria-hidden=true], .leaflet-container")) continue;
    range.selectNode(walker.currentNode);
    const textBox = range.getBoundingClientRect();
    if (textBox.width > 0 && isOverflowing(textBox, parentElement)) texts.push(textContent!);
  }
  return texts;
}

export async function expectNoHorizontalOverflow(page: Page) {
  const pageWidth = await page.evaluate(() => document.documentElement.scrollWidth);
  expect.soft(pageWidth, "page width").toBe(page.viewportSize()!.width);
  expect.soft(await page.evaluate(findOverflowingTexts), "overflowing texts").toEqual([]);
}

/** Checks visible text and accessible names. */
export async function expectNoTranslationKeys(page: Page) {
  const pageText = await page.locator("body").ariaSnapshot();
  expect.soft(pageText.match(UNTRANSLATED_PATTERN), "translation keys and variables").toBeNull();
}
