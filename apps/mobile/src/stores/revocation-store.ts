import { z } from "zod";
import { create } from "zustand";
import { persist } from "zustand/middleware";
import { createPersistOptions } from "./persisted-store";

const revocationStateSchema = z.object({
  /** Sessions that have ended on this device but not yet on the backend. */
  tokenDigests: z.array(z.string()),
});
type RevocationState = z.output<typeof revocationStateSchema>;

export const useRevocationStore = create<RevocationState>()(
  persist(
    (): RevocationState => ({ tokenDigests: [] }),
    createPersistOptions("revocations", revocationStateSchema),
  ),
);

export function addPendingRevocation(tokenDigest: string): void {
  useRevocationStore.setState(({ tokenDigests }) => ({
    tokenDigests: [...tokenDigests, tokenDigest],
  }));
}

export function removePendingRevocation(tokenDigest: string): void {
  useRevocationStore.setState(({ tokenDigests }) => ({
    tokenDigests: tokenDigests.filter((digest) => digest !== tokenDigest),
  }));
}
