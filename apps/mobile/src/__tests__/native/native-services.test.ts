import { NativeMapView } from "@/device/native/map/NativeMapView";
import { createNativeServices } from "@/device/native/native-services";
import Constants from "expo-constants";
import { Platform } from "react-native";
import createAppConfig from "../../../app.config";

jest.mock("expo-constants", () => ({ expoConfig: null }));
jest.mock("@sentry/react-native", () => ({}));
jest.mock("expo-calendar", () => ({}));
jest.mock("expo-notifications", () => ({}));
jest.mock("react-native-maps", () => ({}));

const RELEASE_ENVIRONMENT = {
  NODE_ENV: "production",
  EXPO_PUBLIC_BACKEND_URL: "https://decivino.example/",
  GOOGLE_MAPS_API_KEY: "maps-key",
  GOOGLE_SERVICES_FILE: "./google-services.json",
};

function buildServices(environment) {
  const replacedEnvironment = jest.replaceProperty(process, "env", environment);
  try {
    Constants.expoConfig = createAppConfig();
  } finally {
    replacedEnvironment.restore();
  }
  return createNativeServices();
}

it("supplies the map and the backend origin without a trailing slash", () => {
  const services = buildServices(RELEASE_ENVIRONMENT);

  expect(services.backendUrl).toBe("https://decivino.example");
  expect(services.MapView).toBe(NativeMapView);
});

it("supplies no map to an Android development build without a maps key", () => {
  const services = buildServices({ EXPO_PUBLIC_BACKEND_URL: "http://localhost:3000" });

  expect(services.backendUrl).toBe("http://localhost:3000");
  expect(services.MapView).toBe(Platform.OS === "ios" ? NativeMapView : null);
});

it("names the variable when a development build has no backend URL", () => {
  expect(() => buildServices({})).toThrow("EXPO_PUBLIC_BACKEND_URL was not set");
});

it.each([
  ["EXPO_PUBLIC_BACKEND_URL", undefined],
  ["EXPO_PUBLIC_BACKEND_URL", "decivino.example"],
  ["EXPO_PUBLIC_BACKEND_URL", "http://decivino.example"],
  ["EXPO_PUBLIC_BACKEND_URL", "https://decivino.example/api"],
  ["GOOGLE_MAPS_API_KEY", ""],
  ["GOOGLE_SERVICES_FILE", undefined],
  ["SENTRY_DSN", "publickey"],
  ["BUILD_NUMBER", "1.2"],
])("fails a release build when %s is %j", (name, value) => {
  expect(() => buildServices({ ...RELEASE_ENVIRONMENT, [name]: value })).toThrow(`${name}: `);
});
