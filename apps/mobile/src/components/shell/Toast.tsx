import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Portal, Snackbar } from "react-native-paper";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useAreBarsHidden } from "@/hooks/use-available-height";
import { useKeyboardHeight } from "@/hooks/use-keyboard-height";
import { MAX_DIALOG_WIDTH, RADIUS } from "@/lib/theme";
import { useIsOffline } from "@/stores/connectivity-store";
import { dismissToast, type ToastAction } from "@/stores/toast-store";
import { ToastContent } from "./ToastContent";

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;

/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 136;
/** Also clears the offline banner and the reason why the button is disabled. */
const OFFLINE_BOTTOM_OFFSET = 192;

type ToastProps = { toastId: number; toast: { message: string; action?: ToastAction } };

export function Toast({ toastId, toast }: ToastProps): ReactElement {
  const barsHeight = useIsOffline() ? OFFLINE_BOTTOM_OFFSET : BOTTOM_OFFSET;
  const bottomOffset = useAreBarsHidden() ? 0 : barsHeight;
  const keyboardHeight = useKeyboardHeight();
  useAnnouncement(toast.message);

  return (
    <Portal>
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
