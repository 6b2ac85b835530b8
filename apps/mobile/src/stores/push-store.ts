import { z } from "zod";
import { create } from "zustand";
import { persist } from "zustand/middleware";
import { createPersistOptions } from "./persisted-store";

const pushStateSchema = z.object({
  /** The backend may hold this device's current token. */
  isTokenRegistered: z.boolean(),
});
type PushState = z.output<typeof pushStateSchema>;

export const usePushStore = create<PushState>()(
  persist(
    (): PushState => ({ isTokenRegistered: false }),
    createPersistOptions("push", pushStateSchema),
  ),
);

export function setTokenRegistered(isTokenRegistered: boolean): void {
  usePushStore.setState({ isTokenRegistered });
}
