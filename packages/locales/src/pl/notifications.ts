export const notifications = {
  title: "Powiadomienia",
  venueEvents: "Wydarzenia w lokalach",
  venueEventsHint: "Gdy subskrybowany lokal ogłosi, przełoży lub odwoła wydarzenie.",
  scope:
    "Ustawienie dotyczy wszystkich telefonów z Twoim kontem. Decivino nie wysyła innych powiadomień.",
  disabled: "Powiadomienia o wydarzeniach są wyłączone na Twoim koncie.",
  undetermined: "Ten telefon nie wyświetla jeszcze powiadomień z Decivino.",
  denied: "Powiadomienia z Decivino są zablokowane w ustawieniach telefonu.",
  enable: "Włącz powiadomienia",
  openSettings: "Otwórz ustawienia telefonu",
} as const;
