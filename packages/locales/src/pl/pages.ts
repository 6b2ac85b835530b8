export const pages = {
  slogan: "Dobre wino na kieliszki",
  homeLink: "Przejdź do strony głównej",
  serverError: "Coś poszło nie tak po naszej stronie. Odśwież stronę za chwilę.",
  previousPage: "Poprzednia strona",
  nextPage: "Następna strona",
  search: {
    title: "Gdzie na kieliszek wina",
    label: "Miasto, dzielnica lub lokal",
    submit: "Szukaj",
    notFound: "Nie znaleziono miejsca. Sprawdź pisownię albo wpisz większe miasto w pobliżu.",
    matches: "Pasujące lokale",
    nearest: "Lokale w pobliżu",
    noVenues: "W pobliżu tego miejsca nie ma jeszcze żadnego lokalu.",
    townLink: "{{town}}: lokale i wydarzenia",
    otherPlaces: "Inne miejsca",
  },
  towns: {
    title: "Miasta z lokalami",
    showAll: "Wszystkie miasta",
    empty: "Nie ma tu jeszcze żadnego lokalu.",
    events: "Nadchodzące wydarzenia",
    venueCount_one: "{{count}} lokal",
    venueCount_few: "{{count}} lokale",
    venueCount_many: "{{count}} lokali",
    venueCount_other: "{{count}} lokalu",
  },
  operators: {
    title: "Używasz systemu konserwacji wina?",
    text: "Dodaj swój lokal i zaimportuj kartę, którą już masz. Goście zobaczą dzisiejsze wina w aplikacji, na Twojej stronie i po zeskanowaniu kodu QR na stoliku.",
  },
  app: {
    open: "Otwórz w aplikacji",
    rate: "Oceń w aplikacji",
    requirement: "Decivino to aplikacja na iPhone’a i Androida.",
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
    withdrawn: {
      title: "To wino jest teraz poza kartą",
      message: "Zobacz, co lokal dziś podaje.",
    },
    prices: "Na kieliszki",
    venue: "Gdzie je podają",
  },
  event: {
    withdrawn: {
      title: "To wydarzenie już się skończyło",
      message: "Zobacz, co lokal podaje i co planuje.",
    },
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
