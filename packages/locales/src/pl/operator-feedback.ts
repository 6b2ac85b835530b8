export const operatorFeedback = {
  feedback: {
    title: "Opinie gości",
    tabs: {
      overview: "Przegląd",
      ratings: "Oceny",
      wines: "Wina",
    },
    emptyHint:
      "Postaw na stolikach tabliczki z kodem QR. Zaprowadzą gości prosto do wina, którego właśnie próbują.",
    threshold: "Goście zobaczą średnie po zebraniu {{minimum}} ocen.",
    distribution: "Oceny według gwiazdek",
    trend: "Miesiąc po miesiącu",
    previousMonth: "Poprzedni miesiąc",
    nextMonth: "Następny miesiąc",
    trendHint: "Średnia ocena z ostatniego roku.",
    reportHint:
      "Ocena pozostanie publiczna, dopóki nie sprawdzi jej administrator. Autor nie dowie się, kto ją zgłosił.",
    recentComments: "Najnowsze komentarze",
    allRatings: "Wszystkie oceny ({{ratingCount}})",
    bestWines: "Najwyżej oceniane",
    worstWines: "Najniżej oceniane",
    recentWineRatings: "Najnowsze oceny",
  },
  reply: {
    add: "Odpowiedz",
    edit: "Edytuj odpowiedź",
    title: "Publiczna odpowiedź",
    text: "Twoja odpowiedź",
    hint: "Każdy zobaczy ją pod oceną.",
    publish: "Opublikuj odpowiedź",
    saved: "Odpowiedź opublikowana.",
    deletion: {
      action: "Usuń odpowiedź",
      title: "Usunąć odpowiedź?",
      message: "Ocena pozostanie, a Ty możesz później odpowiedzieć ponownie.",
    },
  },
  reports: {
    title: "Zgłoszenia gości",
    summary: "Brakujące wina, błędne godziny",
    openCount: "Otwarte: {{reportCount}}",
    count_one: "Jedno zgłoszenie z {{date}}",
    count_few: "{{count}} zgłoszenia od {{date}}",
    count_many: "{{count}} zgłoszeń od {{date}}",
    count_other: "{{count}} zgłoszenia od {{date}}",
    wine: {
      reason: "Wino niedostępne",
      fix: "Zdejmij z karty",
      dismiss: "Mamy je",
    },
    hours: {
      reason: "Błędne godziny otwarcia",
      fix: "Popraw godziny",
    },
    closure: {
      reason: "Zamknięte na stałe",
      fix: "Dodaj termin",
      hint: "To tylko przerwa? Podaj jej termin. Jeśli lokal jest zamknięty na stałe, zostaw zgłoszenie otwarte – widzą je też administratorzy.",
    },
    resolve: "Rozwiązane",
    resolved: "Zgłoszenie rozwiązane.",
    wineDeactivated: "Wino zdjęte z karty. Przywrócisz je w sekcji Karta win.",
    empty: {
      title: "Nie ma nic do poprawienia",
      message: "Gdy gość zgłosi brak wina lub błędne godziny, zobaczysz to tutaj.",
    },
  },
} as const;
