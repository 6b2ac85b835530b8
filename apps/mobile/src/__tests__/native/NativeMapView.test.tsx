import { NativeMapView } from "@/device/native/map/NativeMapView";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Image, Platform } from "react-native";

const mockAnimateToRegion = jest.fn();
const mockRecordMount = jest.fn();
const mockUseIsMotionReduced = jest.fn();

jest.mock("@/hooks/use-is-motion-reduced", () => ({
  useIsMotionReduced: () => mockUseIsMotionReduced(),
}));

jest.mock("react-native-maps", () => {
  const { Component } = jest.requireActual("react");
  const { View } = jest.requireActual("react-native");
  return {
    __esModule: true,
    default: class MapView extends Component {
      animateToRegion = mockAnimateToRegion;
      componentDidMount() {
        mockRecordMount(this.props.userInterfaceStyle);
      }
      render() {
        return <View testID="map" {...this.props} />;
      }
    },
    Circle: (props) => <View testID="circle" {...props} />,
    Marker: (props) => <View testID="marker" {...props} />,
  };
});

const PRAGUE = { lat: 50.08, lng: 14.42, latDelta: 0.1, lngDelta: 0.15 };
const BRNO = { lat: 49.19, lng: 16.6, latDelta: 0.2, lngDelta: 0.3 };
const NATIVE_BRNO = { latitude: 49.19, longitude: 16.6, latitudeDelta: 0.2, longitudeDelta: 0.3 };
const PIN = {
  id: "venue-1",
  lat: 50.09,
  lng: 14.43,
  accessibilityLabel: "U Révy",
  venueCount: 1,
  isSelected: false,
};
const CLUSTER = { ...PIN, id: "cluster-1", accessibilityLabel: "12 venues", venueCount: 12 };

function createMap(props) {
  return (
    <NativeMapView
      camera={PRAGUE}
      markers={[]}
      colorScheme="light"
      accessibilityLabel="Map"
      {...props}
    />
  );
}

function emitMapEvent(eventName, payload) {
  fireEvent(screen.getByTestId("map"), eventName, payload);
}

function emitLayout() {
  emitMapEvent("layout", { nativeEvent: { layout: { width: 390, height: 700 } } });
}

beforeEach(() => {
  mockUseIsMotionReduced.mockReturnValue(false);
});

it("defers a camera change until the map is ready and has a size", () => {
  render(createMap());
  screen.rerender(createMap({ camera: BRNO }));
  emitMapEvent("mapReady");
  expect(mockAnimateToRegion).not.toHaveBeenCalled();

  emitLayout();

  expect(mockAnimateToRegion.mock.calls).toEqual([[NATIVE_BRNO, 350]]);
});

it("moves without animation when motion is reduced", () => {
  mockUseIsMotionReduced.mockReturnValue(true);
  render(createMap({ camera: BRNO }));
  emitLayout();
  emitMapEvent("mapReady");

  expect(mockAnimateToRegion.mock.calls).toEqual([[NATIVE_BRNO, 0]]);
});

it("moves only when the camera's identity changes", () => {
  render(createMap({ camera: BRNO }));
  emitLayout();
  emitMapEvent("mapReady");
  mockAnimateToRegion.mockClear();

  screen.rerender(createMap({ camera: BRNO, markers: [PIN] }));
  expect(mockAnimateToRegion).not.toHaveBeenCalled();

  screen.rerender(createMap({ camera: { ...BRNO } }));
  expect(mockAnimateToRegion.mock.calls).toEqual([[NATIVE_BRNO, 350]]);
});

it("reports the region after a move", () => {
  const onRegionChange = jest.fn();
  render(createMap({ onRegionChange }));

  emitMapEvent("regionChangeComplete", NATIVE_BRNO);

  expect(onRegionChange.mock.calls).toEqual([[BRNO]]);
});

it("numbers a cluster and reports a press on each kind of marker", () => {
  const onMarkerPress = jest.fn();
  render(createMap({ markers: [PIN, CLUSTER], onMarkerPress }));
  const [pin, cluster] = screen.getAllByTestId("marker");

  fireEvent.press(pin);
  fireEvent.press(cluster);

  expect(cluster).toHaveTextContent("12");
  expect(onMarkerPress.mock.calls).toEqual([["venue-1"], ["cluster-1"]]);
});

it("reports a map press unless it bubbled from a marker", () => {
  const onMapPress = jest.fn();
  render(createMap({ onMapPress }));
  const coordinate = { latitude: 50.1, longitude: 14.5 };

  emitMapEvent("press", { nativeEvent: { coordinate, action: "marker-press" } });
  emitMapEvent("press", { nativeEvent: { coordinate } });

  expect(onMapPress.mock.calls).toEqual([[{ lat: 50.1, lng: 14.5 }]]);
});

it("ignores the delayed map press that follows a marker press", () => {
  jest.useFakeTimers();
  const onMapPress = jest.fn();
  render(createMap({ markers: [PIN], onMapPress }));

  fireEvent.press(screen.getByTestId("marker"));
  for (const latitude of [50.1, 50.2]) {
    jest.advanceTimersByTime(350);
    emitMapEvent("press", { nativeEvent: { coordinate: { latitude, longitude: 14.5 } } });
  }

  expect(onMapPress.mock.calls).toEqual([[{ lat: 50.2, lng: 14.5 }]]);
});

it("draws a pin with the image prop on Android and a child image on iOS", () => {
  render(createMap({ markers: [PIN] }));

  const { coordinate, image } = screen.getByTestId("marker").props;
  expect(coordinate).toEqual({ latitude: 50.09, longitude: 14.43 });
  expect(image !== undefined).toBe(Platform.OS === "android");
  expect(screen.UNSAFE_queryAllByType(Image)).toHaveLength(Platform.OS === "ios" ? 1 : 0);
});

it("draws the selected pin above the others, with its tip on the coordinate", () => {
  render(createMap({ markers: [PIN, { ...PIN, id: "venue-2", isSelected: true }] }));

  expect(
    screen.getAllByTestId("marker").map(({ props }) => [props.zIndex, props.centerOffset.y]),
  ).toEqual([
    [1, 0],
    [2, -22.5],
  ]);
});

it("draws the search radius in metres", () => {
  render(createMap({ searchArea: { center: PRAGUE, radiusKm: 5 } }));

  expect(screen.getByTestId("circle").props).toMatchObject({
    center: { latitude: 50.08, longitude: 14.42 },
    radius: 5000,
  });
});

it("shows the user's location only when the position is known", () => {
  render(createMap());
  expect(screen.getByTestId("map")).toHaveProp("showsUserLocation", false);

  screen.rerender(createMap({ userPosition: PRAGUE }));
  expect(screen.getByTestId("map")).toHaveProp("showsUserLocation", true);
});

it("switches to the dark map, remounting only on Android", () => {
  render(createMap());

  screen.rerender(createMap({ colorScheme: "dark" }));

  expect(screen.getByTestId("map")).toHaveProp("userInterfaceStyle", "dark");
  expect(mockRecordMount.mock.calls.flat()).toEqual(
    Platform.select({ ios: ["light"], android: ["light", "dark"] }),
  );
});
