import type { ReactElement } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { Portal, Snackbar } from "react-native-paper";
import { RADIUS } from "@/lib/theme";
import { dismissToast, useToastStore } from "@/stores/toast-store";

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;

/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 136;

export function ToastHost(): ReactElement | null {
  const { toast, toastId } = useToastStore();
  if (!toast) return null;

  // Portals stack in mount order, so a new key puts the toast above any open sheet.
  return (
    <Portal key={toastId}>
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        <View style={styles.layer}>
          <Snackbar
            visible
            role="status"
            action={toast.action}
            duration={toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS}
            onDismiss={() => dismissToast(toastId)}
            wrapperStyle={styles.wrapper}
            style={styles.toast}
          >
            {toast.message}
          </Snackbar>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: "box-none" },
  wrapper: { bottom: BOTTOM_OFFSET },
  toast: { borderRadius: RADIUS.control },
});
