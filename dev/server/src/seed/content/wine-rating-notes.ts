import type { LocalizedText } from "./localized-text";
import type { WineTag } from "./venues/venue-profile";

/** A note with a `tag` fits only wines that have the tag. */
type WineRatingNote = LocalizedText & { stars: number; tag?: WineTag };

export const WINE_RATING_NOTES: WineRatingNote[] = [
  {
    stars: 5,
    en: "The best glass of the evening.",
    cs: "Nejlepší sklenka večera.",
    pl: "Najlepszy kieliszek wieczoru.",
  },
  {
    stars: 5,
    en: "The finish goes on and on.",
    cs: "Dochuť snad nekončí.",
    pl: "Finisz zdaje się nie kończyć.",
  },
  {
    stars: 5,
    en: "Beautifully balanced. I want a bottle for home.",
    cs: "Krásně vyvážené. Tohle chci mít doma.",
    pl: "Pięknie zrównoważone. Chcę mieć butelkę w domu.",
  },
  {
    stars: 5,
    en: "Worth the trip on its own.",
    cs: "Už jen kvůli němu stojí za to přijít.",
    pl: "Choćby dla niego warto tu przyjść.",
  },
  {
    stars: 5,
    tag: "white",
    en: "Pure and precise, and served at just the right temperature.",
    cs: "Čisté, přesné a akorát vychlazené.",
    pl: "Czyste, precyzyjne i idealnie schłodzone.",
  },
  {
    stars: 5,
    tag: "red",
    en: "Silky tannins, and it keeps opening up in the glass.",
    cs: "Hedvábné třísloviny a ve sklence se pořád rozvíjí.",
    pl: "Jedwabiste taniny, a w kieliszku wciąż się otwiera.",
  },
  {
    stars: 5,
    tag: "orange",
    en: "This one converted me to orange wine.",
    cs: "Díky němu mám oranžová vína konečně v oblibě.",
    pl: "To ono przekonało mnie do win pomarańczowych.",
  },
  {
    stars: 5,
    tag: "rosé",
    en: "Summer in a glass.",
    cs: "Léto ve sklence.",
    pl: "Lato w kieliszku.",
  },
  {
    stars: 5,
    tag: "sparkling",
    en: "Bubbles as lively as from a fresh bottle.",
    cs: "Perlí jako z právě otevřené lahve.",
    pl: "Bąbelki jak ze świeżo otwartej butelki.",
  },
  {
    stars: 5,
    tag: "premium",
    en: "A rare chance to taste this by the glass. Worth it.",
    cs: "Tohle se po skleničce jen tak nevidí. Stojí za to.",
    pl: "Rzadka okazja, by spróbować go na kieliszki. Warto.",
  },
  {
    stars: 4,
    en: "Very good, and even better with cheese.",
    cs: "Moc dobré, se sýrem ještě lepší.",
    pl: "Bardzo dobre, z serem jeszcze lepsze.",
  },
  {
    stars: 4,
    en: "Shy at first; give it ten minutes.",
    cs: "Zprvu uzavřené, dejte mu deset minut.",
    pl: "Na początku zamknięte, daj mu dziesięć minut.",
  },
  {
    stars: 4,
    en: "A lovely nose, a little shorter on the palate.",
    cs: "Nádherná vůně, v chuti o něco kratší.",
    pl: "Piękny nos, w ustach nieco krótsze.",
  },
  {
    stars: 4,
    en: "The staff's suggestion, and a good one.",
    cs: "Tip od obsluhy, a povedený.",
    pl: "Polecone przez obsługę, i słusznie.",
  },
  {
    stars: 4,
    tag: "white",
    en: "Clean fruit and a nice line of acidity.",
    cs: "Čisté ovoce a pěkná kyselinka.",
    pl: "Czysty owoc i ładna kwasowość.",
  },
  {
    stars: 4,
    tag: "red",
    en: "Good fruit and a bit of spice. Best with food.",
    cs: "Hezké ovoce a trocha koření. Nejlepší k jídlu.",
    pl: "Ładny owoc i trochę przypraw. Najlepsze do jedzenia.",
  },
  {
    stars: 4,
    tag: "orange",
    en: "Unusual, almost like tea. It grew on me.",
    cs: "Nezvyklé, skoro čajové. S každým douškem lepší.",
    pl: "Nietypowe, niemal herbaciane. Z każdym łykiem lepsze.",
  },
  {
    stars: 4,
    tag: "sparkling",
    en: "A fine way to start the evening.",
    cs: "Výborný začátek večera.",
    pl: "Świetny początek wieczoru.",
  },
  {
    stars: 3,
    en: "Pleasant, but I will not remember it.",
    cs: "Příjemné, ale v paměti nezůstane.",
    pl: "Przyjemne, ale nie zapada w pamięć.",
  },
  {
    stars: 3,
    en: "I expected a little more at this price.",
    cs: "Za tu cenu by to chtělo trochu víc.",
    pl: "W tej cenie można oczekiwać więcej.",
  },
  {
    stars: 3,
    en: "Well made, just not my style.",
    cs: "Dobře udělané, jen ne můj styl.",
    pl: "Dobrze zrobione, tylko nie w moim stylu.",
  },
  {
    stars: 3,
    tag: "white",
    en: "Served so cold that it hardly smelled of anything.",
    cs: "Tak studené, že skoro nevonělo.",
    pl: "Tak zimne, że prawie nie pachniało.",
  },
  {
    stars: 2,
    en: "Out of balance for me. I did not finish it.",
    cs: "Na mě nevyvážené, zůstalo nedopité.",
    pl: "Jak dla mnie bez równowagi, zostało w kieliszku.",
  },
  {
    stars: 2,
    tag: "red",
    en: "Too warm, and the alcohol stuck out.",
    cs: "Moc teplé a vyčníval alkohol.",
    pl: "Za ciepłe, alkohol wychodził na wierzch.",
  },
];
