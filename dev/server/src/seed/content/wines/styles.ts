import type { WineColour } from "@decivino/validators";
import type { LocalizedText } from "../localized-text";
import { RED_TASTING_NOTES } from "./red-styles";
import { WHITE_TASTING_NOTES } from "./white-styles";

const ROSE_TASTING_NOTES = {
  paleRose: {
    en: "Pale and dry, with redcurrant, pink grapefruit and wild herbs.",
    cs: "Světlé a suché, s červeným rybízem, růžovým grepem a bylinkami.",
    pl: "Blade i wytrawne, z czerwoną porzeczką, różowym grejpfrutem i ziołami.",
  },
  fruityRose: {
    en: "Strawberries and cream, with a refreshing bite of rhubarb.",
    cs: "Jahody se smetanou a osvěžující říz rebarbory.",
    pl: "Truskawki ze śmietanką i orzeźwiający akcent rabarbaru.",
  },
};

const ORANGE_TASTING_NOTES = {
  lightOrange: {
    en: "Ten days on the skins: mandarin, camomile and a gentle grip. Unfiltered.",
    cs: "Deset dní na slupkách: mandarinka, heřmánek a jemná tříslovina. Nefiltrované.",
    pl: "Dziesięć dni na skórkach: mandarynka, rumianek i delikatna tanina. Niefiltrowane.",
  },
  amphoraOrange: {
    en: "Six months in clay: dried apricot, black tea and walnut, with real tannin.",
    cs: "Půl roku v hliněné nádobě: sušené meruňky, černý čaj, ořechy a pevná tříslovina.",
    pl: "Pół roku w glinie: suszona morela, czarna herbata, orzech i wyraźna tanina.",
  },
};

const SPARKLING_WHITE_TASTING_NOTES = {
  traditionalBrut: {
    en: "Bottle-fermented, with fine bubbles, green apple and brioche.",
    cs: "Kvašené v lahvi, s jemným perlením, zeleným jablkem a brioškou.",
    pl: "Fermentowane w butelce, z drobnymi bąbelkami, zielonym jabłkiem i brioszką.",
  },
  vintageBrut: {
    en: "Four years on the lees: toasted almond, lemon curd and chalk.",
    cs: "Čtyři roky na kvasnicích: pražené mandle, citronový krém a křída.",
    pl: "Cztery lata na osadzie: prażone migdały, krem cytrynowy i kreda.",
  },
  prosecco: {
    en: "Soft and frothy, with pear, acacia and white melon.",
    cs: "Měkce perlivé, s hruškou, akátem a bílým melounem.",
    pl: "Miękko musujące, z gruszką, akacją i białym melonem.",
  },
  petNat: {
    en: "Cloudy and gently fizzy, with windfall apple, lemon and sourdough.",
    cs: "Zakalené a jemně perlivé, s letním jablkem, citronem a kváskem.",
    pl: "Mętne i lekko musujące, z papierówką, cytryną i zakwasem.",
  },
};

const SPARKLING_ROSE_TASTING_NOTES = {
  sparklingRose: {
    en: "A creamy mousse with wild strawberry, blood orange and biscuit.",
    cs: "Krémové perlení s lesními jahodami, červeným pomerančem a piškotem.",
    pl: "Kremowe bąbelki z poziomką, czerwoną pomarańczą i biszkoptem.",
  },
};

type WineStyle = { colour: WineColour; sparkling: boolean; tastingNote: LocalizedText };

function defineStyles<Name extends string>(
  tastingNotes: Record<Name, LocalizedText>,
  traits: Omit<WineStyle, "tastingNote">,
): Record<Name, WineStyle> {
  return Object.fromEntries(
    Object.entries<LocalizedText>(tastingNotes).map(([name, tastingNote]) => [
      name,
      { ...traits, tastingNote },
    ]),
  ) as Record<Name, WineStyle>;
}

export const WINE_STYLES = {
  ...defineStyles(WHITE_TASTING_NOTES, { colour: "white", sparkling: false }),
  ...defineStyles(ROSE_TASTING_NOTES, { colour: "rosé", sparkling: false }),
  ...defineStyles(ORANGE_TASTING_NOTES, { colour: "orange", sparkling: false }),
  ...defineStyles(RED_TASTING_NOTES, { colour: "red", sparkling: false }),
  ...defineStyles(SPARKLING_WHITE_TASTING_NOTES, { colour: "white", sparkling: true }),
  ...defineStyles(SPARKLING_ROSE_TASTING_NOTES, { colour: "rosé", sparkling: true }),
};
export type WineStyleName = keyof typeof WINE_STYLES;
