import type { Coordinates } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/components/kit/controls/ActionButton";
import { useLinkActions } from "@/hooks/use-link-actions";

type PinCheckButtonProps = { pin: Coordinates };

export function PinCheckButton({ pin: { lat, lng } }: PinCheckButtonProps): ReactElement {
  const { t } = useTranslation();
  const { openUrl } = useLinkActions();

  return (
    <ActionButton
      mode="outlined"
      icon="open-in-new"
      label={t("claim.location.checkPin")}
      onPress={() => openUrl(`https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}&zoom=18`)}
    />
  );
}
