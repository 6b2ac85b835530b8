import type { LocalizedText } from "./localized-text";
import type { WineTag } from "./venues/venue-profile";

type EventTemplate = {
  /** Venues whose wine list has this focus favour the event. */
  tag?: WineTag;
  startTime: string;
  durationMinutes: number;
  title: LocalizedText;
  description: LocalizedText;
};

export const EVENT_TEMPLATES: EventTemplate[] = [
  {
    tag: "riesling",
    startTime: "19:00",
    durationMinutes: 150,
    title: {
      en: "Riesling from three rivers",
      cs: "Ryzlink od tří řek",
      pl: "Riesling znad trzech rzek",
    },
    description: {
      en: "Mosel, Danube and Dyje side by side: eight Rieslings, from the latest vintage to a twelve-year-old. Bread and cheese are included. Please book ahead.",
      cs: "Mosela, Dunaj a Dyje vedle sebe: osm ryzlinků od posledního ročníku po dvanáctiletý. Chléb a sýry jsou v ceně. Místo si prosím zamluvte předem.",
      pl: "Mozela, Dunaj i Dyja obok siebie: osiem rieslingów, od najmłodszego po dwunastoletni. Pieczywo i sery w cenie. Obowiązują zapisy.",
    },
  },
  {
    tag: "CZ",
    startTime: "18:30",
    durationMinutes: 180,
    title: {
      en: "Meet the winemaker: Anežka Vrbasová",
      cs: "Večer s vinařkou Anežkou Vrbasovou",
      pl: "Wieczór z winiarką: Anežka Vrbasová",
    },
    description: {
      en: "Anežka brings six Moravian reds, two of them straight from the barrel, and talks about taking over her grandmother's vines.",
      cs: "Anežka přiveze šest červených, z toho dvě přímo ze sudu, a poví, jaké to je převzít vinohrad po babičce.",
      pl: "Anežka przywiezie sześć morawskich czerwieni, w tym dwie prosto z beczki, i opowie o winnicy przejętej po babci.",
    },
  },
  {
    startTime: "19:30",
    durationMinutes: 120,
    title: {
      en: "Blind tasting for beginners",
      cs: "Degustace naslepo pro začátečníky",
      pl: "Degustacja w ciemno dla początkujących",
    },
    description: {
      en: "Six covered bottles and no wrong answers. Learn to tell grape, climate and age by nose and palate. Twelve seats.",
      cs: "Šest zakrytých lahví a žádná špatná odpověď. Naučíte se poznat odrůdu, podnebí i stáří vína. Dvanáct míst.",
      pl: "Sześć zasłoniętych butelek i żadnych złych odpowiedzi. Nauczysz się rozpoznawać szczep, klimat i wiek wina. Dwanaście miejsc.",
    },
  },
  {
    tag: "sparkling",
    startTime: "18:00",
    durationMinutes: 180,
    title: { en: "Bubbles and oysters", cs: "Bubliny a ústřice", pl: "Bąbelki i ostrygi" },
    description: {
      en: "Grower Champagne against the best sparkling wines of Central Europe, with oysters opened to order. No booking needed.",
      cs: "Šampaňské od pěstitelů proti nejlepším sektům střední Evropy a k tomu čerstvě otevírané ústřice. Bez rezervace.",
      pl: "Szampany od małych producentów kontra najlepsze wina musujące Europy Środkowej, do tego świeże ostrygi. Bez zapisów.",
    },
  },
  {
    tag: "orange",
    startTime: "19:00",
    durationMinutes: 120,
    title: {
      en: "An introduction to orange wine",
      cs: "Oranžová vína bez předsudků",
      pl: "Wina pomarańczowe bez uprzedzeń",
    },
    description: {
      en: "From ten days on the skins to six months in clay: five wines from Georgia, Slovenia and Moravia, each with a small dish.",
      cs: "Od deseti dnů na slupkách po půl roku v kvevri: pět vín z Gruzie, Slovinska a Moravy, ke každému malé sousto.",
      pl: "Od dziesięciu dni na skórkach po pół roku w kwewri: pięć win z Gruzji, Słowenii i Moraw, każde z małą przekąską.",
    },
  },
  {
    tag: "white",
    startTime: "18:00",
    durationMinutes: 120,
    title: { en: "Five cheeses, five wines", cs: "Pět sýrů, pět vín", pl: "Pięć serów, pięć win" },
    description: {
      en: "A cheesemonger and our sommelier show why white usually beats red on the cheese board.",
      cs: "Sýrař a náš sommelier předvedou, proč u sýrového prkénka většinou vyhrává bílé nad červeným.",
      pl: "Serowar i nasz sommelier pokażą, dlaczego przy desce serów białe zwykle wygrywa z czerwonym.",
    },
  },
  {
    tag: "IT",
    startTime: "19:00",
    durationMinutes: 180,
    title: {
      en: "Barolo through the years",
      cs: "Barolo napříč ročníky",
      pl: "Barolo przez roczniki",
    },
    description: {
      en: "Five vintages from Cascina Nebbiavalle, poured in small measures, with fresh tajarin to finish.",
      cs: "Pět ročníků z Cascina Nebbiavalle v degustačních porcích a na závěr čerstvé těstoviny tajarin.",
      pl: "Pięć roczników z Cascina Nebbiavalle w porcjach degustacyjnych, a na koniec świeży makaron tajarin.",
    },
  },
  {
    tag: "red",
    startTime: "20:00",
    durationMinutes: 180,
    title: {
      en: "Jazz trio and Pinot Noir",
      cs: "Jazzové trio a pinoty",
      pl: "Trio jazzowe i pinot noir",
    },
    description: {
      en: "Two live sets, and Pinots from four countries by the glass. Entry is free.",
      cs: "Dva živé sety a pinoty ze čtyř zemí po skleničce. Vstup je volný.",
      pl: "Dwa sety na żywo i pinoty z czterech krajów na kieliszki. Wstęp wolny.",
    },
  },
  {
    startTime: "18:00",
    durationMinutes: 90,
    title: {
      en: "Does the glass matter?",
      cs: "Záleží na sklence?",
      pl: "Czy kieliszek ma znaczenie?",
    },
    description: {
      en: "Three wines, each from four different glasses. Sceptics are especially welcome.",
      cs: "Tři vína, každé ze čtyř různých sklenek. Skeptiky uvidíme obzvlášť rádi.",
      pl: "Trzy wina, każde z czterech różnych kieliszków. Sceptyków zapraszamy szczególnie.",
    },
  },
];
