import type { Producer } from "./producer";

export const CZECH_PRODUCERS: Producer[] = [
  {
    name: "Vinařství Tichá stráň",
    country: "CZ",
    region: "Mikulovsko",
    originNote: {
      en: "From limestone slopes beneath the Pálava hills in Moravia.",
      cs: "Z vápencových svahů pod Pálavou.",
      pl: "Z wapiennych zboczy morawskiej Pálavy.",
    },
    wines: [
      ["Ryzlink vlašský, pozdní sběr", "welschriesling", 2, 3.6],
      ["Ryzlink rýnský Pod Skalou", "riesling", 3, 4.6],
      ["Pálava, výběr z hroznů", "traminer", 2, 4],
      ["Rulandské bílé sur lie", "roundWhite", 3, 3.9],
      ["Chardonnay barrique", "oakedWhite", 4, 5.2],
      ["Ryzlink vlašský, výběr z cibéb", "nobleSweet", 6, 11],
    ],
  },
  {
    name: "Sklepy Hradilík",
    country: "CZ",
    region: "Znojemsko",
    originNote: {
      en: "Grown on granite above the river Dyje near Znojmo.",
      cs: "Ze žulových tratí nad Dyjí u Znojma.",
      pl: "Z granitowych stoków nad Dyją koło Znojma.",
    },
    wines: [
      ["Veltlínské zelené, kabinet", "veltliner", 2, 3],
      ["Sauvignon, pozdní sběr", "sauvignon", 2, 3.6],
      ["Ryzlink rýnský Archiv", "matureRiesling", 9, 7.5],
      ["Rulandské šedé, pozdní sběr", "pinotGris", 3, 3.7],
      ["Svatovavřinecké rosé", "fruityRose", 2, 2.9, { tags: ["alcohol_free"] }],
    ],
  },
  {
    name: "Anežka Vrbasová",
    country: "CZ",
    region: "Velkopavlovicko",
    originNote: {
      en: "From four hectares of loess near Velké Pavlovice, Moravia.",
      cs: "Ze čtyř hektarů spraše u Velkých Pavlovic.",
      pl: "Z czterech hektarów lessu koło Velkich Pavlovic na Morawach.",
    },
    wines: [
      ["Frankovka Staré keře", "blaufraenkisch", 4, 4.4],
      ["Rulandské modré, výběr z hroznů", "pinotNoir", 4, 5.2],
      ["Modrý Portugal", "juicyRed", 2, 3],
      ["Svatovavřinecké", "saintLaurent", 3, 3.6],
      ["Frankovka rosé", "paleRose", 2, 3.1],
      ["Cuvée Babička Réserve", "reserveRed", 6, 6.8, { blend: "Merlot, Cabernet Sauvignon." }],
    ],
  },
  {
    name: "Dvůr Dudek a Vlha",
    country: "CZ",
    region: "Slovácko",
    tags: ["natural", "organic"],
    originNote: {
      en: "Farmed organically in Slovácko and fermented with wild yeasts.",
      cs: "Z ekologických vinic na Slovácku, kvašeno spontánně.",
      pl: "Z ekologicznych winnic morawskiego Slovácka, fermentowane spontanicznie.",
    },
    wines: [
      ["Tramín na slupkách", "lightOrange", 3, 4.8],
      ["Veltlínské zelené Kvevri", "amphoraOrange", 4, 6],
      ["Pét-nat Rozmarné léto", "petNat", 2, 4.2],
      ["Muškát moravský", "floralWhite", 2, 3.2],
      ["Neuburské", "roundWhite", 3, 4],
      ["Zweigeltrebe Bosky", "juicyRed", 2, 3.8],
    ],
  },
  {
    name: "Sektárna Křídlovec",
    country: "CZ",
    region: "Morava",
    originNote: {
      en: "Riddled by hand in a Moravian sandstone cellar.",
      cs: "Ručně setřásáno v pískovcovém sklepě na jižní Moravě.",
      pl: "Butelki obracane ręcznie w piaskowcowej piwnicy na Morawach.",
    },
    wines: [
      ["Sekt Brut", "traditionalBrut", null, 4.5],
      ["Blanc de Blancs Brut Nature", "vintageBrut", 6, 6.8],
      ["Sekt Rosé Extra Brut", "sparklingRose", null, 5],
    ],
  },
  {
    name: "Vinice Na Čediči",
    country: "CZ",
    region: "Čechy",
    originNote: {
      en: "From basalt terraces above the Elbe in Bohemia.",
      cs: "Z čedičových teras nad Labem na Litoměřicku.",
      pl: "Z bazaltowych tarasów nad Łabą w północnych Czechach.",
    },
    wines: [
      ["Müller Thurgau", "floralWhite", 2, 2.9],
      ["Ryzlink rýnský Terasy", "riesling", 2, 4.2],
      ["Rulandské modré", "pinotNoir", 3, 4.9],
      ["Sylvánské zelené", "citrusWhite", 2, 3.4],
    ],
  },
];
