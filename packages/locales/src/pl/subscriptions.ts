export const subscriptions = {
  title: "Subskrypcje",
  subscribed: "Subskrypcja włączona. Damy Ci znać o nowych wydarzeniach.",
  subscribedWithoutNotifications: "Subskrypcja działa, ale powiadomienia są wyłączone.",
  removeVenue: "Anuluj subskrypcję lokalu {{name}}",
  removed: "Anulowano subskrypcję: {{name}}",
  noEvents: "Brak nadchodzących wydarzeń",
  allEvents: "Wszystkie wydarzenia ({{total}})",
  empty: "Nie masz jeszcze subskrypcji",
  emptyHint: "Dotknij Subskrybuj przy lokalu, aby wiedzieć o degustacjach i innych wydarzeniach.",
} as const;
