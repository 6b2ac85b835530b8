import { isConfirmationDue } from "@/lib/operator/listing-status";

describe("isConfirmationDue", () => {
  it.each([
    [false, "approved", 5, "2030-01-01T12:00:01Z"],
    [true, "approved", 5, "2030-01-01T12:00:00Z"],
    [true, "approved", 5, null],
    [false, "approved", 0, null],
    [false, "hidden", 5, null],
    [false, "pending", 5, null],
  ])(
    "is %s for a venue that is %s, with %i wines confirmed at %s",
    (isDue, status, activeWineCount, wineListConfirmedAt) => {
      const now = new Date("2030-01-31T12:00:00Z");

      expect(isConfirmationDue({ status, activeWineCount, wineListConfirmedAt }, now)).toBe(isDue);
    },
  );
});
