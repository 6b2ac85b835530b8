import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { ActionMenu } from "@/components/kit/sheets/ActionMenu";
import type { MenuAction } from "@/lib/menu-action";
import { SPACING } from "@/lib/theme";

type CardHeaderProps = {
  title: string;
  titleVariant?: "titleMedium" | "titleSmall";
  /** Empty ones are omitted. */
  details: (string | null | undefined)[];
  actions?: (MenuAction | false)[];
};

export function CardHeader({
  title,
  titleVariant = "titleMedium",
  details,
  actions = [],
}: CardHeaderProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <Text role="heading" variant={titleVariant}>
          {title}
        </Text>
        {details.filter(Boolean).map((detail, index) => (
          <SecondaryText key={index} variant="bodySmall">
            {detail}
          </SecondaryText>
        ))}
      </View>
      {actions.some(Boolean) && (
        <View style={styles.menu}>
          <ActionMenu
            label={t("admin.moreActions", { name: title })}
            title={title}
            actions={actions}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row" },
  texts: { flex: 1, gap: 2 },
  menu: { marginVertical: -SPACING.md, marginRight: -SPACING.md },
});
