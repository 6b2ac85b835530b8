import { createPlaceKey } from "./place-key";

/** One division of a query into a place name and the words that say where the place is. */
export type QueryInterpretation = {
  name: string;
  /** Substrings that `Area.qualifierText` must contain. */
  qualifiers: string[];
  isWholeQuery: boolean;
};

const MAX_WORD_COUNT = 12;

/** Postcodes, district numbers and words such as "centre" or "near" exclude no place. */
const IGNORED_QUALIFIER_PATTERN =
  /^(\d+|centrum|centre|center|city|downtown|mesto|miasto|okres|okr|kraj|powiat|woj|wojewodztwo|region|district|county|u|v|na|k|kolo|w|we|near|in)$/;

function createQualifiers(words: string[], endsQuery: boolean): string[] {
  const qualifiers: string[] = [];
  words.forEach((word, index) => {
    if (IGNORED_QUALIFIER_PATTERN.test(word)) return;
    const mayBeIncomplete = endsQuery && index === words.length - 1;
    qualifiers.push(mayBeIncomplete ? ` ${word}` : ` ${word} `);
  });
  return qualifiers;
}

/** Qualifiers may follow the name ("Pavlov, Břeclav") or precede it ("Praha-Karlín"). */
export function interpretQuery(query: string): QueryInterpretation[] {
  const key = createPlaceKey(query);
  const words = key.split(" ");
  if (key === "" || words.length > MAX_WORD_COUNT) return [];

  const interpretations: QueryInterpretation[] = [
    { name: key, qualifiers: [], isWholeQuery: true },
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
