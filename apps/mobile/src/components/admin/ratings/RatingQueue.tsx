import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RadioChips } from "@/components/kit/controls/RadioChips";
import { StatusMessage } from "@/components/kit/status/StatusMessage";
import { ModeratedRatingList } from "./ModeratedRatingList";
import { SuspendedUserList } from "./SuspendedUserList";

const VIEW_NAMES = ["recent", "hidden", "suspended"] as const;

export function RatingQueue(): ReactElement {
  const { t } = useTranslation();
  const [viewName, setViewName] = useState<(typeof VIEW_NAMES)[number]>("recent");
  const emptyMessage = (
    <StatusMessage
      icon={viewName === "suspended" ? "account-check-outline" : "star-outline"}
      title={t(`admin.ratings.views.${viewName}.empty`)}
      message={t(`admin.ratings.views.${viewName}.emptyHint`)}
    />
  );

  return (
    <>
      <RadioChips
        label={t("admin.filter")}
        choices={VIEW_NAMES.map((value) => ({
          value,
          label: t(`admin.ratings.views.${value}.filter`),
        }))}
        selectedValue={viewName}
        onSelect={setViewName}
      />
      {viewName === "suspended" ? (
        <SuspendedUserList emptyMessage={emptyMessage} />
      ) : (
        <ModeratedRatingList
          key={viewName}
          isHiddenOnly={viewName === "hidden"}
          emptyMessage={emptyMessage}
        />
      )}
    </>
  );
}
