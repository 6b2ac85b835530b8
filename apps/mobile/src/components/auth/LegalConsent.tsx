import type { LegalDocumentName } from "@decivino/common";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/kit/controls/ActionButton";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { BottomSheet } from "@/components/kit/sheets/BottomSheet";
import { LegalDocument } from "@/components/legal/LegalDocument";

const CONSENT_DOCUMENTS = ["terms", "privacy"] as const;

export function LegalConsent(): ReactElement {
  const { t } = useTranslation();
  const [visibleDocument, setVisibleDocument] = useState<LegalDocumentName | null>(null);

  return (
    <View>
      <SecondaryText variant="bodySmall" style={styles.text}>
        {t("auth.email.consent")}
      </SecondaryText>
      <View style={styles.links}>
        {CONSENT_DOCUMENTS.map((document) => (
          <ActionButton
            key={document}
            mode="text"
            label={t(`legal.documents.${document}.title`)}
            onPress={() => setVisibleDocument(document)}
          />
        ))}
      </View>
      {visibleDocument && (
        <BottomSheet
          title={t(`legal.documents.${visibleDocument}.title`)}
          onDismiss={() => setVisibleDocument(null)}
        >
          <LegalDocument document={visibleDocument} />
        </BottomSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { textAlign: "center" },
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
});
