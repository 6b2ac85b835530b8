import { useLayoutEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { Modal, Portal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useColors } from "@/hooks/use-colors";
import { closeSignInPrompt } from "@/stores/sign-in-prompt-store";
import { SignInFlow } from "./SignInFlow";

/** Covers the screens and their sheets, which stay mounted and so keep what was typed. */
export function SignInOverlay(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();

  // `KeyboardAvoidingView` ignores a keyboard that opened before it mounted.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <Modal
        visible
        dismissable={false}
        dismissableBackButton
        onDismiss={closeSignInPrompt}
        overlayAccessibilityLabel={t("auth.dialogLabel")}
        style={[styles.modal, { backgroundColor: colors.background }]}
        contentContainerStyle={styles.container}
      >
        <View
          role="dialog"
          aria-modal
          aria-label={t("auth.dialogLabel")}
          style={[styles.fill, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
        >
          <KeyboardAvoidingView behavior="padding" style={styles.fill}>
            <SignInFlow onClose={closeSignInPrompt} />
          </KeyboardAvoidingView>
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  modal: { marginTop: 0, marginBottom: 0 },
  // On iOS, Paper's `Surface` is two views, and the inner one fills the outer only given a `height`.
  container: { height: "100%" },
});
