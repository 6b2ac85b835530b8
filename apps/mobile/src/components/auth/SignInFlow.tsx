import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Platform, StyleSheet, View } from "react-native";
import { IconAction } from "@/components/kit/controls/IconAction";
import { Logo } from "@/components/kit/primitives/Logo";
import { SPACING, TOUCH_TARGET_SIZE } from "@/lib/theme";
import { useActiveToken, useCurrentUser } from "@/stores/session-store";
import { CodeStep } from "./CodeStep";
import { EmailStep } from "./EmailStep";
import { NameStep } from "./NameStep";

type SignInFlowProps = {
  /** Adds a close button. Also called once the user is signed in and has a name. */
  onClose?: () => void;
  /** Rendered below the e-mail field. */
  children?: ReactNode;
};

/** The e-mail, code and name steps. It fills its parent. */
export function SignInFlow({ onClose, children }: SignInFlowProps): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const isSignedIn = useActiveToken() !== undefined;
  const [email, setEmail] = useState(user?.email ?? "");
  const [isCodeSent, setIsCodeSent] = useState(false);
  const isComplete = isSignedIn && user?.displayName !== null;
  const canGoBack = isCodeSent && !isSignedIn;

  useEffect(() => {
    if (isComplete) onClose?.();
  }, [isComplete, onClose]);

  useEffect(() => {
    if (!canGoBack || Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      setIsCodeSent(false);
      return true;
    });
    return () => subscription.remove();
  }, [canGoBack]);

  function handleCodeSent(recipientEmail: string): void {
    setEmail(recipientEmail);
    setIsCodeSent(true);
  }

  function renderStep(): ReactElement {
    if (isSignedIn) return <NameStep />;
    if (isCodeSent) return <CodeStep email={email} />;
    return (
      <EmailStep defaultEmail={email} isExpired={user !== null} onCodeSent={handleCodeSent}>
        {children}
      </EmailStep>
    );
  }

  return (
    <View style={styles.flow}>
      <View style={styles.header}>
        <View style={styles.buttonSlot}>
          {canGoBack && (
            <IconAction
              icon="arrow-left"
              label={t("common.back")}
              onPress={() => setIsCodeSent(false)}
            />
          )}
        </View>
        <Logo size={44} />
        <View style={styles.buttonSlot}>
          {onClose && <IconAction icon="close" label={t("common.close")} onPress={onClose} />}
        </View>
      </View>
      {!isComplete && renderStep()}
    </View>
  );
}

const styles = StyleSheet.create({
  flow: { flex: 1, width: "100%", maxWidth: 440, alignSelf: "center" },
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    padding: SPACING.xs,
    paddingTop: SPACING.md,
  },
  buttonSlot: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE },
});
