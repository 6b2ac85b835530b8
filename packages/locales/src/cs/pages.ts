export const pages = {
  slogan: "Dobré víno po skleničce",
  homeLink: "Přejít na úvodní stránku",
  serverError: "Na naší straně se něco nepovedlo. Zkuste stránku za chvíli načíst znovu.",
  previousPage: "Předchozí stránka",
  nextPage: "Další stránka",
  search: {
    title: "Kam na skleničku",
    label: "Město, čtvrť nebo podnik",
    submit: "Hledat",
    notFound: "Místo nenalezeno. Zkontrolujte název, nebo zkuste větší město v okolí.",
    matches: "Nalezené podniky",
    nearest: "Podniky v okolí",
    noVenues: "V okolí tohoto místa zatím žádný podnik nemáme.",
    townLink: "{{town}}: podniky a akce",
    otherPlaces: "Další místa",
  },
  towns: {
    title: "Města s podniky",
    showAll: "Všechna města",
    empty: "Zatím tu není žádný podnik.",
    events: "Nadcházející akce",
    venueCount_one: "{{count}} podnik",
    venueCount_few: "{{count}} podniky",
    venueCount_many: "{{count}} podniku",
    venueCount_other: "{{count}} podniků",
  },
  operators: {
    title: "Naléváte ze systému na uchování vína?",
    text: "Přidejte svůj podnik a nahrajte lístek, který už máte. Hosté pak uvidí dnešní vína v aplikaci, na vašem webu i po načtení QR kódu na stole.",
  },
  app: {
    open: "Otevřít v aplikaci",
    rate: "Ohodnotit v aplikaci",
    requirement: "Decivino je aplikace pro iPhone a Android.",
    download: "Ještě aplikaci nemáte?",
    invitation: {
      home: "Zjistěte, jaká vína nalévají ve vašem okolí.",
      venue: "Uložte si podnik, hodnoťte jeho vína a mějte přehled o akcích.",
      wine: "Právě ho ochutnáváte? Zapište si svůj dojem.",
      event: "Odebírejte akce podniku a dozvíte se o změnách i novinkách.",
    },
  },
  venue: {
    hours: "Otevírací doba",
    ratings: "Hodnocení",
    website: "Web",
    phone: "Telefon",
  },
  wine: {
    withdrawn: {
      title: "Toto víno je teď mimo nabídku",
      message: "Podívejte se, co podnik nalévá dnes.",
    },
    prices: "Po skleničce",
    venue: "Kde ho nalévají",
  },
  event: {
    withdrawn: {
      title: "Tato akce už skončila",
      message: "Podívejte se, co podnik nalévá a co chystá.",
    },
    venue: "Kde",
  },
  menu: {
    title: "Vína po skleničce",
    hint: "Klepněte na víno, přečtěte si o něm a ohodnoťte ho.",
  },
  tableCard: {
    title: "Kartička na stůl",
    printHint:
      "Vytiskněte stránku z nabídky prohlížeče. Na list A4 se vejdou čtyři kartičky, rozstřihněte je podél přerušovaných čar.",
    instruction: "Naskenujte si dnešní vinný lístek",
    qrCode: "QR kód, který otevře vinný lístek",
  },
  deletion: {
    introduction:
      "Účet v Decivinu tu můžete smazat i bez aplikace. Pošleme vám e-mailem kód, kterým potvrdíte, že účet patří vám.",
    scope: "Co natrvalo odstraníte",
    invalidEmail: "Zadejte celou e-mailovou adresu, kterou se přihlašujete.",
    changeEmail: "Použít jinou adresu",
    deleted: {
      title: "Váš účet byl smazán",
      message: "Vaše údaje jsme odstranili a odhlásili vás ze všech telefonů.",
    },
    unknown: {
      title: "Není co smazat",
      message: "Adresu {{email}} žádný účet v Decivinu nepoužívá.",
    },
  },
} as const;
