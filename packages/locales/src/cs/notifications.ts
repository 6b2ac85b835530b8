export const notifications = {
  title: "Oznámení",
  venueEvents: "Akce podniků",
  venueEventsHint: "Když odebíraný podnik zveřejní, přesune nebo zruší akci.",
  scope: "Nastavení platí pro všechny telefony s vaším účtem. Jiná oznámení Decivino neposílá.",
  disabled: "Oznámení o akcích máte ve svém účtu vypnutá.",
  undetermined: "Tento telefon zatím oznámení z aplikace Decivino nezobrazuje.",
  denied: "Oznámení z aplikace Decivino jsou v nastavení telefonu zakázaná.",
  enable: "Zapnout oznámení",
  openSettings: "Otevřít nastavení telefonu",
} as const;
