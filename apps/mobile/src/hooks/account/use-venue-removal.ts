import { noop } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { runMemberAction } from "@/runtime/member-action";
import { showToast } from "@/stores/toast-store";
import { useSavedVenueMutation, type ListName, type VenueByListName } from "./use-saved-venues";

/** Returns a function that removes a venue from the list and, once the backend has answered, offers Undo. */
export function useVenueRemoval<Name extends ListName>(
  listName: Name,
): (venue: VenueByListName[Name]) => void {
  const { t } = useTranslation();
  const { mutate, mutateAsync } = useSavedVenueMutation(listName);
  const messageKey: `${ListName}.removed` = `${listName}.removed`;

  return (venue) =>
    runMemberAction(() => {
      // A callback of `mutate` would not run once the removal has unmounted the caller.
      mutateAsync({ venue, isSaved: false }).then(
        () =>
          showToast(t(messageKey, { name: venue.name }), {
            label: t("common.undo"),
            onPress: () => runMemberAction(() => mutate({ venue, isSaved: true })),
          }),
        noop,
      );
    });
}
