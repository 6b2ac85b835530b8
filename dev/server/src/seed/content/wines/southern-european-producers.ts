import type { Producer } from "./producer";

export const SOUTHERN_EUROPEAN_PRODUCERS: Producer[] = [
  {
    name: "Cascina Nebbiavalle",
    country: "IT",
    region: "Piemonte",
    originNote: {
      en: "From the Langhe hills in Piedmont.",
      cs: "Z kopců Langhe v Piemontu.",
      pl: "Ze wzgórz Langhe w Piemoncie.",
    },
    wines: [
      ["Barolo", "tannicRed", 8, 15],
      ["Langhe Nebbiolo", "tannicRed", 3, 6.6],
      ["Dolcetto d'Alba", "softRed", 2, 4.4],
      ["Langhe Arneis", "roundWhite", 2, 4.8],
    ],
  },
  {
    name: "Podere Lucciolaia Alta",
    country: "IT",
    region: "Toscana",
    originNote: {
      en: "From a hilltop farm in Tuscany.",
      cs: "Ze statku na toskánských kopcích.",
      pl: "Z gospodarstwa na toskańskich wzgórzach.",
    },
    wines: [
      ["Chianti Classico", "sangiovese", 4, 5.6],
      ["Brunello di Montalcino", "sangiovese", 8, 16],
      ["Toscana Merlot", "merlot", 5, 6.6],
      ["Sangiovese Rosato", "fruityRose", 2, 3.8],
    ],
  },
  {
    name: "Ca' Rondinara",
    country: "IT",
    region: "Veneto",
    originNote: {
      en: "From the foothills of the Alps in north-eastern Italy.",
      cs: "Z podhůří Alp na severovýchodě Itálie.",
      pl: "Z podnóża Alp w północno-wschodnich Włoszech.",
    },
    wines: [
      ["Prosecco Superiore Brut", "prosecco", null, 4],
      ["Pinot Grigio Ramato", "lightOrange", 2, 4.8],
      ["Soave Classico", "citrusWhite", 2, 4],
      ["Amarone della Valpolicella", "reserveRed", 8, 13.5],
    ],
  },
  {
    name: "Bodegas Peñalumbre",
    country: "ES",
    region: "Rioja",
    originNote: {
      en: "From high bush vines in Rioja.",
      cs: "Z vysoko položených vinic v Rioje.",
      pl: "Z wysoko położonych winnic Riojy.",
    },
    wines: [
      ["Rioja Reserva", "tempranillo", 7, 6.2],
      ["Rioja Gran Reserva", "tempranillo", 13, 11.5],
      ["Garnacha Viñas Viejas", "grenache", 3, 4.4],
      ["Rioja Rosado", "fruityRose", 2, 3.5],
      ["Cava Brut Nature", "traditionalBrut", null, 4.2],
    ],
  },
  {
    name: "Quinta do Melro Azul",
    country: "PT",
    region: "Douro",
    originNote: {
      en: "From schist terraces high above the Douro.",
      cs: "Z břidlicových teras vysoko nad řekou Douro.",
      pl: "Z łupkowych tarasów wysoko nad Douro.",
    },
    wines: [
      ["Douro Tinto", "touriga", 4, 4.2],
      ["Douro Reserva Vinhas Velhas", "reserveRed", 7, 8.6],
      ["Douro Branco", "citrusWhite", 2, 3.8],
      ["Touriga Nacional Rosé", "paleRose", 2, 3.5],
      ["Porto Tawny 20 Anos", "tawny", null, 13],
    ],
  },
  {
    name: "Casal da Névoa Branca",
    country: "PT",
    region: "Minho",
    originNote: {
      en: "From granite soils in the rainy Minho.",
      cs: "Ze žulových půd deštivého kraje Minho.",
      pl: "Z granitowych gleb deszczowego Minho.",
    },
    wines: [
      ["Alvarinho", "alvarinho", 2, 4.8],
      ["Vinho Verde Loureiro", "floralWhite", 2, 3.2],
      ["Pét-nat Maresia", "petNat", 2, 4.2],
    ],
  },
  {
    name: "Adega Cegonha Velha",
    country: "PT",
    region: "",
    originNote: {
      en: "From old family plots across central and southern Portugal.",
      cs: "Ze starých rodinných vinic ve středním a jižním Portugalsku.",
      pl: "Ze starych rodzinnych parceli w środkowej i południowej Portugalii.",
    },
    wines: [
      ["Dão Encruzado", "oakedWhite", 3, 5.4],
      ["Dão Touriga Nacional", "touriga", 5, 5.8],
      ["Bairrada Baga", "tannicRed", 7, 6.4],
      ["Branco de Talha", "amphoraOrange", 3, 5.2],
      ["Espumante Bruto", "traditionalBrut", null, 4.2],
    ],
  },
];
