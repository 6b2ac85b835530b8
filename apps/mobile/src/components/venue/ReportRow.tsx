import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MenuRow } from "@/components/kit/controls/MenuRow";
import { ReportSheet } from "@/components/moderation/ReportSheet";
import { runMemberAction } from "@/runtime/member-action";

type ReportRowProps = { targetType: "venue" | "wine"; targetId: string };

/** Lets a member report that a venue's listing or one of its wines is out of date. */
export function ReportRow({ targetType, targetId }: ReportRowProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <MenuRow
        icon="flag-outline"
        title={t(targetType === "venue" ? "venue.listing.report" : "wine.report")}
        description={targetType === "venue" ? t("venue.listing.reportHint") : undefined}
        onPress={() => runMemberAction(() => setIsSheetOpen(true))}
      />
      {isSheetOpen && (
        <ReportSheet
          targetType={targetType}
          targetId={targetId}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
