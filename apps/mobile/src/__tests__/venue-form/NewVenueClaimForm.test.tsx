import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";
import { PaperProvider } from "react-native-paper";
import { NewVenueClaimForm } from "@/components/claim/NewVenueClaimForm";
import { AppRuntimeContext } from "@/hooks/use-app-runtime";
import { createAppTheme } from "@/lib/theme";
import { i18n } from "@/runtime/i18n";

jest.mock("@/hooks/use-form-exit", () => ({ useFormExit: jest.fn() }));
jest.useFakeTimers();

const KRAKOW = {
  name: "Kraków",
  lat: 50.061,
  lng: 19.937,
  region: null,
  country: "PL",
  countryName: "Poland",
};
const POSITION = { lat: 50.0512, lng: 19.9449 };

it("lists a venue at the device's position when the platform cannot draw a map", async () => {
  const queryClient = new QueryClient();
  const createClaim = jest.fn(() => new Promise(() => {}));
  const runtime = {
    MapView: null,
    queryClient,
    location: { requestPermission: async () => "granted", getPosition: async () => POSITION },
    backendClient: { claims: { createClaim }, places: { searchPlaces: async () => [KRAKOW] } },
  };
  render(
    <AppRuntimeContext value={runtime}>
      <QueryClientProvider client={queryClient}>
        <I18nextProvider i18n={i18n}>
          <PaperProvider theme={createAppTheme("light", true)} settings={{ icon: () => null }}>
            <NewVenueClaimForm />
          </PaperProvider>
        </I18nextProvider>
      </QueryClientProvider>
    </AppRuntimeContext>,
  );

  fireEvent.changeText(screen.getByLabelText("Venue name"), "Pod Korkiem");
  fireEvent.changeText(screen.getByLabelText("Address"), "Józefa 3, Kraków");
  fireEvent.changeText(screen.getByLabelText("Equipment and your role"), "Argon dispenser");
  fireEvent.press(screen.getByText("Find the town or district"));
  fireEvent.changeText(await screen.findByRole("searchbox"), "krakow");
  fireEvent.press(await screen.findByText("Kraków"));
  fireEvent.press(screen.getByText("I’m at the venue now"));
  await screen.findByDisplayValue("50.051200, 19.944900");
  fireEvent.press(screen.getByText("Send request"));

  await waitFor(() => expect(createClaim).toHaveBeenCalledTimes(1));
  expect(createClaim.mock.calls[0][0]).toMatchObject({
    message: "Argon dispenser",
    venue: { name: "Pod Korkiem", country: "PL", ...POSITION },
  });
});
