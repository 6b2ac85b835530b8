import { HOURS } from "./opening-hours";
import type { CityProfile } from "./venue-profile";

export const WARSAW: CityProfile = {
  country: "PL",
  language: "pl",
  phonePrefix: "+482200001",
  glassMl: 125,
  venues: [
    {
      name: "Trzydzieści Sześć Korków",
      address: "ul. Poznańska 16, 00-680 Warszawa",
      coordinates: [52.225, 21.0135],
      description:
        "Ściana dystrybutorów w przedwojennej kamienicy. Trzydzieści sześć butelek, od codziennych po te, o których zwykle tylko się czyta.",
      hours: HOURS.allDay,
      coverName: "dispenser-midnight",
      wineList: { wineCount: 36, focus: ["premium"], priceFactor: 1.1 },
      feedback: { ratingCount: 19, meanStars: 4.5 },
    },
    {
      name: "Dobry Osad",
      address: "ul. Dobra 42, 00-312 Warszawa",
      coordinates: [52.2402, 21.027],
      description:
        "Bar na Powiślu z winami niefiltrowanymi i pét-natami. Latem stoliki wychodzą na chodnik.",
      hours: HOURS.evening,
      coverName: "tasting-flight-plum",
      wineList: { wineCount: 20, focus: ["orange", "sparkling"], priceFactor: 1.05 },
      feedback: { ratingCount: 12, meanStars: 4.4 },
    },
    {
      name: "Praska Beczułka",
      address: "ul. Ząbkowska 12, 03-735 Warszawa",
      coordinates: [52.2528, 21.04],
      description:
        "Ceglana piwnica na Starej Pradze. Konkretne czerwienie, wina z kwewri i chaczapuri do późnej nocy.",
      hours: HOURS.overnight,
      coverName: "cellar-teal",
      wineList: { wineCount: 18, focus: ["GE", "red"], priceFactor: 0.9 },
      feedback: { ratingCount: 9, meanStars: 4 },
    },
    {
      name: "Mała Loara",
      address: "ul. Francuska 28, 03-905 Warszawa",
      coordinates: [52.233, 21.0555],
      description: "Francuskie bistro na Saskiej Kępie. Mule w czwartki, kozie sery codziennie.",
      hours: HOURS.split,
      coverName: "street-terracotta",
      wineList: { wineCount: 22, focus: ["FR"], priceFactor: 1.1 },
      feedback: { ratingCount: 10, meanStars: 4.7 },
    },
    {
      name: "Winnica na Dachu",
      address: "ul. Prosta 32, 00-838 Warszawa",
      coordinates: [52.2325, 20.9925],
      description:
        "Osiemnaste piętro na Woli i cała panorama miasta. Szampan na kieliszki, stoliki przy oknie na rezerwację.",
      hours: HOURS.afternoon,
      coverName: "skyline-midnight",
      wineList: { wineCount: 24, focus: ["sparkling", "premium"], priceFactor: 1.35 },
      feedback: { ratingCount: 15, meanStars: 3.8 },
    },
    {
      name: "Skład Win Rodzimych",
      address: "ul. Freta 19, 00-227 Warszawa",
      coordinates: [52.252, 21.0083],
      description:
        "Sklep i stół degustacyjny na Nowym Mieście. Stawiamy na polskie winnice, od Zielonej Góry po Sandomierz.",
      hours: HOURS.shop,
      coverName: "still-life-terracotta",
      wineList: { wineCount: 17, focus: ["PL"], priceFactor: 0.9 },
    },
    {
      name: "Pod Winoroślą",
      address: "ul. Mickiewicza 27, 01-562 Warszawa",
      coordinates: [52.2695, 20.9852],
      description: "",
      hours: [],
      coverName: null,
      wineList: { wineCount: 0, focus: [], priceFactor: 1 },
    },
  ],
};
