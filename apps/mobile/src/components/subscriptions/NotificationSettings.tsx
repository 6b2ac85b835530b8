import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SwitchRow } from "@/components/kit/controls/SwitchRow";
import { ScrollContent } from "@/components/kit/layout/ScrollContent";
import { RowGroup } from "@/components/kit/primitives/RowGroup";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { MailSettings } from "@/components/team/MailSettings";
import { useUpdateUserMutation } from "@/hooks/account/use-account";
import { useIsOffline } from "@/stores/connectivity-store";
import { useCurrentUser } from "@/stores/session-store";
import { PushPermissionNotice } from "./PushPermissionNotice";

export function NotificationSettings(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const isOffline = useIsOffline();
  const { mutate, isPending, variables } = useUpdateUserMutation({ hasOwnInvalidation: true });
  const isEnabled = (isPending ? variables : user)?.notificationsEnabled ?? false;

  return (
    <ScrollContent>
      <RowGroup>
        <SwitchRow
          title={t("notifications.venueEvents")}
          description={t(isOffline ? "common.unavailableOffline" : "notifications.venueEventsHint")}
          isChecked={isEnabled}
          disabled={isOffline}
          onChange={(notificationsEnabled) => mutate({ notificationsEnabled })}
        />
      </RowGroup>
      <SecondaryText variant="bodySmall">{t("notifications.scope")}</SecondaryText>
      {isEnabled && <PushPermissionNotice />}
      <MailSettings />
    </ScrollContent>
  );
}
