import { calendarService } from "@/device/native/calendar-service";
import * as Calendar from "expo-calendar";
import { Platform } from "react-native";

jest.mock("expo-calendar", () => ({
  EntityTypes: { EVENT: "event" },
  getCalendars: jest.fn(),
  getDefaultCalendarSync: jest.fn(),
  requestCalendarPermissions: jest.fn(),
}));
const calendarModule = jest.mocked(Calendar);

const ENTRY = {
  title: "Riesling tasting",
  notes: "Six dry wines.",
  location: "Dlouhá 12, Praha",
  url: "https://decivino.example/event/1",
  startsAt: new Date("2030-03-05T17:00:00Z"),
  endsAt: new Date("2030-03-05T19:30:00Z"),
  timeZone: "Europe/Prague",
};

const createEvent = jest.fn();

function setDeviceCalendars(descriptions) {
  const calendars = descriptions.map((description) => ({
    allowsModifications: true,
    isVisible: true,
    ...description,
    createEvent: (details) => createEvent(description.id, details),
  }));
  calendarModule.getCalendars.mockImplementation(async () => {
    if (Platform.OS === "ios") throw new Error("Write-only access cannot list calendars");
    return calendars;
  });
  calendarModule.getDefaultCalendarSync.mockImplementation(() => {
    const calendar = calendars.find(({ isIosDefault }) => isIosDefault);
    if (Platform.OS === "android" || !calendar) throw new Error("No default calendar");
    return calendar;
  });
}

beforeEach(() => {
  calendarModule.requestCalendarPermissions.mockResolvedValue({ granted: true });
  setDeviceCalendars([{ id: "work" }, { id: "personal", isPrimary: true, isIosDefault: true }]);
});

it("writes the times, time zone and link to the main calendar with write-only access", async () => {
  expect(await calendarService.addEntry(ENTRY)).toBe("added");

  expect(calendarModule.requestCalendarPermissions).toHaveBeenCalledWith(true);
  expect(createEvent).toHaveBeenCalledTimes(1);
  expect(createEvent).toHaveBeenCalledWith("personal", {
    title: "Riesling tasting",
    location: "Dlouhá 12, Praha",
    startDate: ENTRY.startsAt,
    endDate: ENTRY.endsAt,
    timeZone: "Europe/Prague",
    ...Platform.select({
      ios: { notes: "Six dry wines.", url: ENTRY.url },
      android: { notes: `Six dry wines.\n\n${ENTRY.url}`, endTimeZone: "Europe/Prague" },
    }),
  });
});

it("skips read-only and hidden calendars", async () => {
  setDeviceCalendars([
    { id: "holidays", allowsModifications: false },
    { id: "hidden", isVisible: false, isPrimary: true },
    { id: "local", isIosDefault: true },
  ]);

  await calendarService.addEntry(ENTRY);

  expect(createEvent).toHaveBeenCalledWith("local", expect.anything());
});

it("writes nothing when permission is denied", async () => {
  calendarModule.requestCalendarPermissions.mockResolvedValue({ granted: false });

  expect(await calendarService.addEntry(ENTRY)).toBe("denied");
  expect(createEvent).not.toHaveBeenCalled();
});

it("reports a device without a writable calendar", async () => {
  setDeviceCalendars([{ id: "holidays", allowsModifications: false }]);

  expect(await calendarService.addEntry(ENTRY)).toBe("unavailable");
});

it("rejects when the write fails", async () => {
  createEvent.mockRejectedValueOnce(new Error("Event could not be saved"));

  await expect(calendarService.addEntry(ENTRY)).rejects.toThrow("Event could not be saved");
});
