export const event = {
  title: "Wydarzenie",
  callToReserve: "Zadzwoń i zarezerwuj",
  shareAndLike: "Udostępnij i polub",
  shareText: {
    scheduled: "{{title}} w lokalu {{venue}}: {{period}}.",
    cancelled: "Odwołane: {{title}} w lokalu {{venue}} ({{period}}).",
  },
  cancelled: "Lokal odwołał to wydarzenie.",
  ended: "To wydarzenie już się skończyło",
  showUpcoming: "Zobacz nadchodzące wydarzenia",
  day: { today: "Dziś", tomorrow: "Jutro", now: "Właśnie trwa" },
  nearby: {
    empty: "Brak wydarzeń w promieniu {{radiusKm}}\u00a0km",
    emptyHint:
      "Wybierz inne miejsce albo zasubskrybuj lokal, aby dowiedzieć się o jego kolejnym wydarzeniu.",
  },
  list: {
    title: "Wydarzenia",
    showAll: "Wszystkie wydarzenia ({{total}})",
    empty: "Brak nadchodzących wydarzeń",
    emptyHint: "O każdym nowym wydarzeniu od razu powiadamiamy subskrybentów.",
  },
  calendar: {
    add: "Dodaj do kalendarza",
    added: "Dodano do kalendarza",
    outdated: "Termin się zmienił. Dodaj wydarzenie ponownie i usuń stary wpis z kalendarza.",
    cancelled: "Lokal odwołał to wydarzenie. Usuń je też ze swojego kalendarza.",
    result: {
      added: "Wydarzenie jest w Twoim kalendarzu.",
      denied: "Decivino nie ma dostępu do kalendarza. Możesz go przyznać w Ustawieniach.",
      unavailable:
        "W telefonie nie ma kalendarza, w którym można zapisywać. Najpierw utwórz go w aplikacji kalendarza.",
    },
    duplicate: {
      title: "Dodać jeszcze raz?",
      message:
        "To wydarzenie zostało już dodane. Jeśli wpis nadal jest w kalendarzu, pojawi się tam dwa razy.",
      confirm: "Dodaj ponownie",
    },
  },
} as const;
