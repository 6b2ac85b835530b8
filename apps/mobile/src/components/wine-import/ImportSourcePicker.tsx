import type { UseMutationResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { ActionButton } from "@/components/controls/ActionButton";
import { WriteButton } from "@/components/controls/WriteButton";
import { RowGroup } from "@/components/layout/RowGroup";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { Section } from "@/components/layout/Section";
import { SurfaceCard } from "@/components/layout/SurfaceCard";
import { SecondaryText } from "@/components/SecondaryText";
import { Notice } from "@/components/status/Notice";
import { translateFileError } from "@/lib/wine-import-labels";
import { ExampleTable } from "./ExampleTable";
import { ShareWineListRow } from "./ShareWineListRow";

type ImportSourcePickerProps = {
  venueId: string;
  filePreview: UseMutationResult<void, Error, void>;
  onPaste: () => void;
};

export function ImportSourcePicker({
  venueId,
  filePreview,
  onPaste,
}: ImportSourcePickerProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ScrollContent>
      <SurfaceCard>
        <Text variant="bodyLarge">{t("wineImport.introduction")}</Text>
        <ExampleTable />
        <SecondaryText variant="bodySmall">{t("wineImport.requirements")}</SecondaryText>
        {filePreview.error && (
          <Notice tone="negative" message={translateFileError(filePreview.error, t)} />
        )}
        <WriteButton
          icon="file-table-outline"
          label={t("wineImport.pickFile")}
          isPending={filePreview.isPending}
          onPress={filePreview.mutate}
        />
        <ActionButton
          mode="tonal"
          icon="content-paste"
          label={t("wineImport.paste.title")}
          disabled={filePreview.isPending}
          onPress={onPaste}
        />
      </SurfaceCard>
      <Section title={t("wineImport.downloads")}>
        <RowGroup>
          <ShareWineListRow venueId={venueId} file="export" icon="file-export-outline" />
          <ShareWineListRow venueId={venueId} file="template" icon="file-document-outline" />
        </RowGroup>
      </Section>
    </ScrollContent>
  );
}
