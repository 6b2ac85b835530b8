import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import { ActionButton } from "@/components/kit/controls/ActionButton";
import { Section } from "@/components/kit/layout/Section";
import { SurfaceCard } from "@/components/kit/primitives/SurfaceCard";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { copyText } from "~/browser/clipboard";

type EmbedCodeCardProps = { venueId: string };

export function EmbedCodeCard({ venueId }: EmbedCodeCardProps): ReactElement {
  const { t } = useTranslation();
  const { backendUrl } = useAppRuntime();
  const embedCode = `<iframe src="${backendUrl}/venue/${venueId}/embed" title="${t("operator.links.menu.title")}" width="100%" height="640" style="border:0" loading="lazy"></iframe>`;

  return (
    <Section title={t("browser.embed.title")} description={t("browser.embed.description")}>
      <SurfaceCard>
        <Text selectable variant="bodySmall" style={styles.code}>
          {embedCode}
        </Text>
        <ActionButton
          mode="tonal"
          icon="content-copy"
          label={t("browser.embed.copy")}
          onPress={() => void copyText(embedCode, t("browser.embed.copied"))}
        />
      </SurfaceCard>
    </Section>
  );
}

const styles = StyleSheet.create({ code: { fontFamily: "monospace", fontSize: 12 } });
