import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { ActionButton } from "@/components/kit/controls/ActionButton";
import { BottomSheet } from "@/components/kit/sheets/BottomSheet";
import { settleConfirmation, useConfirmationStore } from "@/stores/confirmation-store";

export function ConfirmationHost(): ReactElement | null {
  const { t } = useTranslation();
  const confirmation = useConfirmationStore((state) => state.confirmation);
  if (!confirmation) return null;

  return (
    <BottomSheet
      title={confirmation.title}
      onDismiss={() => settleConfirmation(false)}
      footer={
        <>
          <ActionButton
            label={confirmation.confirmLabel}
            isDestructive={confirmation.isDestructive}
            onPress={() => settleConfirmation(true)}
          />
          <ActionButton
            mode="text"
            label={confirmation.cancelLabel ?? t("common.cancel")}
            onPress={() => settleConfirmation(false)}
          />
        </>
      }
    >
      <Text variant="bodyLarge">{confirmation.message}</Text>
    </BottomSheet>
  );
}
