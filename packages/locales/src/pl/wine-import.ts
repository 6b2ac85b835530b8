export const wineImport = {
  title: "Import karty win",
  introduction:
    "Użyj pliku Excel lub CSV, który już masz. Przed zapisaniem zobaczysz wszystkie zmiany.",
  requirements:
    "Nowe wino wymaga nazwy, koloru, pojemności kieliszka i ceny. Producent, rocznik, opis i kolejne pojemności są opcjonalne.",
  example: {
    header: { name: "Nazwa", colour: "Kolor", volume: "Kieliszek", price: "Cena" },
    white: { name: "Solaris", colour: "białe", volume: "125 ml", price: "24 zł" },
    red: { name: "Regent", colour: "czerwone", volume: "125 ml", price: "28 zł" },
  },
  pickFile: "Wybierz plik",
  paste: {
    title: "Wklej komórki",
    label: "Skopiowane komórki",
    hint: "Skopiuj komórki razem z nagłówkami kolumn.",
    submit: "Pokaż podgląd",
    sourceName: "Wklejone komórki",
  },
  downloads: "Pliki do pobrania",
  export: {
    title: "Eksportuj aktualną kartę",
    description: "Edytuj ją w Excelu i zaimportuj ponownie",
    fileName: "karta-win.csv",
  },
  template: {
    title: "Pobierz szablon",
    description: "Wszystkie kolumny i trzy przykładowe wina",
    fileName: "karta-win-szablon.csv",
  },
  preview: {
    title: "Sprawdź import",
    deactivateMissing_one: "Zdejmij z karty {{count}} brakujące wino",
    deactivateMissing_few: "Zdejmij z karty {{count}} brakujące wina",
    deactivateMissing_many: "Zdejmij z karty {{count}} brakujących win",
    deactivateMissing_other: "Zdejmij z karty {{count}} brakującego wina",
    deactivateHint: "Oceny zostaną na wypadek, gdyby wino wróciło do karty.",
    missingKept: "Nie ma ich w arkuszu. Goście nadal będą je widzieć.",
    missingDeactivated: "Nie ma ich w arkuszu. Goście przestaną je widzieć.",
    skippedRowCount_one: "Pominięto {{count}} wiersz.",
    skippedRowCount_few: "Pominięto {{count}} wiersze.",
    skippedRowCount_many: "Pominięto {{count}} wierszy.",
    skippedRowCount_other: "Pominięto {{count}} wiersza.",
    skippedRowsHint:
      "Ukryte wiersze i arkusze, uwagi, sumy i wina bez ceny za kieliszek nie są importowane.",
    ignoredColumns: "Pominięte ukryte lub nieznane kolumny: {{columns}}",
    apply_one: "Zapisz {{count}} zmianę",
    apply_few: "Zapisz {{count}} zmiany",
    apply_many: "Zapisz {{count}} zmian",
    apply_other: "Zapisz {{count}} zmiany",
    confirmUnchanged: "Potwierdź aktualność karty",
  },
  group: {
    updated: "Zmienione",
    created: "Nowe",
    missing: "Brakujące",
    unchanged: "Bez zmian",
    skippedRows: "Pominięte wiersze",
  },
  field: {
    status: "Status",
    active: "W karcie",
    inactive: "Poza kartą",
    standardGlass: "Podstawowy kieliszek",
    description: "Opis",
    removed: "Usunięto",
  },
  imported: "Karta win jest aktualna.",
  location: { sheet: "Arkusz {{sheet}}", row: "Wiersz {{row}}", column: "Kolumna „{{column}}”" },
  errors: {
    summary_one: "Niczego nie zapisano. Popraw {{count}} błąd i spróbuj ponownie.",
    summary_few: "Niczego nie zapisano. Popraw {{count}} błędy i spróbuj ponownie.",
    summary_many: "Niczego nie zapisano. Popraw {{count}} błędów i spróbuj ponownie.",
    summary_other: "Niczego nie zapisano. Popraw {{count}} błędu i spróbuj ponownie.",
    truncated: "Pokazujemy tylko pierwszych {{shownCount}}.",
    pickAgain: "Wybierz poprawiony plik",
    editCells: "Edytuj wklejone komórki",
  },
  fileError: {
    tooLarge:
      "Plik jest za duży. Skopiuj samą kartę win do nowego pliku (najwyżej 5 MB i 10 000 wierszy).",
    unsupported:
      "Nie możemy odczytać tego pliku. Zapisz go jako skoroszyt Excela (.xlsx) bez hasła lub jako CSV.",
    tooManyWines: "Lokal może mieć najwyżej {{limit}} win, łącznie z tymi poza kartą.",
  },
  errorCode: {
    header_not_found:
      "Nie znaleziono nagłówków kolumn. Dodaj nad winami wiersz, np. Nazwa, Kolor, Kieliszek, Cena.",
    multiple_sheets:
      "Karta win jest w kilku arkuszach ({{value}}). Zostaw tylko aktualny albo wklej jego komórki.",
    duplicate_column:
      "Ta kolumna oznacza to samo co „{{value}}”. Zmień nazwę jednej z nich lub ją usuń.",
    missing_column: "Brakuje wymaganej kolumny.",
    no_data_rows:
      "Pod nagłówkami nie ma żadnego wina z ceną za kieliszek. Ukryte wiersze i arkusze nie są importowane.",
    filtered_rows:
      "Filtr ukrywa część wierszy, więc nie wiemy, czy podajesz te wina. Wyczyść filtr i zapisz plik albo wklej tylko wybrane komórki.",
    hidden_column: "Ta kolumna jest ukryta. Odkryj ją, jeśli goście mogą ją zobaczyć.",
    malformed_quotes:
      "Cudzysłów jest niezamknięty lub stoi w złym miejscu. Usuń go albo użyj skoroszytu Excela.",
    unexpected_cell:
      "Wartość „{{value}}” jest poza ostatnią kolumną. Wartości z przecinkiem ujmij w cudzysłów.",
    ambiguous_section:
      "Czy wina pod nagłówkiem „{{value}}” są musujące? Dopisz to w nim albo usuń pustą sekcję win musujących powyżej.",
    missing_value: "Tę komórkę trzeba wypełnić.",
    missing_colour:
      "Nowe wino musi mieć kolor: białe, różowe, pomarańczowe lub czerwone. Podaj go w kolumnie Kolor lub w nagłówku sekcji.",
    missing_volume:
      "Przy cenie brakuje pojemności kieliszka. Podaj ją w kolumnie Pojemność lub w nagłówku, np. „Cena 125 ml”.",
    missing_price: "Brakuje ceny za kieliszek.",
    invalid_value: "Nie możemy odczytać wartości „{{value}}”. Wpisz ją ponownie.",
    text_too_long: "Tekst jest za długi. Skróć go.",
    invalid_vintage: "„{{value}}” to nie rocznik. Wpisz czterocyfrowy rok lub NV.",
    invalid_colour: "Nie znamy koloru „{{value}}”. Wpisz białe, różowe, pomarańczowe lub czerwone.",
    invalid_boolean: "Zamiast „{{value}}” wpisz tak lub nie.",
    invalid_volume: "„{{value}}” to nie pojemność kieliszka. Wpisz np. 150 ml lub 0,15 l.",
    ambiguous_volume: "Do wartości „{{value}}” dopisz jednostkę: ml, cl, dl lub l.",
    volume_is_date:
      "Excel prawdopodobnie zamienił ułamek na datę {{value}}. Wpisz go z jednostką, np. 1/8 l.",
    invalid_price:
      "„{{value}}” to nie cena. Wpisz jedną kwotę z najwyżej dwoma miejscami po przecinku.",
    price_count_mismatch:
      "W komórce „{{value}}” podaj cenę każdej pojemności i rozdziel je ukośnikami. Przy pojemności, której nie sprzedajesz, wpisz myślnik.",
    ambiguous_price:
      "Cenę „{{value}}” można odczytać na dwa sposoby. Wpisz ją bez separatora tysięcy i z najwyżej dwoma miejscami po przecinku.",
    ambiguous_merged_price:
      "Czy „{{value}}” to kolejne wino w cenie ze scalonej komórki? Jeśli tak, wpisz mu osobną cenę. Jeśli nie, przenieś tekst do kolumny Opis wiersz wyżej.",
    invalid_currency: "Nie obsługujemy waluty w wartości „{{value}}”. Użyj CZK, EUR lub PLN.",
    conflicting_currency: "To wino ma ceny w dwóch walutach ({{value}}). Użyj jednej.",
    conflicting_rows:
      "W wierszu {{value}} jest to samo wino z innym opisem lub dostępnością. Ujednolić je albo zmień nazwę.",
    duplicate_pour: "Cena tego wina w tej pojemności jest już w wierszu {{value}}.",
    too_many_pours: "Wino może mieć najwyżej cztery pojemności kieliszka.",
    multiple_matches:
      "Do nazwy „{{value}}” pasuje kilka Twoich win. Dodaj producenta, rocznik lub kolor albo miej w karcie dokładnie jeden z duplikatów.",
  },
} as const;
