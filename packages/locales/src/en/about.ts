export const about = {
  title: "About the System",
  introduction:
    "Every venue in Decivino keeps its open bottles in a professional preservation system. That lets it open a good bottle for a single glass, and the last glass tastes like the first.",
  oxygen: {
    title: "What oxygen does",
    text: "Air reaches the wine as soon as the cork is out. A little opens up the aroma, but within a few days the fruit fades, the colour turns brown and the wine tastes flat or sour.",
    day: "Day {{day}}",
  },
  still: {
    title: "Still wine: sealed from air",
    text: "The system either draws the air out and leaves a vacuum, or replaces each pour with an inert gas such as argon or nitrogen. The gas has no taste or smell. Depending on the method, the wine keeps for days to several weeks.",
    gas: "Inert gas",
    bottle: "No oxygen",
    glass: "Fresh wine",
  },
  sparkling: {
    title: "Sparkling wine: under pressure",
    text: "A vacuum would pull the bubbles out. Instead, the bottle gets a locking stopper and is topped up with carbon dioxide. The pressure holds the bubbles in the wine until the next pour.",
    gas: "Carbon dioxide",
    bottle: "Locking stopper",
    glass: "Fine bubbles",
  },
  temperature: {
    title: "The right temperature",
    text: "Cold mutes the aroma, and warmth brings out the alcohol. Most systems also hold each wine at the temperature that suits it.",
  },
  listing: {
    title: "Why only equipped venues",
    text: "From the street you can’t tell how long a bottle has been open. So a venue appears in Decivino only after we have approved it as equipped with a preservation system, whoever made it.",
  },
} as const;
