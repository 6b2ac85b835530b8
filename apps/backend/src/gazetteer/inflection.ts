// Czech and Polish declension, on text without diacritics. The rules overgenerate, because only the
// forms that are place names have any effect.

/** The last three form the name of a town's surroundings: "Břeclavsko", "Bzenecko". */
const CASE_ENDINGS = `a e i u y ie iu ia ou ach ech ich ych iach ami emi em im ym iem ej iej
  eho iho ego iego sko sku ko`.split(/\s+/);
const NOMINATIVE_ENDINGS = ["", "a", "e", "i", "o", "y", "ia", "ie"];
const MIN_STEM_LENGTH = 3;

const STEM_ALTERNATIONS: [pattern: RegExp, replacement: string][] = [
  [/z$/, "h"], // Praze
  [/dz$/, "g"], // Pradze
  [/c$/, "k"], // Wieliczce
  [/c$/, "t"], // Sopocie
  [/(?<=[dr])z$/, ""], // Górze, Stargardzie
  [/(?<=[^aeiouy])[cklnrv]$/, "e$&"], // Plzni, Liberci
  [/(?<=[^aeiouy])[cn]$/, "ie$&"], // Sosnowcu
  [/o(?=[lrv]$)/, "u"], // Dvoře, Karlova
  [/^miesc$/, "miast"], // Mieście
  [/(ym|ego)stok$/, "ystok"], // Białymstoku
];

/** Returns `word` and each nominative that it could be a case of. */
export function listNominativeForms(word: string): string[] {
  // A genitive plural has no ending: "do Pardubic".
  const stems = ["", ...CASE_ENDINGS]
    .filter((ending) => word.endsWith(ending) && word.length - ending.length >= MIN_STEM_LENGTH)
    .map((ending) => word.slice(0, word.length - ending.length));
  const alternatedStems = stems.flatMap((stem) =>
    STEM_ALTERNATIONS.map(([pattern, replacement]) => stem.replace(pattern, replacement)),
  );
  const forms = new Set([word]);
  for (const stem of new Set([...stems, ...alternatedStems])) {
    for (const ending of NOMINATIVE_ENDINGS) forms.add(stem + ending);
  }
  return [...forms];
}
