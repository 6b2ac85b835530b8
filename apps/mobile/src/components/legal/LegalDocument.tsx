import { LICENCE_LINKS, type LegalDocumentName } from "@decivino/common";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { MenuRow } from "@/components/kit/controls/MenuRow";
import { RowGroup } from "@/components/kit/primitives/RowGroup";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { useLinkActions } from "@/hooks/use-link-actions";
import { SPACING } from "@/lib/theme";
import { ContactCard } from "./ContactCard";

type LegalDocumentProps = { document: LegalDocumentName };

/** The body of a document. The parent supplies the title and the scroll view. */
export function LegalDocument({ document }: LegalDocumentProps): ReactElement {
  const { t } = useTranslation();
  const { openUrl } = useLinkActions();
  const sections = Object.values<{ heading: string; text: string }>(
    t(`legal.documents.${document}.sections`, { returnObjects: true }),
  );

  return (
    <View style={styles.document}>
      <Text variant="bodyLarge">{t(`legal.documents.${document}.introduction`)}</Text>
      {document === "contact" && <ContactCard />}
      {sections.map(({ heading, text }) => (
        <View key={heading} style={styles.section}>
          <Text role="heading" variant="titleMedium">
            {heading}
          </Text>
          {text.split("\n").map((paragraph) => (
            <SecondaryText key={paragraph} variant="bodyLarge">
              {paragraph}
            </SecondaryText>
          ))}
        </View>
      ))}
      {(document === "terms" || document === "privacy") && <ContactCard />}
      {document === "licences" && (
        <RowGroup>
          {LICENCE_LINKS.map(({ title, url }) => (
            <MenuRow key={url} icon="open-in-new" title={title} onPress={() => openUrl(url)} />
          ))}
        </RowGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  document: { gap: SPACING.xl },
  section: { gap: SPACING.sm },
});
