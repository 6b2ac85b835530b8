export const spreadsheet = {
  column: {
    name: "Nazwa",
    producer: "Producent",
    vintage: "Rocznik",
    colour: "Kolor",
    sparkling: "Musujące",
    glass: "Kieliszek",
    price: "Cena",
    currency: "Waluta",
    description: "Opis",
    id: "ID Decivino",
  },
  yes: "tak",
  no: "nie",
  example: {
    producer: "Przykładowa Winnica",
    white: { name: "Solaris", description: "Wytrawne, z nutą limonki i białej brzoskwini" },
    red: { name: "Regent", description: "Wiśnia i łagodne taniny" },
    sparkling: { name: "Rosé Brut", description: "Metoda tradycyjna" },
  },
} as const;
