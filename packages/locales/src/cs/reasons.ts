export const reasons = {
  noSystem: "Nepodařilo se nám ověřit systém na uchování vína.",
  notVerified: "Nepodařilo se nám ověřit, že podnik provozujete.",
  duplicate: "Tento podnik už v Decivinu je.",
  closed: "Podnik natrvalo zavřel.",
  termsBroken: "Došlo k porušení podmínek používání.",
  leftVenue: "V tomto podniku už nepracujete.",
  addedByMistake: "Přístup jste dostali omylem.",
} as const;
