import type { Producer } from "./producer";

export const CENTRAL_AND_EASTERN_PRODUCERS: Producer[] = [
  {
    name: "Weingut Aichlehner",
    country: "AT",
    region: "Wachau",
    originNote: {
      en: "From dry-stone terraces above the Danube in the Wachau.",
      cs: "Z kamenných teras nad Dunajem ve Wachau.",
      pl: "Z kamiennych tarasów nad Dunajem w Wachau.",
    },
    wines: [
      ["Grüner Veltliner Federspiel", "veltliner", 2, 4.6],
      ["Grüner Veltliner Smaragd", "reserveVeltliner", 4, 8.8],
      ["Riesling Federspiel", "riesling", 2, 5.2],
      ["Riesling Smaragd Reife", "matureRiesling", 10, 13],
      ["Gelber Muskateller Zero", "floralWhite", 2, 4.2, { tags: ["alcohol_free"] }],
    ],
  },
  {
    name: "Hof Reiherlacke",
    country: "AT",
    region: "Burgenland",
    tags: ["organic"],
    originNote: {
      en: "Grown biodynamically beside Lake Neusiedl in Burgenland.",
      cs: "Z biodynamických vinic u Neziderského jezera.",
      pl: "Z biodynamicznych winnic nad Jeziorem Nezyderskim.",
    },
    wines: [
      ["Blaufränkisch Kalk", "blaufraenkisch", 4, 5.6],
      ["Zweigelt Heideboden", "juicyRed", 3, 4],
      ["Sankt Laurent", "saintLaurent", 4, 5.2],
      ["Blaufränkisch Rosé", "paleRose", 2, 3.8],
      ["Grauburgunder Maischevergoren", "lightOrange", 3, 5.6],
      ["Welschriesling Beerenauslese", "nobleSweet", 5, 11],
    ],
  },
  {
    name: "Weinbau Leopoldine Zarl",
    country: "AT",
    region: "Wien",
    originNote: {
      en: "From the Nussberg, within Vienna's city limits.",
      cs: "Z vídeňského Nussbergu, přímo nad městem.",
      pl: "Z wiedeńskiego Nussbergu, tuż nad miastem.",
    },
    wines: [
      ["Wiener Gemischter Satz", "citrusWhite", 2, 4],
      ["Weissburgunder", "roundWhite", 3, 4.6],
      ["Grüner Veltliner Alte Reben", "reserveVeltliner", 3, 5.8],
      ["Sekt Brut Reserve", "traditionalBrut", null, 5.8],
    ],
  },
  {
    name: "Weingut Kerpenlay",
    country: "DE",
    region: "Mosel",
    originNote: {
      en: "From steep blue-slate vineyards on the Mosel.",
      cs: "Ze strmých břidlicových vinic na Mosele.",
      pl: "Ze stromych, łupkowych winnic nad Mozelą.",
    },
    wines: [
      ["Riesling Kabinett Feinherb", "offDryRiesling", 2, 5],
      ["Riesling Trocken Blauschiefer", "riesling", 3, 5.6],
      ["Riesling Grosse Reserve", "matureRiesling", 12, 14],
      ["Spätburgunder", "pinotNoir", 4, 6.8],
      ["Riesling Eiswein", "iceWine", 8, 24],
    ],
  },
  {
    name: "Ködhegy Pince",
    country: "HU",
    region: "Tokaj",
    originNote: {
      en: "From volcanic soils in Tokaj.",
      cs: "Ze sopečných půd maďarského Tokaje.",
      pl: "Z wulkanicznych gleb Tokaju.",
    },
    wines: [
      ["Tokaji Furmint", "smokyWhite", 3, 4.8],
      ["Tokaji Aszú 5 Puttonyos", "nobleSweet", 9, 17],
    ],
  },
  {
    name: "Kmetija Burjevec",
    country: "SI",
    region: "Goriška Brda",
    tags: ["natural"],
    originNote: {
      en: "From marl terraces in Goriška Brda, Slovenia.",
      cs: "Ze slínových teras slovinské oblasti Goriška Brda.",
      pl: "Z marglowych tarasów słoweńskiego regionu Goriška Brda.",
    },
    wines: [
      ["Rebula Amfora", "amphoraOrange", 5, 7.6],
      ["Malvazija", "lightOrange", 3, 5.8],
    ],
  },
  {
    name: "Marani Tsiskaruli",
    country: "GE",
    region: "Kakheti",
    tags: ["natural"],
    originNote: {
      en: "Made in buried qvevri in Kakheti, Georgia.",
      cs: "Ze zakopaných kvevri v gruzínské Kachetii.",
      pl: "Z zakopanych kwewri w gruzińskiej Kachetii.",
    },
    wines: [
      ["Rkatsiteli Qvevri", "amphoraOrange", 4, 5.4],
      ["Kisi Qvevri", "amphoraOrange", 3, 6.2],
    ],
  },
];
