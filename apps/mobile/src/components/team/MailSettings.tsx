import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SwitchRow } from "@/components/kit/controls/SwitchRow";
import { Section } from "@/components/kit/layout/Section";
import { RowGroup } from "@/components/kit/primitives/RowGroup";
import { useUpdateUserMutation } from "@/hooks/account/use-account";
import { useIsOffline } from "@/stores/connectivity-store";
import { useCurrentUser } from "@/stores/session-store";

/** Renders nothing for a member, who gets no digest. */
export function MailSettings(): ReactElement | null {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const isOffline = useIsOffline();
  const { mutate, isPending, variables } = useUpdateUserMutation({ hasOwnInvalidation: true });
  if (!user || user.role === "member") return null;
  const settings = { ...user, ...(isPending && variables) };

  function renderSwitch(kind: "operatorDigest" | "adminDigest"): ReactElement {
    return (
      <SwitchRow
        title={t(`team.mail.${kind}.title`)}
        description={t(isOffline ? "common.unavailableOffline" : `team.mail.${kind}.description`)}
        isChecked={settings[`${kind}Enabled`]}
        disabled={isOffline}
        onChange={(isEnabled) => mutate({ [`${kind}Enabled`]: isEnabled })}
      />
    );
  }

  return (
    <Section title={t("team.mail.title")}>
      <RowGroup>
        {user.operatedVenueIds.length > 0 && renderSwitch("operatorDigest")}
        {user.role === "admin" && renderSwitch("adminDigest")}
      </RowGroup>
    </Section>
  );
}
