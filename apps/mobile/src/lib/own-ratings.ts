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

/** Keeps the ratings in which each word of `searchText` starts a word. */
export function searchOwnRatings(
  ratings: RatingDetail[],
  searchText: string,
  t: TFunction,
): RatingDetail[] {
  if (searchText === "") return ratings;
  const searchWords = splitWords(searchText);
  return ratings.filter((rating) => {
    const words = splitWords(listSearchFields(rating, t).join(" "));
    return searchWords.every((prefix) => words.some((word) => word.startsWith(prefix)));
  });
}
