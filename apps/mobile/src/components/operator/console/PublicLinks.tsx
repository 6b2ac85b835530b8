import type { OperatorVenue } from "@decivino/validators";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconAction } from "@/components/kit/controls/IconAction";
import { MenuRow } from "@/components/kit/controls/MenuRow";
import { Section } from "@/components/kit/layout/Section";
import { RowGroup } from "@/components/kit/primitives/RowGroup";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { useLinkActions } from "@/hooks/use-link-actions";
import { useShareActions } from "@/hooks/use-share-actions";
import { SPACING } from "@/lib/theme";

const PUBLIC_PAGES = [
  { name: "menu", path: "menu", icon: "book-open-outline" },
  { name: "tableCard", path: "table-card", icon: "qrcode" },
] as const;

type PublicLinksProps = { venue: OperatorVenue };

export function PublicLinks({ venue }: PublicLinksProps): ReactElement {
  const { t } = useTranslation();
  const { backendUrl } = useAppRuntime();
  const { openUrl } = useLinkActions();
  const { shareLink } = useShareActions();

  return (
    <Section title={t("operator.links.title")}>
      <RowGroup>
        {PUBLIC_PAGES.map(({ name, path, icon }) => {
          const url = `${backendUrl}/venue/${venue.id}/${path}`;
          const title = t(`operator.links.${name}.title`);
          return (
            <View key={name} style={styles.row}>
              <View style={styles.link}>
                <MenuRow
                  icon={icon}
                  title={title}
                  description={t(`operator.links.${name}.description`)}
                  trailing={null}
                  onPress={() => openUrl(url)}
                />
              </View>
              <IconAction
                icon="share-variant-outline"
                label={t(`operator.links.${name}.share`)}
                onPress={() => shareLink(`${venue.name} – ${title}`, url)}
              />
            </View>
          );
        })}
        <MenuRow
          icon="eye-outline"
          title={t("operator.links.listing")}
          onPress={() => router.push(`/venue/${venue.id}`)}
        />
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: SPACING.xs },
  link: { flex: 1 },
});
