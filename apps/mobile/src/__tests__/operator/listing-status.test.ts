import { isConfirmationDue } from "@/lib/operator/listing-status";

describe("isConfirmationDue", () => {
  it.each([
    [false, 5, "2030-01-01T12:00:01Z"],
    [true, 5, "2030-01-01T12:00:00Z"],
    [true, 5, null],
    [false, 0, null],
  ])("is %s with %i wines confirmed at %s", (isDue, activeWineCount, wineListConfirmedAt) => {
    const now = new Date("2030-01-31T12:00:00Z");

    expect(isConfirmationDue({ activeWineCount, wineListConfirmedAt }, now)).toBe(isDue);
  });
});
