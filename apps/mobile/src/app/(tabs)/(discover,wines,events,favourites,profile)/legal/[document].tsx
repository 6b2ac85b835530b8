import { LEGAL_DOCUMENTS } from "@decivino/common";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/kit/layout/Screen";
import { ScrollContent } from "@/components/kit/layout/ScrollContent";
import { NotFoundMessage } from "@/components/kit/status/NotFoundMessage";
import { LegalDocument } from "@/components/legal/LegalDocument";

export default function LegalDocumentScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ document: string }>();
  const document = LEGAL_DOCUMENTS.find((name) => name === params.document);

  return document ? (
    <Screen title={t(`legal.documents.${document}.title`)}>
      <ScrollContent>
        <LegalDocument document={document} />
      </ScrollContent>
    </Screen>
  ) : (
    <Screen title="Decivino">
      <NotFoundMessage />
    </Screen>
  );
}
