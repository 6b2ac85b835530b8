import { useTranslation } from "react-i18next";
import { runMemberAction } from "@/runtime/member-action";
import { showToast } from "@/stores/toast-store";
import { useSavedVenueMutation, type ListName, type VenueByListName } from "./use-saved-venues";

/** Returns a function that removes a venue from the list and offers Undo. */
export function useVenueRemoval<Name extends ListName>(
  listName: Name,
): (venue: VenueByListName[Name]) => void {
  const { t } = useTranslation();
  const { mutate } = useSavedVenueMutation(listName);
  const messageKey: `${ListName}.removed` = `${listName}.removed`;

  return (venue) =>
    runMemberAction(() => {
      mutate({ venue, isSaved: false });
      showToast(t(messageKey, { name: venue.name }), {
        label: t("common.undo"),
        onPress: () => runMemberAction(() => mutate({ venue, isSaved: true })),
      });
    });
}
