import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { BackHandler, Text } from "react-native";
import * as rootLayout from "@/app/_layout";
import { AppProviders } from "@/components/shell/AppProviders";
import { completeOnboarding } from "@/stores/preferences-store";
import { promptSignIn } from "@/stores/sign-in-prompt-store";
import { createTestServices } from "./test-runtime";

const reportError = jest.fn();

function renderRootLayout(HomeScreen) {
  const services = { ...createTestServices(), crashReporter: { reportError } };
  completeOnboarding();
  renderRouter(
    { _layout: rootLayout, index: () => <HomeScreen /> },
    { wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders> },
  );
}

it("hides the screen from assistive technology until hardware back closes sign-in", async () => {
  const addBackListener = jest.spyOn(BackHandler, "addEventListener");
  renderRootLayout(() => <Text>Home</Text>);
  await screen.findByText("Home");

  let promptResult;
  await act(async () => void (promptResult = promptSignIn()));
  expect(screen.getByText("Sign in to Decivino")).toBeVisible();
  expect(screen.queryByText("Home")).toBeNull();

  const [, handleBackPress] = addBackListener.mock.lastCall;
  await act(async () => handleBackPress());
  expect(screen.getByText("Home")).toBeVisible();
  expect(await promptResult).toBeNull();
});

it("replaces a screen that fails to render, reports the error and recovers on retry", async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, "error").mockImplementation(() => {});
  const renderError = new Error("render failed");
  const HomeScreen = jest.fn(() => {
    throw renderError;
  });

  renderRootLayout(HomeScreen);
  expect(await screen.findByText("Something broke")).toBeVisible();
  expect(reportError.mock.calls).toEqual([[renderError]]);

  HomeScreen.mockImplementation(() => <Text>Recovered</Text>);
  fireEvent.press(screen.getByRole("button", { name: "Try again" }));
  expect(await screen.findByText("Recovered")).toBeVisible();
});
