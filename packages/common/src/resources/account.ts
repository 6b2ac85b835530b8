import {
  accountExportSchema,
  ratingDetailPageSchema,
  userSchema,
  type AccountExport,
  type Page,
  type PushToken,
  type RatingDetail,
  type UpdateUserInput,
  type User,
} from "@decivino/validators";
import { noContentSchema, type Transport } from "../transport";

export type AccountResource = {
  getUser: () => Promise<User>;
  updateUser: (changes: UpdateUserInput) => Promise<User>;
  deleteAccount: () => Promise<void>;
  exportData: () => Promise<AccountExport>;
  listRatings: (cursor?: string) => Promise<Page<RatingDetail>>;
  registerPushToken: (pushToken: PushToken) => Promise<void>;
};

export function createAccountResource(sendRequest: Transport): AccountResource {
  return {
    getUser: () => sendRequest({ method: "GET", path: "/me", schema: userSchema }),
    updateUser: (changes) =>
      sendRequest({ method: "PATCH", path: "/me", json: changes, schema: userSchema }),
    deleteAccount: () => sendRequest({ method: "DELETE", path: "/me", schema: noContentSchema }),
    exportData: () =>
      sendRequest({ method: "GET", path: "/me/export", schema: accountExportSchema }),
    listRatings: (cursor) =>
      sendRequest({
        method: "GET",
        path: "/me/ratings",
        query: { cursor },
        schema: ratingDetailPageSchema,
      }),
    registerPushToken: (pushToken) =>
      sendRequest({
        method: "PUT",
        path: "/me/push-token",
        json: pushToken,
        schema: noContentSchema,
      }),
  };
}
