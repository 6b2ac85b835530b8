import type { OpenReport } from "@decivino/validators";
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { showToast } from "@/stores/toast-store";
import { OPERATOR_KEY_PREFIX } from "./use-operator-venue";

const REPORTS_KEY_PREFIX = [...OPERATOR_KEY_PREFIX, "reports"];

export function useVenueReportsQuery(venueId: string): UseQueryResult<OpenReport[]> {
  const { backendClient } = useAppRuntime();
  return useQuery({
    queryKey: [...REPORTS_KEY_PREFIX, venueId],
    queryFn: async () => (await backendClient.operator.listReports(venueId)).items,
  });
}

export function useResolveVenueReportMutation(
  report: OpenReport,
): UseMutationResult<void, Error, { deactivatesWine: boolean }> {
  const { t } = useTranslation();
  const { backendClient, queryClient } = useAppRuntime();

  return useMutation({
    async mutationFn({ deactivatesWine }) {
      if (deactivatesWine)
        await backendClient.operator.updateWine(report.targetId, { active: false });
      await backendClient.operator.resolveReport(report.id);
    },
    onSuccess(_result, { deactivatesWine }) {
      queryClient.setQueryData<OpenReport[]>([...REPORTS_KEY_PREFIX, report.venueId], (reports) =>
        reports?.filter(({ id }) => id !== report.id),
      );
      showToast(t(`operator.reports.${deactivatesWine ? "wineDeactivated" : "resolved"}`));
    },
  });
}
