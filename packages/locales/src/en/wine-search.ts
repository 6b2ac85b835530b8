export const wineSearch = {
  label: "Wine, grape, style or region",
  changePlace: "{{name}}, change place",
  sortTitle: "Sort by",
  sort: { distance: "Nearest", rating: "Best rated", price: "Lowest price" },
  sortDescription: {
    distance: "The closest venues first",
    rating: "Many good ratings count for more than one",
    price: "Compared per 100\u00a0ml, whatever the glass",
  },
  filter: {
    colour: "Colour",
    sweetness: "Sweetness",
    sparkling: "Bubbles",
    maxPriceMinor: "Price of a glass",
    tags: "Only wines that are",
  },
  priceLimit: "Up to {{price}}",
  showWines: "Show wines",
  moreHere: "{{wineCount}} more here",
  includeClosed: "Include closed venues",
  pricePer100Ml: "{{price}} / 100\u00a0ml",
  mixedCurrencies: "Prices in different currencies are sorted separately.",
  showAll: "Show all wines",
  noMatch: {
    title: "No match within {{radiusKm}}\u00a0km",
    message: "Try another name or fewer filters, or look somewhere else.",
  },
  noWines: {
    title: "No wines within {{radiusKm}}\u00a0km",
    message: "No venue here has a wine list on Decivino yet. Try another place.",
  },
  offline: {
    title: "No match in your saved wine lists",
    message: "While you’re offline, only your favourites and venues you’ve opened are searched.",
  },
} as const;
