import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { Modal, Portal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconAction } from "@/components/kit/controls/IconAction";
import { Logo } from "@/components/kit/primitives/Logo";
import { useColors } from "@/hooks/use-colors";
import { SPACING, TOUCH_TARGET_SIZE } from "@/lib/theme";
import { useActiveToken, useCurrentUser } from "@/stores/session-store";
import { closeSignInPrompt } from "@/stores/sign-in-prompt-store";
import { CodeStep } from "./CodeStep";
import { EmailStep } from "./EmailStep";
import { NameStep } from "./NameStep";

/** Covers the screens and their sheets, which stay mounted and so keep what was typed. */
export function SignInOverlay(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const user = useCurrentUser();
  const isSignedIn = useActiveToken() !== undefined;
  const [email, setEmail] = useState(user?.email ?? "");
  const [isCodeSent, setIsCodeSent] = useState(false);
  const isComplete = isSignedIn && user?.displayName !== null;
  const canGoBack = isCodeSent && !isSignedIn;

  useEffect(() => {
    if (isComplete) closeSignInPrompt();
  }, [isComplete]);

  function handleCodeSent(recipientEmail: string): void {
    setEmail(recipientEmail);
    setIsCodeSent(true);
  }

  function handleBack(): void {
    if (canGoBack) setIsCodeSent(false);
    else closeSignInPrompt();
  }

  function renderStep(): ReactElement {
    if (isSignedIn && !isComplete) return <NameStep />;
    if (isCodeSent) return <CodeStep email={email} />;
    return <EmailStep defaultEmail={email} isExpired={user !== null} onCodeSent={handleCodeSent} />;
  }

  return (
    <Portal>
      <Modal
        visible
        dismissable={false}
        dismissableBackButton
        onDismiss={handleBack}
        overlayAccessibilityLabel={t("auth.dialogLabel")}
        style={[styles.modal, { backgroundColor: colors.background }]}
        contentContainerStyle={styles.fill}
      >
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View
            role="dialog"
            aria-modal
            aria-label={t("auth.dialogLabel")}
            style={[styles.fill, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
          >
            <View style={styles.header}>
              <View style={styles.backSlot}>
                {canGoBack && (
                  <IconAction icon="arrow-left" label={t("common.back")} onPress={handleBack} />
                )}
              </View>
              <Logo size={44} />
              <IconAction icon="close" label={t("common.close")} onPress={closeSignInPrompt} />
            </View>
            {!isComplete && renderStep()}
          </View>
        </KeyboardAvoidingView>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  modal: { marginTop: 0, marginBottom: 0 },
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    padding: SPACING.xs,
    paddingTop: SPACING.md,
  },
  backSlot: { width: TOUCH_TARGET_SIZE },
});
