import { fireEvent, renderRouter, screen } from "expo-router/testing-library";
import path from "node:path";
import { RootProviders } from "@/components/shell/RootProviders";
import { completeOnboarding } from "@/stores/preferences-store";
import { createFakeDevice } from "../../../../dev/preview/src/device/fake-device";
import { createTestServices, VENUE } from "./runtime/test-runtime";

const WINE = { ...VENUE.wines[0], name: "Pálava", vintage: 2024, description: "Roses and lychee." };
const BODY_BY_PATH = {
  "/venues": { items: [VENUE], truncated: false },
  [`/venues/${VENUE.id}`]: { ...VENUE, phone: "+420585000111", wines: [WINE] },
  [`/venues/${VENUE.id}/ratings`]: { items: [], nextCursor: null },
  [`/wines/${WINE.id}`]: { ...WINE, venue: VENUE },
  [`/wines/${WINE.id}/ratings`]: { items: [], nextCursor: null },
};

async function pressButton(name) {
  fireEvent.press(await screen.findByRole("button", { name }));
}

it("takes a guest from the list to a venue, its wine list, a wine and the dialer", async () => {
  const device = createFakeDevice({
    position: { lat: VENUE.lat, lng: VENUE.lng },
    permissionStatuses: { location: "granted" },
  });
  const services = createTestServices(
    async (url) => Response.json(BODY_BY_PATH[url.split("?")[0]]),
    device,
  );
  completeOnboarding();
  renderRouter(path.resolve(__dirname, "../app"), {
    wrapper: ({ children }) => <RootProviders services={services}>{children}</RootProviders>,
  });

  await pressButton(VENUE.name);
  await pressButton("Open the wine list");
  expect(screen).toHavePathname(`/venue/${VENUE.id}/wines`);
  await pressButton("Pálava 2024");
  expect(await screen.findByText("Roses and lychee.")).toBeOnTheScreen();
  await pressButton(VENUE.name);
  await pressButton("Call");

  expect(device.getState().calls).toEqual([
    { type: "getPosition" },
    { type: "openDialer", phoneNumber: "+420585000111" },
  ]);
});
