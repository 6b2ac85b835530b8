export const operatorEvents = {
  events: {
    title: "Akce",
    next: "Nejbližší: {{title}}",
    upcoming: "Nadcházející ({{eventCount}})",
    past: "Minulé",
    ended: "Proběhlo",
    add: "Nová akce",
    copy: "Kopírovat nebo opakovat",
    empty: {
      title: "Žádné naplánované akce",
      message:
        "Chystáte degustaci nebo večer s vinařem? Zveřejněte akci a odběratelé dostanou oznámení.",
    },
  },
  eventForm: {
    title: "Akce",
    name: "Název akce",
    startDate: "Datum začátku",
    startTime: "Čas začátku",
    endDate: "Datum konce",
    endTime: "Čas konce",
    timeZone: "Platí místní čas podniku. Teď je tam {{time}}.",
    descriptionHint: "Vína, cena a způsob rezervace.",
    repetition: {
      title: "Opakování",
      once: "Neopakuje se",
      weekly: "Každý týden, {{weekCount}}×",
      lastDate: "Naposledy {{date}}",
    },
    notification: {
      series:
        "Odběratelé dostanou jedno oznámení na celou sérii. Každý termín pak můžete upravit nebo zrušit zvlášť.",
      published: "Odběratelé dostanou oznámení hned po zveřejnění.",
      rescheduled: "Po uložení dostanou odběratelé oznámení o novém termínu.",
      edited: "Odběratelé dostanou oznámení jen při změně data nebo času.",
    },
    submit: {
      published: "Zveřejnit a oznámit",
      rescheduled: "Uložit a oznámit",
      edited: "Uložit",
    },
    published: "Akce je zveřejněná.",
    seriesPublished: "Akce jsou zveřejněné.",
  },
  cancellation: {
    action: "Zrušit akci",
    title: "Zrušit tuto akci?",
    message: "Odběratelé dostanou oznámení, že se akce „{{title}}“ ruší. Zrušení nelze vzít zpět.",
    confirm: "Zrušit a oznámit",
    unlisted: {
      message:
        "Podnik není zveřejněný, takže teď oznámení nikdo nedostane. Pokud bude včas obnoven, odběratelé se dozvědí, že akce „{{title}}“ je zrušená. Zrušení nelze vzít zpět.",
      confirm: "Ano, zrušit",
    },
    keep: "Ponechat",
    done: "Akce je zrušená.",
  },
} as const;
