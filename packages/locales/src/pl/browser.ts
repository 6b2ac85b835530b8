export const browser = {
  menu: "Menu",
  overview: "Przegląd",
  linkCopied: "Link skopiowany.",
  copyFailed: "Przeglądarka nie pozwoliła na kopiowanie.",
  signIn: {
    headline: "Twoja karta win, zawsze aktualna",
    message:
      "Zmień cenę, zdejmij butelkę z karty albo ogłoś degustację. Goście zobaczą to od razu.",
    remember: "Nie wylogowuj mnie na tym urządzeniu",
  },
  embed: {
    title: "Na Twojej stronie",
    description: "Wklej ten kod na stronę tylko raz. Menu będzie się tam zmieniać razem z kartą.",
    copy: "Kopiuj kod do osadzenia",
    copied: "Kod do osadzenia skopiowany.",
  },
  fileDrop: {
    title: "Upuść plik, aby zaimportować wina",
    message: "Sprawdzisz je, zanim cokolwiek zostanie zapisane.",
    unreadable: "Nie udało się tego odczytać. Upuść jeden plik, a nie folder.",
  },
  wines: {
    wine: "Wino",
    style: "Rodzaj",
    isActive: "W karcie",
    price: "Cena: {{name}}, {{volume}}",
    conflict: "Ktoś właśnie zmienił tę cenę. Enter zapisze Twoją, a Escape pokaże nową.",
    select: "Zaznacz: {{name}}",
    selectAll: "Zaznacz wszystkie widoczne wina",
    selectedCount: "Zaznaczono: {{wineCount}}",
    activate: "Przywróć do karty",
    deactivate: "Zdejmij z karty",
    clearSelection: "Wyczyść zaznaczenie",
    hint: "Wpisz nową cenę, aby ją zmienić. Aby zaimportować kartę, upuść tu jej plik.",
  },
} as const;
