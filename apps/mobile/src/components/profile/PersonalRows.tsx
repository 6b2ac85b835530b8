import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MenuRow } from "@/components/kit/controls/MenuRow";
import { RowGroup } from "@/components/kit/primitives/RowGroup";
import { LanguageRow } from "./LanguageRow";

const MEMBER_LINKS = [
  { href: "/account/ratings", icon: "star-outline", titleKey: "profile.ratings.title" },
  { href: "/account/subscriptions", icon: "calendar-heart", titleKey: "subscriptions.title" },
  { href: "/account/notifications", icon: "bell-outline", titleKey: "notifications.title" },
] as const;

type PersonalRowsProps = { isSignedIn: boolean };

export function PersonalRows({ isSignedIn }: PersonalRowsProps): ReactElement {
  const { t } = useTranslation();

  return (
    <RowGroup>
      {isSignedIn &&
        MEMBER_LINKS.map(({ href, icon, titleKey }) => (
          <MenuRow key={href} icon={icon} title={t(titleKey)} onPress={() => router.push(href)} />
        ))}
      <LanguageRow />
    </RowGroup>
  );
}
