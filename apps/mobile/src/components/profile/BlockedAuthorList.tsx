import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RowGroup } from "@/components/layout/RowGroup";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { SecondaryText } from "@/components/SecondaryText";
import { QueryBoundary } from "@/components/status/QueryBoundary";
import { StatusMessage } from "@/components/status/StatusMessage";
import { useBlockedUsersQuery } from "@/hooks/moderation/use-blocks";
import { useIsOffline } from "@/stores/connectivity-store";
import { BlockedAuthorRow } from "./BlockedAuthorRow";

export function BlockedAuthorList(): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const query = useBlockedUsersQuery();

  return (
    <QueryBoundary query={query}>
      {(authors) =>
        authors.length === 0 ? (
          <StatusMessage
            icon="account-cancel-outline"
            title={t("profile.blocked.empty")}
            message={t("profile.blocked.emptyHint")}
          />
        ) : (
          <ScrollContent>
            <SecondaryText>
              {t(isOffline ? "common.unavailableOffline" : "profile.blocked.hint")}
            </SecondaryText>
            <RowGroup>
              {authors.map((author) => (
                <BlockedAuthorRow key={author.userId} author={author} />
              ))}
            </RowGroup>
          </ScrollContent>
        )
      }
    </QueryBoundary>
  );
}
