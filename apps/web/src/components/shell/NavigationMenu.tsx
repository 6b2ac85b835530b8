import { usePathname } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconAction } from "@/components/kit/controls/IconAction";
import { Icon } from "@/components/kit/primitives/Icon";
import { useSignOut } from "@/hooks/auth/use-sign-out";
import type { IconName } from "@/lib/icons";
import { useCurrentUser } from "@/stores/session-store";
import { confirmExit } from "~/browser/exit-guard";
import { useCurrentVenueId } from "~/hooks/use-current-venue-id";
import { openScreen, VENUE_LINKS } from "~/lib/navigation";
import { ScreenLink } from "./ScreenLink";
import { AdminTaskCount, InvitationCount, ReportCount } from "./TaskCounts";
import { VenueSwitcher } from "./VenueSwitcher";

type NavigationMenuProps = { onNavigate: () => void };

export function NavigationMenu({ onNavigate }: NavigationMenuProps): ReactElement {
  const pathname = usePathname();
  const venueId = useCurrentVenueId();
  const { t } = useTranslation();
  const user = useCurrentUser();
  const signOut = useSignOut();
  const venuePath = `/operator/${venueId}`;

  function openPath(path: string): void {
    onNavigate();
    if (path !== pathname) openScreen(path);
  }

  function renderLink(
    path: string,
    icon: IconName,
    label: ReactNode,
    badge?: ReactNode,
  ): ReactElement {
    const isCurrent = pathname === path || (path !== venuePath && pathname.startsWith(`${path}/`));
    return (
      <ScreenLink key={path} path={path} isCurrent={isCurrent} onOpen={openPath}>
        <Icon source={icon} size={20} color="currentColor" />
        {label}
        {badge}
      </ScreenLink>
    );
  }

  return (
    <nav className="navigation-menu" aria-label={t("browser.menu")}>
      {venueId && (
        <div>
          <VenueSwitcher venueId={venueId} onSelect={(id) => openPath(`/operator/${id}`)} />
          {VENUE_LINKS.map(({ path, icon, titleKey }) =>
            renderLink(
              venuePath + path,
              icon,
              t(titleKey),
              path === "/reports" && <ReportCount venueId={venueId} />,
            ),
          )}
        </div>
      )}
      <div>
        {user?.role === "admin" &&
          renderLink("/admin", "shield-check-outline", t("profile.adminQueue"), <AdminTaskCount />)}
        {renderLink("/claims", "clipboard-text-clock-outline", t("profile.claims"))}
        {renderLink("/invitations", "email-outline", t("team.invitations"), <InvitationCount />)}
      </div>
      <div className="account">
        {renderLink(
          "/profile",
          "account-outline",
          <span className="truncated">
            {t("common.tabs.profile")}
            <small className="truncated">{user?.email}</small>
          </span>,
        )}
        <IconAction
          icon="logout"
          label={t("profile.signOut")}
          onPress={() => confirmExit(signOut)}
        />
      </div>
    </nav>
  );
}
