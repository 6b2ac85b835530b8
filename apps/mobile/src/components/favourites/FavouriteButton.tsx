import type { VenueSummary } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconAction } from "@/components/kit/controls/IconAction";
import { useIsVenueSaved, useSavedVenueMutation } from "@/hooks/account/use-saved-venues";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { useColors } from "@/hooks/use-colors";
import { runMemberAction } from "@/runtime/member-action";

type FavouriteButtonProps = { venue: VenueSummary; isFloating?: boolean };

export function FavouriteButton({ venue, isFloating }: FavouriteButtonProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { haptics } = useAppRuntime();
  const isFavourite = useIsVenueSaved("favourites", venue.id);
  const { mutate } = useSavedVenueMutation("favourites");

  function toggleFavourite(): void {
    haptics.playSelection();
    mutate({ venue, isSaved: !isFavourite });
  }

  return (
    <IconAction
      icon={isFavourite ? "heart" : "heart-outline"}
      label={t(isFavourite ? "favourites.remove" : "favourites.add")}
      color={isFavourite ? colors.primary : undefined}
      isFloating={isFloating}
      onPress={() => runMemberAction(toggleFavourite)}
    />
  );
}
