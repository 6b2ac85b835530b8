import { HOURS } from "./opening-hours";
import type { CityProfile } from "./venue-profile";

export const KRAKOW: CityProfile = {
  country: "PL",
  language: "pl",
  phonePrefix: "+481200001",
  glassMl: 125,
  venues: [
    {
      name: "Piwnica pod Złotym Gronem",
      address: "ul. Kanonicza 11, 31-002 Kraków",
      coordinates: [50.0565, 19.9375],
      description:
        "Średniowieczna piwnica u stóp Wawelu. Tokaje, dojrzałe roczniki i wielkie nazwy, wszystko na kieliszki.",
      hours: HOURS.closedMonday,
      coverName: "cellar-burgundy",
      wineList: { wineCount: 30, focus: ["HU", "premium"], priceFactor: 1.1 },
      feedback: { ratingCount: 17, meanStars: 4.7 },
    },
    {
      name: "Skórka i Pestka",
      address: "ul. Józefa 16, 31-056 Kraków",
      coordinates: [50.0507, 19.945],
      description:
        "Wina naturalne i pomarańczowe w sercu Kazimierza. Długi bar, płyty winylowe i kiszonki własnej roboty.",
      hours: HOURS.overnight,
      coverName: "bar-teal",
      wineList: { wineCount: 22, focus: ["orange", "PL"], priceFactor: 1 },
      feedback: { ratingCount: 14, meanStars: 4.4 },
    },
    {
      name: "Drugi Brzeg Wina",
      address: "ul. Nadwiślańska 7, 30-527 Kraków",
      coordinates: [50.0467, 19.9505],
      description:
        "Taras na dachu dawnej fabryki w Podgórzu. Bąbelki, małe talerze i widok na wieże Starego Miasta.",
      hours: HOURS.afternoon,
      coverName: "skyline-terracotta",
      wineList: { wineCount: 18, focus: ["sparkling", "rosé"], priceFactor: 1.15 },
      feedback: { ratingCount: 11, meanStars: 4.1 },
    },
    {
      name: "Bistro Łoza",
      address: "ul. Krupnicza 20, 31-123 Kraków",
      coordinates: [50.0633, 19.9285],
      description:
        "Małopolskie produkty i polskie wina. W południe krótki lunch, wieczorem pstrąg z Ojcowa i sery zagrodowe.",
      hours: HOURS.split,
      coverName: "still-life-forest",
      wineList: { wineCount: 16, focus: ["PL"], priceFactor: 0.95 },
      feedback: { ratingCount: 8, meanStars: 4.5 },
    },
    {
      name: "Kieliszek u Tomasza",
      address: "ul. św. Tomasza 25, 31-027 Kraków",
      coordinates: [50.0622, 19.942],
      description:
        "Dwie minuty od Rynku, a jednak po sąsiedzku. Powiedz, co lubisz, a nalejemy trzy próbki do wyboru.",
      hours: HOURS.allDay,
      coverName: "street-plum",
      wineList: { wineCount: 26, focus: ["IT", "AT"], priceFactor: 1 },
      feedback: { ratingCount: 12, meanStars: 4.2 },
    },
    {
      name: "Altana Bielańska",
      address: "ul. Księcia Józefa 220, 30-250 Kraków",
      coordinates: [50.0425, 19.856],
      description:
        "Ogród z widokiem na dolinę Wisły i klasztor kamedułów. Najprzyjemniej dojechać rowerem wzdłuż wałów.",
      hours: HOURS.longWeekend,
      coverName: "terrace-forest",
      wineList: { wineCount: 12, focus: ["PL", "white"], priceFactor: 0.9 },
      feedback: { ratingCount: 2, meanStars: 4.5 },
      listAgeDays: 75,
    },
  ],
};
