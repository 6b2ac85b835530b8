// Words that occur in queries but name no term. They have no case or diacritics.

function createWordSet(text: string): Set<string> {
  return new Set(text.split(/\s+/));
}

/** An origin or a producer follows, in Czech and Polish with a case ending. */
export const SOURCE_PREPOSITIONS = createWordSet("from od z ze");

/** They never select a wine. */
export const FILLER_WORDS = createWordSet(
  `${[...SOURCE_PREPOSITIONS].join(" ")} a an and any anything by for glass grape in like looking me
  near nearby of please region some something the to valley want wine winery wines with chci dam
  hledam i k ke na neco nejake nejaky oblast oblasti odruda po prosim rocnik rok roku rozlevane s
  se si sklenicce sklenicka sklenicku sklenka sklenku udoli v vina vinarstvi vinko vino chce cos do
  dolina doliny jakies kieliszek kieliszki poprosze prosze regionu rocznik szczep szukam w wina winko
  winnica winnicy wino aus wein`,
);

/**
 * Taste, quality, price and food, which a search text does not hold. A word also stands for its
 * inflected forms, as in a term's name.
 */
export const QUALIFIER_WORDS = `best bodied body bold bone buttery cheap cheese chicken
  chilled cold crisp dinner easy fish fresh fruity full good great heavy house light local meat
  mineral nice oaked oaky old pasta pizza rich seafood smooth soft spicy steak strong tannic unoaked
  very young aromaticke dobre hodne jemne korenite kvalitni lehci lehke levne masu mineralni mistni
  mlade nejlepsi nejlevnejsi ovocne pizze plna plne plny rybam rybe silne steaku svezi syru syrum
  tezke tezsi veceri velmi vychlazene aromatyczne bardzo ciezkie delikatne kolacji lagodne lekkie
  lokalne miesa mlode mocne najlepsze najtansze obiadu owocowe pelne ryb ryby rzeskie sera serow
  steka swieze tani tanie`;
