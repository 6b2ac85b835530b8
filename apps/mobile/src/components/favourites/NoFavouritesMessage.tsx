import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/components/kit/controls/ActionButton";
import { EmptyCollectionMessage } from "@/components/kit/status/EmptyCollectionMessage";
import { useCurrentUser } from "@/stores/session-store";
import { promptSignIn } from "@/stores/sign-in-prompt-store";

export function NoFavouritesMessage(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();

  return (
    <EmptyCollectionMessage
      icon="heart-outline"
      title={t("favourites.empty")}
      message={t("favourites.emptyHint")}
      searchTarget="venues"
    >
      {!user && (
        <ActionButton mode="text" label={t("common.signIn")} onPress={() => void promptSignIn()} />
      )}
    </EmptyCollectionMessage>
  );
}
