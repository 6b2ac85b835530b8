import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconAction } from "@/components/kit/controls/IconAction";
import { BottomSheet } from "@/components/kit/sheets/BottomSheet";
import { Brand } from "./Brand";
import { NavigationMenu } from "./NavigationMenu";
import "./sidebar.css";

/** In a narrow window it is a header, and a button opens its menu in a sheet. */
export function Sidebar(): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  const menu = <NavigationMenu onNavigate={closeSheet} />;

  return (
    <header className="sidebar">
      <Brand />
      {menu}
      <div className="menu-button">
        <IconAction icon="menu" label={t("browser.menu")} onPress={() => setIsSheetOpen(true)} />
      </div>
      {isSheetOpen && (
        <BottomSheet title={t("browser.menu")} onDismiss={closeSheet}>
          {menu}
        </BottomSheet>
      )}
    </header>
  );
}
