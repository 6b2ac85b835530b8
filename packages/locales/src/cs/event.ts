export const event = {
  title: "Akce",
  callToReserve: "Zavolat a rezervovat",
  shareAndLike: "Sdílet a dát lajk",
  shareText: {
    scheduled: "{{title}} v podniku {{venue}}: {{period}}.",
    cancelled: "Zrušeno: {{title}} v podniku {{venue}} ({{period}}).",
  },
  cancelled: "Podnik tuto akci zrušil.",
  ended: "Tato akce už skončila",
  showUpcoming: "Zobrazit nadcházející akce",
  day: { today: "Dnes", tomorrow: "Zítra", now: "Právě probíhá" },
  nearby: {
    empty: "Do {{radiusKm}}\u00a0km nejsou žádné akce",
    emptyHint:
      "Zkuste jiné místo, nebo si u podniku zapněte odběr, ať se dozvíte o jeho příští akci.",
  },
  list: {
    title: "Akce",
    showAll: "Všechny akce ({{total}})",
    empty: "Žádné nadcházející akce",
    emptyHint: "O každé nové akci dáme odběratelům hned vědět.",
  },
  calendar: {
    add: "Přidat do kalendáře",
    added: "Přidáno do kalendáře",
    outdated: "Termín se změnil. Přidejte akci znovu a původní záznam z kalendáře smažte.",
    cancelled: "Podnik tuto akci zrušil. Smažte si ji i z kalendáře.",
    result: {
      added: "Akci máte v kalendáři.",
      denied: "Decivino nemá přístup ke kalendáři. Povolit ho můžete v Nastavení.",
      unavailable:
        "V telefonu není kalendář, do kterého lze zapisovat. Nejdřív si ho založte v aplikaci kalendáře.",
    },
    duplicate: {
      title: "Přidat akci znovu?",
      message:
        "Tuto akci jste už přidali. Pokud jste ji nesmazali, budete ji mít v kalendáři dvakrát.",
      confirm: "Přidat znovu",
    },
  },
} as const;
