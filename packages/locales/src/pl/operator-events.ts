export const operatorEvents = {
  events: {
    title: "Wydarzenia",
    next: "Najbliższe: {{title}}",
    upcoming: "Nadchodzące ({{eventCount}})",
    past: "Minione",
    ended: "Zakończone",
    add: "Nowe wydarzenie",
    copy: "Kopiuj lub powtórz",
    empty: {
      title: "Brak zaplanowanych wydarzeń",
      message:
        "Planujesz degustację albo spotkanie z winiarzem? Opublikuj wydarzenie, a subskrybenci dostaną powiadomienie.",
    },
  },
  eventForm: {
    title: "Wydarzenie",
    name: "Nazwa wydarzenia",
    startDate: "Od dnia",
    startTime: "Od godziny",
    endDate: "Do dnia",
    endTime: "Do godziny",
    timeZone: "Obowiązuje czas miejscowy lokalu. Teraz jest tam {{time}}.",
    descriptionHint: "Wina, cena i sposób rezerwacji.",
    repetition: {
      title: "Powtarzanie",
      once: "Nie powtarza się",
      weekly: "Co tydzień, {{weekCount}} razy",
      lastDate: "Ostatni raz: {{date}}",
    },
    notification: {
      series:
        "Subskrybenci dostaną jedno powiadomienie o całej serii. Każdy termin możesz potem osobno zmienić lub odwołać.",
      published: "Subskrybenci dostaną powiadomienie zaraz po publikacji.",
      rescheduled: "Po zapisaniu subskrybenci dostaną powiadomienie o nowym terminie.",
      edited: "Subskrybenci dostaną powiadomienie tylko po zmianie daty lub godziny.",
    },
    submit: {
      published: "Opublikuj i powiadom",
      rescheduled: "Zapisz i powiadom",
      edited: "Zapisz",
    },
    published: "Wydarzenie opublikowane.",
    seriesPublished: "Wydarzenia opublikowane.",
  },
  cancellation: {
    action: "Odwołaj wydarzenie",
    title: "Odwołać to wydarzenie?",
    message:
      "Subskrybenci dostaną powiadomienie o odwołaniu wydarzenia „{{title}}”. Nie da się tego cofnąć.",
    confirm: "Odwołaj i powiadom",
    unlisted: {
      message:
        "Lokal nie jest widoczny, więc teraz nikt nie dostanie powiadomienia. Jeśli zostanie przywrócony na czas, subskrybenci dowiedzą się, że wydarzenie „{{title}}” jest odwołane. Nie da się tego cofnąć.",
      confirm: "Tak, odwołaj",
    },
    keep: "Nie odwołuj",
    done: "Wydarzenie odwołane.",
  },
} as const;
