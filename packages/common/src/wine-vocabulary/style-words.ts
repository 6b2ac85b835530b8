import type { WineColour, WineSweetness, WineTag } from "@decivino/validators";

// The vocabulary is model-labelled. Commas separate the names of one term. A word with a stem of
// four letters or more also stands for its inflected forms: see `getWordStem`.

export const COLOUR_NAMES: Record<WineColour, string> = {
  white: `white, bílé, bílá, bílý, bílého, bílých, białe, biele, weiß, Weißwein, blanc, blanco,
    bianco, bianchi, branco`,
  rosé: `rosé, rosés, pink, blush, růžové, růžovka, różowe, Roséwein, Weißherbst, rosato, rosado,
    rosat, Chiaretto, Cerasuolo`,
  orange: "orange, amber, skin contact, oranžové, oranž, pomarańczowe, bursztynowe, Orangewein",
  red: "red, reds, červené, czerwone, rot, Rotwein, rouge, rosso, tinto",
};

export const EFFERVESCENCE_NAMES = {
  sparkling: `sparkling, bubbles, fizz, fizzy, šumivé, perlivé, bublinky, bubliny, sekt, sekty,
    šampaňské, šampáňo, šampus, musujące, półmusujące, bąbelki, szampan, Schaumwein, Perlwein,
    Champagner, spumante, espumante, bollicine`,
  still: "still, non-sparkling, tiché, nešumivé, spokojne, ciche, niemusujące, Stillwein",
};

export const SWEETNESS_NAMES: Record<WineSweetness, string> = {
  dry: "dry, suché, wytrawne, trocken",
  medium_dry: `medium dry, semi-dry, off-dry, polosuché, polo suché, półwytrawne, pół wytrawne,
    halbtrocken, feinherb`,
  medium_sweet: `medium sweet, semi-sweet, polosladké, polo sladké, półsłodkie, pół słodkie,
    lieblich, halbsüß, amabile`,
  sweet: "sweet, dessert, sladké, dezertní, słodkie, deserowe, süß, Süßwein, edelsüß, dolce, dulce",
};

export const TAG_NAMES: Record<WineTag, string> = {
  natural: "natural, low intervention, naturální, autentické, naturalne, Naturwein, vin nature",
  organic: `organic, biodynamic, bio, biovíno, organické, ekologické, biodynamické, eko, ekologiczne,
    organiczne, biodynamiczne, Biowein`,
  alcohol_free: `alcohol-free, non-alcoholic, no alcohol, zero alcohol, dealcoholised, nealko,
    nealkoholické, odalkoholizované, bez alkoholu, bezalkoholowe, alkoholfrei`,
};

/** Each designation's names, and the names of the terms that it implies. */
export const DESIGNATIONS: Record<string, string> = {
  "kabinet, kabinetní, Kabinett": "",
  "pozdní sběr, neskorý zber, późny zbiór, late harvest, Spätlese, vendanges tardives": "",
  "výběr z hroznů, Auslese": "",
  "výběr z bobulí, bobuľový výber, Beerenauslese": "",
  "výběr z cibéb, cibébový výber, Trockenbeerenauslese": "sweet",
  "ledové víno, ledové, ledovka, ľadové víno, wino lodowe, lodowe, ice wine, Eiswein": "sweet",
  "slámové víno, slámové, wino słomkowe, straw wine, Strohwein, passito": "sweet",
  Aszú: "sweet",
  "zemské víno, zemské, moravské zemské víno, české zemské víno, MZV, Landwein": "",
  "jakostní víno, jakostní, akostné, Qualitätswein": "",
  Brut: "sparkling, dry",
  "Extra Brut": "Brut",
  "Brut Nature, Dosage Zéro, Pas Dosé": "Brut",
  "Extra Dry, Extra Sec": "sparkling, medium dry",
  "Demi-Sec": "medium dry",
  "Pét-Nat, pétillant naturel": "sparkling",
  "Frizzante, Secco": "sparkling",
  Winzersekt: "sparkling",
  "Blanc de Blancs": "white",
  "Blanc de Noirs, Blanc de Noir": "white",
  "Reserva, Riserva, rezerva": "",
  "Gran Reserva, Grande Réserve": "Reserva",
  "Premier Cru, 1er Cru": "",
  "Großes Gewächs, GG": "",
};

/** Designations with one name that imply nothing. */
export const PLAIN_DESIGNATIONS = `Grand Cru, Crianza, Superiore, Smaragd, Federspiel, Steinfeder,
  VOC, DOC, DOCG, DOCa, DOP, IGT, IGP, AOC, AOP, DAC, DSC, QbA`;
