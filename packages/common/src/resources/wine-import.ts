import {
  wineImportResultSchema,
  type Language,
  type WineImportQuery,
  type WineImportResult,
} from "@decivino/validators";
import { z } from "zod";
import type { Transport } from "../transport";

type FileBytes = Uint8Array<ArrayBuffer>;

export type WineImportResource = {
  /** Resolves with the row errors in the result; it rejects only when the file cannot be read. */
  importWines: (
    venueId: string,
    bytes: FileBytes,
    query?: Partial<WineImportQuery>,
  ) => Promise<WineImportResult>;
  exportWines: (venueId: string, language?: Language) => Promise<FileBytes>;
  getTemplate: (venueId: string, language?: Language) => Promise<FileBytes>;
};

const csvSchema = z.instanceof(Uint8Array);

export function createWineImportResource(sendRequest: Transport): WineImportResource {
  return {
    importWines: (venueId, bytes, query) =>
      sendRequest({
        method: "POST",
        path: `/operator/venues/${venueId}/wines/import`,
        query,
        bytes,
        schema: wineImportResultSchema,
        resultStatus: 400,
      }),
    exportWines: (venueId, language) =>
      sendRequest({
        method: "GET",
        path: `/operator/venues/${venueId}/wines/export`,
        query: { language },
        schema: csvSchema,
      }),
    getTemplate: (venueId, language) =>
      sendRequest({
        method: "GET",
        path: `/operator/venues/${venueId}/wines/template`,
        query: { language },
        schema: csvSchema,
      }),
  };
}
