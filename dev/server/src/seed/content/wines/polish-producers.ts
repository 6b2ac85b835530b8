import type { Producer } from "./producer";

export const POLISH_PRODUCERS: Producer[] = [
  {
    name: "Winnica Sowi Jar",
    country: "PL",
    region: "Małopolska",
    tags: ["organic"],
    originNote: {
      en: "From Jurassic limestone just north of Kraków.",
      cs: "Z jurských vápenců severně od Krakova.",
      pl: "Z jurajskich wapieni na północ od Krakowa.",
    },
    wines: [
      ["Solaris", "solaris", 2, 4.4],
      ["Johanniter", "citrusWhite", 2, 4.2],
      ["Regent", "softRed", 3, 4.6],
      ["Rondo Rosé", "fruityRose", 2, 4],
      ["Hibernal Macerowany", "lightOrange", 3, 5.2],
    ],
  },
  {
    name: "Winnica Lessowy Próg",
    country: "PL",
    region: "Sandomierz",
    originNote: {
      en: "Grown on loess above the Vistula near Sandomierz.",
      cs: "Ze sprašových svahů nad Vislou u Sandoměře.",
      pl: "Z lessowych skarp nad Wisłą pod Sandomierzem.",
    },
    wines: [
      ["Riesling Skarpa", "riesling", 3, 5.2],
      ["Seyval Blanc", "citrusWhite", 2, 3.9],
      ["Muscaris", "floralWhite", 2, 4.2],
      ["Zweigelt", "juicyRed", 3, 4.6],
      ["Pét-nat Psota", "petNat", 2, 4.8],
      ["Solaris Lodowe", "iceWine", 4, 13],
    ],
  },
  {
    name: "Folwark Trzy Żurawie",
    country: "PL",
    region: "Lubuskie",
    originNote: {
      en: "From sandy hills near Zielona Góra in western Poland.",
      cs: "Z písčitých kopců u Zelené Hory v západním Polsku.",
      pl: "Z piaszczystych wzgórz pod Zieloną Górą.",
    },
    wines: [
      ["Pinot Noir", "pinotNoir", 4, 6.4],
      ["Chardonnay Beczka", "oakedWhite", 3, 6],
      ["Traminer", "traminer", 2, 4.8],
      ["Brut Metoda Tradycyjna", "traditionalBrut", null, 6.2],
      ["Souvignier Gris Amfora", "amphoraOrange", 4, 6.4],
      ["Pinot Noir Rosé", "paleRose", 2, 4.5],
    ],
  },
];
