import { expect, type Page, type Request } from "@playwright/test";
import type { AppDriver } from "../support/app-driver";
import type { ControlSelector, SceneDriver } from "./scene-driver";

function trackPendingRequests(page: Page) {
  const requests = new Set<Request>();
  page.on("request", (request) => {
    if (request.isNavigationRequest()) requests.clear();
    requests.add(request);
  });
  page.on("requestfinished", (request) => requests.delete(request));
  page.on("requestfailed", (request) => requests.delete(request));
  return requests;
}

export function createBrowserDriver(app: AppDriver): SceneDriver {
  const { page } = app;
  const pendingRequests = trackPendingRequests(page);

  async function findControl({ role, name, radioGroupName }: ControlSelector) {
    const dialog = page.getByRole("dialog").last();
    const layer = (await dialog.isVisible()) ? dialog : page;
    const scope = radioGroupName ? layer.getByRole("radiogroup", { name: radioGroupName }) : layer;
    return scope.getByRole(role, { name }).first();
  }

  return {
    installApp: app.openPath,
    restartApp: (path) => (path ? page.goto(path) : page.reload()),
    updateDevice: app.updateDevice,
    pressControl: async (selector) => (await findControl(selector)).click(),
    pressMapPin: () => page.locator("[aria-pressed=false]").last().click(),
    fillField: async (selector, text) => (await findControl(selector)).fill(text),
    pickFile: async (selector, file) => app.pickFile(await findControl(selector), file),
    waitForText: (pattern, state) =>
      page.getByText(pattern).filter({ visible: true }).first().waitFor({ state }),

    async waitForIdle() {
      await expect(page.locator("body")).toContainText(/\S/, { useInnerText: true });
      await expect.poll(() => [...pendingRequests].map((request) => request.url())).toEqual([]);
      // A phone has no hover state.
      await page.mouse.move(-1, -1);
    },

    waitForContent: () => expect(page.getByRole("progressbar")).toHaveCount(0),
  };
}

/** Opens the backend's own pages in place of the app. */
export function createPublicPageDriver(app: AppDriver, backendUrl: string): SceneDriver {
  return {
    ...createBrowserDriver(app),
    installApp: (path, { language }) => app.page.goto(`${backendUrl}${path}?lang=${language}`),
  };
}
