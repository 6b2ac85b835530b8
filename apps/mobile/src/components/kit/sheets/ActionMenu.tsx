import { useState, type ReactElement } from "react";
import { BottomSheet } from "./BottomSheet";
import { IconAction } from "@/components/kit/controls/IconAction";
import { MenuRow } from "@/components/kit/controls/MenuRow";
import { RowGroup } from "@/components/kit/primitives/RowGroup";
import { useColors } from "@/hooks/use-colors";
import type { MenuAction } from "@/lib/menu-action";

type ActionMenuProps = {
  /** The accessible name of the button. */
  label: string;
  title: string;
  actions: (MenuAction | false)[];
};

/** An overflow button that opens its actions in a sheet. */
export function ActionMenu({ label, ...menu }: ActionMenuProps): ReactElement {
  const colors = useColors();
  // A snapshot, because a list can recycle this cell for another item while the sheet is open.
  const [openMenu, setOpenMenu] = useState<typeof menu | null>(null);

  return (
    <>
      <IconAction
        icon="dots-vertical"
        label={label}
        color={colors.onSurfaceVariant}
        onPress={() => setOpenMenu(menu)}
      />
      {openMenu && (
        <BottomSheet title={openMenu.title} onDismiss={() => setOpenMenu(null)}>
          <RowGroup>
            {openMenu.actions
              .filter((action) => action !== false)
              .map((action, index) => (
                <MenuRow
                  key={index}
                  {...action}
                  trailing={null}
                  onPress={() => {
                    setOpenMenu(null);
                    action.onPress();
                  }}
                />
              ))}
          </RowGroup>
        </BottomSheet>
      )}
    </>
  );
}
