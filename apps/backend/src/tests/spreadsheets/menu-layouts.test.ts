import { expect, it } from "vitest";
import { draftSource, summarizeDraft } from "./plan-import";

/** `⏎` separates the lines of each menu. */
it.each([
  [
    "a description before a glued size and price",
    "Bílá vína⏎Alfa 2021 – suché⏎Oblast Morava.⏎Voní po kdoulích a lipovém květu.⏎0,2 l65 Kč⏎Beta⏎Lehké víno pro každý den.⏎0,75 l325 Kč",
    ["Alfa | white | 200=65", "(Beta: no_glass)"],
  ],
  [
    "a size in the heading, wrapped names, allergens and a line after the price",
    "Víno rozlévané (0,2 l)⏎Kerner,⏎polosuché A12⏎⏎73⏎⏎Jan Novák, Velké Pavlovice⏎⏎Merlot, suché A12⏎⏎75⏎⏎Veneto, Itálie⏎⏎Aperitivy⏎0,1 l Fuoco⏎81",
    ["Kerner | white | 200=73", "Merlot | red | 200=75", "(Fuoco: not_wine)"],
  ],
  [
    "producers beside the prices and a size in the footer",
    "Hrabal66,–⏎Hibernal · suché⏎Hrabal 77,–⏎Frankovka · suché⏎Všechny ceny platí za 0,1 l.",
    ["Hrabal Hibernal | white | 100=66", "Hrabal Frankovka | red | 100=77"],
  ],
  [
    "one price above several names",
    "Rozlévaná vína⏎0,2 l⏎70 Kč⏎0,5 l⏎160 Kč⏎Sauvignon⏎12 % | suché⏎Syrah⏎13 % | suché",
    ["Sauvignon | white | 200=70 | detached_price", "Syrah | red | 200=70 | detached_price"],
  ],
  [
    "a column of names, then a column of prices",
    "White 125 ml⏎Alfa⏎Beta⏎Red 175 ml⏎Gamma⏎90⏎80⏎95",
    [
      "Alfa | white | 125=90 | detached_price",
      "Beta | white | 125=80 | detached_price",
      "Gamma | red | 175=95 | detached_price",
    ],
  ],
  [
    "prices before their names",
    "White wines 125 ml⏎90 Kč⏎Alfa⏎80 Kč⏎Beta",
    ["Alfa | white | 125=90", "Beta | white | 125=80"],
  ],
  [
    "numbers of additives, a spritzer and beer",
    "WEISSWEINE⏎Silvaner 16⏎Trocken · 0,25 l⏎5,30 €⏎Weinschorle 16⏎0,25 l / 0,5 l⏎3,50 € / 5,50 €⏎BIER⏎Helles⏎0,3 l⏎4,00 €",
    ["Silvaner | white | 250=5.3", "(Weinschorle: not_wine)", "(Helles: not_wine)"],
  ],
  [
    "the glass on the description's line",
    "Rotwein⏎Morenda IGT Fl. 0,75l 22,00⏎Trocken / Italien Glas 0,15l 6,80⏎Burlita Fl. 0,75l 21,20⏎Trocken / Italien",
    ["Morenda IGT | red | 150=6.8", "(Burlita: no_glass)"],
  ],
  [
    "dot leaders, and namesakes of two colours",
    "GATE – BIAŁE, WYTRAWNE 13.0%........ 150 ml 17,00 zł 750 ml 78,00 zł⏎GATE – CZERWONE 12,5%........ 150 ml 19,00 zł 750 ml 88,00 zł",
    ["GATE | white | 150=17", "GATE | red | 150=19"],
  ],
  [
    "columns of which a wine can lack one",
    "WINO BIAŁE     125 ml   750 ml⏎ALFA      15      73⏎Hiszpania / Verdejo⏎BETA              109⏎Francja / Viognier⏎GAMA⏎     16      91⏎Włochy / Fiano",
    ["ALFA | white | 125=15", "(BETA: no_glass)", "GAMA | white | 125=16"],
  ],
  [
    "one cell on each line",
    "CZERWONE⏎kieliszek⏎butelka⏎ALFA⏎Chile · Merlot⏎17⏎87⏎BETA⏎Chile · Malbec⏎-⏎148",
    ["ALFA | red | ?=17 | missing_volume", "(BETA: no_glass)"],
  ],
  [
    "bottles after the glasses, without a word about either size",
    "WINES BY THE GLASS⏎RED⏎Alfa (Malta) Syrah 5⏎Beta (Chile) Merlot 6⏎WHITE⏎Gamma (Malta) Viognier 22⏎Delta (Chile) Semillon 41",
    [
      "Alfa | red | ?=5 | missing_volume",
      "Beta | red | ?=6 | missing_volume",
      "(Gamma: no_glass)",
      "(Delta: no_glass)",
    ],
  ],
  [
    "several sizes after their prices, and two wines on a line",
    "Bin 65 Shiraz €6 / 125 ml, €8 / 175 ml, €30 / bottle⏎Merlot 0,1 l 55 Kč Kerner 0,1 l 50 Kč",
    ["Bin 65 Shiraz | red | 125=6 175=8", "Merlot | red | 100=55", "Kerner | white | 100=50"],
  ],
  [
    "house wines, a sold-out wine and opening hours",
    "Víno a sekty⏎Bílé víno⏎2dcl⏎40 Kč⏎Červené víno⏎2dcl⏎45 Kč⏎Pálava – vyprodáno⏎2dcl⏎60 Kč⏎OTEVŘENO 11.30-22.00",
    ["Bílé víno | white | 200=40", "Červené víno | red | 200=45", "(Pálava: unavailable)"],
  ],
  [
    "spaced letters, and a carafe between a glass and a bottle",
    "W HI T E 175ml 250ml bottle⏎A l f a E s t a t e  5.95 7.95 22.90⏎Rozlévaná vína⏎Merlot 16 / 36.5 / 70",
    ["Alfa Estate | white | 175=5.95 250=7.95", "Merlot | red | ?=16 | missing_volume"],
  ],
  [
    "the links of a web page, and prices glued to the names",
    "WHITE⏎RED⏎SPARKLING⏎White wines 125 ml⏎Alfa Estate9⏎Beta Estate 202110",
    ["Alfa Estate | white | 125=9", "Beta Estate | white | 125=10"],
  ],
  [
    "dishes and cocktails that are made with wine",
    "Bílá vína⏎Kerner 0,1 l 50 Kč⏎Koktejly⏎Caipisecco 120 Kč⏎Prosecco, Limetka⏎Hlavní jídla⏎Risotto Barolo 95 Kč",
    ["Kerner | white | 100=50", "(Caipisecco: not_wine)", "(Risotto Barolo: not_wine)"],
  ],
  [
    "dishes under headings that could also list wines",
    "Dessert⏎Pavlova 90 Kč⏎Poached Pear in Port 95 Kč⏎Affogato 80 Kč⏎Crumble 70 Kč⏎Fondant 85 Kč⏎Sauternes 5 cl 120 Kč⏎Do wina⏎Orzeszki 40 Kč⏎Z pieca⏎Kaczka Merlot 200 g 95 Kč",
    [
      ...["Pavlova", "Poached Pear in Port", "Affogato", "Crumble", "Fondant"].map(
        (name) => `(${name}: not_wine)`,
      ),
      "Sauternes | white | 50=120",
      "(Orzeszki: not_wine)",
      "(Kaczka Merlot 200 g: not_wine)",
    ],
  ],
  [
    "a table of food and wine",
    "Name;Kategorie;Preis⏎Bolognese;Hauptspeise;120⏎Rieslingsuppe;Klassiker;60⏎Risotto;Klassiker;80⏎Maultaschen;Klassiker;90⏎Kerner;Empfehlung;55",
    [
      "(Bolognese: not_wine)",
      "(Rieslingsuppe: not_wine)",
      "(Risotto: not_wine)",
      "(Maultaschen: not_wine)",
      "Kerner | white | ?=55 | missing_volume",
    ],
  ],
  [
    "glued item numbers, and a style as a heading and as a name",
    "Wein & Secco 0,1 l⏎300Riesling55 Kč⏎301Alfa Rot60 Kč⏎Sekt⏎Secco Rosé⏎65 Kč",
    [
      "Riesling | white | 100=55",
      "Alfa Rot | red | 100=60",
      "Secco Rosé | rosé sparkling | 100=65",
    ],
  ],
  [
    "additives that look like a price, and sparkling water",
    "Silvaner 2,16⏎0,25 l⏎5,30 €⏎Alfa perlivá⏎0,25 l⏎2,00 €",
    ["Silvaner | white | 250=5.3", "(Alfa perlivá: not_wine)"],
  ],
  [
    "an additive's number after several names",
    "Weine 0,2 l⏎Kerner * 12\t50 Kč⏎Merlot **12\t55 Kč⏎Syrah 12\t60 Kč⏎Shiraz Bin 65\t70 Kč",
    [
      "Kerner | white | 200=50",
      "Merlot | red | 200=55",
      "Syrah | red | 200=60",
      "Shiraz Bin 65 | red | 200=70",
    ],
  ],
  [
    "a link to the wine list above the coffees, and a translated heading",
    "Vinný lístek⏎Espresso 50 Kč⏎Cortado 60 Kč⏎Latte 70 Kč⏎Vino per tutti | Víno⏎Alfa bílé 0,1 l 55 Kč",
    [
      "(Espresso: not_wine)",
      "(Cortado: not_wine)",
      "(Latte: not_wine)",
      "Alfa bílé | white | 100=55",
    ],
  ],
  [
    "a wine that reads like the description of the beer above it",
    "0,3l Pivo 25,-⏎0,2l Víno bílé – podle denní nabídky sklepa 40,-",
    ["(Pivo: not_wine)", "Víno bílé | white | 200=40"],
  ],
  [
    "a wine and a mixed drink among the aperitifs",
    "Aperitif⏎Prosecco 0,1 l 80 Kč⏎Prosecco mit Holunder 0,1 l 90 Kč",
    ["Prosecco | white sparkling | 100=80", "(Prosecco mit Holunder: not_wine)"],
  ],
  [
    "a total that adds up the vintages",
    "Name;Vintage;100 ml⏎Kerner;2022;50⏎Total;2022;50",
    ["Kerner | white | 100=50"],
  ],
  [
    "namesakes that differ only in their grapes",
    "Name;Grape;100 ml⏎Alfa;Kerner;50⏎Alfa;Riesling;50",
    ["Alfa | white | 100=50", "Alfa | white | 100=50 | conflicting_rows"],
  ],
  [
    "an unknown heading, and a grape that contradicts its section",
    "Název;0,1 l⏎ČERVENÁ VÍNA⏎Alfa;55⏎Kerner;50⏎NOVINKY!⏎Chardonnay;60⏎Beta;65",
    [
      "Alfa | red | 100=55",
      "Kerner | white | 100=50 | uncertain_colour",
      "Chardonnay | white | 100=60",
      "Beta | ? | 100=65 | missing_colour",
    ],
  ],
  [
    "mixed headings and subregions",
    "Název;0,1 l⏎RŮŽOVÁ A KLARETY⏎Zweigelt;50⏎BÍLÁ VÍNA⏎Mikulovská podoblast⏎Alfa;55⏎Znojemská podoblast⏎Beta;50⏎ŠUMIVÁ VÍNA⏎Bohemia Sekt;55",
    [
      "Zweigelt | rosé | 100=50",
      "Alfa | white | 100=55",
      "Beta | white | 100=50",
      "Bohemia Sekt | ? sparkling | 100=55 | missing_colour",
    ],
  ],
  [
    "initials of colours, and a name that is a colour",
    "Název;Barva;Objem;Cena⏎Alfa Brut;B;1 dcl;50⏎Beta;Č;1 dcl;55⏎Gama;R;1 dcl;60⏎Bílé víno;;2 dcl;45",
    [
      "Alfa Brut | white sparkling | 100=50",
      "Beta | red | 100=55",
      "Gama | rosé | 100=60",
      "Bílé víno | white | 200=45",
    ],
  ],
  [
    "a lone price under two sizes",
    "Název;0,15 l / 0,75 l⏎Pálava;60 / 300⏎Kerner;450⏎Merlot;70⏎Syrah;150",
    [
      "Pálava | white | 150=60",
      "(Kerner: no_glass)",
      "Merlot | red | 150=70",
      "Syrah | red | 150=150 | uncertain_glass",
    ],
  ],
  [
    "a till's export with a category of bottles and a hidden item",
    "Category;Item;Price;Hidden⏎Wines by the glass;Merlot;55;no⏎Wines by the bottle;Syrah;390;no⏎Wines by the glass;Kerner;50;yes",
    ["Merlot | red | ?=55 | missing_volume", "(Syrah: no_glass)", "(Kerner: unavailable)"],
  ],
  [
    "a blank beside both yes and no",
    "Název;0,1 l;Skladem⏎Pálava;55;ano⏎Kerner;50;ne⏎Merlot;60;",
    [
      "Pálava | white | 100=55",
      "(Kerner: unavailable)",
      "Merlot | red | 100=60 | uncertain_availability",
    ],
  ],
  [
    "names that look like headings",
    "Vína 0,1 l⏎11. Kerner⏎Morava, Novák⏎50 Kč⏎12. Cuvée rosé⏎Josef Dvořák⏎55 Kč⏎Prosecco⏎suché, Veneto⏎60 Kč",
    [
      "Kerner | white | 100=50",
      "Cuvée rosé | rosé | 100=55",
      "Prosecco | white sparkling | 100=60",
    ],
  ],
  [
    "a section of spritzers that are named after colours",
    "Weißweine 0,2 l⏎Kerner 90 Kč⏎Weinschorle⏎Weiß 60 Kč⏎Rosé 60 Kč",
    ["Kerner | white | 200=90", "(Weiß: not_wine)", "(Rosé: not_wine)"],
  ],
  [
    "one spritzer with a description among the wines",
    "Weißweine 0,2 l⏎Weinschorle⏎süß oder sauer⏎60 Kč⏎Alfa⏎trocken⏎90 Kč",
    ["(Weinschorle: not_wine)", "Alfa | white | 200=90"],
  ],
  [
    "a producer and a region instead of a name",
    "White wines 125 ml⏎Alfa Winery, Baden 90 Kč⏎Floral scent with gentle spice, light body⏎Beta Winery, Pfalz 95 Kč⏎Kerner, with ripe pears and gentle spice",
    ["Alfa Winery | white | 125=90", "Kerner | white | 125=95"],
  ],
  [
    "a column of 200 ml beside a column of bottles",
    "Sparkling wines⏎200ml\tBottle⏎Prosecco Alfa\t145\t490",
    ["Prosecco Alfa | white sparkling | 200=145"],
  ],
  [
    "names that consist of a sparkling wine's properties",
    "Vína⏎Prosecco 0,2 l 90 Kč⏎Sekt Rosé Demi sec 0,1 l 50 Kč⏎Sekt (white wine) 0,1 l 45 Kč⏎Šumivé: Cava 0,1 l 60 Kč",
    [
      "Prosecco | white sparkling | 200=90",
      "Sekt Rosé Demi sec | rosé sparkling | 100=50",
      "Sekt | white sparkling | 100=45",
      "Cava | white sparkling | 100=60",
    ],
  ],
  [
    "a name that continues in the next column",
    "Vína 0,2 l⏎Domácí víno\thruška\t50 Kč⏎Domácí víno\tmalina\t55 Kč",
    [
      "Domácí víno hruška | ? | 200=50 | missing_colour",
      "Domácí víno malina | ? | 200=55 | missing_colour",
    ],
  ],
  [
    "footnote marks, and a spirit that is named after an appellation",
    "Rotweineᴸ⏎Alfa¹,⁵ 0,2 l 90 Kč⏎Beta Amarone 2 cl 80 Kč",
    ["Alfa | red | 200=90", "Beta Amarone | red | 20=80 | uncertain_wine"],
  ],
  [
    "alternative sizes, and a heading in lower case",
    "Red wines⏎Alfa⏎175ml glass or bottle⏎90 Kč/350 Kč⏎sekt & champagner⏎Beta 0,1 l 80 Kč",
    ["Alfa | red | 175=90", "Beta | ? sparkling | 100=80 | missing_colour"],
  ],
  [
    "an item's number and an additive's number before the price",
    "Weißweine⏎136⏎Alfa⏎lieblich · Zusatzstoffe: 6⏎0,25 l⏎5,00 €⏎137⏎Beta⏎trocken · Zusatzstoffe: 6⏎0,25 l⏎5,50 €",
    ["Alfa | white | 250=5", "Beta | white | 250=5.5"],
  ],
  [
    "one word that starts the list of bottles",
    "Reds by the glass⏎Merlot 90⏎Syrah 95⏎Bottles⏎Malbec 240",
    [
      "Merlot | red | ?=90 | missing_volume",
      "Syrah | red | ?=95 | missing_volume",
      "(Malbec: no_glass)",
    ],
  ],
])("reads %s", async (_, menu, expected) => {
  expect(await summarizeDraft(menu.split("⏎"))).toEqual(expected);
});

it.each([
  ["Prosecco Alfa, King Valley", null, null],
  ["Prosecco Alfa, Australia", "AU", null],
  ["Prosecco Alfa, Friuli", "IT", "Friuli"],
  ["Chablis Alfa", null, null],
  ["Bohemia Sekt", null, null],
  ["Furmint, Tokaj, Slovensko", "SK", "Tokaj"],
])("gives %s only the origin that it states", async (text, country, region) => {
  const { rows } = await draftSource([`${text} 0,1 l 90 Kč`]);

  expect(rows).toMatchObject([{ country, region }]);
});

it("divides an item's text among the fields, and leaves the others null", async () => {
  const lines = [
    "Ryzlink vlašský 2022 pozdní sběr – suché, bio  0,1 l 75 Kč",
    "Vinařství Pod Kaplí, Mikulovská podoblast",
    "Voní po kdoulích a lipovém květu.",
    "Alfa  0,1 l 60 Kč",
  ];

  const { rows } = await draftSource(lines);

  expect(rows).toMatchObject([
    {
      sourceText: lines.slice(0, 3).join("\n"),
      name: "Ryzlink vlašský",
      producer: "Vinařství Pod Kaplí",
      vintage: 2022,
      designation: "pozdní sběr",
      sweetness: "dry",
      country: "CZ",
      region: "Mikulovská",
      tags: ["organic"],
      description: "Voní po kdoulích a lipovém květu.",
    },
    {
      name: "Alfa",
      producer: null,
      vintage: null,
      colour: null,
      sparkling: null,
      sweetness: null,
      description: null,
    },
  ]);
});
