export const subscriptions = {
  title: "Subskrypcje",
  subscribed: "Subskrypcja włączona. Damy Ci znać o nowych wydarzeniach.",
  subscribedWithoutNotifications: "Subskrypcja włączona, ale powiadomienia są wyłączone.",
  removeVenue: "Anuluj subskrypcję lokalu {{name}}",
  removed: "Anulowano subskrypcję: {{name}}",
  additionFailed: "Nie udało się włączyć subskrypcji lokalu {{name}}.",
  removalFailed: "Nie udało się anulować subskrypcji lokalu {{name}}.",
  empty: "Nie masz jeszcze subskrypcji",
  emptyHint:
    "Dotknij „Subskrybuj” przy lokalu, aby dowiadywać się o jego degustacjach i innych wydarzeniach.",
} as const;
