import * as Haptics from "expo-haptics";
import type { HapticsService } from "../device-services";

/** Feedback is optional: a device that cannot vibrate is not an error. */
function ignoreRejection(feedback: Promise<void>): void {
  feedback.catch(() => undefined);
}

export const hapticsService: HapticsService = {
  playSelection: () => ignoreRejection(Haptics.selectionAsync()),
  playSuccess: () =>
    ignoreRejection(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
};
