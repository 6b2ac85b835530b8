import type { BlockedUser } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/components/kit/controls/ActionButton";
import { MenuRow } from "@/components/kit/controls/MenuRow";
import { useUnblockMutation } from "@/hooks/moderation/use-blocks";
import { formatTimestampDate } from "@/lib/time/device-time";
import { useIsOffline } from "@/stores/connectivity-store";
import { useLanguage } from "@/stores/preferences-store";

type BlockedAuthorRowProps = { author: BlockedUser };

export function BlockedAuthorRow({ author }: BlockedAuthorRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isOffline = useIsOffline();
  const { mutate, isPending } = useUnblockMutation();
  const name = author.displayName ?? t("vocabulary.anonymousAuthor");

  return (
    <MenuRow
      title={name}
      description={t("profile.blocked.since", {
        date: formatTimestampDate(author.createdAt, language),
      })}
      trailing={
        <ActionButton
          mode="tonal"
          label={t("profile.blocked.unblock")}
          accessibilityLabel={t("profile.blocked.unblockUser", { name })}
          disabled={isOffline}
          isPending={isPending}
          onPress={() => mutate(author)}
        />
      }
    />
  );
}
