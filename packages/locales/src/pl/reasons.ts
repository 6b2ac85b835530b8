export const reasons = {
  noSystem: "Nie udało się potwierdzić, że lokal ma system konserwacji wina.",
  notVerified: "Nie udało się potwierdzić, że prowadzisz ten lokal.",
  duplicate: "Ten lokal jest już w Decivino.",
  closed: "Lokal został zamknięty na stałe.",
  termsBroken: "Doszło do naruszenia regulaminu.",
  leftVenue: "Nie pracujesz już w tym lokalu.",
  addedByMistake: "Dostęp przyznano przez pomyłkę.",
} as const;
