export const wineSearch = {
  label: "Víno, odrůda, styl, oblast",
  changePlace: "{{name}}, změnit místo",
  sortTitle: "Řazení",
  sort: { distance: "Nejbližší", rating: "Nejlépe hodnocená", price: "Nejlevnější" },
  sortDescription: {
    distance: "Nejdřív podniky, které máte nejblíž",
    rating: "Mnoho dobrých hodnocení má větší váhu než jediné",
    price: "Podle ceny za 100\u00a0ml, bez ohledu na objem skleničky",
  },
  filter: {
    colour: "Barva",
    sweetness: "Sladkost",
    sparkling: "Bublinky",
    maxPriceMinor: "Cena za skleničku",
    tags: "Vlastnosti",
  },
  priceLimit: "Do {{price}}",
  showWines: "Zobrazit vína",
  moreHere: "Další ({{wineCount}})",
  includeClosed: "Zahrnout zavřené podniky",
  pricePer100Ml: "{{price}} / 100\u00a0ml",
  mixedCurrencies: "Ceny v různých měnách řadíme zvlášť.",
  showAll: "Zobrazit všechna vína",
  noMatch: {
    title: "Do {{radiusKm}}\u00a0km jsme nic nenašli",
    message: "Zkuste jiný název, méně filtrů nebo jiné místo.",
  },
  noWines: {
    title: "Do {{radiusKm}}\u00a0km žádná vína",
    message: "Žádný zdejší podnik zatím nemá v Decivinu vinný lístek. Zkuste jiné místo.",
  },
  offline: {
    title: "V uložených vinných lístcích jsme nic nenašli",
    message:
      "Bez připojení hledáme jen v oblíbených podnicích a v těch, které jste si už otevřeli.",
  },
} as const;
