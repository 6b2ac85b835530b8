import { BackendError, hasErrorCode } from "@decivino/common";
import { MutationCache, QueryCache, QueryClient } from "@tanstack/react-query";
import type { CrashReporter, Unsubscribe } from "@/device/device-services";
import { translateError } from "@/lib/error-messages";
import { i18n } from "@/runtime/i18n";
import { getActiveSession, useSessionStore } from "@/stores/session-store";
import { showToast } from "@/stores/toast-store";
import { ACCOUNT_KEY_PREFIX, PERSISTED_QUERIES, RATINGS_KEY_PREFIX } from "./persisted-queries";

const STALE_TIME_MS = 30_000;

/**
 * Two rules apply to every mutation, and its `meta` can switch either off:
 * - a failure shows a toast, unless `hasInlineError` is true;
 * - a success invalidates every query, so that no list is left stale, unless `hasOwnInvalidation` is true.
 */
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
        if (hasErrorCode(error, "not_found") || hasErrorCode(error, "forbidden"))
          query.setState({ data: undefined });
      },
    }),
    mutationCache: new MutationCache({
      onSuccess(_data, _variables, _result, mutation) {
        if (!mutation.meta?.hasOwnInvalidation) void queryClient.invalidateQueries();
      },
      onError(error, _variables, _result, mutation) {
        reportUnexpectedError(error);
        if (!mutation.meta?.hasInlineError) showToast(translateError(error, i18n.t));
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
