import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/components/kit/controls/ActionButton";
import { Notice } from "@/components/kit/status/Notice";
import {
  usePushPermissionMutation,
  usePushPermissionStatus,
} from "@/hooks/push/use-push-permission";
import { useLinkActions } from "@/hooks/use-link-actions";

/** Shown while this device lacks the notification permission, with the way to grant it. */
export function PushPermissionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { openSettings } = useLinkActions();
  const status = usePushPermissionStatus();
  const { mutate: requestPermission } = usePushPermissionMutation();
  if (status === undefined || status === "granted") return null;

  return (
    <Notice tone="warning" icon="bell-off-outline" message={t(`notifications.${status}`)}>
      {status === "denied" ? (
        <ActionButton label={t("notifications.openSettings")} onPress={openSettings} />
      ) : (
        <ActionButton label={t("notifications.enable")} onPress={requestPermission} />
      )}
    </Notice>
  );
}
