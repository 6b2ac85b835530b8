import { fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { Text } from "react-native";
import * as rootLayout from "@/app/_layout";
import { AppProviders } from "@/components/shell/AppProviders";
import { completeOnboarding } from "@/stores/preferences-store";
import { createTestServices } from "./test-runtime";

it("replaces a screen that fails to render, reports the error and recovers on retry", async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, "error").mockImplementation(() => {});
  const renderError = new Error("render failed");
  const reportError = jest.fn();
  const services = { ...createTestServices(), crashReporter: { reportError } };
  const HomeScreen = jest.fn(() => {
    throw renderError;
  });
  completeOnboarding();

  renderRouter(
    { _layout: rootLayout, index: () => <HomeScreen /> },
    { wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders> },
  );

  expect(await screen.findByText("Something broke")).toBeVisible();
  expect(reportError.mock.calls).toEqual([[renderError]]);

  HomeScreen.mockImplementation(() => <Text>Recovered</Text>);
  fireEvent.press(screen.getByRole("button", { name: "Try again" }));
  expect(await screen.findByText("Recovered")).toBeVisible();
});
