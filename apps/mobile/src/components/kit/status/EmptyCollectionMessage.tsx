import { router } from "expo-router";
import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/components/kit/controls/ActionButton";
import { StatusMessage } from "./StatusMessage";

const LINKS_BY_SEARCH_TARGET = {
  venues: { labelKey: "favourites.findVenues", href: "/(tabs)/(discover)" },
  wines: { labelKey: "profile.ratings.findWines", href: "/wines" },
} as const;

type EmptyCollectionMessageProps = ComponentProps<typeof StatusMessage> & {
  searchTarget: keyof typeof LINKS_BY_SEARCH_TARGET;
};

/** The empty state of a list that the user fills, with a button that opens the matching search. */
export function EmptyCollectionMessage({
  searchTarget,
  children,
  ...messageProps
}: EmptyCollectionMessageProps): ReactElement {
  const { t } = useTranslation();
  const { labelKey, href } = LINKS_BY_SEARCH_TARGET[searchTarget];

  return (
    <StatusMessage {...messageProps}>
      <ActionButton label={t(labelKey)} onPress={() => router.navigate(href)} />
      {children}
    </StatusMessage>
  );
}
