export const onboarding = {
  confirmAge: "Je mi 18 nebo více let",
  location: {
    title: "Zjistěte, co nalévají poblíž",
    message: "Podle vaší polohy ukáže Decivino nejbližší podniky. Bez ní stačí vyhledat místo.",
    privacy: "Polohu používáme, jen když je aplikace otevřená, a na své servery ji neukládáme.",
    continue: "Pokračovat",
  },
} as const;
