import type { UseMutationResult } from "@tanstack/react-query";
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
