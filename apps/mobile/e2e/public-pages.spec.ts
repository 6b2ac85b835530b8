import { LEGAL_DOCUMENTS, MILLISECONDS_PER_DAY } from "@decivino/common";
import type { Page } from "@playwright/test";
import { collectConsoleProblems } from "./support/console-problems";
import { expect, expectAccessiblePage, test } from "./support/fixtures";

async function readStructuredData(page: Page) {
  return JSON.parse((await page.locator("script").textContent())!);
}

function getContentWidth(page: Page) {
  return page.evaluate(() => document.documentElement.scrollWidth);
}

async function countPrintedPages(page: Page) {
  const pdf = await page.pdf({ preferCSSPageSize: true });
  return pdf.toString("latin1").match(/\/Type\s*\/Page\b/g)?.length;
}

test("each public page is accessible, fits 320 points and loads only from its origin", async ({
  backend,
  page,
}) => {
  const { id, wines, events } = await backend.getVenueByName("Třetí deci");
  const cancelledEvent = events.find(({ status }) => status === "cancelled")!;
  const consoleProblems = collectConsoleProblems(page.context());
  const requestedOrigins = new Set<string>();
  page.on("request", (request) => requestedOrigins.add(new URL(request.url()).origin));
  await page.setViewportSize({ width: 320, height: 640 });
  const pathsByScheme = {
    light: [
      "/",
      `/venue/${id}`,
      `/venue/${id}/menu`,
      `/wine/${wines[0].id}`,
      `/event/${events[0].id}`,
      "/unknown",
    ],
    dark: [
      "/town/cz/brno",
      `/venue/${id}/embed`,
      `/venue/${id}`,
      `/venue/${id}/table-card`,
      `/event/${cancelledEvent.id}`,
      ...LEGAL_DOCUMENTS.map((name) => `/legal/${name}`),
    ],
  };

  for (const colorScheme of ["light", "dark"] as const) {
    await page.emulateMedia({ colorScheme });
    for (const path of pathsByScheme[colorScheme]) {
      await test.step(`${path} in ${colorScheme}`, async () => {
        await page.goto(`${backend.url}${path}?lang=pl`);

        await expect(page.getByRole("contentinfo")).toContainText("Wino jest tylko dla dorosłych.");
        await expectAccessiblePage(page);
        expect(await getContentWidth(page)).toBe(320);
      });
    }
  }
  expect([...requestedOrigins]).toEqual([backend.url]);
  expect(consoleProblems).toEqual([]);
});

test.describe("without JavaScript", () => {
  test.use({ javaScriptEnabled: false, locale: "pl-PL" });

  test("a guest goes from the table card to a wine, in the language they select", async ({
    backend,
    page,
  }) => {
    const venue = await backend.getVenueByName("Třetí deci");
    const wine = venue.wines.find(({ name }) => name === "Barolo")!;
    await page.goto(`${backend.url}/venue/${venue.id}/table-card`);

    await page.getByRole("link", { name: "Kod QR" }).click();
    await expect(page.getByRole("listitem")).toHaveCount(40);
    expect(await countPrintedPages(page)).toBe(2);
    await page.getByRole("link", { name: "Čeština" }).click();
    await page.getByRole("link", { name: "Barolo" }).click();

    await expect(page.getByRole("heading", { level: 1 })).toHaveText(`Barolo ${wine.vintage}`);
    await expect(page.getByRole("definition")).toHaveText(["225 Kč", "415 Kč"]);
    await expect(page.getByRole("link", { name: "Ohodnotit v aplikaci" })).toHaveAttribute(
      "href",
      `decivino://wine/${wine.id}`,
    );
  });

  test("a venue found from the home page offers a call, directions and an event's calendar file", async ({
    backend,
    page,
  }) => {
    const { phone, lat, lng, photoUrl, events } = await backend.getVenueByName("Třetí deci");
    await page.goto(`${backend.url}/?lang=en`);
    await page.getByRole("searchbox").fill("Vinohrady");
    await page.getByRole("button", { name: "Search" }).click();
    await page.getByRole("link", { name: "Prague: venues and events" }).click();
    await page.getByRole("heading", { name: "Třetí deci" }).click();

    await expect(page.locator('[property="og:image"]')).toHaveAttribute(
      "content",
      backend.url + photoUrl,
    );
    await expect(page.getByRole("link", { name: "Call" })).toHaveAttribute("href", `tel:${phone}`);
    const directionsUrl = await page.getByRole("link", { name: "Navigate" }).getAttribute("href");
    expect(new URL(directionsUrl!).searchParams.get("destination")).toBe(`${lat},${lng}`);

    await page.getByRole("link", { name: events[0].title }).click();
    const download = page.waitForEvent("download");
    await page.getByRole("link", { name: "Add to calendar" }).click();
    expect((await download).suggestedFilename()).toBe("decivino.ics");
  });
});

test("markup in every field stays text in HTML, attributes and JSON-LD", async ({
  backend,
  page,
}) => {
  const text = `</title></script><!--"'><mark id=x>&amp; $& $' {{venue}} $t(pages.slogan) `.padEnd(
    120,
    "W",
  );
  const website = `https://example.com/"><mark>${"w".repeat(80)}`;
  const { operator } = await backend.signIn("operator");
  const { id } = await backend.getVenueByName("Réva & sůl");
  await operator.updateVenue(id, { name: text, address: text, description: text, website });
  const wine = await operator.createWine(id, {
    name: text,
    producer: text,
    description: text,
    colour: "red",
    glassMl: 100,
    priceMinor: 9950,
  });
  const event = await operator.createEvent(id, {
    title: text,
    description: text,
    startsAt: new Date(Date.now() + MILLISECONDS_PER_DAY).toISOString(),
    endsAt: new Date(Date.now() + 2 * MILLISECONDS_PER_DAY).toISOString(),
  });
  const place = { "@type": "BarOrPub", name: text, address: text };
  const offers = [{ price: 99.5, priceCurrency: "CZK", seller: place }];

  for (const [path, expectedTitle, expectedDescription, expectedData] of [
    [`/venue/${id}`, text, text, { ...place, description: text, sameAs: website }],
    [`/venue/${id}/menu`, `${text} – Wines by the glass`, "wines", { "@type": "Menu", name: text }],
    [
      `/wine/${wine.id}`,
      `${text} NV`,
      `${text} NV, by the glass at ${text}.`,
      { name: text, description: text, brand: { name: text }, offers },
    ],
    [
      `/event/${event.id}`,
      text,
      `${text} at ${text}: `,
      { name: text, description: text, startDate: event.startsAt, location: place },
    ],
  ] as const) {
    const response = await page.goto(backend.url + path);

    expect(response!.headers()["content-security-policy"]).toMatch(
      /^default-src 'none'(?!.*(script-src|unsafe))/,
    );
    await expect(page).toHaveTitle(`${expectedTitle} · Decivino`);
    await expect(page.locator('[property="og:title"]')).toHaveAttribute("content", expectedTitle);
    expect(await page.locator('[property="og:description"]').getAttribute("content")).toContain(
      expectedDescription,
    );
    await expect(page.getByRole("heading", { level: 1 })).toContainText(text);
    await expect(page.locator("mark")).toHaveCount(0);
    expect(await readStructuredData(page)).toMatchObject(expectedData);
    expect(await getContentWidth(page)).toBe(390);
  }

  await page.goto(`${backend.url}/venue/${id}/table-card`);
  await expect(page.getByRole("heading", { level: 2 })).toHaveText(text);
  expect(await countPrintedPages(page)).toBe(1);
});

test("a member deletes their account on the web after mistyping the code", async ({
  backend,
  page,
}) => {
  const { account, session } = await backend.createMember();
  await page.goto(backend.url);
  await page.getByRole("link", { name: "Delete account" }).click();
  await page.getByLabel("E-mail").fill(session.user.email);
  await expectAccessiblePage(page);
  await page.getByRole("button", { name: "Send code" }).click();

  await page.getByLabel("Six-digit code").fill("12");
  await page.getByRole("button", { name: "Delete my account" }).click();
  await expect(page.getByRole("alert")).toHaveText("Enter all six digits.");
  await expectAccessiblePage(page);
  await page.getByLabel("Six-digit code").fill(await backend.getLatestCode(session.user.email));
  await page.getByRole("button", { name: "Delete my account" }).click();

  await expect(page.getByRole("heading")).toHaveText("Your account has been deleted");
  await expect(account.getUser()).rejects.toMatchObject({ status: 401 });
});

test("the app shows the legal documents with the backend's contact address", async ({
  app,
  page,
}) => {
  await app.openPath("/legal/privacy");

  await expect(page.getByRole("heading", { name: "Your location" })).toBeVisible();
  await page.getByRole("button", { name: "hello@decivino.test" }).click();
  await expect
    .poll(() => app.getCalls("openUrl"))
    .toMatchObject([{ url: "mailto:hello@decivino.test" }]);
  await expectAccessiblePage(page);
});
