import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";
import { FlatList, Text } from "react-native";
import { PaperProvider } from "react-native-paper";
import VenuesScreen from "@/app/(tabs)/(discover)/index";
import { VenueCard } from "@/components/venue/VenueCard";
import { AppRuntimeContext } from "@/hooks/use-app-runtime";
import { createAppTheme } from "@/lib/theme";
import { i18n } from "@/runtime/i18n";
import { setSearchCenter } from "@/stores/search-store";
import { createVenue, moveNorth, OLOMOUC } from "./venue-fixtures";

jest.mock("expo-router", () => ({ useNavigation: () => ({ isFocused: () => true }) }));
jest.mock("@/components/venue/VenueCard", () => ({ VenueCard: jest.fn() }));
jest.useFakeTimers();

const VENUES = [createVenue(1), createVenue(2), createVenue(3, moveNorth(OLOMOUC, 0.2))];

const FakeMapView = jest.fn(({ markers, onMarkerPress }) =>
  markers.map(({ id, accessibilityLabel }) => (
    <Text key={id} onPress={() => onMarkerPress(id)}>
      {accessibilityLabel}
    </Text>
  )),
);

function renderScreen(MapView) {
  const queryClient = new QueryClient();
  const backendClient = {
    places: { searchPlaces: async () => [] },
    venues: {
      listNearby: async () => ({ items: VENUES, truncated: false }),
      searchByName: async () => ({ items: [createVenue(4, moveNorth(OLOMOUC, 80))] }),
    },
  };
  VenueCard.mockImplementation(({ venue }) => <Text testID="venue-card">{venue.name}</Text>);
  setSearchCenter({ kind: "position", ...OLOMOUC });
  render(
    <AppRuntimeContext value={{ MapView, backendClient, queryClient }}>
      <QueryClientProvider client={queryClient}>
        <I18nextProvider i18n={i18n}>
          <PaperProvider theme={createAppTheme("light", true)} settings={{ icon: () => null }}>
            <VenuesScreen />
          </PaperProvider>
        </I18nextProvider>
      </QueryClientProvider>
    </AppRuntimeContext>,
  );
}

function getCardNames() {
  return screen.queryAllByTestId("venue-card").map((card) => card.props.children);
}

it("shows the list and no map toggle when the platform cannot draw a map", async () => {
  renderScreen(null);
  await screen.findByText("Venue 3");

  expect(getCardNames()).toEqual(["Venue 1", "Venue 2", "Venue 3"]);
  expect(screen.queryByRole("button", { name: "Map" })).toBeNull();
});

it("zooms into a cluster, and selects in turn the venues that share one point", async () => {
  const scrollToOffset = jest.spyOn(FlatList.prototype, "scrollToOffset");
  renderScreen(FakeMapView);

  fireEvent.press(await screen.findByText("Group of 3 venues"));
  fireEvent.press(screen.getByText("Group of 2 venues"));
  fireEvent.press(screen.getByText("Group of 2 venues"));
  act(() => FakeMapView.mock.lastCall[0].onMapPress(moveNorth(OLOMOUC, 0.21)));

  const pageWidth = screen.getByTestId("venue-strip").props.snapToInterval;
  expect(scrollToOffset.mock.calls.map(([{ offset }]) => offset / pageWidth)).toEqual([1, 0, 2]);
});

it.each([
  ["markers", FakeMapView, FakeMapView],
  ["rows", null, VenueCard],
])("does not render %s again while the user types", async (_name, MapView, component) => {
  renderScreen(MapView);
  await screen.findByText(/^(Group of 3 venues|Venue 3)$/);
  fireEvent(screen.getByRole("searchbox"), "focus");
  component.mockClear();

  fireEvent.changeText(screen.getByRole("searchbox"), "venue");
  await screen.findByText("Venue 4");

  expect(component).not.toHaveBeenCalled();
});
