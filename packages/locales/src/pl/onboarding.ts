export const onboarding = {
  confirmAge: "Mam ukończone 18 lat",
  location: {
    title: "Zobacz, co podają w pobliżu",
    message:
      "Dzięki lokalizacji Decivino pokaże najbliższe lokale. Bez niej wystarczy wyszukać miejsce.",
    privacy:
      "Używamy lokalizacji tylko wtedy, gdy aplikacja jest otwarta, i nie zapisujemy jej na naszych serwerach.",
    continue: "Dalej",
  },
} as const;
