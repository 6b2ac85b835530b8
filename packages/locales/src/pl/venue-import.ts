export const venueImport = {
  title: "Import lokali",
  action: "Importuj",
  importValid: "Importuj poprawne wiersze",
  pickFile: "Wybierz plik",
  pickAnother: "Wybierz inny plik",
  introduction: {
    title: "Zacznij od swojego arkusza",
    message:
      "Użyj pliku Excel lub CSV z kolumnami nazwa, ulica, miasto i e-mail właściciela. Współrzędne nie są wymagane. Najpierw zobaczysz podgląd.",
  },
  preview: "To podgląd. Nic jeszcze nie zapisano ani nie wysłano.",
  done: "Import zakończony. Możesz poprawić plik i zaimportować go ponownie, nic nie zostanie dodane ani wysłane dwa razy.",
  ignoredColumns: "Pominięte kolumny: {{columns}}",
  row: "Wiersz {{row}}",
  cellValue: "W pliku",
  approximatePlace: "Jeszcze bez pinezki, miejscowość: {{place}}",
  count: {
    created: "Nowe lokale",
    updated: "Zmienione",
    unchanged: "Bez zmian",
    skipped: "Pominięte",
    invalid: "Pominięte błędne wiersze",
    approximate: "Bez pinezki, na razie niewidoczne",
    invited: "Zaproszenia",
  },
  outcome: {
    created: "Nowy lokal",
    updated: "Zmiana",
    unchanged: "Bez zmian",
    skipped: "Pominięto",
  },
  option: {
    approve: {
      title: "Zatwierdź lokale",
      description: "Wszystkie mają system konserwacji wina.",
    },
    invite: {
      title: "Zaproś właścicieli",
      description: "Każdy adres otrzyma jeden e-mail.",
    },
  },
  note: {
    hidden_venue: "Ten lokal jest ukryty.",
    hidden_row: "Wiersz jest ukryty w pliku.",
    has_operator: "Danymi zarządza właściciel, więc plik ich nie zmienia.",
    has_pending_claim: "Najpierw rozpatrz oczekujący wniosek.",
    incomplete_hours: "Godziny otwarcia pominięto, bo wiersz nie obejmuje wszystkich siedmiu dni.",
    missing_email: "Brak adresu e-mail do zaproszenia.",
    possible_duplicate: "W pobliżu jest lokal o tej samej nazwie. Sprawdź, czy to inny oddział.",
  },
  error: {
    header_not_found: "Żaden wiersz nie ma nagłówków takich jak Nazwa, Ulica, Miasto i E-mail.",
    multiple_sheets: "Lokale są w kilku arkuszach. Zostaw jeden.",
    duplicate_column: "Inna kolumna oznacza to samo. Zmień nazwę jednej lub ją usuń.",
    missing_column:
      "Plik musi mieć kolumnę z nazwą oraz z adresem lub miastem. Szerokość i długość podaje się razem.",
    no_data_rows: "Pod nagłówkami nie ma żadnego lokalu.",
    filtered_rows: "Filtr ukrywa część wierszy. Wyłącz go.",
    hidden_column: "Kolumna jest ukryta. Odkryj ją lub usuń.",
    malformed_quotes: "Cudzysłów nie jest zamknięty.",
    unexpected_cell: "Wiersz ma więcej komórek niż nagłówków.",
    missing_value: "Uzupełnij tę komórkę.",
    invalid_value: "Nie można odczytać tej wartości. Popraw ją lub wyczyść komórkę.",
    text_too_long: "Tekst jest za długi.",
    unknown_town: "Nie znamy tej miejscowości. Sprawdź pisownię lub dodaj współrzędne lokalu.",
    ambiguous_town:
      "Może chodzić o kilka miejsc. Sprawdź pisownię i dopisz po przecinku województwo lub dodaj współrzędne lokalu.",
    outside_country:
      "To położenie jest poza krajem lokalu. Szerokość i długość mogą być zamienione.",
    conflicting_rows: "Ten sam lokal jest już we wcześniejszym wierszu.",
    multiple_matches: "Pasuje do dwóch zapisanych lokali. Ukryj lub usuń duplikat.",
  },
} as const;
