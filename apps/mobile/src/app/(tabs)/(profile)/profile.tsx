import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/kit/layout/Screen";
import { ScrollContent } from "@/components/kit/layout/ScrollContent";
import { AboutSection } from "@/components/profile/AboutSection";
import { AccountCard } from "@/components/profile/AccountCard";
import { AccountSection } from "@/components/profile/AccountSection";
import { PersonalRows } from "@/components/profile/PersonalRows";
import { SignInInvitation } from "@/components/profile/SignInInvitation";
import { VenueManagementSection } from "@/components/profile/VenueManagementSection";
import { ReceivedInvitationCards } from "@/components/team/ReceivedInvitationCards";
import { useRefreshUserOnFocus } from "@/hooks/account/use-account";
import { useCurrentUser } from "@/stores/session-store";

export default function UserProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  useRefreshUserOnFocus();

  return (
    <Screen isTabRoot title={t("common.tabs.profile")}>
      {/* The key returns to the top, where the account is shown, when the user changes. */}
      <ScrollContent key={user?.id}>
        {user ? <AccountCard user={user} /> : <SignInInvitation />}
        {user && <ReceivedInvitationCards />}
        <PersonalRows isSignedIn={user !== null} />
        <VenueManagementSection user={user} />
        <AboutSection />
        {user && <AccountSection />}
      </ScrollContent>
    </Screen>
  );
}
