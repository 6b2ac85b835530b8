export const claim = {
  contact: {
    name: "Nazwa lokalu",
    address: "Adres",
    addressHint: "Ulica, numer i miejscowość",
    phone: "Telefon (opcjonalnie)",
    phoneHint: "Pod tym numerem goście zarezerwują stolik.",
    website: "Strona WWW (opcjonalnie)",
  },
  location: {
    title: "Położenie na mapie",
    search: "Znajdź miejscowość",
    changePlace: "Zmień miejscowość",
    sheetTitle: "Gdzie jest lokal?",
    notFound: "Nie znaleziono miejsca. Wpisz najbliższe miasto.",
    searchHint: "Najpierw wybierz miejscowość, potem zaznacz wejście.",
    map: "Mapa do ustawienia pinezki",
    pin: "Wejście do lokalu",
    placePin: "Dotknij mapy w miejscu wejścia",
    usePosition: "Jestem teraz w lokalu",
    positionUnavailable: "Nie udało się ustalić Twojej lokalizacji. Wpisz współrzędne.",
    coordinates: "Współrzędne lub link",
    coordinatesHint: "Wklej je z Map Google, Map Apple lub Mapy.com.",
    checkPin: "Sprawdź na mapie",
    linkPosition: "Położenie w linku: {{coordinates}}",
  },
  form: {
    newVenueIntro:
      "W Decivino są tylko lokale, które przechowują otwarte butelki w profesjonalnym systemie konserwacji. Sprawdzamy każdy wniosek i odpowiadamy e-mailem.",
    existingVenueIntro:
      "Gdy potwierdzimy, że prowadzisz ten lokal, uzyskasz dostęp do edycji win, godzin i wydarzeń. Odpowiemy e-mailem.",
    verification: "Weryfikacja",
    message: "Wyposażenie i Twoja rola",
    messageHint:
      "Jakiego systemu konserwacji używasz i jak się z Tobą skontaktować? Goście tego nie zobaczą.",
    submit: "Wyślij wniosek",
    sent: "Wniosek wysłany. Odpowiemy e-mailem.",
  },
  status: {
    pending: "Rozpatrywany",
    approved: "Zatwierdzony",
    rejected: "Odrzucony",
  },
  sentOn: "Wysłano {{date}}",
  pendingHint: "Gdy podejmiemy decyzję, wyślemy Ci e-mail.",
  reason: "Powód: {{reason}}",
  resubmit: "Popraw i wyślij ponownie",
  accessRemoved: "Nie masz już dostępu do tego lokalu.",
  openConsole: "Otwórz panel lokalu",
  empty: "Nie masz jeszcze wniosków",
  emptyHint:
    "Jeśli Twój lokal jest już w Decivino, otwórz go i wybierz „Prowadzę ten lokal”. Jeśli nie, dodaj go tutaj.",
  similar: {
    title: "Czy to Twój lokal?",
    hint: "Mamy go już w pobliżu. Wybierz go, aby przejąć go razem z ocenami.",
    none: "Nie, mój lokal jest inny",
  },
  withdrawal: {
    action: "Wycofaj",
    title: "Wycofać wniosek?",
    message: "Wniosek dotyczący lokalu {{name}} zostanie usunięty wraz z wpisanymi danymi.",
    done: "Wniosek wycofany.",
  },
} as const;
