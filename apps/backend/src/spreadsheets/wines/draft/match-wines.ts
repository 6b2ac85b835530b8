import { isDeepStrictEqual } from "node:util";
import { createWineIdentityKey, findWineTerms, memoizeFunction } from "@decivino/common";
import type { QuestionCode, StoredWine } from "@decivino/validators";
import { groupItems } from "../../../group-items";
import type { WineDetails } from "../reading/entry";
import type { ListedWine } from "../reading/listed-wine";

/** A match that has a `questionCode` is only proposed. */
export type WineMatch = {
  storedWine: StoredWine;
  questionCode?: QuestionCode;
  keepsStoredName: boolean;
};

/** Text is normalized, and an absent field is one that the source does not state. */
type Identity = WineDetails & { baseName: string; title: string };
type Candidate = { storedWine: StoredWine; identity: Identity };

const YEAR_PATTERN = /\b(?:19[5-9]|20\d)\d\b/;
const VOLUME_PATTERN = /\b\d{1,3}(?:[.,]\d{1,3})? ?(?:[mcd]|dc)?l\b/i;
/** Keeps the time linear when very many wines have one name and producer. */
const MAX_CANDIDATE_COUNT = 400;

const normalizeName = memoizeFunction((name: string) => createWineIdentityKey({ name }, ["name"]));

/** One list has the vintage, the designation or the volume in the name, and another beside it. */
function createIdentity(wine: WineDetails): Identity {
  const year = YEAR_PATTERN.exec(wine.name ?? "")?.[0];
  const isVintageInName = year !== undefined && (wine.vintage ?? Number(year)) === Number(year);
  const name = (wine.name ?? "")
    .replace(isVintageInName ? year : "", "")
    .replace(VOLUME_PATTERN, "");
  const attributeStart = findWineTerms(name).find(
    ({ term, start }) => start > 0 && (term.kind === "designation" || term.kind === "sweetness"),
  )?.start;
  return {
    colour: wine.colour,
    sparkling: wine.sparkling,
    sweetness: wine.sweetness,
    designation: wine.designation,
    name: normalizeName(name),
    baseName: normalizeName(name.slice(0, attributeStart)),
    title: normalizeName(name + (wine.designation ?? "")),
    producer: wine.producer && normalizeName(wine.producer),
    vintage: isVintageInName ? Number(year) : wine.vintage,
  };
}

function createNamesakeKey({ baseName, producer, vintage, colour }: Identity): string {
  return `${baseName} ${producer} ${vintage} ${colour}`;
}

function isExactMatch(listed: Identity, stored: Identity): boolean {
  return (
    (listed.title === stored.title ||
      (listed.designation === undefined && listed.name === stored.name)) &&
    (["producer", "vintage", "colour", "sparkling"] as const).every(
      (field) => listed[field] === undefined || listed[field] === stored[field],
    ) &&
    (!listed.sweetness || !stored.sweetness || listed.sweetness === stored.sweetness)
  );
}

/** The stored wine lacks something that the row states, but contradicts it at most in sweetness. */
function isPossibleMatch(listed: Identity, stored: Identity): boolean {
  return (
    (listed.title.startsWith(stored.title) || stored.title.startsWith(listed.title)) &&
    (["producer", "vintage", "colour"] as const).every(
      (field) => listed[field] === undefined || !stored[field] || listed[field] === stored[field],
    ) &&
    (listed.sparkling ?? stored.sparkling) === stored.sparkling
  );
}

function hasSameValues(
  { pours, currency, details }: ListedWine,
  { glassMl, priceMinor, ...storedWine }: StoredWine,
): boolean {
  const { name, producer, designation, ...otherDetails } = details;
  return (
    isDeepStrictEqual(pours, [{ glassMl, priceMinor }, ...storedWine.extraPours]) &&
    isDeepStrictEqual(
      { ...storedWine, ...otherDetails, currency: currency ?? storedWine.currency },
      storedWine,
    )
  );
}

export class StoredWineIndex {
  /** The stored wines that have the name of some listed wine. */
  readonly namesakes = new Set<StoredWine>();
  private readonly candidatesByKey: Map<string, Candidate[]>;
  private readonly candidatesById: Map<string, Candidate>;

  constructor(storedWines: StoredWine[]) {
    const candidates = [...storedWines]
      .sort((left, right) => Number(right.active) - Number(left.active))
      .map((storedWine) => ({ storedWine, identity: createIdentity(storedWine) }));
    this.candidatesById = new Map(
      candidates.map((candidate) => [candidate.storedWine.id, candidate]),
    );
    this.candidatesByKey = new Map([
      ...groupItems(candidates, ({ identity }) => identity.baseName),
      ...groupItems(candidates, ({ identity }) => `${identity.baseName} ${identity.producer}`),
    ]);
  }

  /** Gives each stored wine to at most one of `wines`, the earlier of which take precedence. */
  matchWines<Wine extends ListedWine>(
    wines: Wine[],
    getRememberedId: (wine: Wine) => string | undefined,
  ): Map<Wine, WineMatch> {
    const matches = new Map<Wine, WineMatch>();
    if (this.candidatesById.size === 0) return matches;
    const matchedWines = new Set<StoredWine>();
    const rows = wines.map((wine) => ({ wine, identity: createIdentity(wine.details) }));
    const includedRows = rows.filter(({ wine }) => !wine.exclusionReason);
    const rowsByKey = groupItems(includedRows, ({ identity }) => createNamesakeKey(identity));

    function addMatch(
      wine: Wine,
      candidate: Candidate | undefined,
      match: Partial<WineMatch> = {},
    ): void {
      if (!candidate || matches.has(wine) || matchedWines.has(candidate.storedWine)) return;
      matchedWines.add(candidate.storedWine);
      matches.set(wine, { storedWine: candidate.storedWine, keepsStoredName: true, ...match });
    }
    const listCandidates = (
      wine: Wine,
      listed: Identity,
      isMatch: typeof isExactMatch,
    ): Candidate[] =>
      matches.has(wine)
        ? []
        : this.listNamesakes(listed).filter(
            ({ storedWine, identity }) =>
              !matchedWines.has(storedWine) && isMatch(listed, identity),
          );
    const isOnlyRow = (identity: Identity): boolean =>
      !rowsByKey.get(createNamesakeKey(identity))?.[1];

    for (const { wine, identity } of rows) {
      const candidate = this.candidatesById.get(wine.id ?? "");
      if (candidate && isExactMatch(identity, candidate.identity)) addMatch(wine, candidate);
    }
    for (const { wine } of rows)
      addMatch(wine, this.candidatesById.get(getRememberedId(wine) ?? ""));

    for (const isExcluded of [false, true]) {
      // A Riesling under `Sparkling` takes its match first, which leaves the still one for `White`.
      const orderedRows = rows
        .filter(({ wine }) => Boolean(wine.exclusionReason) === isExcluded)
        .sort(
          (left, right) =>
            Number(right.identity.sparkling !== undefined) -
              Number(left.identity.sparkling !== undefined) ||
            Object.keys(right.wine.details).length - Object.keys(left.wine.details).length,
        );
      for (const { wine, identity } of orderedRows) {
        const candidates = listCandidates(wine, identity, isExactMatch);
        // The export of another venue tells duplicates apart only by their values.
        if (wine.id)
          addMatch(
            wine,
            candidates.find(({ storedWine }) => hasSameValues(wine, storedWine)),
          );
        const sameTitles = candidates.filter(
          (candidate) => candidate.identity.title === identity.title,
        );
        const [first, second] = sameTitles.length > 0 ? sameTitles : candidates;
        const isAmbiguous = second && second.storedWine.active === first?.storedWine.active;
        // Rows that differ only in sweetness can each be a stored wine that states none.
        const isContested =
          identity.sweetness &&
          !first?.identity.sweetness &&
          !identity.designation &&
          !isOnlyRow(identity);
        if (isAmbiguous)
          addMatch(wine, first, { questionCode: "multiple_matches", keepsStoredName: false });
        else addMatch(wine, first, isContested ? { questionCode: "possible_match" } : {});
      }
      for (const { wine, identity } of orderedRows) {
        const [first, second] = listCandidates(wine, identity, isPossibleMatch);
        // Wines that were imported before their designation was read gain it without a question.
        const onlyAddsDesignation =
          first &&
          !second &&
          isOnlyRow(identity) &&
          first.identity.designation === "" &&
          isExactMatch({ ...identity, designation: undefined }, first.identity);
        addMatch(wine, first, {
          questionCode: onlyAddsDesignation ? undefined : "possible_match",
          keepsStoredName: false,
        });
      }
    }
    return matches;
  }

  private listNamesakes({ baseName, producer }: Identity): Candidate[] {
    const keys =
      producer === undefined
        ? [baseName]
        : [...new Set([`${baseName} ${producer}`, `${baseName} `])];
    const candidates = keys.flatMap(
      (key) => this.candidatesByKey.get(key)?.slice(0, MAX_CANDIDATE_COUNT) ?? [],
    );
    for (const { storedWine } of candidates) this.namesakes.add(storedWine);
    return candidates;
  }
}
