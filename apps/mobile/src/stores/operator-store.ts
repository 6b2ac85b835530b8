import { z } from "zod";
import { create } from "zustand";
import { persist } from "zustand/middleware";
import { createPersistOptions } from "./persisted-store";

const operatorStateSchema = z.object({ selectedVenueId: z.string().nullable() });
type OperatorState = z.output<typeof operatorStateSchema>;

/** Remembers the venue that the Operator Console opens with. */
export const useOperatorStore = create<OperatorState>()(
  persist(
    (): OperatorState => ({ selectedVenueId: null }),
    createPersistOptions("operator", operatorStateSchema),
  ),
);

export function selectOperatedVenue(venueId: string): void {
  useOperatorStore.setState({ selectedVenueId: venueId });
}
