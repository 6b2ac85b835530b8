import { API } from "@decivino/common";
import { deleteAccount, exportAccount, updateAccount } from "../controllers/account.controller";
import { listRatingDetails } from "../controllers/rating-lists.controller";
import { registerPushToken } from "../controllers/sessions.controller";
import { countTasks } from "../controllers/task-counts.controller";
import { defineRoute } from "./define-route";

/** The app loads every page, so that the list is searchable offline. */
const OWN_RATINGS_PAGE_SIZE = 200;

export const accountRoutes = [
  defineRoute(API.account.getUser, (_, { session }) => session.user),
  defineRoute(API.account.updateUser, (dependencies, { session, body }) =>
    updateAccount(dependencies, session.user, body),
  ),
  defineRoute(API.account.deleteAccount, (dependencies, { session }) =>
    deleteAccount(dependencies, session.user.id),
  ),
  defineRoute(API.account.getTaskCounts, ({ dataStore }, { session }) =>
    countTasks(dataStore, session.user),
  ),
  defineRoute(API.account.exportData, (dependencies, { session }) =>
    exportAccount(dependencies, session.user),
  ),
  defineRoute(API.account.listRatings, ({ dataStore }, { session, query }) =>
    listRatingDetails(dataStore, { userId: session.user.id }, query.cursor, OWN_RATINGS_PAGE_SIZE),
  ),
  defineRoute(API.account.registerPushToken, (dependencies, { session, body }) =>
    registerPushToken(dependencies, session, body),
  ),
];
