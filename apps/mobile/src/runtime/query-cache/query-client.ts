import { BackendError, isUnavailableError } from "@decivino/common";
import { MutationCache, QueryCache, QueryClient } from "@tanstack/react-query";
import type { CrashReporter, Unsubscribe } from "@/device/device-services";
import { translateError } from "@/lib/error-messages";
import { i18n } from "@/runtime/i18n";
import { getActiveSession, useSessionStore } from "@/stores/session-store";
import { showToast } from "@/stores/toast-store";
import { ACCOUNT_KEY_PREFIX, PERSISTED_QUERIES, RATINGS_KEY_PREFIX } from "./persisted-queries";
import { isInaccessibleError } from "./query-result";
import { removeMissingRecord } from "./record-removal";

const STALE_TIME_MS = 30_000;

/** A write is refused with one of these when the screen showed something that is no longer true. */
const OUTDATED_STATE_STATUSES = [403, 404, 409];

declare module "@tanstack/react-query" {
  // eslint-disable-next-line @typescript-eslint/consistent-type-definitions -- Only an interface can be merged.
  interface Register {
    mutationMeta: {
      /** Omits the toast that a failure shows. */
      hasInlineError?: boolean;
      /** Omits the invalidation of every query that follows a success. */
      hasOwnInvalidation?: boolean;
      /** Given the mutation's variables, returns the sentence that starts the toast of a failure. */
      describeFailure?: (variables: never) => string;
    };
  }
}

export function createQueryClient(crashReporter: CrashReporter): QueryClient {
  function reportUnexpectedError(error: Error): void {
    if (!(error instanceof BackendError)) crashReporter.reportError(error);
  }

  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      // The default network mode would pause requests while offline and replay writes later.
      queries: {
        networkMode: "always",
        refetchOnReconnect: true,
        retry: false,
        staleTime: STALE_TIME_MS,
      },
      mutations: { networkMode: "always" },
    },
    queryCache: new QueryCache({
      onError(error, query) {
        reportUnexpectedError(error);
        if (!isInaccessibleError(error)) return;
        query.setState({ data: undefined });
        removeMissingRecord(queryClient, query.queryKey);
        // The predicate stops two failing queries from refetching each other forever.
        void queryClient.invalidateQueries({ predicate: ({ state }) => state.data !== undefined });
      },
    }),
    mutationCache: new MutationCache({
      onSuccess(_data, _variables, _result, mutation) {
        if (!mutation.meta?.hasOwnInvalidation) void queryClient.invalidateQueries();
      },
      onError(error, variables, _result, { meta: { hasInlineError, describeFailure } = {} }) {
        reportUnexpectedError(error);
        const isStateOutdated =
          error instanceof BackendError && OUTDATED_STATE_STATUSES.includes(error.status ?? 0);
        // An unanswered write may have been applied. The refetch waits for the reconnection, or
        // for an open form to be left, because its result could unmount that form.
        if (isStateOutdated || isUnavailableError(error)) {
          const refetchType = isStateOutdated && !hasInlineError ? "active" : "none";
          void queryClient.invalidateQueries({ refetchType });
        }
        if (hasInlineError) return;
        const reason = translateError(error, i18n.t);
        showToast(describeFailure ? `${describeFailure(variables as never)} ${reason}` : reason);
      },
    }),
  });
  queryClient.setQueryDefaults(ACCOUNT_KEY_PREFIX, { enabled: () => getActiveSession() !== null });
  // The storage size limit, not a timer, evicts persisted queries.
  for (const { keyPrefix } of Object.values(PERSISTED_QUERIES))
    queryClient.setQueryDefaults(keyPrefix, { gcTime: Infinity });
  return queryClient;
}

function clearAccountData(queryClient: QueryClient): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey: ACCOUNT_KEY_PREFIX })) {
    void query.cancel({ silent: true });
    // `resetQueries` would restore `initialData`, which came from the previous user's queries.
    query.setState({
      data: undefined,
      dataUpdatedAt: 0,
      error: null,
      status: "pending",
      fetchStatus: "idle",
    });
  }
}

export function syncQueriesWithSession(queryClient: QueryClient): Unsubscribe {
  return useSessionStore.subscribe(({ session }, { session: previousSession }) => {
    if (session?.token === previousSession?.token) return;
    if (session?.user.id !== previousSession?.user.id) clearAccountData(queryClient);
    // For the same user, the refetch stores again the rows that the 401 deleted.
    void queryClient.invalidateQueries({ queryKey: ACCOUNT_KEY_PREFIX });
    // Ratings lists omit the authors that the viewer has blocked.
    void queryClient.invalidateQueries({ queryKey: RATINGS_KEY_PREFIX });
  });
}
