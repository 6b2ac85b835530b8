import { createPlaceKey } from "./place-key";

/** One division of a query into a place name and the words that say where the place is. */
export type QueryInterpretation = {
  name: string;
  /** Substrings that `Area.qualifierText` must contain. */
  qualifiers: string[];
  isWholeQuery: boolean;
};

const MAX_WORD_COUNT = 12;

/** Postcodes, district numbers and words such as "centre" or "county" exclude no place. */
const GENERIC_WORD_PATTERN =
  /^(\d+|centrum|centre|center|city|downtown|rynek|mesto|miasto|okres|okr|kraj|powiat|woj|wojewodztwo|region|district|county)$/;
const PREPOSITION_PATTERN = /^(u|v|ve|na|k|kolo|w|we|near|in)$/;

/** Drops the letters that Czech and Polish inflection changes: "Břeclavi", "Praze", "Krakowie". */
function getWordStem(word: string): string {
  return word.slice(0, Math.max(3, word.length - 2));
}

function createQualifiers(words: string[], endsQuery: boolean): string[] {
  const qualifiers: string[] = [];
  let isInflected = false;
  words.forEach((word, index) => {
    if (GENERIC_WORD_PATTERN.test(word)) return;
    const mayBeIncomplete = endsQuery && index === words.length - 1;
    if (PREPOSITION_PATTERN.test(word)) isInflected = true;
    else if (isInflected) qualifiers.push(` ${getWordStem(word)}`);
    else qualifiers.push(mayBeIncomplete ? ` ${word}` : ` ${word} `);
  });
  return qualifiers;
}

export function splitQueryWords(query: string): string[] {
  return createPlaceKey(query).split(" ", MAX_WORD_COUNT).filter(Boolean);
}

/** Qualifiers may follow the name ("Pavlov, Břeclav") or precede it ("Praha-Karlín"). */
export function listInterpretations(words: string[]): QueryInterpretation[] {
  if (words.length === 0) return [];

  const interpretations: QueryInterpretation[] = [
    { name: words.join(" "), qualifiers: [], isWholeQuery: true },
  ];
  for (let splitIndex = 1; splitIndex < words.length; splitIndex++) {
    const head = words.slice(0, splitIndex);
    const tail = words.slice(splitIndex);
    interpretations.push(
      { name: head.join(" "), qualifiers: createQualifiers(tail, true), isWholeQuery: false },
      { name: tail.join(" "), qualifiers: createQualifiers(head, false), isWholeQuery: false },
    );
  }
  return interpretations;
}
