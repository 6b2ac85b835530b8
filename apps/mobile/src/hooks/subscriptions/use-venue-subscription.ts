import type { VenueSummary } from "@decivino/validators";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import type { PermissionStatus } from "@/device/device-services";
import { useIsVenueSaved, useSavedVenueMutation } from "@/hooks/account/use-saved-venues";
import { usePushPermissionMutation } from "@/hooks/push/use-push-permission";
import { runMemberAction } from "@/runtime/member-action";
import { getActiveSession } from "@/stores/session-store";
import { showToast } from "@/stores/toast-store";

type VenueSubscription = { isSubscribed: boolean; toggleSubscription: () => void };

/** Subscribing signs a guest in first, and then requests the notification permission. */
export function useVenueSubscription(venue: VenueSummary): VenueSubscription {
  const { t } = useTranslation();
  const isSubscribed = useIsVenueSaved("subscriptions", venue.id);
  const { mutate: saveSubscription } = useSavedVenueMutation("subscriptions");
  const { mutate: requestPermission } = usePushPermissionMutation();

  function showSubscribedToast(permissionStatus: PermissionStatus): void {
    if (permissionStatus === "granted" && getActiveSession()?.user.notificationsEnabled)
      return showToast(t("subscriptions.subscribed"));
    showToast(t("subscriptions.subscribedWithoutNotifications"), {
      label: t("common.settings"),
      onPress: () => router.push("/account/notifications", { withAnchor: true }),
    });
  }

  function handleSuccess(): void {
    if (isSubscribed) showToast(t("subscriptions.removed", { name: venue.name }));
    else requestPermission(undefined, { onSuccess: showSubscribedToast });
  }

  return {
    isSubscribed,
    toggleSubscription: () =>
      runMemberAction(() =>
        saveSubscription(
          { venue: { events: [], ...venue }, isSaved: !isSubscribed },
          { onSuccess: handleSuccess },
        ),
      ),
  };
}
