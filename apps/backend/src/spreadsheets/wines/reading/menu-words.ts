// Words that only the importer needs, in English, Czech, Slovak, Polish and German, without case or
// diacritics. Colours, grapes and origins are shared with search: see `findWineTerms`.
import type { ColumnField, Currency, WineColour } from "@decivino/validators";
import { createKeywordMap, createKeywordSet } from "../../normalization/keywords";

export const UNIT_BY_WORD = createKeywordMap({
  ml: "ml",
  cl: "cl",
  dl: "dl, dcl, dc, deci",
  l: "l, lt, ltr, litr, litru, litra, litre, litres, liter",
  oz: "oz",
});

/** An unsupported currency is recognized so that it is not replaced by the venue's. */
export const CURRENCY_BY_WORD = createKeywordMap<Currency | "unsupported">({
  CZK: "czk, kc, korun, korunach",
  PLN: "pln, zl, zlotych",
  EUR: "eur, €, euro, euros, eurech, eurach",
  unsupported: "usd, gbp, chf, sfr, huf, ft, sek, dkk, nok, kr",
});

export const CONTAINER_BY_WORD = createKeywordMap({
  glass: `glass, glasses, gls, gl, btg, sklenka, sklenku, sklenky, sklence, sklenkach, sklenicka,
    sklenicku, sklenicky, sklenicce, sklenice, sklenici, sklo, rozlev, rozlevane, rozlevana,
    rozlivane, rozlivana, rozlievane, sudove, sudova, stacene, stacena, pohar, pohari, kieliszek,
    kieliszka, kieliszki, kiel, lampka, lampke, lampki, glas, glasweise, offen, offene, offener,
    offenausschank, calice, copa, verre`,
  carafe: `carafe, pitcher, jug, karafa, karafu, dzban, dzbanek, karafka, karafke, karafki, karaffe,
    krug`,
  bottle: `bottle, bottles, btl, btb, magnum, lahev, lahve, lahvi, lahvova, lahvove, flasa, flaskove,
    butelka, butelke, butelki, butelkowe, flasche, flaschen, flaschenweine, fl, bottiglia, botella,
    bouteille`,
});

/** Can stand between a size and its price. */
export const CONNECTOR_WORDS = createKeywordSet(
  "per, by, the, za, na, po, pro, price, cena, preis, small, large, or, nebo, alebo, lub, oder",
);

export const WINE_WORDS = createKeywordSet(`
  wine, wines, vino, vina, vin, vini, wino, wina, win, wein, weine, hauswein, hausweine, winelist,
  weinkarte, flaschenweine, cuvee, klaret, klarety`);

/** The name of one wine is never plural, so these mark a heading. */
export const PLURAL_WINE_PATTERN =
  /\b(?:wines|whites|reds|vina|vini|wina|win|\w*weine|sekty|szampany|klarety|wine ?list|weinkarte|vinny listek)\b/;

export const HEADING_WORDS = createKeywordSet(`
  and, a, i, und, oraz, by, the, of, po, na, z, im, aus, our, nase, nasze, unsere,
  list, karta, vinny, listek, listok, nabidka, selection, fortified, fortifikovana,
  wzmacniane, mix`);

/** `House wines` is a heading, and `House red` a wine. */
export const HOUSE_WORDS = createKeywordSet("house, domaci, domowe, domu, della, casa");

/** Can accompany an origin or a style without making the text a name. */
export const ATTRIBUTE_WORDS = createKeywordSet(`
  oblast, podoblast, vinarska, region, zeme, puvod, puvodu, kraj, country, valley, new, old, world,
  svet, swiat, alc, alk, vol, obj, abv, nv, vegan, and, a, i, und, wine, vino, wino, wein, allergens,
  alergeny, allergene`);

/** Omits `château` and `domaine`, with which the names of wines also begin. */
export const PRODUCER_WORDS = createKeywordSet(
  "winery, vinarstvi, vinarstvo, winnica, winiarnia, weingut, weinhof, winzerhof, winzer, kellerei",
);

export const TASTE_WORDS = createKeywordSet(`
  light, crisp, fresh, zesty, aromatic, fruity, juicy, soft, smooth, elegant, full, bodied, rich,
  bold, spicy, oaked, notes, aromas, finish, palate, tannins, citrus, lehka, lehke, svezi, aromaticka,
  aromaticke, ovocna, ovocne, plna, plne, vune, vuni, chut, chuti, lekkie, swieze, rzeskie,
  aromatyczne, owocowe, pelne, nuty, leicht, frisch, fruchtig, kraftig, spritzig, duft`);

export const NOTE_WORDS = createKeywordSet(`
  prices, vat, allergens, contain, contains, updated, request, ceny, castky, dph, alergeny, obsahuji,
  obsahuje, platnost, aktualizovano, viz, zawieraja, aktualizacja, preise, mwst, enthalt, enthalten`);

export const TOTAL_LABELS = createKeywordSet(
  "total, totals, sum, celkem, soucet, spolu, razem, suma, lacznie, summe, gesamt",
);

/** Each of `patternLists` has comma-separated regular expressions that match a whole word. */
function createWordPattern(...patternLists: string[]): RegExp {
  return new RegExp(`\\b(?:${[...createKeywordSet(patternLists.join(","))].join("|")})\\b`);
}

const OTHER_DRINK_KINDS = String.raw`
  beers?, birr[ae], ciders?, piv[oa], piw[oa], cydr, \w*biere?, \w*cocktails?, mocktails?, koktejly?, koktajle?,
  drinky, drinki, longdrinks?, vermouth, vermuty?, wermuty?, vodk[ay], wodk[ai], gin, rumy?, whiske?y,
  tequila, brandy, cognac, koniak, grappa, liqueurs?, likery?, likiery?, likore?, limonad[aye],
  lemoniad[ay], juices?, dzusy?, soki?, \w*safte?, water, vod[ay], wod[ay], \w*wasser, coffee, kava,
  kawa, kaffee, teas?, caje?, herbat[ay], tee`;

const WINE_DRINK_KINDS = String.raw`
  \w*spritzers?, ge?spritzte?r?, \w*schorlen?, strik, strek, mulled, svarak, svarene, varene, grzane,
  grzaniec, gluhwein`;

/** Matches a drink made of wine, which can be one item or the heading of its grapes and colours. */
export const WINE_DRINK_PATTERN = createWordPattern(WINE_DRINK_KINDS);

/** Matches the name of something other than a glass of wine. */
export const OTHER_DRINK_PATTERN = createWordPattern(
  OTHER_DRINK_KINDS,
  WINE_DRINK_KINDS,
  String.raw`
  lager, ale, ipa, lezi?ak, radler, pils\w*, aperol, campari, hugo, mimosa, bellini, kir, lillet,
  martini, cinzano, sangria, \w*spritz, medovina, slivovice, cola, kofola, tonic, soda, lemonade,
  most, espresso, cappuccino, latte, (?:sekt|\w*secco) (?:orange|mit|with), \w*perliva`,
);

/** Matches the heading of such items. */
export const OTHER_DRINK_HEADING_PATTERN = createWordPattern(
  OTHER_DRINK_KINDS,
  String.raw`
  drinks, beverages, spirits, aperiti[fv]\w*, digesti[fv]\w*, sake, napoje, destilaty, lihoviny,
  palenky, alkohole?, nalewki, \w*getranke, spirituosen, schnapse, \w*brande`,
);

/** Matches the heading of the snacks that are served with wine. */
export const WINE_SNACK_PATTERN = createWordPattern("do wina, k vinu, zum wein, wine snacks");

export const FOOD_HEADING_PATTERN = createWordPattern(String.raw`
  food, snacks, starters, appetizers, mains, salads, soups, sides, desserts, tapas, pizza, antipasti,
  predkrmy, polevky, salaty, jidla, dezerty, pochutiny, prilohy, przekaski, przystawki, zupy, dania,
  desery, \w*speisen?, \w*gerichte?`);

/** Omits words such as `salmon` and `oyster`, which are also in the names of well-known wines. */
export const DISH_PATTERN = createWordPattern(String.raw`
  pizza, pasta, spaghetti, tagliatelle, gnocchi, lasagne, risotto, rizoto, carpaccio, bruschetta,
  tiramisu, sorbet, mousse, tartare?, tatar(?:ak)?, sushi, \w*steak, stek, burger, sandwich, toast,
  soup, salad, sauce, cheese, \w*cake, chicken, beef, pork, mussels, olives, fries, polevka, polievka,
  omack\w+, syr[yu]?, kureci, hovezi, veprov\w+, rizek, gulas, klobasa, hermelin, pastika, olivy, dort,
  zmrzlina, hranolky, zupa, salatka, sos(?:ie|em)?, serow, kurczak\w*, pierogi, sernik, lody, frytki,
  oliwki, \w*suppe, \w*salat, \w*sosse, \w*schnitzel, \w*braten, \w*filet, \w*kuchen, kase\w*`);

export const SOLD_OUT_PATTERN =
  /\b(?:sold out|out of stock|unavailable|vyprodan[oe]|vypredane|doslo|neni skladem|nedostupne|wyprzedane|niedostepne|chwilowo brak|ausverkauft|ausgetrunken)\b|^(?:brak|neni)$/;

export const BOOLEAN_BY_WORD = createKeywordMap({
  true: `yes, y, true, ano, a, pravda, tak, t, prawda, ja, j, wahr, x, ✓, ✔, +, ok, skladem, jest,
    in stock, available, dostupne, dostepne`,
  false: "no, n, false, f, ne, nepravda, nie, falsz, nein, falsch, -, ✗",
});

/** Only in a colour column. `R` is absent: it is red in English and rosé in Czech. */
export const COLOUR_BY_INITIAL = createKeywordMap<WineColour>({
  white: "b, w",
  red: "c, cz",
  rosé: "ruz, roz",
  orange: "o",
});

/** In order of preference, the columns that hold the name when there is no `name` column. */
export const NAME_SUBSTITUTES = ["wine", "product", "grape"] as const;

/** A column of notes is not a description, because its text may not be meant for guests. */
export const ROLE_BY_TITLE = createKeywordMap<
  | Exclude<ColumnField, "price" | "volume" | "bottle" | "ignored">
  | (typeof NAME_SUBSTITUTES)[number]
  | "quantity"
>({
  name: `name, wine name, name of wine, nazev, nazev vina, jmeno, jmeno vina, nazov, nazov vina, nazwa,
    nazwa wina, product name, item name, nazev polozky, nazev produktu, nazev zbozi, nazwa produktu,
    nazwa towaru, bezeichnung, weinname`,
  wine: "wine, wines, vino, vina, wino, wina, wein, weine",
  product:
    "product, item, label, title, produkt, polozka, zbozi, pozycja, towar, etykieta, artikel",
  grape:
    "grape, grapes, variety, grape variety, varietal, odruda, odroda, szczep, odmiana, rebsorte",
  producer: `producer, winery, winemaker, estate, domaine, maker, vinarstvi, vinarstvo, vinar, vyrobce,
    vyrobca, producent, winnica, winiarnia, winiarz, wytworca, producer name, nazev vinarstvi,
    nazwa producenta, weingut, winzer, erzeuger`,
  vintage:
    "vintage, year, vintage year, rocnik, roc, rok, rok sklizne, rocznik, rok zbioru, jahrgang",
  colour: `colour, color, wine colour, wine color, barva, barva vina, farba, kolor, kolor wina, barwa,
    farbe`,
  category: `type, wine type, style, category, kind, section, druh, druh vina, typ, typ vina, styl,
    kategorie, skupina, rodzaj, rodzaj wina, typ wina, kategoria, art, weinart`,
  sparkling: `sparkling, sparkling wine, is sparkling, bubbles, fizz, sumive, sumive vino, perlive,
    sekt, bublinky, musujace, wino musujace, babelki, schaumwein`,
  sweetness: `sweetness, taste, sladkost, cukr, zbytkovy cukr, obsah cukru, cukor, chut, smak,
    wytrawnosc, slodycz, geschmack`,
  designation: `designation, classification, privlastek, privlastok, oznaceni, jakost, zatrideni,
    oznaczenie, klasyfikacja, pradikat, qualitat`,
  country: "country, zeme, zeme puvodu, stat, krajina, kraj, kraj pochodzenia, land",
  region: `region, area, appellation, origin, oblast, podoblast, puvod, pochodzenie, apelacja, gebiet,
    anbaugebiet, herkunft`,
  tags: "tags, stitky, tagi, cechy",
  quantity: "quantity, amount, mnozstvi, mnozstvo, ilosc, menge",
  currency: "currency, mena, waluta, wahrung",
  description: `description, tasting notes, tasting note, popis, popis vina, popisek, charakteristika,
    degustacni poznamky, opis, opis wina, charakterystyka, nuty smakowe, beschreibung`,
  available: `active, available, availability, in stock, stock, by the glass, aktivni, v nabidce,
    skladem, na sklade, dostupne, dostupnost, v ponuke, aktywne, aktywny, dostepne, dostepnosc,
    w ofercie, na stanie, verfugbar, vorratig`,
  soldOut: "sold out, hidden, skryto, ukryte, vyprodano, vypredane, wyprzedane, ausverkauft",
  id: "decivino id, id decivino",
});

/** Any other word, such as `cost`, `nákupní` or `netto`, means that guests do not pay this price. */
export const MEANING_BY_TITLE_WORD = createKeywordMap({
  price: "price, prices, cena, ceny, preis, preise, verkaufspreis",
  volume: `volume, size, measure, objem, mira, miera, velikost, pojemnosc, objetosc, wielkosc, miara,
    inhalt, grosse`,
  glass: "pour, serving, porce, porci, porcja, porcje, porcji",
  filler: `per, by, the, of, in, a, wine, selling, sale, retail, menu, incl, inc, vat, small, medium,
    large, standard, extra, taster, taste, tasting, za, na, po, v, w, s, z, vina, wina, prodejni,
    predajna, vc, vcetne, dph, mala, velka, degustace, degustacni, brutto, sprzedazy, maly, duzy,
    degustacja, pro`,
});
