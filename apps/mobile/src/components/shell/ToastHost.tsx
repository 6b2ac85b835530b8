import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Portal, Snackbar } from "react-native-paper";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useAreBarsHidden } from "@/hooks/use-available-height";
import { useKeyboardHeight } from "@/hooks/use-keyboard-height";
import { MAX_DIALOG_WIDTH, RADIUS } from "@/lib/theme";
import { useIsOffline } from "@/stores/connectivity-store";
import { dismissToast, useToastStore } from "@/stores/toast-store";
import { ToastContent } from "./ToastContent";

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;

/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 136;
/** Also clears the offline banner and the reason why the button is disabled. */
const OFFLINE_BOTTOM_OFFSET = 192;

export function ToastHost(): ReactElement | null {
  const barsHeight = useIsOffline() ? OFFLINE_BOTTOM_OFFSET : BOTTOM_OFFSET;
  const bottomOffset = useAreBarsHidden() ? 0 : barsHeight;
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
        duration={toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS}
        onDismiss={() => dismissToast(toastId)}
        wrapperStyle={[styles.wrapper, { bottom: bottomOffset + keyboardHeight }]}
        contentStyle={styles.content}
        style={styles.toast}
      >
        <ToastContent {...toast} onDismiss={() => dismissToast(toastId)} />
      </Snackbar>
    </Portal>
  );
}

const styles = StyleSheet.create({
  wrapper: { maxWidth: MAX_DIALOG_WIDTH, alignSelf: "center" },
  toast: { borderRadius: RADIUS.control },
  content: { marginHorizontal: 0, marginVertical: 0 },
});
