/** The importer must recognize each column title and both boolean values. */
export const spreadsheet = {
  column: {
    name: "Name",
    producer: "Producer",
    vintage: "Vintage",
    colour: "Colour",
    sparkling: "Sparkling",
    glass: "Glass",
    price: "Price",
    currency: "Currency",
    description: "Description",
    id: "Decivino ID",
  },
  yes: "yes",
  no: "no",
  example: {
    producer: "Example Winery",
    white: { name: "Riesling", description: "Dry, with lime and white peach" },
    red: { name: "Pinot Noir", description: "Sour cherry and soft tannins" },
    sparkling: { name: "Rosé Brut", description: "Traditional method" },
  },
} as const;
