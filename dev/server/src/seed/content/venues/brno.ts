import { HOURS } from "./opening-hours";
import type { CityProfile } from "./venue-profile";

export const BRNO: CityProfile = {
  country: "CZ",
  language: "cs",
  phonePrefix: "+4205100001",
  glassMl: 100,
  venues: [
    {
      name: "Pod Petrovem po deci",
      address: "Starobrněnská 12, 602 00 Brno",
      coordinates: [49.1924, 16.6062],
      description:
        "Cihlový sklep pod Zelným trhem. Všechny čtyři moravské podoblasti na jednom lístku a ke každému vínu příběh.",
      hours: HOURS.evening,
      coverName: "cellar-plum",
      wineList: { wineCount: 30, focus: ["CZ"], priceFactor: 0.95 },
      feedback: { ratingCount: 17, meanStars: 4.6 },
    },
    {
      name: "Bar Meruňka a křída",
      address: "Jakubské náměstí 5, 602 00 Brno",
      coordinates: [49.1968, 16.608],
      description:
        "Noční vinný bar u svatého Jakuba. Francie potkává Moravu a kuchyně vaří do jedné.",
      hours: HOURS.overnight,
      coverName: "bar-midnight",
      wineList: { wineCount: 24, focus: ["FR", "sparkling"], priceFactor: 1 },
      feedback: { ratingCount: 12, meanStars: 4.3 },
    },
    {
      name: "Šalina & Sylván",
      address: "Veveří 38, 602 00 Brno",
      coordinates: [49.2035, 16.599],
      description:
        "Přímo u zastávky, s lavicí ve výloze. Poctivá bílá za ceny, které unese i student.",
      hours: HOURS.allDay,
      coverName: "street-forest",
      wineList: { wineCount: 18, focus: ["CZ", "white"], priceFactor: 0.8 },
      feedback: { ratingCount: 10, meanStars: 4.1 },
    },
    {
      name: "Bistro Letorost",
      address: "Pekařská 44, 602 00 Brno",
      coordinates: [49.192, 16.6005],
      description:
        "Sezonní kuchyně a naturální vína z okruhu sto padesáti kilometrů. V poledne menu, večer talíře ke sdílení.",
      hours: HOURS.split,
      coverName: "still-life-burgundy",
      wineList: { wineCount: 16, focus: ["orange", "AT"], priceFactor: 0.95 },
      feedback: { ratingCount: 6, meanStars: 4.5 },
    },
    {
      name: "Dvacet kohoutků",
      address: "Palackého třída 68, 612 00 Brno",
      coordinates: [49.223, 16.5945],
      description:
        "Vinotéka v Králově Poli s dvaceti lahvemi pod argonem. Ochutnejte, než koupíte.",
      hours: HOURS.shop,
      coverName: "dispenser-teal",
      wineList: { wineCount: 20, focus: ["CZ", "IT"], priceFactor: 0.85 },
      feedback: { ratingCount: 2, meanStars: 4 },
    },
  ],
};
