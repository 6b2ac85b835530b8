export const onboarding = {
  confirmAge: "Mam ukończone 18 lat",
  location: {
    title: "Zobacz, co nalewają w pobliżu",
    message:
      "Dzięki lokalizacji Decivino pokaże najbliższe lokale. Bez niej wystarczy wyszukać miejsce.",
    privacy: "Używamy jej tylko przy otwartej aplikacji i nie zapisujemy na naszych serwerach.",
    allow: "Zezwól",
    decline: "Nie teraz",
  },
} as const;
