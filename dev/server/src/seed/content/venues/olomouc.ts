import { HOURS } from "./opening-hours";
import type { CityProfile } from "./venue-profile";

/** Approved venues lie 2 km and 8 km from the centre, on either side of the default radius. */
export const OLOMOUC: CityProfile = {
  country: "CZ",
  language: "cs",
  phonePrefix: "+4205800001",
  glassMl: 100,
  venues: [
    {
      name: "Hanácká sklenka",
      address: "třída Míru 71, 779 00 Olomouc",
      coordinates: [49.5945, 17.224],
      description:
        "Vinný bar v neředínské vile se zahradou. Troufneme si najít víno i k tvarůžkům.",
      hours: HOURS.allDay,
      coverName: "street-teal",
      wineList: { wineCount: 20, focus: ["CZ"], priceFactor: 0.85 },
      feedback: { ratingCount: 8, meanStars: 4.4 },
    },
    {
      name: "Vyhlídka Na Kopečku",
      address: "Radíkovská 24, 779 00 Olomouc",
      coordinates: [49.6335, 17.346],
      description:
        "Terasa za bazilikou na Svatém Kopečku, odkud je vidět celá Haná. V zimě topíme v krbu.",
      hours: HOURS.afternoon,
      coverName: "terrace-midnight",
      wineList: { wineCount: 14, focus: ["CZ", "AT"], priceFactor: 0.85 },
      feedback: { ratingCount: 2, meanStars: 4.5 },
    },
    {
      name: "U Sedmé kašny",
      address: "Dolní náměstí 20, 779 00 Olomouc",
      coordinates: [49.5917, 17.2528],
      description: "Nový vinný bar v podloubí na Dolním náměstí.",
      hours: HOURS.evening,
      coverName: "bar-ochre",
      wineList: { wineCount: 12, focus: ["CZ"], priceFactor: 0.9 },
      status: "pending",
    },
  ],
};
