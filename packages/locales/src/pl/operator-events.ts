export const operatorEvents = {
  events: {
    title: "Wydarzenia",
    next: "Najbliższe: {{title}}",
    upcoming: "Nadchodzące ({{eventCount}})",
    past: "Minione ({{eventCount}})",
    ended: "Zakończone",
    add: "Nowe wydarzenie",
    repeat: "Zaplanuj ponownie",
    empty: {
      title: "Brak zaplanowanych wydarzeń",
      message:
        "Planujesz degustację albo spotkanie z winiarzem? Opublikuj wydarzenie, a subskrybenci dostaną powiadomienie.",
    },
  },
  eventForm: {
    title: "Wydarzenie",
    name: "Nazwa wydarzenia",
    startDate: "Od dnia",
    startTime: "Od godziny",
    endDate: "Do dnia",
    endTime: "Do godziny",
    timeZone: "Obowiązuje czas miejscowy lokalu ({{timeZone}}). Teraz jest tam {{time}}.",
    descriptionHint: "Wina, cena i sposób rezerwacji.",
    notification: {
      published: "Subskrybenci dostaną powiadomienie zaraz po publikacji.",
      rescheduled: "Po zapisaniu subskrybenci dostaną powiadomienie o nowym terminie.",
      edited: "Subskrybenci dostaną powiadomienie tylko po zmianie daty lub godziny.",
    },
    submit: {
      published: "Opublikuj i powiadom",
      rescheduled: "Zapisz i powiadom",
      edited: "Zapisz",
    },
    published: "Wydarzenie opublikowane.",
  },
  cancellation: {
    action: "Odwołaj wydarzenie",
    title: "Odwołać to wydarzenie?",
    message:
      "Subskrybenci dostaną powiadomienie o odwołaniu wydarzenia „{{title}}”. Nie da się tego cofnąć.",
    confirm: "Odwołaj i powiadom",
    keep: "Nie odwołuj",
    done: "Wydarzenie odwołane.",
  },
} as const;
