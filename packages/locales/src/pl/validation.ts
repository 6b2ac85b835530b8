export const validation = {
  checkFields: "Sprawdź zaznaczone pola.",
  required: "Wypełnij to pole.",
  invalid: "Sprawdź tę wartość.",
  invalidEmail: "Wpisz adres e-mail, np. imie@example.com.",
  invalidPhone: "Sprawdź numer. Do zagranicznego dodaj numer kierunkowy kraju.",
  starsRequired: "Wybierz od 1 do 5 gwiazdek.",
  tooLong: "Użyj najwyżej {{maximum}} znaków.",
  tooSmall: "Wpisz co najmniej {{minimum}}.",
  tooBig: "Wpisz najwyżej {{maximum}}.",
  reason: {
    invalid_characters:
      "Tekst zawiera niewidoczny znak, którego nie można zapisać. Wpisz tekst ponownie.",
    invalid_website: "Wpisz adres strony, np. example.com.",
    intervals_overlap: "Te godziny nakładają się na inne godziny otwarcia.",
    end_before_start: "Koniec musi być późniejszy niż początek.",
    duplicate_pour: "Każda porcja musi mieć inną pojemność.",
    date_out_of_range: "Sprawdź rok.",
    invalid_volume: "Wpisz liczbę mililitrów, np. 100.",
    invalid_vintage: "Wpisz rok, np. 2021.",
    invalid_price: "Wpisz samą kwotę, np. 12,50.",
    ambiguous_price: "Tysiące czy część dziesiętna? Wpisz np. 1250 lub 1,25.",
    excessive_price: "Ta cena jest za wysoka.",
    invalid_time: "Wpisz godzinę, np. 17 lub 1730.",
    skipped_time: "Ta godzina nie istnieje z powodu zmiany czasu na letni.",
    past_time: "Ten termin już minął.",
    place_required: "Wybierz miejscowość z podpowiedzi.",
    invalid_coordinates: "Zaznacz wejście lub wpisz współrzędne, np. 52.2297, 21.0122.",
    link_without_coordinates:
      "Ten link nie zawiera współrzędnych. Otwórz go i skopiuj pełny adres lub współrzędne.",
    pin_too_far:
      "Ten punkt leży daleko od wybranej miejscowości. Popraw go lub wyszukaj właściwą miejscowość.",
  },
} as const;
