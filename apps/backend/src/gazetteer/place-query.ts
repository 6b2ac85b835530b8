import { createPlaceKey } from "./place-key";

/** One division of a query into a place name and the words that say where the place is. */
export type QueryInterpretation = {
  nameWords: string[];
  /** Substrings that `Area.qualifierText` must contain. */
  qualifiers: string[];
  /** The number of generic words outside the name. */
  ignoredWordCount: number;
  /** The name follows a preposition. */
  isInflected: boolean;
};

const MAX_WORD_COUNT = 12;

/** Words such as "centre", "street" or "wine bar", which exclude no place. */
const GENERIC_WORDS = new Set(
  `centre center city downtown mesto miasto okres okr kraj
   powiat woj wojewodztwo gmina gm region district county oblast podoblast vinarska
   ul ulice ulici ulica ulicy street rynek namesti nam nadrazi dworzec pkp station metro
   vino vinarna vinarny vinoteka wino winiarnia winiarnie wine bar bars kam gdzie psc`.split(/\s+/),
);
/** With the nouns that govern a case, as in "centrum Brna". */
const PREPOSITIONS = new Set(
  `u v ve na k do blizko pobliz kolem w we kolo przy pod obok blisko near in at
   centrum centru okoli okolice okolicy`.split(/\s+/),
);

/** House numbers, district numbers and unknown postcodes are generic too. */
function isGenericWord(word: string): boolean {
  return GENERIC_WORDS.has(word) || /^\d+[a-z]?$/.test(word);
}

/** Drops the letters that Czech and Polish inflection changes: "Břeclavi", "Praze", "Krakowie". */
function getWordStem(word: string): string {
  return word.slice(0, Math.max(3, word.length - 2));
}

function createQualifiers(words: string[], endsQuery: boolean): string[] {
  const qualifiers: string[] = [];
  let isInflected = false;
  words.forEach((word, index) => {
    if (isGenericWord(word)) return;
    const mayBeIncomplete = endsQuery && index === words.length - 1;
    if (PREPOSITIONS.has(word)) isInflected = true;
    else if (isInflected) qualifiers.push(` ${getWordStem(word)}`);
    else qualifiers.push(mayBeIncomplete ? ` ${word}` : ` ${word} `);
  });
  return qualifiers;
}

export function splitQueryWords(query: string): string[] {
  return createPlaceKey(query).split(" ", MAX_WORD_COUNT).filter(Boolean);
}

function createInterpretation(words: string[], start: number, end: number): QueryInterpretation {
  const head = words.slice(0, start);
  const tail = words.slice(end);
  return {
    nameWords: words.slice(start, end),
    qualifiers: [...createQualifiers(head, false), ...createQualifiers(tail, true)],
    ignoredWordCount: [...head, ...tail].filter(isGenericWord).length,
    isInflected: head.some((word) => PREPOSITIONS.has(word)),
  };
}

/**
 * Qualifiers may follow the name ("Pavlov, Břeclav") or precede it ("Praha-Karlín"). Generic words
 * and prepositions may precede it in both cases ("ul. Długa, Gdańsk").
 */
export function listInterpretations(words: string[]): QueryInterpretation[] {
  const interpretations: QueryInterpretation[] = [];
  const firstNameIndex = words.findIndex((word) => !isGenericWord(word) && !PREPOSITIONS.has(word));
  for (const [start, word] of words.entries()) {
    const mayHaveTail = start <= Math.min(1, firstNameIndex) || start === firstNameIndex;
    const minEnd = start + (PREPOSITIONS.has(word) && words.length > 1 ? 2 : 1);
    for (let end = words.length; end >= minEnd; end--) {
      interpretations.push(createInterpretation(words, start, end));
      if (!mayHaveTail) break;
    }
  }
  return interpretations;
}
