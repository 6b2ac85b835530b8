import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { useState } from "react";
import { AccessibilityInfo, BackHandler, Keyboard, Platform, Text } from "react-native";
import { Snackbar } from "react-native-paper";
import * as rootLayout from "@/app/_layout";
import { BottomSheet } from "@/components/kit/sheets/BottomSheet";
import { RootProviders } from "@/components/shell/RootProviders";
import { useIsMotionReduced } from "@/hooks/use-is-motion-reduced";
import { confirmDiscard } from "@/runtime/discard-confirmation";
import { i18n } from "@/runtime/i18n";
import { completeOnboarding } from "@/stores/preferences-store";
import { setSearchCenter } from "@/stores/search-store";
import { closeSignInPrompt, promptSignIn } from "@/stores/sign-in-prompt-store";
import { showToast } from "@/stores/toast-store";
import { createFakeDevice } from "../../../../../dev/preview/src/device/fake-device";
import { createTestServices } from "./test-runtime";

const reportError = jest.fn();

function renderRootLayout(HomeScreen, device) {
  const fetch = jest.fn(async () => new Response(null, { status: 204 }));
  const services = { ...createTestServices(fetch, device), crashReporter: { reportError } };
  completeOnboarding();
  setSearchCenter({ kind: "mapArea", lat: 50, lng: 14 });
  renderRouter(
    {
      _layout: rootLayout,
      index: () => <HomeScreen />,
      "event/[eventId]": () => <Text>Event</Text>,
    },
    { wrapper: ({ children }) => <RootProviders services={services}>{children}</RootProviders> },
  );
}

function isHiddenFromTalkBack(text) {
  let element = screen.getByText(text, { includeHiddenElements: true });
  while (element && element.props.importantForAccessibility !== "no-hide-descendants")
    element = element.parent;
  return element !== null;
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

it("returns from the code step to the e-mail step, on Android also by hardware back", async () => {
  const addBackListener = jest.spyOn(BackHandler, "addEventListener");
  renderRootLayout(() => <Text>Home</Text>);
  await screen.findByText("Home");
  await act(async () => void promptSignIn());
  fireEvent.changeText(screen.getByLabelText(i18n.t("auth.email.label")), "jana@example.com");
  fireEvent.press(screen.getByText(i18n.t("auth.email.submit")));
  await screen.findByLabelText(i18n.t("auth.code.label"));

  const [, handleBackPress] = addBackListener.mock.lastCall;
  if (Platform.OS === "android") await act(async () => handleBackPress());
  else fireEvent.press(screen.getByRole("button", { name: "Back" }));

  expect(screen.getByDisplayValue("jana@example.com")).toBeOnTheScreen();
  act(closeSignInPrompt);
});

it("closes the keyboard under a sheet and exposes only the top layer to screen readers", async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");
  renderRootLayout(() => (
    <>
      <Text>Home</Text>
      <BottomSheet title="Sheet" isDirty onDismiss={jest.fn()} />
    </>
  ));
  await screen.findByText("Sheet");
  expect(["Home", "Sheet"].map(isHiddenFromTalkBack)).toEqual([true, false]);
  dismissKeyboard.mockClear();

  fireEvent.press(screen.getByRole("button", { name: "Close" }));
  expect(["Sheet", i18n.t("common.discard.title")].map(isHiddenFromTalkBack)).toEqual([
    true,
    false,
  ]);
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);

  fireEvent.press(screen.getByText(i18n.t("common.discard.cancel")));
  expect(isHiddenFromTalkBack("Sheet")).toBe(false);
});

describe("a tapped notification", () => {
  async function tapNotificationOverSheet(isDirty) {
    const device = createFakeDevice();
    renderRootLayout(function HomeScreen() {
      const [isOpen, setIsOpen] = useState(true);
      return (
        isOpen && <BottomSheet title="Sheet" isDirty={isDirty} onDismiss={() => setIsOpen(false)} />
      );
    }, device);
    await screen.findByText("Sheet");
    await act(async () => device.setState({ tappedEventId: "1" }));
  }

  it("closes an open sheet and shows its event", async () => {
    await tapNotificationOverSheet(false);

    expect(screen.getByText("Event")).toBeVisible();
    expect(screen.queryByText("Sheet", { includeHiddenElements: true })).toBeNull();
  });

  it.each([
    ["confirm", "/event/1", "Event"],
    ["cancel", "/", "Sheet"],
  ])("asks about unsaved input, and after %s is at %s", async (answer, pathname, text) => {
    await tapNotificationOverSheet(true);

    fireEvent.press(screen.getByText(i18n.t(`common.discard.${answer}`)));

    expect(await screen.findByText(text)).toBeOnTheScreen();
    expect(screen).toHavePathname(pathname);
  });
});

it("shows a toast above an open keyboard, and announces it on iOS", async () => {
  jest.spyOn(Keyboard, "isVisible").mockReturnValue(true);
  jest.spyOn(Keyboard, "metrics").mockReturnValue({ height: 300 });
  renderRootLayout(() => <Text>Home</Text>);
  await screen.findByText("Home");

  await act(async () => showToast("Saved"));

  expect(screen.UNSAFE_getByType(Snackbar).props.wrapperStyle).toContainEqual({ bottom: 436 });
  expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls).toEqual(
    Platform.select({ ios: [["Saved", { queue: true }]], android: [] }),
  );
});

it.each([
  ["its close button", () => fireEvent.press(screen.getByLabelText(i18n.t("common.dismissToast")))],
  [
    "a touch outside it",
    () => fireEvent(screen.getByText("Home"), "startShouldSetResponderCapture"),
  ],
  ["a sheet that opens", () => act(() => confirmDiscard(jest.fn()))],
])("dismisses a toast early after %s", async (_description, triggerDismissal) => {
  renderRootLayout(() => <Text>Home</Text>);
  await screen.findByText("Home");
  await act(async () => showToast("Saved"));

  await triggerDismissal();
  await act(async () => jest.advanceTimersByTime(1500));

  expect(screen.queryByText("Saved", { includeHiddenElements: true })).toBeNull();
  screen
    .queryAllByText(i18n.t("common.discard.cancel"))
    .forEach((button) => fireEvent.press(button));
});

it("reads the reduced motion setting, and follows a change of it", async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);
  renderRootLayout(function HomeScreen() {
    return <Text>{useIsMotionReduced() ? "Reduced" : "Animated"}</Text>;
  });
  await screen.findByText("Reduced");

  const [, listener] = AccessibilityInfo.addEventListener.mock.calls.find(
    ([eventName]) => eventName === "reduceMotionChanged",
  );
  act(() => listener(false));

  expect(screen.getByText("Animated")).toBeVisible();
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
