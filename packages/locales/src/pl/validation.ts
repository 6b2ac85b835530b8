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
      "Tekst zawiera niewidoczny znak, którego nie można zapisać. Wpisz go ponownie.",
    invalid_website: "Wpisz adres strony, np. example.com.",
    intervals_overlap: "Te godziny nakładają się na inne godziny otwarcia.",
    end_before_start: "Koniec musi być później niż początek.",
    duplicate_pour: "Każda porcja musi mieć inną objętość.",
    date_out_of_range: "Sprawdź rok.",
  },
} as const;
