import { HOURS } from "./opening-hours";
import type { CityProfile } from "./venue-profile";

export const LISBON: CityProfile = {
  country: "PT",
  language: "en",
  phonePrefix: "+3512100000",
  glassMl: 150,
  venues: [
    {
      name: "Adega do Corvo Branco",
      address: "Rua dos Remédios 84, 1100-449 Lisboa",
      coordinates: [38.712, -9.1268],
      description:
        "A former cistern in Alfama with wines from the Minho to the Alentejo, sheep's cheese and tinned fish. Fado on Sundays.",
      hours: HOURS.closedMonday,
      coverName: "cellar-ochre",
      wineList: { wineCount: 22, focus: ["PT"], priceFactor: 0.9 },
      feedback: { ratingCount: 14, meanStars: 4.6 },
    },
    {
      name: "Copo da Meia-Noite",
      address: "Rua da Rosa 120, 1200-389 Lisboa",
      coordinates: [38.7128, -9.1457],
      description:
        "A narrow Bairro Alto bar for clay-pot wines and pét-nats. Standing room only after eleven.",
      hours: HOURS.overnight,
      coverName: "tasting-flight-burgundy",
      wineList: { wineCount: 18, focus: ["PT", "orange"], priceFactor: 0.9 },
      feedback: { ratingCount: 10, meanStars: 4.2 },
    },
    {
      name: "Varanda das Andorinhas",
      address: "Calçada da Graça 18, 1100-266 Lisboa",
      coordinates: [38.7155, -9.131],
      description:
        "A roof terrace just below the Graça viewpoint. Come for the sunset over the castle and stay for the Alvarinho.",
      hours: HOURS.afternoon,
      coverName: "skyline-teal",
      wineList: { wineCount: 16, focus: ["PT", "rosé"], priceFactor: 1.05 },
      feedback: { ratingCount: 15, meanStars: 4.4 },
    },
    {
      name: "Garrafeira Maré Baixa",
      address: "Rua da Esperança 62, 1200-658 Lisboa",
      coordinates: [38.708, -9.1545],
      description:
        "A tiled neighbourhood wine shop in Madragoa with two dozen bottles on tap. Taste first, then take one home.",
      hours: HOURS.shop,
      coverName: "dispenser-forest",
      wineList: { wineCount: 24, focus: ["PT", "ES"], priceFactor: 0.85 },
      feedback: { ratingCount: 5, meanStars: 4.3 },
    },
  ],
};
