export const wineSearch = {
  label: "Wino, szczep, styl, region",
  changePlace: "{{name}}, zmień miejsce",
  sortTitle: "Sortowanie",
  sort: { distance: "Najbliższe", rating: "Najlepiej oceniane", price: "Najtańsze" },
  sortDescription: {
    distance: "Najpierw najbliższe lokale",
    rating: "Wiele dobrych ocen znaczy więcej niż jedna",
    price: "Według ceny za 100\u00a0ml, niezależnie od pojemności kieliszka",
  },
  filter: {
    colour: "Kolor",
    sweetness: "Smak",
    sparkling: "Bąbelki",
    maxPriceMinor: "Cena za kieliszek",
    tags: "Cechy",
  },
  priceLimit: "Do {{price}}",
  showWines: "Pokaż wina",
  moreHere: "Więcej ({{wineCount}})",
  includeClosed: "Uwzględnij zamknięte lokale",
  pricePer100Ml: "{{price}} / 100\u00a0ml",
  mixedCurrencies: "Ceny w różnych walutach sortujemy osobno.",
  showAll: "Pokaż wszystkie wina",
  noMatch: {
    title: "Brak wyników w promieniu {{radiusKm}}\u00a0km",
    message: "Wpisz inną nazwę, usuń filtry lub zmień miejsce.",
  },
  noWines: {
    title: "Brak win w promieniu {{radiusKm}}\u00a0km",
    message: "Żaden tutejszy lokal nie ma jeszcze karty win w Decivino. Wybierz inne miejsce.",
  },
  offline: {
    title: "Brak wyników w zapisanych kartach win",
    message: "Bez połączenia szukamy tylko w ulubionych i wcześniej przeglądanych lokalach.",
  },
} as const;
