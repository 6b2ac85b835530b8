import { router } from "expo-router";
import { confirmExit, hasUnsavedInput } from "~/browser/exit-guard";

/** The sidebar's screens of one venue. Each path follows `/operator/[venueId]`. */
export const VENUE_LINKS = [
  { path: "", icon: "store-cog-outline", titleKey: "browser.overview" },
  { path: "/wines", icon: "glass-wine", titleKey: "operator.wines.title" },
  { path: "/events", icon: "calendar-outline", titleKey: "operator.events.title" },
  { path: "/reports", icon: "flag-outline", titleKey: "operator.reports.title" },
  { path: "/feedback", icon: "star-outline", titleKey: "operator.feedback.title" },
  { path: "/hours", icon: "clock-outline", titleKey: "operator.hours.title" },
  { path: "/profile", icon: "storefront-outline", titleKey: "operator.profile.title" },
  { path: "/team", icon: "account-multiple-outline", titleKey: "team.title" },
] as const;

export const SIDEBAR_ROUTES = [
  ...VENUE_LINKS.map(({ path }) => `/operator/[venueId]${path}`),
  "/admin",
  "/claims",
  "/invitations",
  "/profile",
];

/** Navigates from outside the current screen. A screen whose input is discarded leaves the history. */
export function openScreen(href: string): void {
  if (hasUnsavedInput()) confirmExit(() => router.replace(href));
  else router.push(href);
}
