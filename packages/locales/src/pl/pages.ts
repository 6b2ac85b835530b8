export const pages = {
  slogan: "Dobre wino na kieliszki",
  homeLink: "Przejdź do strony głównej",
  serverError: "Coś poszło nie tak po naszej stronie. Odśwież stronę za chwilę.",
  app: {
    open: "Otwórz w aplikacji",
    rate: "Oceń w aplikacji",
    requirement: "Potrzebujesz aplikacji Decivino na tym telefonie.",
    download: "Nie masz jeszcze aplikacji?",
    invitation: {
      home: "Sprawdź, jakie wina podają w Twojej okolicy.",
      venue: "Zapisz ten lokal, oceniaj jego wina i śledź wydarzenia.",
      wine: "Właśnie go próbujesz? Zapisz swoje wrażenia.",
      event: "Subskrybuj lokal, aby wiedzieć o zmianach i nowych wydarzeniach.",
    },
  },
  venue: {
    hours: "Godziny otwarcia",
    ratings: "Oceny",
    website: "Strona WWW",
    phone: "Telefon",
  },
  wine: {
    prices: "Na kieliszki",
    venue: "Gdzie je podają",
  },
  event: {
    venue: "Gdzie",
  },
  menu: {
    title: "Wina na kieliszki",
    hint: "Dotknij wina, aby o nim przeczytać i je ocenić.",
  },
  tableCard: {
    title: "Tabliczka na stolik",
    printHint:
      "Wydrukuj tę stronę z menu przeglądarki. Na arkuszu A4 mieszczą się cztery tabliczki. Wytnij je wzdłuż przerywanych linii.",
    instruction: "Zeskanuj i zobacz dzisiejszą kartę win",
    qrCode: "Kod QR otwierający kartę win",
  },
  deletion: {
    introduction:
      "Tutaj usuniesz konto Decivino bez używania aplikacji. Wyślemy Ci e-mailem kod, aby potwierdzić, że konto należy do Ciebie.",
    scope: "Co trwale usuniesz",
    invalidEmail: "Wpisz pełny adres e-mail, którym się logujesz.",
    changeEmail: "Użyj innego adresu",
    deleted: {
      title: "Twoje konto zostało usunięte",
      message: "Usunęliśmy Twoje dane i wylogowaliśmy Cię ze wszystkich telefonów.",
    },
    unknown: {
      title: "Nie ma konta do usunięcia",
      message: "Żadne konto Decivino nie używa adresu {{email}}.",
    },
  },
} as const;
