import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { ActionButton } from "@/components/kit/controls/ActionButton";
import { WriteButton } from "@/components/kit/controls/WriteButton";
import { ScrollContent } from "@/components/kit/layout/ScrollContent";
import { Section } from "@/components/kit/layout/Section";
import { RowGroup } from "@/components/kit/primitives/RowGroup";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { SurfaceCard } from "@/components/kit/primitives/SurfaceCard";
import { Notice } from "@/components/kit/status/Notice";
import type { WineImport } from "@/hooks/wine-import/use-wine-import";
import { translateFileError } from "@/lib/wine-import/labels";
import { ShareWineListRow } from "./ShareWineListRow";

type ImportSourcePickerProps = {
  venueId: string;
  fileDraft: WineImport["fileDraft"];
  /** The last source had nothing that looks like a wine. */
  hasNoRows: boolean;
  onPaste: () => void;
};

export function ImportSourcePicker({
  venueId,
  fileDraft,
  hasNoRows,
  onPaste,
}: ImportSourcePickerProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ScrollContent>
      <SurfaceCard>
        <Text variant="bodyLarge">{t("wineImport.introduction")}</Text>
        <SecondaryText variant="bodySmall">{t("wineImport.formats")}</SecondaryText>
        {fileDraft.error && (
          <Notice tone="negative" message={translateFileError(fileDraft.error, t)} />
        )}
        {hasNoRows && !fileDraft.error && (
          <Notice tone="negative" message={t("wineImport.fileError.noWines")} />
        )}
        <WriteButton
          icon="file-document-outline"
          label={t("wineImport.pickFile")}
          isPending={fileDraft.isPending}
          onPress={() => fileDraft.mutate(undefined)}
        />
        <ActionButton
          mode="tonal"
          icon="content-paste"
          label={t("wineImport.paste.title")}
          disabled={fileDraft.isPending}
          onPress={onPaste}
        />
      </SurfaceCard>
      <Notice icon="camera-outline" message={t("wineImport.photoHint")} />
      <Section title={t("wineImport.downloads")}>
        <RowGroup>
          <ShareWineListRow venueId={venueId} file="export" icon="file-export-outline" />
          <ShareWineListRow venueId={venueId} file="template" icon="file-table-outline" />
        </RowGroup>
      </Section>
    </ScrollContent>
  );
}
