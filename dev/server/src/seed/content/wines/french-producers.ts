import type { Producer } from "./producer";

export const FRENCH_PRODUCERS: Producer[] = [
  {
    name: "Champagne Aubrelle-Varnier",
    country: "FR",
    region: "Champagne",
    originNote: {
      en: "A grower Champagne from the Côte des Blancs.",
      cs: "Šampaňské od malého pěstitele z Côte des Blancs.",
      pl: "Szampan od małego producenta z Côte des Blancs.",
    },
    wines: [
      ["Champagne Brut Tradition", "traditionalBrut", null, 10.5],
      ["Champagne Blanc de Blancs Millésime", "vintageBrut", 8, 17],
      ["Champagne Rosé Brut", "sparklingRose", null, 12.5],
    ],
  },
  {
    name: "Domaine Perrenault",
    country: "FR",
    region: "Bourgogne",
    originNote: {
      en: "From a family's scattered parcels in Burgundy.",
      cs: "Z drobných rodinných parcel v Burgundsku.",
      pl: "Z niewielkich rodzinnych parceli w Burgundii.",
    },
    wines: [
      ["Chablis", "chardonnay", 3, 7.2],
      ["Meursault", "oakedWhite", 5, 18],
      ["Bourgogne Pinot Noir", "pinotNoir", 3, 7.4],
      ["Gevrey-Chambertin Vieilles Vignes", "pinotNoir", 8, 22],
      ["Crémant de Bourgogne", "traditionalBrut", null, 5.6],
      ["Coteaux Bourguignons Gamay", "juicyRed", 2, 4.8],
    ],
  },
  {
    name: "Clos des Sternes Grises",
    country: "FR",
    region: "Loire",
    tags: ["organic"],
    originNote: {
      en: "From the banks of the Loire.",
      cs: "Z vinic na březích Loiry.",
      pl: "Z winnic nad brzegami Loary.",
    },
    wines: [
      ["Sancerre", "sauvignon", 2, 7.4],
      ["Vouvray Sec Chenin Blanc", "smokyWhite", 3, 5.6],
      ["Chinon Cabernet Franc", "cabernetFranc", 4, 5.2],
      ["Muscadet sur Lie", "citrusWhite", 2, 4],
      ["Crémant de Loire Rosé", "sparklingRose", null, 5],
    ],
  },
  {
    name: "Vignobles Castéraud",
    country: "FR",
    region: "Bordeaux",
    originNote: {
      en: "From a third-generation grower in Bordeaux.",
      cs: "Z Bordeaux, od vinaře ve třetí generaci.",
      pl: "Z Bordeaux, od winiarza w trzecim pokoleniu.",
    },
    wines: [
      ["Haut-Médoc", "cabernet", 8, 7.8],
      ["Pauillac", "cabernet", 13, 21],
      ["Saint-Émilion Grand Cru", "merlot", 7, 11],
      ["Sauternes", "nobleSweet", 9, 13],
    ],
  },
  {
    name: "Domaine de la Cigalière Haute",
    country: "FR",
    region: "Rhône",
    originNote: {
      en: "From old vines in the Rhône valley.",
      cs: "Ze starých keřů v údolí Rhôny.",
      pl: "Ze starych krzewów w dolinie Rodanu.",
    },
    wines: [
      ["Crozes-Hermitage Syrah", "syrah", 4, 7],
      ["Côtes du Rhône", "grenache", 3, 4],
      ["Châteauneuf-du-Pape", "grenache", 7, 13],
      ["Luberon Rosé", "paleRose", 2, 4.2],
    ],
  },
];
