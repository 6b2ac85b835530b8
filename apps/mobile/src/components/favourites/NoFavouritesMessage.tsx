import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/components/controls/ActionButton";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { StatusMessage } from "@/components/status/StatusMessage";
import { useCurrentUser } from "@/stores/session-store";
import { promptSignIn } from "@/stores/sign-in-prompt-store";

export function NoFavouritesMessage(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();

  return (
    <ScrollContent>
      <StatusMessage
        icon="heart-outline"
        title={t("favourites.empty")}
        message={t("favourites.emptyHint")}
      >
        <ActionButton
          label={t("favourites.findVenues")}
          onPress={() => router.navigate("/(tabs)/(discover)")}
        />
        {!user && (
          <ActionButton
            mode="text"
            label={t("common.signIn")}
            onPress={() => void promptSignIn()}
          />
        )}
      </StatusMessage>
    </ScrollContent>
  );
}
