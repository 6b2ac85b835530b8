export const operatorEvents = {
  events: {
    title: "Akce",
    next: "Nejbližší: {{title}}",
    upcoming: "Nadcházející ({{eventCount}})",
    past: "Minulé ({{eventCount}})",
    ended: "Proběhlo",
    add: "Nová akce",
    repeat: "Naplánovat znovu",
    empty: {
      title: "Žádné naplánované akce",
      message:
        "Chystáte degustaci nebo večer s vinařem? Zveřejněte akci a odběratelé dostanou oznámení.",
    },
  },
  eventForm: {
    title: "Akce",
    name: "Název akce",
    startDate: "Datum začátku",
    startTime: "Čas začátku",
    endDate: "Datum konce",
    endTime: "Čas konce",
    timeZone: "Platí místní čas podniku ({{timeZone}}). Teď je tam {{time}}.",
    descriptionHint: "Vína, cena a způsob rezervace.",
    notification: {
      published: "Odběratelé dostanou oznámení hned po zveřejnění.",
      rescheduled: "Po uložení dostanou odběratelé oznámení o novém termínu.",
      edited: "Odběratelé dostanou oznámení jen při změně data nebo času.",
    },
    submit: {
      published: "Zveřejnit a oznámit",
      rescheduled: "Uložit a oznámit",
      edited: "Uložit",
    },
    published: "Akce je zveřejněná.",
  },
  cancellation: {
    action: "Zrušit akci",
    title: "Zrušit tuto akci?",
    message: "Odběratelé dostanou oznámení, že se akce „{{title}}“ ruší. Zrušení nelze vzít zpět.",
    confirm: "Zrušit a oznámit",
    keep: "Ponechat",
    done: "Akce je zrušená.",
  },
} as const;
