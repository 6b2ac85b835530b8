export const spreadsheet = {
  column: {
    name: "Název",
    producer: "Vinařství",
    vintage: "Ročník",
    colour: "Barva",
    sparkling: "Šumivé",
    glass: "Sklenička",
    price: "Cena",
    currency: "Měna",
    description: "Popis",
    id: "ID Decivino",
  },
  yes: "ano",
  no: "ne",
  example: {
    producer: "Vzorové vinařství",
    white: { name: "Ryzlink rýnský", description: "Suché, s tóny limetky a bílé broskve" },
    red: { name: "Frankovka", description: "Višně a jemné třísloviny" },
    sparkling: { name: "Sekt Rosé Brut", description: "Kvašeno v lahvi" },
  },
} as const;
