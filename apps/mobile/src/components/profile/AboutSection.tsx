import { LEGAL_DOCUMENTS, type LegalDocumentName } from "@decivino/common";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MenuRow } from "@/components/kit/controls/MenuRow";
import { Section } from "@/components/kit/layout/Section";
import { RowGroup } from "@/components/kit/primitives/RowGroup";
import type { IconName } from "@/lib/icons";

const ICON_BY_DOCUMENT: Record<LegalDocumentName, IconName> = {
  "responsible-drinking": "hand-heart-outline",
  terms: "file-document-outline",
  privacy: "lock-outline",
  contact: "email-outline",
  licences: "license",
};

export function AboutSection(): ReactElement {
  const { t } = useTranslation();

  return (
    <Section title={t("profile.sections.about")}>
      <RowGroup>
        <MenuRow
          icon="bottle-wine-outline"
          title={t("about.title")}
          onPress={() => router.push("/about-system")}
        />
        {LEGAL_DOCUMENTS.map((document) => (
          <MenuRow
            key={document}
            icon={ICON_BY_DOCUMENT[document]}
            title={t(`legal.documents.${document}.title`)}
            onPress={() => router.push(`/legal/${document}`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
