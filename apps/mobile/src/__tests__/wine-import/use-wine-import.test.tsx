import { BackendError } from "@decivino/common";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { QueryClientProvider } from "@tanstack/react-query";
import { act, cleanup, renderHook } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";
import { AppRuntimeContext } from "@/hooks/use-app-runtime";
import { useWineImport } from "@/hooks/wine-import/use-wine-import";
import { i18n } from "@/runtime/i18n";
import { settleConfirmation } from "@/stores/confirmation-store";
import { endSession, startSession } from "@/stores/session-store";
import { setImportSession, useWineImportStore } from "@/stores/wine-import-store";
import { OTHER_SESSION, resetAppState, SESSION, startTestRuntime } from "../runtime/test-runtime";
import storedImports from "./storage-format-1.json";

jest.mock("expo-router", () => ({ useIsFocused: () => true }));

const STORAGE_KEY = "decivino:wine-import";
const [[VENUE_ID, STORED_SESSION]] = Object.entries(storedImports.state.sessionsByVenueId);
const FILE_BYTES = new Uint8Array([1, 2, 3]);

const readStoredSessions = async () =>
  JSON.parse(await AsyncStorage.getItem(STORAGE_KEY)).state.sessionsByVenueId;

async function flushUpdates(update = () => {}) {
  act(() => void update());
  await act(() => jest.advanceTimersByTimeAsync(10));
}

/** Starts the app on the storage fixture and opens the import screen's hook. */
async function openImport(session = SESSION) {
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(storedImports));
  const wineImport = {
    createDraft: jest.fn(async () => ({ ...STORED_SESSION.draft, listVersion: "2" })),
    applyReview: jest.fn(async (_venueId, { listVersion }) => {
      if (listVersion !== "2")
        throw new BackendError("http", "listVersion is outdated", {
          status: 409,
          code: "edit_conflict",
        });
    }),
  };
  const pickSpreadsheet = jest.fn();
  const runtime = {
    ...(await startTestRuntime()),
    backendClient: { wineImport },
    filePicker: { pickSpreadsheet },
  };
  startSession(session);
  const { result } = renderHook(() => useWineImport(VENUE_ID), {
    wrapper: ({ children }) => (
      <AppRuntimeContext value={runtime}>
        <QueryClientProvider client={runtime.queryClient}>
          <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
        </QueryClientProvider>
      </AppRuntimeContext>
    ),
  });
  await flushUpdates();
  return { result, pickSpreadsheet, ...wineImport };
}

beforeEach(() => jest.useFakeTimers());
afterEach(async () => {
  cleanup();
  useWineImportStore.setState(useWineImportStore.getInitialState());
  await resetAppState();
});

it("publishes stored answers after a restart, and asks for the same file when the list has changed", async () => {
  const { result, pickSpreadsheet, createDraft, applyReview } = await openImport();
  const publishReview = () =>
    flushUpdates(() => result.current.publication.mutate(result.current.session));

  for (const name of ["invoice.pdf", "menu.xlsx"]) {
    expect(result.current.session).toEqual(STORED_SESSION);
    pickSpreadsheet.mockResolvedValue({ name, byteCount: 3, readBytes: async () => FILE_BYTES });
    await publishReview();
    await flushUpdates(() => settleConfirmation(true));
  }
  expect(createDraft.mock.calls).toEqual([[VENUE_ID, FILE_BYTES, { columns: "chut:sweetness" }]]);
  expect((await readStoredSessions())[VENUE_ID].source).toEqual({ name: "menu.xlsx" });
  await publishReview();

  expect(applyReview.mock.lastCall[1]).toMatchObject({
    listVersion: "2",
    wines: [{ name: "Pálava", sweetness: "dry", glassMl: 150, priceMinor: 9500 }],
  });
  expect(await readStoredSessions()).toEqual({});
});

it("erases the stored imports at sign-out", async () => {
  await openImport();

  await flushUpdates(endSession);

  expect(await readStoredSessions()).toEqual({});
});

it("erases another user's imports instead of showing them", async () => {
  const { result } = await openImport(OTHER_SESSION);

  expect(result.current).toMatchObject({ isRestored: true, session: undefined });
  expect(await readStoredSessions()).toEqual({});
});

it("stores the most recent imports that fit in 1.5 MB, and keeps the others in memory", async () => {
  await openImport();
  // 800,000 bytes in UTF-8.
  const session = { ...STORED_SESSION, source: { text: "č".repeat(400_000) } };

  for (const venueId of ["older", "newer"])
    await flushUpdates(() => setImportSession(venueId, session));

  expect(Object.keys(await readStoredSessions())).toEqual(["newer", VENUE_ID]);
  expect(useWineImportStore.getState().sessionsByVenueId.older).toBe(session);
});
