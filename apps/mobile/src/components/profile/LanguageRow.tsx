import { NATIVE_NAME_BY_LANGUAGE } from "@decivino/common";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MenuRow } from "@/components/kit/controls/MenuRow";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { ChoiceSheet } from "@/components/kit/sheets/ChoiceSheet";
import { LANGUAGE_CHOICES } from "@/lib/languages";
import { setLanguage, useLanguage } from "@/stores/preferences-store";

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <MenuRow
        icon="translate"
        title={t("profile.language")}
        description={NATIVE_NAME_BY_LANGUAGE[language]}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ChoiceSheet
          title={t("profile.language")}
          choices={LANGUAGE_CHOICES}
          selectedValue={language}
          onSelect={setLanguage}
          onDismiss={() => setIsSheetOpen(false)}
        >
          <SecondaryText variant="bodySmall">{t("profile.languageHint")}</SecondaryText>
        </ChoiceSheet>
      )}
    </>
  );
}
