import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LoadingSkeleton } from "@/components/kit/status/LoadingSkeleton";
import { GroupHeading } from "./GroupHeading";

/** Shown on the first launch, until the search has a centre. */
export function LocatingSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <GroupHeading title={t("discovery.locating")} />
      <LoadingSkeleton />
    </>
  );
}
