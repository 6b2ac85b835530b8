import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/components/kit/controls/ActionButton";

type OpenConsoleButtonProps = { venueId: string };

export function OpenConsoleButton({ venueId }: OpenConsoleButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ActionButton
      icon="store-cog-outline"
      label={t("claim.openConsole")}
      onPress={() => router.push(`/operator/${venueId}`, { withAnchor: true })}
    />
  );
}
