import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Portal, Snackbar } from "react-native-paper";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useKeyboardHeight } from "@/hooks/use-keyboard-height";
import { RADIUS } from "@/lib/theme";
import { useIsOffline } from "@/stores/connectivity-store";
import { dismissToast, useToastStore } from "@/stores/toast-store";

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;

/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 136;
/** Also clears the offline banner and the reason why the button is disabled. */
const OFFLINE_BOTTOM_OFFSET = 192;

export function ToastHost(): ReactElement | null {
  const { t } = useTranslation();
  const bottomOffset = useIsOffline() ? OFFLINE_BOTTOM_OFFSET : BOTTOM_OFFSET;
  const { toast, toastId } = useToastStore();
  const keyboardHeight = useKeyboardHeight();
  useAnnouncement(toast?.message);
  if (!toast) return null;

  // Portals stack in mount order, so a new key puts the toast above any open sheet.
  return (
    <Portal key={toastId}>
      <Snackbar
        visible
        role="status"
        action={toast.action}
        duration={toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS}
        onDismiss={() => dismissToast(toastId)}
        icon="close"
        iconAccessibilityLabel={t("common.dismissToast")}
        onIconPress={() => dismissToast(toastId)}
        wrapperStyle={{ bottom: bottomOffset + keyboardHeight }}
        style={styles.toast}
      >
        {toast.message}
      </Snackbar>
    </Portal>
  );
}

const styles = StyleSheet.create({ toast: { borderRadius: RADIUS.control } });
