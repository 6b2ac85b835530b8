import { NATIVE_NAME_BY_LANGUAGE } from "@decivino/common";
import type { Language } from "@decivino/validators";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MenuRow } from "@/components/kit/controls/MenuRow";
import { RadioList } from "@/components/kit/controls/RadioList";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { BottomSheet } from "@/components/kit/sheets/BottomSheet";
import { LANGUAGE_CHOICES } from "@/lib/languages";
import { setLanguage, useLanguage } from "@/stores/preferences-store";

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectLanguage(selectedLanguage: Language): void {
    setLanguage(selectedLanguage);
    setIsSheetOpen(false);
  }

  return (
    <>
      <MenuRow
        icon="translate"
        title={t("profile.language")}
        description={NATIVE_NAME_BY_LANGUAGE[language]}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <BottomSheet title={t("profile.language")} onDismiss={() => setIsSheetOpen(false)}>
          <RadioList
            label={t("profile.language")}
            choices={LANGUAGE_CHOICES}
            selectedValue={language}
            onSelect={selectLanguage}
          />
          <SecondaryText variant="bodySmall">{t("profile.languageHint")}</SecondaryText>
        </BottomSheet>
      )}
    </>
  );
}
