import { HOURS } from "./opening-hours";
import type { CityProfile } from "./venue-profile";

export const MIKULOV: CityProfile = {
  country: "CZ",
  language: "cs",
  phonePrefix: "+4205100002",
  glassMl: 100,
  venues: [
    {
      name: "Vápenec a víno",
      address: "Náměstí 14, 692 01 Mikulov",
      coordinates: [48.8066, 16.6383],
      description:
        "Degustační galerie v renesančním domě na náměstí. Porovnejte vedle sebe vína z různých tratí, aniž byste museli obejít deset sklepů.",
      hours: HOURS.allDay,
      coverName: "dispenser-ochre",
      wineList: { wineCount: 28, focus: ["CZ", "white"], priceFactor: 0.85 },
      feedback: { ratingCount: 18, meanStars: 4.6 },
    },
    {
      name: "Sklep Pod Zámeckou skálou",
      address: "Husova 28, 692 01 Mikulov",
      coordinates: [48.8068, 16.6343],
      description:
        "Sklep vytesaný do skály v bývalé židovské čtvrti. Celý rok tu je dvanáct stupňů, deky půjčujeme.",
      hours: HOURS.closedMonday,
      coverName: "cellar-forest",
      wineList: { wineCount: 18, focus: ["CZ"], priceFactor: 0.8 },
      feedback: { ratingCount: 9, meanStars: 4.4 },
    },
    {
      name: "Terasa U Kapličky",
      address: "Koněvova 35, 692 01 Mikulov",
      coordinates: [48.8035, 16.642],
      description:
        "Pergola na úpatí Svatého kopečku s výhledem až do Rakouska. Kola zaparkujete ve dvoře.",
      hours: HOURS.afternoon,
      coverName: "terrace-plum",
      wineList: { wineCount: 14, focus: ["CZ", "rosé"], priceFactor: 0.85 },
      feedback: { ratingCount: 11, meanStars: 4.5 },
    },
    {
      name: "Dvorek Pod Děvínem",
      address: "Česká 140, 692 01 Pavlov",
      coordinates: [48.8735, 16.672],
      description:
        "Rodinný dvorek mezi barokními sklepy v Pavlově. Naléváme vína od sousedů a krájíme domácí uzené.",
      hours: HOURS.longWeekend,
      coverName: "terrace-teal",
      wineList: { wineCount: 12, focus: ["CZ"], priceFactor: 0.75 },
      feedback: { ratingCount: 4, meanStars: 4.8 },
    },
  ],
};
