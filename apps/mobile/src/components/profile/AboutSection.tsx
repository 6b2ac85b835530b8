import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MenuRow } from "@/components/MenuRow";
import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";

export function AboutSection(): ReactElement {
  const { t } = useTranslation();

  return (
    <Section title={t("profile.sections.about")}>
      <RowGroup>
        <MenuRow
          icon="bottle-wine-outline"
          title={t("profile.aboutSystem")}
          onPress={() => router.push("/about-system")}
        />
      </RowGroup>
    </Section>
  );
}
