import { formatWineTitle, normalizeSearchText } from "@decivino/common";
import type { RatingDetail } from "@decivino/validators";
import type { TFunction } from "i18next";

export function formatRatingTarget(rating: RatingDetail, t: TFunction): string {
  if (rating.type === "venue") return rating.venueName;
  return rating.wineSummary ? formatWineTitle(rating.wineSummary, t) : rating.wineName;
}

function listSearchFields(rating: RatingDetail, t: TFunction): (string | null | undefined)[] {
  if (rating.type === "venue") return [rating.venueName, rating.comment];
  const { wineSummary: wine, venueName, note } = rating;
  return [
    formatRatingTarget(rating, t),
    wine?.producer,
    wine && t(`vocabulary.colour.${wine.colour}`),
    wine?.sparkling ? t("vocabulary.sparkling") : null,
    venueName,
    note,
  ];
}

function splitWords(text: string): string[] {
  return normalizeSearchText(text).split(/[\s"'(),./-]+/);
}

/** Returns a function that keeps the ratings in which each word of its argument starts a word. */
export function createRatingSearch(
  ratings: RatingDetail[],
  t: TFunction,
): (searchText: string) => RatingDetail[] {
  const wordsByIndex: string[][] = [];

  return (searchText) => {
    if (searchText === "") return ratings;
    const searchWords = splitWords(searchText);
    return ratings.filter((rating, index) => {
      const words = (wordsByIndex[index] ??= splitWords(listSearchFields(rating, t).join(" ")));
      return searchWords.every((prefix) => words.some((word) => word.startsWith(prefix)));
    });
  };
}
