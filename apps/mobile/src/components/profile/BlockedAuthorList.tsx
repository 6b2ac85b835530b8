import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollContent } from "@/components/kit/layout/ScrollContent";
import { RowGroup } from "@/components/kit/primitives/RowGroup";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { QueryBoundary } from "@/components/kit/status/QueryBoundary";
import { StatusMessage } from "@/components/kit/status/StatusMessage";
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
