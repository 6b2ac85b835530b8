export const pages = {
  slogan: "Dobré víno po skleničce",
  homeLink: "Přejít na úvodní stránku",
  serverError: "Na naší straně se něco nepovedlo. Zkuste stránku za chvíli načíst znovu.",
  app: {
    open: "Otevřít v aplikaci",
    rate: "Ohodnotit v aplikaci",
    requirement: "V telefonu je potřeba mít aplikaci Decivino.",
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
    prices: "Po skleničce",
    venue: "Kde ho nalévají",
  },
  event: {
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
