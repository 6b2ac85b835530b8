import { z } from "zod";
import type { Transport } from "../transport";

export type WineImportResource = {
  exportWines: (venueId: string) => Promise<Uint8Array<ArrayBuffer>>;
};

export function createWineImportResource(sendRequest: Transport): WineImportResource {
  return {
    exportWines: (venueId) =>
      sendRequest({
        method: "GET",
        path: `/operator/venues/${venueId}/wines/export`,
        schema: z.instanceof(Uint8Array),
      }),
  };
}
