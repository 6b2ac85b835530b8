export const claim = {
  contact: {
    name: "Název podniku",
    address: "Adresa",
    addressHint: "Ulice, číslo a obec",
    phone: "Telefon (nepovinné)",
    phoneHint: "Na toto číslo hosté volají kvůli rezervaci.",
    website: "Web (nepovinné)",
  },
  location: {
    title: "Poloha na mapě",
    search: "Najít obec nebo čtvrť",
    changePlace: "Vybrat jinou obec",
    sheetTitle: "Kde podnik je?",
    notFound: "Místo nenalezeno. Zkuste nejbližší město.",
    searchHint: "Nejdřív vyberte obec, potom označte vchod.",
    map: "Mapa pro umístění špendlíku",
    pin: "Vchod do podniku",
    placePin: "Klepněte na místo, kde je vchod",
    usePosition: "Jsem právě v podniku",
    positionUnavailable: "Vaši polohu se nepodařilo zjistit. Zadejte souřadnice.",
    coordinates: "Souřadnice nebo odkaz",
    coordinatesHint: "Vložte je z Mapy.com, Map Google nebo Map Apple.",
    checkPin: "Zkontrolovat na mapě",
    linkPosition: "Poloha v odkazu: {{coordinates}}",
  },
  form: {
    newVenueIntro:
      "V Decivinu jsou jen podniky, které otevřené lahve chrání profesionálním systémem na uchování vína. Každou žádost ověříme a odpovíme e-mailem.",
    existingVenueIntro:
      "Jakmile ověříme, že podnik provozujete, budete moct upravovat jeho vína, otevírací dobu a akce. Odpovíme e-mailem.",
    verification: "Ověření",
    message: "Vybavení a vaše role",
    messageHint:
      "Jaký systém na uchování vína používáte a jak se s vámi spojíme? Hosté tento text neuvidí.",
    submit: "Odeslat žádost",
    sent: "Žádost je odeslaná. Odpovíme e-mailem.",
  },
  status: {
    pending: "Posuzuje se",
    approved: "Schváleno",
    rejected: "Zamítnuto",
  },
  sentOn: "Odesláno {{date}}",
  pendingHint: "Jakmile rozhodneme, pošleme vám e-mail.",
  reason: "Důvod: {{reason}}",
  resubmit: "Upravit a odeslat znovu",
  accessRemoved: "K tomuto podniku už nemáte přístup.",
  openConsole: "Otevřít správu podniku",
  empty: "Zatím žádné žádosti",
  emptyHint:
    "Pokud už váš podnik v Decivinu je, otevřete ho a zvolte „Tento podnik provozuji“. Jinak ho přidejte tady.",
  similar: {
    title: "Je to váš podnik?",
    hint: "Poblíž už ho máme. Když ho vyberete, převezmete ho i s hodnocením.",
    none: "Ne, můj podnik je jiný",
  },
  withdrawal: {
    action: "Vzít zpět",
    title: "Vzít žádost zpět?",
    message: "Žádost o správu podniku {{name}} se smaže i se zadanými údaji.",
    done: "Žádost jste vzali zpět.",
  },
} as const;
