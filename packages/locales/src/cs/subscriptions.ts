export const subscriptions = {
  title: "Odběry",
  subscribed: "Odběr je zapnutý. O nových akcích vám dáme vědět.",
  subscribedWithoutNotifications: "Odběr je zapnutý, ale oznámení máte vypnutá.",
  removeVenue: "Zrušit odběr akcí podniku {{name}}",
  removed: "Odběr zrušen: {{name}}",
  additionFailed: "Odběr podniku {{name}} se nepodařilo zapnout.",
  removalFailed: "Odběr podniku {{name}} se nepodařilo zrušit.",
  noEvents: "Žádné nadcházející akce",
  allEvents: "Všechny akce ({{total}})",
  empty: "Zatím nic neodebíráte",
  emptyHint: "Klepněte u podniku na „Odebírat“ a dozvíte se o jeho degustacích a dalších akcích.",
} as const;
