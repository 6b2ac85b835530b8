import { DEFAULT_RADIUS_KM, type Coordinates } from "@decivino/validators";
import { z } from "zod";
import { create } from "zustand";
import { persist } from "zustand/middleware";
import { createPersistOptions } from "./persisted-store";

const storedSearchSchema = z.object({ radiusKm: z.number() });
type StoredSearch = z.output<typeof storedSearchSchema>;
type SearchState = StoredSearch & { userPosition: Coordinates | null };

export const useSearchStore = create<SearchState>()(
  persist(
    (): SearchState => ({ radiusKm: DEFAULT_RADIUS_KM, userPosition: null }),
    createPersistOptions<SearchState, StoredSearch>("search", storedSearchSchema),
  ),
);

export function useUserPosition(): Coordinates | null {
  return useSearchStore((state) => state.userPosition);
}
