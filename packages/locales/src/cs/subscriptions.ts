export const subscriptions = {
  title: "Odběry",
  subscribed: "Odběr je zapnutý. O nových akcích vám dáme vědět.",
  subscribedWithoutNotifications: "Odběr je zapnutý, ale oznámení máte vypnutá.",
  removeVenue: "Zrušit odběr akcí podniku {{name}}",
  removed: "Odběr zrušen: {{name}}",
  additionFailed: "Odběr akcí podniku {{name}} se nepodařilo zapnout.",
  removalFailed: "Odběr akcí podniku {{name}} se nepodařilo zrušit.",
  empty: "Zatím nic neodebíráte",
  emptyHint: "Klepněte u podniku na „Odebírat“ a dozvíte se o jeho degustacích a dalších akcích.",
} as const;
